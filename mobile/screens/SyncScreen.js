import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClockNotice } from '../components/syncStatus/ClockNotice.js';
import { ProblemCard } from '../components/syncStatus/ProblemCard.js';
import { QueuedWork } from '../components/syncStatus/QueuedWork.js';
import { SyncStatusCard } from '../components/syncStatus/SyncStatusCard.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { useToday } from '../hooks/clock.js';
import { useSyncActivity, useSyncOverview } from '../hooks/sync.js';
import { useClearProblemBanners, useProblemGroups } from '../hooks/syncProblems.js';
import { layout } from '../styles/layout.js';

function SyncNowButton() {
  const { t } = useTranslation();
  const { isSyncing, startSync } = useSyncActivity();
  return <Button icon="sync" label={t('sync.syncNow')} isBusy={isSyncing} onPress={startSync} />;
}

function SyncDetails({ overview, problemGroups }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <PagedList
      query={problemGroups}
      ListHeaderComponent={
        <View style={layout.column}>
          <SyncStatusCard overview={overview} today={today} />
          <ClockNotice />
          {problemGroups.data?.length > 0 && <SectionHeading title={t('sync.problems')} />}
        </View>
      }
      renderItem={({ item: group }) => <ProblemCard group={group} today={today} />}
      emptyState={
        !overview.hasQueuedWork && (
          <EmptyState icon="shield-checkmark-outline" message={t('sync.nothingQueued')} />
        )
      }
      footer={<QueuedWork overview={overview} />}
    />
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const overview = useSyncOverview();
  const problemGroups = useProblemGroups();
  useClearProblemBanners();
  return (
    <Screen title={t('sync.title')} footer={<SyncNowButton />}>
      {overview ? (
        <SyncDetails overview={overview} problemGroups={problemGroups} />
      ) : (
        <QueryState query={problemGroups} />
      )}
    </Screen>
  );
}
