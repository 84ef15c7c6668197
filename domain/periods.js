// A period is a recent one, which ends today, or a calendar year (YYYY), quarter (YYYY-Qn) or month
// (YYYY-MM). Dates are YYYY-MM-DD.
import { addDays } from './time.js';

const RECENT_PERIOD_DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30, last90Days: 90 };
const MONTH_COUNTS = { year: 12, quarter: 3, month: 1 };

export const RECENT_PERIODS = ['today', 'last7Days', 'last30Days'];

/** `last12Months` is the current month and the 11 before it. */
const RECENT_REPORTING_PERIODS = ['last7Days', 'last30Days', 'last90Days', 'last12Months'];

export const DEFAULT_REPORTING_PERIOD = 'last30Days';

function getMonth(date) {
  return date.slice(0, 7);
}

/** Returns the first date of the month that is `monthCount` months after `month`. */
function getMonthStart(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 10);
}

/** Returns 'recent', 'year', 'quarter' or 'month'. */
export function getPeriodKind(period) {
  if (!/^\d{4}/.test(period)) {
    return 'recent';
  }
  if (period.includes('Q')) {
    return 'quarter';
  }
  return period.includes('-') ? 'month' : 'year';
}

/** Returns the inclusive `{ fromDate, toDate }` of `period`. `toDate` can be after `today`. */
export function getPeriodDates(period, today) {
  if (period === 'last12Months') {
    return { fromDate: getMonthStart(getMonth(today), -11), toDate: today };
  }
  const kind = getPeriodKind(period);
  if (kind === 'recent') {
    return { fromDate: addDays(today, 1 - RECENT_PERIOD_DAY_COUNTS[period]), toDate: today };
  }
  const [year, numberInYear = 1] = period.match(/\d+/g);
  const monthCount = MONTH_COUNTS[kind];
  return {
    fromDate: getMonthStart(`${year}-01`, (numberInYear - 1) * monthCount),
    toDate: addDays(getMonthStart(`${year}-01`, numberInYear * monthCount), -1),
  };
}

/** Returns the months from that of `today` back to that of `oldestDate`. */
export function listMonths(today, oldestDate) {
  const months = [];
  let month = getMonth(today);
  while (month >= getMonth(oldestDate)) {
    months.push(month);
    month = getMonth(getMonthStart(month, -1));
  }
  return months;
}

/**
 * Returns the periods of the dashboard and the exports: the recent ones, then each year back to that
 * of `oldestDate`, followed by its quarters, each followed by its months.
 */
export function listReportingPeriods(today, oldestDate) {
  const calendarPeriods = listMonths(today, oldestDate).flatMap((month) => {
    const [year, monthNumber] = month.split('-');
    return [year, `${year}-Q${Math.ceil(monthNumber / MONTH_COUNTS.quarter)}`, month];
  });
  return [...RECENT_REPORTING_PERIODS, ...new Set(calendarPeriods)];
}
