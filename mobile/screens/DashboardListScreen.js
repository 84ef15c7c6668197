import { useTranslation } from 'react-i18next';

import { AgedFindingCard } from '../components/dashboard/AgedFindingCard.js';
import { InspectionCard } from '../components/inspection/InspectionCard.js';
import { RoundCard } from '../components/schedule/RoundCard.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { formatDateRange } from '../format/dates.js';
import { formatPeriod } from '../format/periods.js';
import { joinParts } from '../format/text.js';
import { useTeamToday } from '../hooks/clock.js';
import { useDashboardList } from '../hooks/dashboard.js';
import { useSites } from '../hooks/locations.js';

const LIST_TYPES = {
  inspections: {
    titleKey: 'inspections.title',
    renderRow: (row, today) => <InspectionCard inspection={row} today={today} />,
  },
  rounds: {
    titleKey: 'dashboard.rounds.title',
    renderRow: (row, today) => <RoundCard round={row} today={today} />,
  },
  closed: { titleKey: 'dashboard.closed.listTitle', renderRow: renderFinding },
  unclosed: { titleKey: 'home.openFindings', renderRow: renderFinding, isCurrent: true },
  overdue: { titleKey: 'home.overduePlans', renderRow: renderFinding, isCurrent: true },
};

function renderFinding(finding, today) {
  return <AgedFindingCard finding={finding} today={today} />;
}

/** The route's params are the `view` and `filter` of useDashboardList, and an optional `heading`. */
export function DashboardListScreen({ route }) {
  const { t } = useTranslation();
  const { view, filter, heading } = route.params;
  const { titleKey, renderRow, isCurrent } = LIST_TYPES[filter.listType];
  const today = useTeamToday();
  const rows = useDashboardList(view, filter);
  const site = useSites().data?.find(({ id }) => id === view.siteId);
  const siteText = view.siteId ? site?.name : t('inspections.allSites');
  const periodText = filter.range ? formatDateRange(t, filter.range) : formatPeriod(t, view.period);

  return (
    <Screen
      title={t(titleKey)}
      subtitle={joinParts(isCurrent ? t('dashboard.now') : periodText, siteText)}
    >
      <PagedList
        query={rows}
        ListHeaderComponent={heading && <SectionHeading title={heading} />}
        renderItem={({ item }) => renderRow(item, today)}
        emptyState={<EmptyState icon="file-tray-outline" message={t('dashboard.emptyList')} />}
      />
    </Screen>
  );
}
