import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FollowUpFailure } from '../components/report/FollowUpFailure.js';
import { ReportViewer } from '../components/report/ReportViewer.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useCloseScreen } from '../hooks/navigation.js';
import { useFollowUpReport } from '../hooks/reports.js';
import { layout } from '../styles/layout.js';

// Only another selection corrects these, so they offer no Retry.
const SELECTION_ERROR_CODES = [
  'follow_up_empty',
  'follow_up_finding_limit',
  'follow_up_photo_limit',
];

function RefusedSelection({ error, ...screenProps }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const message = t(`followUp.refusal.${error.code}`, error.details);
  return (
    <Screen {...screenProps} footer={<Button label={t('followUp.goBack')} onPress={closeScreen} />}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <EmptyState icon="funnel-outline" message={message} />
      </ScrollView>
    </Screen>
  );
}

/** `findingIds` is in print order, and `scope` is the user's description of that selection. */
export function FollowUpReportScreen({ route }) {
  const { findingIds, scope } = route.params;
  const { t, i18n } = useTranslation();
  const build = useFollowUpReport({ findingIds, scope, language: i18n.language });
  const headerProps = { title: t('followUp.title'), subtitle: scope || undefined };
  if (SELECTION_ERROR_CODES.includes(build.error?.code)) {
    return <RefusedSelection {...headerProps} error={build.error} />;
  }
  return (
    <ReportViewer
      {...headerProps}
      build={build}
      shareTitle={t('followUp.shareTitle')}
      failure={<FollowUpFailure error={build.error} onRetry={build.rebuildReport} />}
    />
  );
}
