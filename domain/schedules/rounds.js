// Here a `schedule` is its record with two more fields, each of which can be null: `pauseReason`
// (see getPauseReason) and `lastCompletedDate`. Dates are YYYY-MM-DD in the team's time zone.
import { addDays } from '../time.js';
import { findDueIndexRange, findFirstDueIndex, findRoundIndex, getRoundDates } from './calendar.js';

export const ROUND_STATES = ['done', 'missed', 'due'];

// A round that fell due in a pause can be missed only if this many days of its window remain after it.
const MIN_DAYS_AFTER_PAUSE = 7;

/** Returns the index that follows the rounds which a pause until `toDate` excuses. */
function findResumeIndex(schedule, toDate) {
  return Math.min(
    findFirstDueIndex(schedule, toDate),
    findRoundIndex(schedule, addDays(toDate, MIN_DAYS_AFTER_PAUSE)),
  );
}

/** Returns the indexes from `firstIndex` to `lastIndex` inclusive of the rounds that a pause excuses. */
function listExcusedIndexes(schedule, firstIndex, lastIndex) {
  const indexes = [];
  for (const { fromDate, toDate } of schedule.pauses) {
    const startIndex = Math.max(firstIndex, findFirstDueIndex(schedule, fromDate));
    const resumeIndex = toDate ? findResumeIndex(schedule, toDate) : Infinity;
    for (let index = startIndex; index < resumeIndex && index <= lastIndex; index += 1) {
      indexes.push(index);
    }
  }
  return indexes;
}

/**
 * Returns `{ state, dueDate, missedDueDate }`. `state` is 'paused', with no `dueDate`; 'due' or
 * 'overdue' while today's round is not done; or 'upcoming', with the next round's `dueDate`.
 * `missedDueDate` is that of the previous round if it was missed and today's is not done, or null.
 */
export function getScheduleStatus(schedule, today) {
  const { pauseReason, lastCompletedDate } = schedule;
  if (pauseReason) {
    return { state: 'paused', dueDate: null, missedDueDate: null };
  }
  const roundIndex = findRoundIndex(schedule, today);
  const lastDoneIndex = lastCompletedDate ? findRoundIndex(schedule, lastCompletedDate) : -1;
  if (lastDoneIndex >= roundIndex) {
    const { dueDate } = getRoundDates(schedule, roundIndex + 1);
    return { state: 'upcoming', dueDate, missedDueDate: null };
  }
  const { dueDate } = getRoundDates(schedule, roundIndex);
  const previousIndex = roundIndex - 1;
  const isMissed =
    lastDoneIndex < previousIndex &&
    listExcusedIndexes(schedule, previousIndex, previousIndex).length === 0;
  return {
    state: dueDate < today ? 'overdue' : 'due',
    dueDate,
    missedDueDate: isMissed ? getRoundDates(schedule, previousIndex).dueDate : null,
  };
}

/** Takes the result of getScheduleStatus, and returns true if a round is waiting to be done. */
export function isRoundOpen({ state }) {
  return state === 'due' || state === 'overdue';
}

/** Narrows findDueIndexRange to the schedule's optional `startDate` and `endDate`. */
function findCountedIndexRange(schedule, { fromDate, toDate }) {
  const { startDate, endDate } = schedule;
  return findDueIndexRange(schedule, {
    fromDate: startDate && startDate > fromDate ? startDate : fromDate,
    toDate: endDate && endDate <= toDate ? addDays(endDate, -1) : toDate,
  });
}

/**
 * Returns the inclusive `firstIndex` and `lastIndex` of the rounds of classifyRounds. `statesByIndex`
 * has only those that are not missed, as 'done', 'due' or 'excused', so counting visits no others.
 */
function findRoundStates(schedule, { completionDates, fromDate, toDate, today }) {
  const currentIndex = findRoundIndex(schedule, today);
  const range = findCountedIndexRange(schedule, { fromDate, toDate });
  const { firstIndex } = range;
  const lastIndex = Math.min(range.lastIndex, currentIndex);
  const isCounted = (index) => index >= firstIndex && index <= lastIndex;

  const statesByIndex = new Map();
  for (const index of listExcusedIndexes(schedule, firstIndex, lastIndex)) {
    statesByIndex.set(index, 'excused');
  }
  if (isCounted(currentIndex) && !schedule.endDate) {
    statesByIndex.set(currentIndex, schedule.pauseReason ? 'excused' : 'due');
  }
  const completionDatesByIndex = new Map();
  for (const date of completionDates) {
    const index = findRoundIndex(schedule, date);
    if (date <= today && isCounted(index) && !completionDatesByIndex.has(index)) {
      completionDatesByIndex.set(index, date);
      statesByIndex.set(index, 'done');
    }
  }
  return { firstIndex, lastIndex, statesByIndex, completionDatesByIndex };
}

/**
 * Classifies the rounds that are due from `fromDate` to `toDate` inclusive, without building their
 * dates. `options` is `{ completionDates, fromDate, toDate, today }`, where `completionDates` ascend
 * and cover the windows of those rounds. `indexesByState` has the ascending indexes under 'done';
 * 'due', while the window is open, even past the due date; and 'missed'. It omits a round whose window
 * has not opened by `today`, and one that a pause excuses. `completionDatesByIndex` has the date of
 * each window's first inspection. If `schedule` comes from addDateRanges, only the rounds in its range
 * count, and a deleted one's open round is missed.
 */
export function classifyRounds(schedule, options) {
  const { firstIndex, lastIndex, statesByIndex, completionDatesByIndex } = findRoundStates(
    schedule,
    options,
  );
  const indexesByState = { done: [], missed: [], due: [] };
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const state = statesByIndex.get(index) ?? 'missed';
    if (state !== 'excused') {
      indexesByState[state].push(index);
    }
  }
  return { indexesByState, completionDatesByIndex };
}

/** Returns `{ done, missed, due }`: the numbers of the rounds of classifyRounds. */
export function countRoundStates(schedule, options) {
  const { firstIndex, lastIndex, statesByIndex, completionDatesByIndex } = findRoundStates(
    schedule,
    options,
  );
  return {
    done: completionDatesByIndex.size,
    missed: Math.max(0, lastIndex - firstIndex + 1) - statesByIndex.size,
    due: statesByIndex.get(lastIndex) === 'due' ? 1 : 0,
  };
}

/**
 * Returns the rounds of classifyRounds, oldest first, as
 * `{ dueDate, firstDate, lastDate, state, completionDate }`.
 */
export function listRounds(schedule, options) {
  const { indexesByState, completionDatesByIndex } = classifyRounds(schedule, options);
  return ROUND_STATES.flatMap((state) => indexesByState[state].map((index) => ({ index, state })))
    .sort((first, second) => first.index - second.index)
    .map(({ index, state }) => ({
      ...getRoundDates(schedule, index),
      state,
      completionDate: completionDatesByIndex.get(index) ?? null,
    }));
}
