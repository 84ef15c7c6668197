import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { formatByteCount, formatExportError } from '../../format/exports.js';
import { joinParts } from '../../format/text.js';
import { useAnnouncement } from '../../hooks/announcements.js';
import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { LiveMessage } from '../ui/LiveMessage.js';
import { Notice } from '../ui/Notice.js';
import { ProgressBar } from '../ui/ProgressBar.js';

// The total is an estimate, so the bar stops short of its end.
const MAX_PERCENTAGE = 99;

function ExplanationText({ text }) {
  return (
    <AppText variant="secondary" style={layout.centeredText}>
      {text}
    </AppText>
  );
}

function ExportProgress({ stage, byteCount, estimatedByteCount }) {
  const { t } = useTranslation();
  const message = t(`exports.stage.${stage}`);
  if (stage !== 'downloading') {
    return (
      <EmptyState icon="sync-outline" message={message}>
        <ActivityIndicator size="large" color={tones.primary.solid} />
      </EmptyState>
    );
  }
  const percentage = Math.min(Math.floor((byteCount * 100) / estimatedByteCount), MAX_PERCENTAGE);
  return (
    <EmptyState icon="cloud-download-outline" message={message}>
      <ProgressBar value={percentage} maxValue={100} label={message} />
      <AppText style={layout.centeredText}>
        {t('exports.downloadedSize', {
          size: formatByteCount(t, byteCount),
          total: formatByteCount(t, Math.max(byteCount, estimatedByteCount)),
        })}
      </AppText>
      <ExplanationText text={t('exports.keepOpen')} />
    </EmptyState>
  );
}

function FailureMessage({ icon, tone, message, explanation }) {
  useAnnouncement(explanation ? `${message} ${explanation}` : message);
  return (
    <EmptyState icon={icon} tone={tone} message={message}>
      {explanation && <ExplanationText text={explanation} />}
    </EmptyState>
  );
}

function ExportFailure({ error }) {
  const { t } = useTranslation();
  switch (error.code) {
    case 'export_empty':
      return <FailureMessage icon="calendar-outline" message={t('exports.empty')} />;
    case 'export_unsent_work':
      return (
        <FailureMessage
          icon="cloud-upload-outline"
          tone="warning"
          message={t('exports.unsentWork')}
          explanation={t('exports.unsentWorkExplanation')}
        />
      );
    default:
      return (
        <FailureMessage
          icon="alert-circle-outline"
          tone="danger"
          message={t('exports.failed')}
          explanation={formatExportError(t, error)}
        />
      );
  }
}

function ExportResult({ result }) {
  const { t } = useTranslation();
  const { fileName, byteCount, inspectionCount, findingCount, missingFileCount } = result;
  return (
    <>
      {missingFileCount > 0 && (
        <Notice message={t('exports.missingFiles', { count: missingFileCount })} />
      )}
      {result.hasUnsentWork && <Notice message={t('exports.unsentWorkOmitted')} />}
      <Card>
        <LiveMessage icon="checkmark-circle" tone="success" message={t('exports.ready')} />
        <AppText variant="heading">{fileName}</AppText>
        <AppText variant="secondary">
          {joinParts(
            t('exports.inspectionCount', { count: inspectionCount }),
            t('exports.findingCount', { count: findingCount }),
            formatByteCount(t, byteCount),
          )}
        </AppText>
      </Card>
    </>
  );
}

/** `exportJob` is a result of useExport that is running, has failed or has a file. */
export function ExportStatus({ exportJob }) {
  if (exportJob.isPending) {
    return <ExportProgress {...exportJob.progress} />;
  }
  return exportJob.error ? (
    <ExportFailure error={exportJob.error} />
  ) : (
    <ExportResult result={exportJob.data} />
  );
}
