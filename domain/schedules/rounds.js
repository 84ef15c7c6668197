// Here a `schedule` is its record with two more fields, each of which can be null: `pauseReason`
// (see getPauseReason) and `lastCompletedDate`. Dates are YYYY-MM-DD in the team's time zone.
import { findRoundIndex, getRoundDates } from './calendar.js';
import { getCurrentPause } from './pauses.js';

/** Returns 'due' or 'missed' for a `round` with no inspection, or null if a pause excuses it. */
function getUndoneState(schedule, round, today) {
  if (round.lastDate >= today) {
    return schedule.pauseReason ? null : 'due';
  }
  const endsIn = ({ fromDate, toDate }) => round.lastDate >= fromDate && round.lastDate < toDate;
  const isExcused =
    schedule.pauses.some(endsIn) ||
    (schedule.pauseReason && endsIn(getCurrentPause(schedule, today)));
  return isExcused ? null : 'missed';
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
  const undoneRound = lastDoneIndex < roundIndex - 1 && getRoundDates(schedule, roundIndex - 1);
  const isMissed = undoneRound && getUndoneState(schedule, undoneRound, today) === 'missed';
  return {
    state: dueDate < today ? 'overdue' : 'due',
    dueDate,
    missedDueDate: isMissed ? undoneRound.dueDate : null,
  };
}

/** Takes the result of getScheduleStatus, and returns true if a round is waiting to be done. */
export function isRoundOpen({ state }) {
  return state === 'due' || state === 'overdue';
}

/**
 * Returns the rounds that are due from `fromDate` to `toDate` inclusive, oldest first, as
 * `{ dueDate, firstDate, lastDate, state, completionDate }`. `state` is 'done', with the date of
 * the window's first inspection; 'due' while the window is open, even past `dueDate`; or 'missed'.
 * It omits a round whose window has not opened by `today`, and one that a pause excuses.
 * `completionDates` ascend, and cover the time from 30 days before `fromDate` to `today`.
 */
export function listRounds(schedule, { completionDates, fromDate, toDate, today }) {
  const rounds = [];
  const firstIndex = Math.max(0, findRoundIndex(schedule, fromDate));
  const lastIndex = findRoundIndex(schedule, toDate < today ? toDate : today);
  let completionIndex = 0;
  for (let roundIndex = firstIndex; roundIndex <= lastIndex; roundIndex += 1) {
    const round = getRoundDates(schedule, roundIndex);
    const { dueDate, firstDate, lastDate } = round;
    while (completionDates[completionIndex] < firstDate) {
      completionIndex += 1;
    }
    const nextDate = completionDates[completionIndex];
    const completionDate = nextDate <= lastDate && nextDate <= today ? nextDate : null;
    const state = completionDate ? 'done' : getUndoneState(schedule, round, today);
    if (state && dueDate >= fromDate && dueDate <= toDate) {
      rounds.push({ dueDate, firstDate, lastDate, state, completionDate });
    }
  }
  return rounds;
}
