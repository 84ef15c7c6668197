import { getReportNumber } from '@rondalog/domain/inspections.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { ReportFailure, ReportProgress } from '../components/inspection/ReportStatus.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Card } from '../components/ui/Card.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useServices } from '../context/ServicesContext.js';
import { useCompletedInspection } from '../hooks/inspections.js';
import { useOpenReport, useReport, useShareReport } from '../hooks/reports.js';
import { spacing } from '../styles/theme.js';

function Preview({ uri }) {
  const { t } = useTranslation();
  const { ReportPreview } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <EmptyState icon="document-text-outline" message={t('report.previewFailed')} />;
  }
  return (
    <ReportPreview
      uri={uri}
      accessibilityLabel={t('report.preview')}
      onError={() => setHasFailed(true)}
    />
  );
}

function Report({ inspection }) {
  const { t } = useTranslation();
  const { report, progress, error, isBuilding, rebuildReport } = useReport(inspection.id);
  const shareReport = useShareReport();
  const openReport = useOpenReport();
  const isPdfReady = report !== null && !isBuilding;

  return (
    <Screen
      title={t('report.title')}
      subtitle={getReportNumber(inspection)}
      headerAccessory={<SyncChip />}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="refresh"
            label={t('report.regenerate')}
            disabled={isBuilding}
            onPress={rebuildReport}
          />
          <Button
            icon="share-social"
            label={t('report.share')}
            disabled={!isPdfReady}
            onPress={() => shareReport.mutate({ ...report, title: t('report.shareTitle') })}
          />
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        <Card style={styles.page}>
          {isBuilding && <ReportProgress progress={progress} />}
          {error && (
            <ReportFailure error={error} hasEarlierReport={isPdfReady} onRetry={rebuildReport} />
          )}
          {isPdfReady && !error && <Preview uri={report.previewUri} />}
        </Card>
        {isPdfReady && (
          <Button
            variant="outline"
            icon="open-outline"
            label={t('report.open')}
            onPress={() => openReport.mutate(report)}
          />
        )}
      </View>
    </Screen>
  );
}

export function ReportScreen({ route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const inspection = useCompletedInspection(inspectionId);
  if (!inspection.isSuccess) {
    return (
      <PendingInspectionScreen
        title={t('report.title')}
        inspectionId={inspectionId}
        query={inspection}
      />
    );
  }
  // The key starts a new build if a sync replaces this phone's completion with an earlier one.
  return <Report key={inspection.data.contentHash} inspection={inspection.data} />;
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.md, gap: spacing.md },
  page: { flex: 1, padding: 0, overflow: 'hidden' },
});
