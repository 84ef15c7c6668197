import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncNotice } from '../components/account/SyncNotice.js';
import { FindingCounts } from '../components/finding/FindingCounts.js';
import { InspectionCard } from '../components/inspection/InspectionCard.js';
import { NewInspectionButton } from '../components/inspection/NewInspectionButton.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { StatusChip } from '../components/ui/StatusChip.js';
import { useToday } from '../hooks/clock.js';
import { useHomeSummary, useInspections } from '../hooks/inspections.js';
import { useIsConnected } from '../hooks/network.js';
import { layout } from '../styles/layout.js';

function Overview({ summary, hasDrafts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFindings = () => navigation.navigate('Findings');
  return (
    <View style={layout.column}>
      <SyncNotice />
      <FindingCounts
        openCount={summary.openCount}
        overdueCount={summary.overdueCount}
        onPress={openFindings}
      />
      <ButtonRow>
        <Button
          variant="outline"
          icon="warning-outline"
          label={t('terms.findings')}
          onPress={openFindings}
        />
        <Button
          variant="outline"
          icon="business-outline"
          label={t('locations.title')}
          onPress={() => navigation.navigate('Sites')}
        />
      </ButtonRow>
      {hasDrafts && <SectionHeading title={t('home.drafts')} />}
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

function HomeContent({ summary, today }) {
  const { t } = useTranslation();
  const drafts = useInspections({ status: 'draft' });
  const { recentInspections, hasSites } = summary;
  const hasRecent = recentInspections.length > 0;
  const emptyMessage = hasSites ? t('inspections.empty') : t('home.empty');

  return (
    <PagedList
      query={drafts}
      ListHeaderComponent={<Overview summary={summary} hasDrafts={drafts.data?.length > 0} />}
      renderItem={({ item }) => <InspectionCard inspection={item} today={today} />}
      emptyState={!hasRecent && <EmptyState icon="clipboard-outline" message={emptyMessage} />}
      footer={hasRecent && <RecentInspections inspections={recentInspections} today={today} />}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isConnected = useIsConnected();
  const summary = useHomeSummary(today);

  return (
    <Screen
      title={t('home.title')}
      headerAccessory={
        !isConnected && <StatusChip label={t('home.offline')} icon="cloud-offline" tone="warning" />
      }
      footer={<NewInspectionButton />}
    >
      {summary.isSuccess ? (
        <HomeContent summary={summary.data} today={today} />
      ) : (
        <QueryState query={summary} />
      )}
    </Screen>
  );
}
