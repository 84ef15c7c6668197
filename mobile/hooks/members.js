import { isLastSupervisor } from '@rondalog/domain/users.js';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { listUsers } from '../database/users.js';
import { formatDateAndTime } from '../format/dates.js';
import { addMember, loadLastSyncTimestamp, updateMember } from '../operations/members.js';
import { useToday } from './clock.js';
import { useDatabaseQuery } from './queries.js';
import { useServerOperation, useServerQuery } from './server.js';

export function useMembers() {
  return useDatabaseQuery(['members'], listUsers);
}

/** `data` is `{ member, isLastSupervisor }`, or null if the phone does not have `userId`. */
export function useMember(userId) {
  return useDatabaseQuery(['member', userId], async (database) => {
    const members = await listUsers(database);
    const member = members.find(({ id }) => id === userId);
    return member ? { member, isLastSupervisor: isLastSupervisor(member, members) } : null;
  });
}

/** Returns a function that fetches a member's last sync, as a sentence. */
function useDescribeLastSync() {
  const { t } = useTranslation();
  const today = useToday();
  return async function describeLastSync(session, userId) {
    const timestamp = await loadLastSyncTimestamp(session, userId);
    return timestamp
      ? t('team.lastSync', { time: formatDateAndTime(t, timestamp, today) })
      : t('team.neverSynced');
  };
}

export function useLastSyncText(userId) {
  const describeLastSync = useDescribeLastSync();
  return useServerQuery(['lastSync', userId], (session) => describeLastSync(session, userId));
}

/** The caller shows `error`. `onSuccess` is called even if the screen has closed. */
export function useAddMember({ onSuccess }) {
  return useServerOperation(addMember, { onSuccess, onError: undefined });
}

/** Takes the new name. The caller shows `error`. */
export function useRenameMember(member) {
  return useServerOperation(
    (session, displayName) =>
      updateMember(session, { userId: member.id, changes: { displayName } }),
    { onError: undefined },
  );
}

/** Takes the new role, and asks first. */
export function useChangeRole(member) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useServerOperation(async (session, role) => {
    const isSelf = member.id === session.userId;
    const isConfirmed = await requestConfirmation({
      title: t(`team.roles.${role}.question`),
      message: isSelf
        ? t('team.ownDemotion')
        : t(`team.roles.${role}.effect`, { name: member.displayName }),
      confirmLabel: t(`team.roles.${role}.assign`),
    });
    if (isConfirmed) {
      await updateMember(session, { userId: member.id, changes: { role } });
    }
  });
}

/** Asks first, with the time of the member's last sync as of now. */
export function useDeactivateMember(member) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const describeLastSync = useDescribeLastSync();
  return useServerOperation(async (session) => {
    const lastSync = await describeLastSync(session, member.id);
    const isConfirmed = await requestConfirmation({
      title: t('team.deactivateTitle'),
      message: t('team.deactivateMessage', { name: member.displayName, lastSync }),
      confirmLabel: t('team.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateMember(session, { userId: member.id, changes: { active: false } });
    }
  });
}

export function useReactivateMember(member) {
  return useServerOperation((session) =>
    updateMember(session, { userId: member.id, changes: { active: true } }),
  );
}
