import { DEFAULT_FINDING_FILTER } from '@rondalog/domain/findings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FindingCard } from '../components/finding/FindingCard.js';
import { FindingFilters } from '../components/finding/FindingFilters.js';
import { TrackerSummary } from '../components/finding/TrackerSummary.js';
import { UnsavedFindings } from '../components/finding/UnsavedFindings.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { NoFilterMatches } from '../components/ui/NoFilterMatches.js';
import { PagedList } from '../components/ui/PagedList.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { useToday } from '../hooks/clock.js';
import { useTrackedFindings } from '../hooks/tracker.js';
import { layout } from '../styles/layout.js';

const CLOSED_FILTER = { ...DEFAULT_FINDING_FILTER, status: 'closed' };

function isDefaultFilter(filter) {
  return Object.entries(DEFAULT_FINDING_FILTER).every(([key, value]) => filter[key] === value);
}

function NoOpenFindings({ today, onShowClosed }) {
  const { t } = useTranslation();
  const closedFindings = useTrackedFindings(CLOSED_FILTER, today);
  if (!closedFindings.isSuccess) {
    return <QueryState query={closedFindings} />;
  }
  if (closedFindings.data.length === 0) {
    return <EmptyState icon="shield-checkmark-outline" message={t('findings.empty')} />;
  }
  return (
    <EmptyState icon="shield-checkmark-outline" tone="success" message={t('findings.allClosed')}>
      <Button variant="outline" label={t('findings.showClosed')} onPress={onShowClosed} />
    </EmptyState>
  );
}

function FindingList({ initialFilter = DEFAULT_FINDING_FILTER }) {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState(initialFilter);
  const findings = useTrackedFindings(filter, today);
  const summary = findings.data?.[0]?.summary;

  return (
    <PagedList
      query={findings}
      ListHeaderComponent={
        <View style={layout.column}>
          <UnsavedFindings />
          <FindingFilters filter={filter} onChange={setFilter} />
          {summary && <TrackerSummary summary={summary} filter={filter} today={today} />}
        </View>
      }
      renderItem={({ item: finding }) => <FindingCard finding={finding} today={today} />}
      emptyState={
        <FirstSyncGate>
          {isDefaultFilter(filter) ? (
            <NoOpenFindings today={today} onShowClosed={() => setFilter(CLOSED_FILTER)} />
          ) : (
            <NoFilterMatches
              message={t('findings.noMatches')}
              onClearFilters={() => setFilter(DEFAULT_FINDING_FILTER)}
            />
          )}
        </FirstSyncGate>
      }
    />
  );
}

/** The route's optional params come from useOpenFilteredFindings. */
export function FindingsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('terms.findings')} headerAccessory={<SyncChip />}>
      <FindingList key={route.params?.requestId} initialFilter={route.params?.filter} />
    </Screen>
  );
}
