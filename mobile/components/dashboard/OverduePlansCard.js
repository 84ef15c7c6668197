import { countDaysBetween } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '../ui/ExpandableRows.js';
import { BarRow } from './BarRow.js';
import { ChartCard } from './ChartCard.js';

function formatPerson(t, { name, isDeactivated }) {
  if (name === '') {
    return t('dashboard.overdue.unassigned');
  }
  return isDeactivated ? t('dashboard.overdue.deactivated', { name }) : name;
}

export function OverduePlansCard({ dashboard: { scope, overduePeople }, onOpen }) {
  const { t } = useTranslation();
  return (
    <ChartCard
      title={t('home.overduePlans')}
      description={t('dashboard.overdue.description')}
      isEmpty={overduePeople.length === 0}
      emptyMessage={t('dashboard.overdue.empty')}
    >
      <ExpandableRows
        rows={overduePeople}
        renderRow={(person) => (
          <BarRow
            key={person.key}
            label={formatPerson(t, person)}
            value={t('dashboard.overdue.planCount', { count: person.planCount })}
            detail={t('dashboard.overdue.longest', {
              count: countDaysBetween(person.oldestDueDate, scope.today),
            })}
            fraction={person.planCount / overduePeople[0].planCount}
            tone="danger"
            onPress={() => onOpen({ listType: 'overdue', person }, formatPerson(t, person))}
          />
        )}
      />
    </ChartCard>
  );
}
