// Here a `schedule` is its record with two more fields, each of which can be null: `pauseReason`
// (see getPauseReason) and `lastCompletedDate`. Dates are YYYY-MM-DD in the team's time zone.
import { findDueIndexRange, findRoundIndex, getRoundDates } from './calendar.js';
import { getCurrentPause } from './pauses.js';

export const ROUND_STATES = ['done', 'missed', 'due'];

/** Returns the Set of the indexes of the rounds whose window ended during a pause. */
function getExcusedIndexes(schedule, today) {
  const { pauses, pauseReason } = schedule;
  const allPauses = pauseReason ? [...pauses, getCurrentPause(schedule, today)] : pauses;
  const indexes = new Set();
  for (const { fromDate, toDate } of allPauses) {
    const endIndex = findRoundIndex(schedule, toDate < today ? toDate : today);
    for (let index = findRoundIndex(schedule, fromDate); index < endIndex; index += 1) {
      indexes.add(index);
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
    lastDoneIndex < previousIndex && !getExcusedIndexes(schedule, today).has(previousIndex);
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

/**
 * Classifies the rounds that are due from `fromDate` to `toDate` inclusive, without building their
 * dates. `indexesByState` has their ascending indexes under 'done'; 'due', while the window is open,
 * even past the due date; and 'missed'. It omits a round whose window has not opened by `today`, and
 * one that a pause excuses. `completionDatesByIndex` has the date of each window's first inspection.
 * `completionDates` ascend, and cover the windows of those rounds.
 */
export function classifyRounds(schedule, { completionDates, fromDate, toDate, today }) {
  const completionDatesByIndex = new Map();
  for (const date of completionDates) {
    const index = findRoundIndex(schedule, date);
    if (date <= today && !completionDatesByIndex.has(index)) {
      completionDatesByIndex.set(index, date);
    }
  }
  const { firstIndex, lastIndex } = findDueIndexRange(schedule, { fromDate, toDate });
  const currentIndex = findRoundIndex(schedule, today);
  const excusedIndexes = getExcusedIndexes(schedule, today);
  const indexesByState = { done: [], missed: [], due: [] };
  for (let index = firstIndex; index <= lastIndex && index <= currentIndex; index += 1) {
    if (completionDatesByIndex.has(index)) {
      indexesByState.done.push(index);
    } else if (index < currentIndex && !excusedIndexes.has(index)) {
      indexesByState.missed.push(index);
    } else if (index === currentIndex && !schedule.pauseReason) {
      indexesByState.due.push(index);
    }
  }
  return { indexesByState, completionDatesByIndex };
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
