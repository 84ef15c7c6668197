import { useTranslation } from 'react-i18next';

import { formatError } from '../../format/errors.js';
import { useIsConnected } from '../../hooks/network.js';
import { useSyncStatus } from '../../hooks/sync.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** Reports a failed sync. Being offline is normal work, so it shows nothing then. */
export function SyncNotice() {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { error, isFetching, refetch } = useSyncStatus();
  if (!error || !isConnected) {
    return null;
  }
  return (
    <Notice icon="cloud-offline" message={t('home.syncFailed', { reason: formatError(t, error) })}>
      <Button
        variant="text"
        label={t('common.retry')}
        isBusy={isFetching}
        onPress={() => refetch()}
      />
    </Notice>
  );
}
