import { getReportNumber } from '@rondalog/domain/inspections.js';
import { useTranslation } from 'react-i18next';

import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { ReportFailure } from '../components/report/ReportStatus.js';
import { ReportViewer } from '../components/report/ReportViewer.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { useCompletedInspection } from '../hooks/inspections.js';
import { useReport } from '../hooks/reports.js';

function Report({ inspection }) {
  const { t } = useTranslation();
  const build = useReport(inspection.id);
  return (
    <ReportViewer
      title={t('report.title')}
      subtitle={getReportNumber(inspection)}
      headerAccessory={<SyncChip />}
      build={build}
      shareTitle={t('report.shareTitle')}
      failure={
        <ReportFailure
          error={build.error}
          hasEarlierReport={build.report !== null}
          onRetry={build.rebuildReport}
        />
      }
    />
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
  // The key starts a new build if a sync brings a void, or an earlier completion than this phone's.
  const { contentHash, voidRecord } = inspection.data;
  return <Report key={`${contentHash}/${voidRecord?.voidedAt}`} inspection={inspection.data} />;
}
