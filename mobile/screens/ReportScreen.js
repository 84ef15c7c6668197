import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportFailure, ReportProgress } from '../components/inspection/ReportStatus.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Card } from '../components/ui/Card.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useServices } from '../context/ServicesContext.js';
import { useSignedContent } from '../hooks/inspections.js';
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

export function ReportScreen({ route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const reportNumber = useSignedContent(inspectionId).data?.reportNumber;
  const { report, progress, error, isBuilding, rebuildReport } = useReport(inspectionId);
  const shareReport = useShareReport();
  const openReport = useOpenReport();
  const isPdfReady = report !== null && !isBuilding;

  return (
    <Screen
      title={t('report.title')}
      subtitle={reportNumber}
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

const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.md, gap: spacing.md },
  page: { flex: 1, padding: 0, overflow: 'hidden' },
});
