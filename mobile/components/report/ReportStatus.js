import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { formatBuildCause } from '../../format/reports.js';
import { useIsConnected } from '../../hooks/network.js';
import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ErrorState } from '../ui/ErrorState.js';
import { ProgressBar } from '../ui/ProgressBar.js';

/** `progress` is that of useReport, which is null at first. */
export function ReportProgress({ progress }) {
  const { t } = useTranslation();
  if (!progress || progress.processedPhotoCount === progress.photoCount) {
    return (
      <EmptyState icon="document-text-outline" message={t('report.creating')}>
        <ActivityIndicator size="large" color={tones.primary.solid} />
      </EmptyState>
    );
  }
  const { isDownloading, processedPhotoCount, photoCount } = progress;
  const messageKey = isDownloading ? 'report.downloadingPhoto' : 'report.addingPhoto';
  const message = t(messageKey, { number: processedPhotoCount + 1, total: photoCount });
  return (
    <EmptyState
      icon={isDownloading ? 'cloud-download-outline' : 'images-outline'}
      message={message}
    >
      <ProgressBar value={processedPhotoCount} maxValue={photoCount} label={message} />
    </EmptyState>
  );
}

function formatMissingPhotos(t, missingPhotos) {
  const owners = missingPhotos.map(({ itemNumber, findingNumber }) =>
    findingNumber === null
      ? t('report.itemReference', { number: itemNumber })
      : t('report.findingReference', { number: findingNumber }),
  );
  return t('report.photosMissing', {
    count: missingPhotos.length,
    owners: Array.from(new Set(owners)).join(', '),
  });
}

export function ReportFailure({ error, hasEarlierReport, onRetry }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const sentences = [
    error.code === 'photos_missing' && formatMissingPhotos(t, error.details.missingPhotos),
    formatBuildCause(t, error, isConnected),
    hasEarlierReport ? t('report.earlierReportKept') : t('report.inspectionKept'),
  ];
  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <ErrorState
        message={t('report.failed')}
        explanation={sentences.filter(Boolean).join(' ')}
        onRetry={onRetry}
      />
    </ScrollView>
  );
}
