import { getPeriodDates } from '@rondalog/domain/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InspectionCard } from '../components/inspection/InspectionCard.js';
import { EMPTY_FILTER, InspectionFilters } from '../components/inspection/InspectionFilters.js';
import { NewInspectionButton } from '../components/inspection/NewInspectionButton.js';
import { FirstSyncGate } from '../components/syncStatus/FirstSyncGate.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { NoFilterMatches } from '../components/ui/NoFilterMatches.js';
import { PagedList } from '../components/ui/PagedList.js';
import { Screen } from '../components/ui/Screen.js';
import { useToday } from '../hooks/clock.js';
import { useInspections } from '../hooks/inspections.js';

function NoInspections({ isFiltered, onClearFilters }) {
  const { t } = useTranslation();
  if (!isFiltered) {
    return <EmptyState icon="clipboard-outline" message={t('inspections.empty')} />;
  }
  return <NoFilterMatches message={t('inspections.noMatches')} onClearFilters={onClearFilters} />;
}

export function InspectionsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const periodDates = filter.period && getPeriodDates(filter.period, today);
  const inspections = useInspections({ ...filter, ...periodDates });

  return (
    <Screen
      title={t('inspections.title')}
      headerAccessory={<SyncChip />}
      footer={<NewInspectionButton />}
    >
      <PagedList
        query={inspections}
        ListHeaderComponent={
          <InspectionFilters filter={filter} today={today} onChange={setFilter} />
        }
        renderItem={({ item }) => <InspectionCard inspection={item} today={today} />}
        emptyState={
          <FirstSyncGate>
            <NoInspections
              isFiltered={Object.values(filter).some(Boolean)}
              onClearFilters={() => setFilter(EMPTY_FILTER)}
            />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}
