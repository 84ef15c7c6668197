// The inspections on this phone that complete the rounds of schedules.
import {
  formatDayNumber,
  getEarlyDayCount,
  getMaxWindowDayCount,
  SCHEDULE_INTERVALS,
} from '@rondalog/domain/schedules/calendar.js';
import { addDays } from '@rondalog/domain/time.js';
import { SECOND_MS } from '@rondalog/domain/units.js';

import { COMPLETION_TIME } from './countedTimes.js';
import { IN_JSON_ARRAY } from './rows.js';
import { COUNTS_FOR_SCHEDULE } from './schedules.js';
import { buildDayNumberSql, getDayBounds } from './zonedDates.js';

/** Returns an expression for the epoch seconds of `getUtcDate(interval)` in a row of `schedules`. */
function buildIntervalTimeSql(getUtcDate) {
  const branches = SCHEDULE_INTERVALS.map(
    (interval) => `WHEN '${interval}' THEN ${Date.parse(getUtcDate(interval)) / SECOND_MS}`,
  );
  return `CASE interval ${branches.join(' ')} END`;
}

/**
 * Returns a Map from each of `scheduleIds` to the dates, in `timeZone` and in no order, of the
 * inspections on this phone that count for it at `timestamp`. They cover the windows of the rounds
 * that are due from `fromDate` to `toDate`.
 */
export async function listCompletionDates(database, scheduleIds, scope) {
  const { fromDate, toDate, timestamp, timeZone } = scope;
  // These are compared as UTC dates, so each has a margin of one day.
  const getStartDate = (interval) => addDays(fromDate, -getEarlyDayCount(interval) - 1);
  const getEndDate = (interval) => addDays(toDate, getMaxWindowDayCount(interval) + 1);
  const dayNumberSql = buildDayNumberSql(COMPLETION_TIME, {
    fromDate: getStartDate('yearly'),
    toDate: scope.today,
    timeZone,
  });
  const { json } = await database.queryOne(
    `SELECT json_group_object(schedules.id, json((
       SELECT json_group_array(${dayNumberSql}) FROM inspections
       WHERE ${COMPLETION_TIME} >= ${buildIntervalTimeSql(getStartDate)}
         AND ${COMPLETION_TIME} < ${buildIntervalTimeSql(getEndDate)}
         AND ${COUNTS_FOR_SCHEDULE}
     ))) AS json
     FROM schedules WHERE schedules.id ${IN_JSON_ARRAY}`,
    [timestamp, JSON.stringify(scheduleIds)],
  );
  return new Map(
    Object.entries(JSON.parse(json)).map(([id, dayNumbers]) => [
      id,
      dayNumbers.map(formatDayNumber),
    ]),
  );
}

/**
 * Returns, for each of `rounds`, the id of the first inspection that counts for its `schedule` on its
 * `completionDate`, or null.
 */
export async function listRoundInspectionIds(database, rounds, { timestamp, timeZone }) {
  const days = rounds.map(({ schedule, completionDate }) => ({
    scheduleId: schedule.id,
    ...(completionDate && getDayBounds(completionDate, timeZone)),
  }));
  const rows = await database.queryAll(
    `SELECT (SELECT inspections.id FROM inspections
             WHERE ${COMPLETION_TIME} >= value ->> 'startSeconds'
               AND ${COMPLETION_TIME} < value ->> 'endSeconds' AND ${COUNTS_FOR_SCHEDULE}
             ORDER BY ${COMPLETION_TIME} LIMIT 1) AS inspectionId
     FROM json_each(?) CROSS JOIN schedules ON schedules.id = value ->> 'scheduleId' ORDER BY key`,
    [timestamp, JSON.stringify(days)],
  );
  return rows.map((row) => row.inspectionId);
}
