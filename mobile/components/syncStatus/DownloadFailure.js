import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { formatDownloadError } from '../../format/errors.js';
import { useIsConnected } from '../../hooks/network.js';
import { layout } from '../../styles/layout.js';
import { ErrorState } from '../ui/ErrorState.js';

/**
 * `message` says what the phone lacks; `query` is the failed one from hooks/downloads.js. `header`
 * is an optional element above them.
 */
export function DownloadFailure({ message, query, header }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.scrollContent}>
      {header}
      <ErrorState
        icon="cloud-offline-outline"
        tone="neutral"
        message={message}
        explanation={formatDownloadError(t, query.error, isConnected)}
        onRetry={query.refetch}
      />
    </ScrollView>
  );
}
