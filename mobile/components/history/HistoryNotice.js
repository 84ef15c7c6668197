import { useTranslation } from 'react-i18next';

import { formatDateAndTime } from '../../format/dates.js';
import { formatError } from '../../format/errors.js';
import { useToday } from '../../hooks/clock.js';
import { useIsConnected } from '../../hooks/network.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** Says why the history may be incomplete. `download` is the query of useHistory. */
export function HistoryNotice({ download, downloadedAt }) {
  const { t } = useTranslation();
  const today = useToday();
  const isConnected = useIsConnected();

  function formatMessage(reason) {
    if (downloadedAt === null) {
      return t('history.onlyLocalChanges', { reason });
    }
    return t('history.earlierDownload', {
      reason,
      time: formatDateAndTime(t, downloadedAt, today),
    });
  }

  if (!isConnected) {
    return <Notice icon="cloud-offline" message={formatMessage(t('history.offline'))} />;
  }
  if (download.isPending) {
    return <Notice tone="primary" icon="sync" message={t('history.downloading')} />;
  }
  if (download.isError) {
    return (
      <Notice message={formatMessage(formatError(t, download.error))}>
        <Button
          variant="text"
          label={t('common.retry')}
          isBusy={download.isFetching}
          onPress={() => download.refetch()}
        />
      </Notice>
    );
  }
  return null;
}
