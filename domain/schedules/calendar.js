// A schedule's calendar is its `interval` and `firstDueDate`. Its rounds are numbered from 0, and
// each has a window of days around its due date. The windows adjoin, so every date from the first
// window on belongs to exactly one round. Dates are YYYY-MM-DD; a day number counts from 1970-01-01.
import { addDays } from '../time.js';
import { DAY_MS } from '../units.js';

const DAYS_PER_WEEK = 7;
const WEEKDAYS_PER_WEEK = 5;

// Converting would be most of the time that listing rounds takes, and schedules share their dates.
const dayNumbersByDate = new Map();
const datesByDayNumber = new Map();

function toDayNumber(date) {
  if (!dayNumbersByDate.has(date)) {
    dayNumbersByDate.set(date, Date.parse(date) / DAY_MS);
  }
  return dayNumbersByDate.get(date);
}

export function formatDayNumber(dayNumber) {
  if (!datesByDayNumber.has(dayNumber)) {
    datesByDayNumber.set(dayNumber, addDays('1970-01-01', dayNumber));
  }
  return datesByDayNumber.get(dayNumber);
}

/** A `dayNumber` on a weekend counts as the following Monday. */
function addWeekdays(dayNumber, weekdayCount) {
  const daysSinceMonday = (new Date(dayNumber * DAY_MS).getUTCDay() + 6) % DAYS_PER_WEEK;
  const weekdayIndex = Math.min(daysSinceMonday, WEEKDAYS_PER_WEEK) + weekdayCount;
  const weekCount = Math.floor(weekdayIndex / WEEKDAYS_PER_WEEK);
  const monday = dayNumber - daysSinceMonday + weekCount * DAYS_PER_WEEK;
  return monday + (weekdayIndex % WEEKDAYS_PER_WEEK);
}

/** Gives the last day of a month that is too short. */
function addMonths(dayNumber, monthCount) {
  const date = new Date(dayNumber * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}

// `addIntervals(dayNumber, count)` adds `count` intervals. `meanDays` is the mean length of one,
// rounded up. A round's window opens `earlyDays` before its due date.
const INTERVALS = {
  daily: { earlyDays: 0, meanDays: 1, addIntervals: (day, count) => day + count },
  weekdays: { earlyDays: 0, meanDays: 1.4, addIntervals: addWeekdays },
  weekly: { earlyDays: 2, meanDays: 7, addIntervals: (day, count) => day + DAYS_PER_WEEK * count },
  monthly: { earlyDays: 7, meanDays: 30.44, addIntervals: addMonths },
  quarterly: {
    earlyDays: 14,
    meanDays: 91.32,
    addIntervals: (day, count) => addMonths(day, 3 * count),
  },
  yearly: {
    earlyDays: 30,
    meanDays: 365.25,
    addIntervals: (day, count) => addMonths(day, 12 * count),
  },
};

export const SCHEDULE_INTERVALS = Object.keys(INTERVALS);

/** Returns how many days before its due date a round of `interval` can be done. */
export function getEarlyDayCount(interval) {
  return INTERVALS[interval].earlyDays;
}

/** Returns a number of days that no round's window of `interval` exceeds. */
export function getMaxWindowDayCount(interval) {
  return Math.ceil(INTERVALS[interval].meanDays) + 1;
}

/** Returns the round's `dueDate`, and the inclusive `firstDate` and `lastDate` of its window. */
export function getRoundDates({ interval, firstDueDate }, roundIndex) {
  const { earlyDays, addIntervals } = INTERVALS[interval];
  const firstDueDay = toDayNumber(firstDueDate);
  const dueDay = addIntervals(firstDueDay, roundIndex);
  return {
    dueDate: formatDayNumber(dueDay),
    firstDate: formatDayNumber(dueDay - earlyDays),
    lastDate: formatDayNumber(addIntervals(firstDueDay, roundIndex + 1) - earlyDays - 1),
  };
}

/** Returns the index of the last round that is due by `latestDueDay`, or -1. */
function findLastDueIndex({ interval, firstDueDate }, latestDueDay) {
  const { meanDays, addIntervals } = INTERVALS[interval];
  const firstDueDay = toDayNumber(firstDueDate);
  // The estimate is never too high, and saves stepping through every earlier round.
  let roundIndex = Math.max(-1, Math.floor((latestDueDay - firstDueDay) / meanDays) - 1);
  while (addIntervals(firstDueDay, roundIndex + 1) <= latestDueDay) {
    roundIndex += 1;
  }
  return roundIndex;
}

/** Returns the index of the round whose window holds `date`, or -1 before the first window. */
export function findRoundIndex(schedule, date) {
  return findLastDueIndex(schedule, toDayNumber(date) + INTERVALS[schedule.interval].earlyDays);
}

/** Returns the index of the first round that is due on or after `date`. */
export function findFirstDueIndex(schedule, date) {
  return findLastDueIndex(schedule, toDayNumber(date) - 1) + 1;
}

/** Returns the inclusive indexes of the rounds that are due from `fromDate` to `toDate`. */
export function findDueIndexRange(schedule, { fromDate, toDate }) {
  return {
    firstIndex: findFirstDueIndex(schedule, fromDate),
    lastIndex: findLastDueIndex(schedule, toDayNumber(toDate)),
  };
}
