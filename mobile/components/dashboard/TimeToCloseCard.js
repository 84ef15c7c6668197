import { sumFields } from '@rondalog/domain/collections.js';
import { computeMeanDays } from '@rondalog/domain/dashboard/figures.js';
import { useTranslation } from 'react-i18next';

import { severityTones } from '../../styles/theme.js';
import { BarRow } from './BarRow.js';
import { ChartCard } from './ChartCard.js';

export function TimeToCloseCard({ dashboard: { scope, closed }, onOpen }) {
  const { t } = useTranslation();
  const totalRow = sumFields(closed, ['findingCount', 'totalDays']);
  const rows = [totalRow, ...closed].filter((row) => row.findingCount > 0);
  const maxDays = Math.max(1, ...rows.map(computeMeanDays));

  function renderRow(row) {
    const { severity } = row;
    const label = severity ? t(`terms.severity.${severity}`) : t('dashboard.closed.allSeverities');
    return (
      <BarRow
        key={label}
        label={label}
        value={t('dashboard.dayCount', { count: computeMeanDays(row) })}
        detail={t('findings.count', { count: row.findingCount })}
        fraction={computeMeanDays(row) / maxDays}
        tone={severityTones[severity] ?? 'neutral'}
        onPress={() => onOpen({ listType: 'closed', severity }, label)}
      />
    );
  }

  return (
    <ChartCard
      title={t('dashboard.closed.title')}
      description={t('dashboard.closed.description')}
      period={scope.period}
      isEmpty={rows.length === 0}
      emptyMessage={t('dashboard.closed.empty')}
    >
      {rows.map(renderRow)}
    </ChartCard>
  );
}
