import { findRoundIndex, getRoundDates } from '@rondalog/domain/schedules/calendar.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../context/FeedbackContext.js';
import { useSession } from '../context/SessionContext.js';
import { listSitesWithZones } from '../database/locations.js';
import { listActiveTemplates } from '../database/templates.js';
import { getUser, listUsers } from '../database/users.js';
import { loadRounds } from '../operations/loadRounds.js';
import { loadSchedules } from '../operations/loadSchedules.js';
import { deleteSchedule, saveSchedule, startRound } from '../operations/schedules.js';
import { useTeamToday } from './clock.js';
import { useOperation } from './mutations.js';
import { useDatabaseQuery } from './queries.js';

const RECENT_ROUND_COUNT = 6;

/** Runs `loadData(database, { userId, timestamp })`, and again after the team's midnight. */
function useScheduleQuery(key, loadData) {
  const { userId, clock } = useSession();
  return useDatabaseQuery(
    [...key, useTeamToday()],
    (database) => loadData(database, { userId, timestamp: clock.getTimestamp() }),
    { placeholderData: keepPreviousData },
  );
}

/** `data` is the result of loadSchedules for the whole team, with the signed-in `user`. */
export function useSchedules() {
  return useScheduleQuery(['schedules'], async (database, selection) => ({
    ...(await loadSchedules(database, selection)),
    user: await getUser(database, selection.userId),
  }));
}

async function loadRecentRounds(database, { timestamp }, { schedule, today }) {
  const roundIndex = findRoundIndex(schedule, today);
  const getDueDate = (index) => getRoundDates(schedule, Math.max(0, index)).dueDate;
  const rounds = await loadRounds(database, schedule, {
    fromDate: getDueDate(roundIndex - RECENT_ROUND_COUNT + 1),
    toDate: getDueDate(roundIndex),
    today,
    timestamp,
  });
  return rounds.reverse();
}

/**
 * `data` is `{ schedule, recentRounds, today, sites, templates, users }`. `schedule` is null if it
 * is new or deleted.
 */
export function useScheduleEditor(scheduleId) {
  return useScheduleQuery(['scheduleEditor', scheduleId], async (database, teamSelection) => {
    const selection = { ...teamSelection, relatedId: scheduleId };
    const { today, schedules } = await loadSchedules(database, selection);
    const [schedule = null] = schedules;
    return {
      schedule,
      recentRounds: schedule
        ? await loadRecentRounds(database, selection, { schedule, today })
        : [],
      today,
      sites: await listSitesWithZones(database),
      templates: await listActiveTemplates(database),
      users: await listUsers(database),
    };
  });
}

export function useSaveSchedule() {
  return useOperation(saveSchedule);
}

/** Takes a schedule of useSchedules, asks first, and calls `onDeleted` after the deletion. */
export function useDeleteSchedule({ onDeleted }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return useOperation(async (session, { id, zoneName }) => {
    const isConfirmed = await requestConfirmation({
      title: t('schedules.deleteTitle'),
      message: t('schedules.deleteMessage', { zoneName }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSchedule(session, { scheduleId: id });
      onDeleted();
    }
  });
}

export function useStartRound() {
  return useOperation(startRound);
}
