import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { formatError } from '../../format/errors.js';
import { useIsFirstSyncPending, useSyncActivity, useSyncProgress } from '../../hooks/sync.js';
import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ErrorState } from '../ui/ErrorState.js';

function FirstSyncState() {
  const { t } = useTranslation();
  const { isConnected, isSyncing, error, startSync } = useSyncActivity();
  const recordCount = useSyncProgress()?.recordCount ?? 0;
  if (!isSyncing && (error || !isConnected)) {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        tone="neutral"
        message={t('sync.first.pending')}
        explanation={error ? formatError(t, error) : t('errors.downloadOffline')}
        onRetry={startSync}
      />
    );
  }
  return (
    <EmptyState icon="cloud-download-outline" tone="primary" message={t('sync.first.title')}>
      <AppText variant="secondary" style={layout.centeredText}>
        {t('sync.first.received', { count: recordCount })}
      </AppText>
      <ActivityIndicator size="large" color={tones.primary.solid} />
    </EmptyState>
  );
}

/** Shows the first pull in place of `children`, whose counts or empty state would mislead. */
export function FirstSyncGate({ children }) {
  return useIsFirstSyncPending() ? <FirstSyncState /> : children;
}
