import { getPeriodKind } from '@rondalog/domain/periods.js';

import { formatMonth } from './dates.js';

export function formatPeriod(t, period) {
  switch (getPeriodKind(period)) {
    case 'year':
      return t('periods.year', { year: period });
    case 'quarter':
      return t('periods.quarter', { year: period.slice(0, 4), quarter: period.slice(-1) });
    case 'month':
      return formatMonth(t, period);
    default:
      return t(`periods.${period}`);
  }
}

export function listPeriodOptions(t, periods) {
  return periods.map((period) => ({ value: period, label: formatPeriod(t, period) }));
}
