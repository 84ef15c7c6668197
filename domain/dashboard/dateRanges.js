// A date range is the inclusive `{ fromDate, toDate }`, both YYYY-MM-DD.
import { getPeriodDates, listMonths } from '../periods.js';
import { addDays, countDaysBetween } from '../time.js';

const MAX_DAILY_TREND_DAYS = 14;
const MAX_WEEKLY_TREND_DAYS = 92;

/** The ages by which unclosed findings are counted, in days and inclusive. */
export const AGE_BANDS = [
  { minDays: 0, maxDays: 7 },
  { minDays: 8, maxDays: 30 },
  { minDays: 31, maxDays: 90 },
  { minDays: 91, maxDays: null },
];

/**
 * Returns the dates on which the findings of an age band were reported; null is an open end. The
 * first band has no `toDate`, so that it takes a finding from a phone whose clock was ahead.
 */
export function getAgeBandDates({ minDays, maxDays }, today) {
  return {
    fromDate: maxDays === null ? null : addDays(today, -maxDays),
    toDate: minDays === 0 ? null : addDays(today, -minDays),
  };
}

export function countRangeDays({ fromDate, toDate }) {
  return countDaysBetween(fromDate, toDate) + 1;
}

/** Returns the range without its days after `today`. */
export function getElapsedRange({ fromDate, toDate }, today) {
  return { fromDate, toDate: toDate < today ? toDate : today };
}

/** Returns the range of the same length that ends on the day before `range`. */
export function getPreviousRange(range) {
  return {
    fromDate: addDays(range.fromDate, -countRangeDays(range)),
    toDate: addDays(range.fromDate, -1),
  };
}

/** Counts back from the end. The oldest part takes the remainder, and has at least half of `dayCount`. */
function splitByDays(range, dayCount) {
  const partCount = Math.round(countRangeDays(range) / dayCount);
  return Array.from({ length: partCount }, (_, index) => {
    const toDate = addDays(range.toDate, (index + 1 - partCount) * dayCount);
    return { fromDate: index === 0 ? range.fromDate : addDays(toDate, 1 - dayCount), toDate };
  });
}

function splitByMonths({ fromDate, toDate }) {
  return listMonths(toDate, fromDate)
    .reverse()
    .map((month) => getElapsedRange(getPeriodDates(month), toDate));
}

/**
 * Splits `range` into the at most 14 `ranges` of a trend, oldest first. `unit` is 'day', 'week' or
 * 'month'. A `range` of more than a quarter must start on the first of a month.
 */
export function splitTrendRange(range) {
  const dayCount = countRangeDays(range);
  if (dayCount <= MAX_DAILY_TREND_DAYS) {
    return { unit: 'day', ranges: splitByDays(range, 1) };
  }
  if (dayCount <= MAX_WEEKLY_TREND_DAYS) {
    return { unit: 'week', ranges: splitByDays(range, 7) };
  }
  return { unit: 'month', ranges: splitByMonths(range) };
}
