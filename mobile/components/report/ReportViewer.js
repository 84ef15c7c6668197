import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext.js';
import { useOpenReport, useShareReport } from '../../hooks/reports.js';
import { spacing } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Card } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Notice } from '../ui/Notice.js';
import { Screen } from '../ui/Screen.js';
import { ReportProgress } from './ReportStatus.js';

function PreviewPane({ uri }) {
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

/**
 * The whole screen of a `build` from useReport or useFollowUpReport: its progress, then its preview
 * with Open and Share. The element `failure` replaces the preview if the build has failed.
 */
export function ReportViewer({ build, failure, shareTitle, ...screenProps }) {
  const { report, progress, error, isBuilding, rebuildReport } = build;
  const { t } = useTranslation();
  const shareReport = useShareReport();
  const openReport = useOpenReport();
  const isPdfReady = report !== null && !isBuilding;

  return (
    <Screen
      {...screenProps}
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
            onPress={() => shareReport.mutate({ ...report, title: shareTitle })}
          />
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        {isPdfReady && report.isLogoMissing && (
          <Notice icon="image-outline" message={t('branding.missingInReport')} />
        )}
        <Card style={styles.page}>
          {isBuilding && <ReportProgress progress={progress} />}
          {error && failure}
          {isPdfReady && !error && <PreviewPane uri={report.previewUri} />}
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
