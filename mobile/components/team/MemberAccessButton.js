import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import { useDeactivateMember, useReactivateMember } from '../../hooks/members.js';
import { TeamChangeButton } from './TeamChangeButton.js';

export function MemberAccessButton({ member, onReactivated }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const deactivateMember = useDeactivateMember(member);
  const reactivateMember = useReactivateMember(member);

  if (!member.active) {
    return (
      <TeamChangeButton
        label={t('team.reactivate')}
        isBusy={reactivateMember.isPending}
        onPress={() => reactivateMember.mutate(undefined, { onSuccess: onReactivated })}
      />
    );
  }
  return (
    <TeamChangeButton
      variant="outline"
      tone="danger"
      label={t('team.deactivate')}
      disabledReason={member.id === userId && t('team.ownDeactivation')}
      isBusy={deactivateMember.isPending}
      onPress={() => deactivateMember.mutate()}
    />
  );
}
