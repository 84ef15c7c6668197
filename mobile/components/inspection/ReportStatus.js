import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { isStorageFullError } from '../../errors.js';
import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ErrorState } from '../ui/ErrorState.js';
import { ProgressBar } from '../ui/ProgressBar.js';

/** `progress` is the last value from generateReport's `onProgress`, or null before the first. */
export function ReportProgress({ progress }) {
  const { t } = useTranslation();
  if (!progress || progress.processedPhotoCount === progress.photoCount) {
    return (
      <EmptyState icon="document-text-outline" message={t('report.creating')}>
        <ActivityIndicator size="large" color={tones.primary.solid} />
      </EmptyState>
    );
  }
  const { processedPhotoCount, photoCount } = progress;
  const message = t('report.addingPhoto', { number: processedPhotoCount + 1, total: photoCount });
  return (
    <EmptyState icon="images-outline" message={message}>
      <ProgressBar value={processedPhotoCount} maxValue={photoCount} label={message} />
    </EmptyState>
  );
}

function formatCause(t, error) {
  if (error.code === 'photos_missing') {
    const { missingPhotos } = error.details;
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
  return isStorageFullError(error) ? t('errors.storageFull') : null;
}

export function ReportFailure({ error, hasEarlierReport, onRetry }) {
  const { t } = useTranslation();
  const outcome = hasEarlierReport ? t('report.earlierReportKept') : t('report.inspectionKept');
  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <ErrorState
        message={t('report.failed')}
        explanation={[formatCause(t, error), outcome].filter(Boolean).join(' ')}
        onRetry={onRetry}
      />
    </ScrollView>
  );
}
