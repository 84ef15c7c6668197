import { useNavigation } from '@react-navigation/native';
import { DEFAULT_REPORTING_PERIOD } from '@rondalog/domain/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';

import { DashboardFilters } from '../components/dashboard/DashboardFilters.js';
import { FailedItemsCard } from '../components/dashboard/FailedItemsCard.js';
import { CurrentFigures, PeriodFigures } from '../components/dashboard/KeyFigures.js';
import { OverduePlansCard } from '../components/dashboard/OverduePlansCard.js';
import { RoundsCard } from '../components/dashboard/RoundsCard.js';
import { ScoreTrendCard } from '../components/dashboard/ScoreTrendCard.js';
import { TimeToCloseCard } from '../components/dashboard/TimeToCloseCard.js';
import { UnclosedFindingsCard } from '../components/dashboard/UnclosedFindingsCard.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { useDashboard } from '../hooks/dashboard.js';
import { usePullToRefresh } from '../hooks/sync.js';
import { layout } from '../styles/layout.js';

/** Each section takes the result of loadDashboard, and calls `onOpen(filter, heading)` for a list. */
function DashboardSections({ dashboard }) {
  const navigation = useNavigation();
  const { siteId, period } = dashboard.scope;
  const openList = (filter, heading) =>
    navigation.navigate('DashboardList', { filter, heading, view: { siteId, period } });
  const sectionProps = { dashboard, onOpen: openList };

  return (
    <>
      <CurrentFigures {...sectionProps} />
      <PeriodFigures {...sectionProps} />
      <ScoreTrendCard {...sectionProps} />
      <UnclosedFindingsCard {...sectionProps} />
      <OverduePlansCard {...sectionProps} />
      <RoundsCard {...sectionProps} />
      <FailedItemsCard {...sectionProps} />
      <TimeToCloseCard {...sectionProps} />
    </>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState({ siteId: null, period: DEFAULT_REPORTING_PERIOD });
  const dashboard = useDashboard(view);
  const refreshProps = usePullToRefresh();

  return (
    <Screen title={t('dashboard.title')} headerAccessory={<SyncChip />}>
      <ScrollView
        contentContainerStyle={layout.scrollContent}
        refreshControl={<RefreshControl {...refreshProps} />}
        keyboardShouldPersistTaps="handled"
      >
        <FirstSyncGate>
          <DashboardFilters view={view} onChange={setView} />
          {dashboard.isSuccess ? (
            <DashboardSections dashboard={dashboard.data} />
          ) : (
            <QueryState query={dashboard} />
          )}
        </FirstSyncGate>
      </ScrollView>
    </Screen>
  );
}
