import { isSupervisor } from '@rondalog/domain/permissions.js';
import { useTranslation } from 'react-i18next';

import { useChangeRole } from '../../hooks/members.js';
import { useIsConnected } from '../../hooks/network.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { DisabledReason } from '../ui/DisabledReason.js';

export function MemberRoleCard({ member, isLastSupervisor }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const changeRole = useChangeRole(member);
  const otherRole = isSupervisor(member) ? 'inspector' : 'supervisor';

  return (
    <Card>
      <AppText variant="heading">{t(`terms.role.${member.role}`)}</AppText>
      <AppText variant="secondary">{t(`team.roles.${member.role}.description`)}</AppText>
      <Button
        variant="outline"
        icon="swap-horizontal"
        label={t(`team.roles.${otherRole}.assign`)}
        disabled={!isConnected || isLastSupervisor}
        isBusy={changeRole.isPending}
        onPress={() => changeRole.mutate(otherRole)}
      />
      <DisabledReason reason={isLastSupervisor && t('errors.last_supervisor')} />
    </Card>
  );
}
