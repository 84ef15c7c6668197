import { useNavigation } from '@react-navigation/native';
import { isRoundOpen } from '@rondalog/domain/schedules/rounds.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FindingCounts } from '../components/finding/FindingCounts.js';
import { UnsavedFindings } from '../components/finding/UnsavedFindings.js';
import { UntrackedHazards } from '../components/finding/UntrackedHazards.js';
import { InspectionCard } from '../components/inspection/InspectionCard.js';
import { NewInspectionButton } from '../components/inspection/NewInspectionButton.js';
import { DueRounds, omitRoundDrafts } from '../components/schedule/DueRounds.js';
import { ClockNotice } from '../components/syncStatus/ClockNotice.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { SyncNotice } from '../components/syncStatus/SyncNotice.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { useSession } from '../context/SessionContext.js';
import { useToday } from '../hooks/clock.js';
import { useHomeSummary, useInspections } from '../hooks/inspections.js';
import { useOpenFilteredFindings } from '../hooks/navigation.js';
import { useIsFirstSyncPending } from '../hooks/sync.js';
import { layout } from '../styles/layout.js';

function HomeOverview({ summary, today, drafts, hasOtherDrafts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFilteredFindings = useOpenFilteredFindings();
  return (
    <View style={layout.column}>
      <ClockNotice />
      <FirstSyncGate>
        <SyncNotice />
        <FindingCounts
          openCount={summary.openCount}
          overdueCount={summary.overdueCount}
          closableCount={summary.closableCount}
          onOpen={openFilteredFindings}
        />
        <ButtonRow>
          <Button
            variant="outline"
            icon="warning-outline"
            label={t('terms.findings')}
            onPress={() => navigation.navigate('Findings')}
          />
          <Button
            variant="outline"
            icon="business-outline"
            label={t('locations.title')}
            onPress={() => navigation.navigate('Sites')}
          />
        </ButtonRow>
        <UntrackedHazards findings={summary.untrackedHazards} today={today} />
        <DueRounds {...summary.scheduleList} drafts={drafts} />
      </FirstSyncGate>
      <UnsavedFindings />
      {hasOtherDrafts && <SectionHeading title={t('home.drafts')} />}
    </View>
  );
}

function RecentInspections({ inspections, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={layout.column}>
      <SectionHeading title={t('home.recent')} />
      {inspections.map((inspection) => (
        <InspectionCard key={inspection.id} inspection={inspection} today={today} />
      ))}
      <Button
        variant="text"
        label={t('home.allInspections')}
        onPress={() => navigation.navigate('Inspections')}
      />
    </View>
  );
}

function NoInspections({ summary }) {
  const { t } = useTranslation();
  const emptyTeamMessage = summary.hasSites ? t('inspections.empty') : t('home.empty');
  const message = summary.hasInspections ? t('home.onlyTeamDrafts') : emptyTeamMessage;
  return <EmptyState icon="clipboard-outline" message={message} />;
}

function HomeContent({ summary, today }) {
  const { userId } = useSession();
  const draftQuery = useInspections({ status: 'draft', inspectorId: userId });
  const drafts = draftQuery.data ?? [];
  const isFirstSyncPending = useIsFirstSyncPending();
  const shownSchedules = isFirstSyncPending ? [] : summary.scheduleList.schedules;
  const otherDrafts = omitRoundDrafts(drafts, shownSchedules, userId);
  const { recentInspections } = summary;
  const hasRecent = recentInspections.length > 0;
  const hasOpenRounds = shownSchedules.some(isRoundOpen);
  const isEmpty = !hasOpenRounds && !hasRecent && !isFirstSyncPending;

  return (
    <PagedList
      query={draftQuery}
      data={otherDrafts}
      ListHeaderComponent={
        <HomeOverview
          summary={summary}
          today={today}
          drafts={drafts}
          hasOtherDrafts={otherDrafts.length > 0}
        />
      }
      ListHeaderComponentStyle={isFirstSyncPending && styles.centeredHeader}
      renderItem={({ item }) => <InspectionCard inspection={item} today={today} />}
      emptyState={isEmpty && <NoInspections summary={summary} />}
      footer={hasRecent && <RecentInspections inspections={recentInspections} today={today} />}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const summary = useHomeSummary(today);

  return (
    <Screen title={t('home.title')} headerAccessory={<SyncChip />} footer={<NewInspectionButton />}>
      {summary.isSuccess ? (
        <HomeContent summary={summary.data} today={today} />
      ) : (
        <QueryState query={summary} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredHeader: { flexGrow: 1, justifyContent: 'center' },
});
