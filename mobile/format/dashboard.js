import { formatDateRange, formatDayAndMonth, formatMonth, formatShortMonth } from './dates.js';

export function formatNumber(t, value) {
  return t('dashboard.number', { value });
}

/** Returns "8–30" or "91+" for one of AGE_BANDS. */
export function formatAgeBounds({ minDays, maxDays }) {
  return maxDays === null ? `${minDays}+` : `${minDays}–${maxDays}`;
}

/** Returns "8 to 30 days old" for one of AGE_BANDS. */
export function formatAgeBand(t, { minDays, maxDays }) {
  return maxDays === null
    ? t('dashboard.age.over', { dayCount: minDays - 1 })
    : t('dashboard.age.between', { minDays, maxDays });
}

/** `unit` and `range` come from splitTrendRange. */
export function formatTrendRange(t, unit, range) {
  return unit === 'month' ? formatMonth(t, range.fromDate) : formatDateRange(t, range);
}

export function formatTrendTick(t, unit, { toDate }) {
  return unit === 'month' ? formatShortMonth(t, toDate) : formatDayAndMonth(t, toDate);
}
