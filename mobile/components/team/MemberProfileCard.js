import { useTranslation } from 'react-i18next';

import { useLastSyncText } from '../../hooks/members.js';
import { useIsConnected } from '../../hooks/network.js';
import { ProfileHeader } from '../account/ProfileHeader.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';

export function MemberProfileCard({ member, onRename }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const lastSync = useLastSyncText(member.id);
  const lastSyncFallback = lastSync.isFetching
    ? t('team.checkingLastSync')
    : t('team.lastSyncUnknown');

  return (
    <Card>
      <ProfileHeader user={member} />
      <LabeledValue label={t('account.email')} value={member.email} />
      <LabeledValue label={t('team.activity')} value={lastSync.data ?? lastSyncFallback} />
      <Button
        variant="outline"
        icon="create-outline"
        label={t('team.rename')}
        disabled={!isConnected}
        onPress={onRename}
      />
    </Card>
  );
}
