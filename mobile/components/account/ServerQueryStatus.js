import { useTranslation } from 'react-i18next';

import { formatError } from '../../format/errors.js';
import { useIsConnected } from '../../hooks/network.js';
import { Button } from '../ui/Button.js';
import { LoadingState } from '../ui/LoadingState.js';
import { Notice } from '../ui/Notice.js';

/**
 * Says why the data of `query` is missing or cannot be changed. `offlineKey` and `loadFailedKey` are
 * translation keys; the text of the second takes a `reason`.
 */
export function ServerQueryStatus({ query, offlineKey, loadFailedKey }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (!isConnected) {
    return <Notice icon="cloud-offline" message={t(offlineKey)} />;
  }
  if (query.isError) {
    return (
      <Notice message={t(loadFailedKey, { reason: formatError(t, query.error) })}>
        <Button
          variant="text"
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      </Notice>
    );
  }
  return query.isPending ? <LoadingState /> : null;
}
