import { useTranslation } from 'react-i18next';

import { formatError } from '../../format/errors.js';
import { useSyncActivity } from '../../hooks/sync.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** Reports a sync that failed although the phone is on a network. */
export function SyncNotice() {
  const { t } = useTranslation();
  const { error, isSyncing, startSync } = useSyncActivity();
  if (!error) {
    return null;
  }
  return (
    <Notice icon="cloud-offline" message={t('sync.failed', { reason: formatError(t, error) })}>
      <Button variant="text" label={t('common.retry')} isBusy={isSyncing} onPress={startSync} />
    </Notice>
  );
}
