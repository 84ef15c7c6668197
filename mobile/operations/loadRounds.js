// Rounds are computed from the inspections, which only a supervisor's phone has all of. A `scope` is
// `{ userId, timestamp, siteId, fromDate, toDate, today, timeZone }`.
import { getRoundDates } from '@rondalog/domain/schedules/calendar.js';
import { addDateRanges } from '@rondalog/domain/schedules/history.js';
import {
  classifyRounds,
  countRoundStates,
  listRounds,
  ROUND_STATES,
} from '@rondalog/domain/schedules/rounds.js';
import { addDays, compareDates } from '@rondalog/domain/time.js';

import { listCompletionDates, listRoundInspectionIds } from '../database/roundCompletions.js';
import { getTeamTimeZone } from '../database/teams.js';
import { listDatedSchedules } from './loadSchedules.js';

// A page usually ends within a few days, so older rounds are classified only if it does not. The last
// value covers the longest period.
const PAGE_LOOKBACK_DAYS = [7, 366];

/** Returns `{ schedule, options }` for each of `schedules`, with the `options` of classifyRounds. */
async function loadRoundOptions(database, schedules, scope) {
  const { fromDate, toDate, today } = scope;
  const scheduleIds = schedules.map((schedule) => schedule.id);
  const datesByScheduleId = await listCompletionDates(database, scheduleIds, scope);
  return schedules.map((schedule) => {
    const dates = datesByScheduleId.get(schedule.id);
    // As on Home, the last inspection counts even if this phone's clock has not reached its time.
    if (schedule.lastCompletedDate) {
      dates.push(schedule.lastCompletedDate);
    }
    return { schedule, options: { completionDates: dates.sort(), fromDate, toDate, today } };
  });
}

/**
 * Returns the result of listRounds for a `schedule` of loadSchedules. `period` is
 * `{ fromDate, toDate, today, timestamp }`.
 */
export async function loadRounds(database, schedule, period) {
  const scope = { ...period, timeZone: await getTeamTimeZone(database) };
  const [{ options }] = await loadRoundOptions(database, [schedule], scope);
  return listRounds(schedule, options);
}

async function listSiteSchedules(database, { userId, timestamp, siteId, timeZone }) {
  const selection = { userId, timestamp, relatedId: siteId, includesDeleted: true };
  return addDateRanges(await listDatedSchedules(database, selection, timeZone), timeZone);
}

/** Returns `{ done, missed, due }`: the numbers of the rounds that are due in `scope`. */
export async function countRounds(database, scope) {
  const schedules = await listSiteSchedules(database, scope);
  const counts = { done: 0, missed: 0, due: 0 };
  for (const { schedule, options } of await loadRoundOptions(database, schedules, scope)) {
    const scheduleCounts = countRoundStates(schedule, options);
    for (const state of ROUND_STATES) {
      counts[state] += scheduleCounts[state];
    }
  }
  return counts;
}

/** Returns, in no order, the `limit` latest rounds of each schedule that have `scope.state`. */
async function listLatestRounds(database, schedules, { limit, ...scope }) {
  return (await loadRoundOptions(database, schedules, scope)).flatMap(({ schedule, options }) => {
    const { indexesByState, completionDatesByIndex } = classifyRounds(schedule, options);
    return indexesByState[scope.state].slice(-limit).map((index) => ({
      id: `${schedule.id}/${index}`,
      schedule,
      state: scope.state,
      dueDate: getRoundDates(schedule, index).dueDate,
      completionDate: completionDatesByIndex.get(index) ?? null,
    }));
  });
}

/**
 * Returns one page of the rounds that countRounds counts under `scope.state`, the latest first, as
 * `{ id, schedule, state, dueDate, completionDate, inspectionId }`. The last two can be null.
 */
export async function loadRoundPage(database, scope, { limit, offset }) {
  const schedules = await listSiteSchedules(database, scope);
  const lastDate = scope.toDate < scope.today ? scope.toDate : scope.today;
  const endIndex = offset + limit;
  let rounds;
  for (const dayCount of PAGE_LOOKBACK_DAYS) {
    const isWholePeriod = addDays(lastDate, -dayCount) <= scope.fromDate;
    const fromDate = isWholePeriod ? scope.fromDate : addDays(lastDate, -dayCount);
    rounds = await listLatestRounds(database, schedules, { ...scope, fromDate, limit: endIndex });
    if (isWholePeriod || rounds.length >= endIndex) {
      break;
    }
  }
  rounds.sort((first, second) => compareDates(second.dueDate, first.dueDate));
  const pageRounds = rounds.slice(offset, endIndex);
  const inspectionIds = await listRoundInspectionIds(database, pageRounds, scope);
  return pageRounds.map((round, index) => ({ ...round, inspectionId: inspectionIds[index] }));
}
