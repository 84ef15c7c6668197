import { getReportNumber } from '@rondalog/domain/inspections.js';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '../components/history/HistoryList.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { useHistory } from '../hooks/history.js';

function getSubtitle(entityType, record) {
  if (entityType === 'findings') {
    return record.description;
  }
  return record.status === 'completed' ? getReportNumber(record) : record.templateName;
}

export function HistoryScreen({ route }) {
  const { entityType, entityId } = route.params;
  const { t } = useTranslation();
  const title = t('history.title');
  const { history, download } = useHistory({ entityType, entityId });
  if (!history.isSuccess) {
    return <PendingScreen title={title} query={history} />;
  }
  const { record } = history.data;
  if (!record) {
    return (
      <Screen title={title}>
        <EmptyState icon="time-outline" message={t('errors.not_found')} />
      </Screen>
    );
  }
  return (
    <Screen title={title} subtitle={getSubtitle(entityType, record)}>
      <HistoryList subjectId={entityId} history={history.data} download={download} />
    </Screen>
  );
}
