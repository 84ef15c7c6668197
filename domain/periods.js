// A period is one of RECENT_PERIODS, or a calendar month as YYYY-MM. Dates are YYYY-MM-DD.
import { addDays } from './time.js';

const RECENT_PERIOD_DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30 };

export const RECENT_PERIODS = Object.keys(RECENT_PERIOD_DAY_COUNTS);

function getMonth(date) {
  return date.slice(0, 7);
}

/** Returns the inclusive `{ fromDate, toDate }` of `period`. */
export function getPeriodDates(period, today) {
  if (RECENT_PERIODS.includes(period)) {
    return { fromDate: addDays(today, 1 - RECENT_PERIOD_DAY_COUNTS[period]), toDate: today };
  }
  const fromDate = `${period}-01`;
  const nextMonth = getMonth(addDays(fromDate, 31));
  return { fromDate, toDate: addDays(`${nextMonth}-01`, -1) };
}

/** Returns the months from that of `today` back to that of `oldestDate`. */
export function listMonths(today, oldestDate) {
  const months = [];
  let month = getMonth(today);
  while (month >= getMonth(oldestDate)) {
    months.push(month);
    month = getMonth(addDays(`${month}-01`, -1));
  }
  return months;
}
