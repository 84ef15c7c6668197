import { findRoundIndex, getRoundDates } from '@rondalog/domain/schedules/calendar.js';
import { addDateRanges } from '@rondalog/domain/schedules/history.js';
import { getPauseReason } from '@rondalog/domain/schedules/pauses.js';
import { listRounds } from '@rondalog/domain/schedules/rounds.js';
import { addDays } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import { SELECT_COUNTED_COMPLETIONS } from '../schedules/lastCompletions.js';

const SELECT_SCHEDULES = `
  SELECT schedules.id, "zoneId", "templateId", "interval", pauses,
    to_json(schedules."deletedAt") AS "deletedAt",
    to_char("firstDueDate"::timestamp, 'YYYY-MM-DD') AS "firstDueDate",
    to_json(sites) AS site, to_json(zones) AS zone, to_json(users) AS inspector, (
      SELECT json_build_object('name', name, 'active', active) FROM templates
      WHERE "teamId" = $1 AND id = "templateId"
    ) AS template
  FROM schedules
  JOIN sites ON sites."teamId" = $1 AND sites.id = schedules."siteId"
  JOIN zones ON zones."teamId" = $1 AND zones.id = "zoneId"
  JOIN users ON users."teamId" = $1 AND users.id = "inspectorId"
  WHERE schedules."teamId" = $1
  ORDER BY sites.name, zones.name, schedules.id`;

const SELECT_RECENT_COMPLETIONS = `
  SELECT schedules.id, ARRAY(
    SELECT "countedAt" FROM (${SELECT_COUNTED_COMPLETIONS}) AS completions
    WHERE "countedTime" >= requested."fromDate" ORDER BY "countedTime"
  ) AS timestamps
  FROM unnest($2::uuid[], $3::date[]) AS requested (id, "fromDate")
  JOIN schedules ON schedules."teamId" = $1 AND schedules.id = requested.id`;

// Exceeds any difference between the time zones of the team and of the database.
const TIME_ZONE_MARGIN_DAYS = 2;

/** Returns the dates of the earliest round of `schedule` whose window ends on `date` or later. */
function getFirstRoundSince(schedule, date) {
  return getRoundDates(schedule, Math.max(0, findRoundIndex(schedule, date)));
}

/** Returns a Map from each schedule's id to the timestamps of its recent inspections, ascending. */
async function findRecentCompletions({ manager, teamId }, schedules, sinceDate) {
  const rows = await manager.query(SELECT_RECENT_COMPLETIONS, [
    teamId,
    schedules.map(({ id }) => id),
    schedules.map((schedule) =>
      addDays(getFirstRoundSince(schedule, sinceDate).firstDate, -TIME_ZONE_MARGIN_DAYS),
    ),
  ]);
  return new Map(rows.map(({ id, timestamps }) => [id, timestamps]));
}

/**
 * Returns `[{ schedule, dueDate }]` for the missed rounds whose window ended on `sinceDate` or later.
 * Unless `userId` is null, keeps those of this inspector.
 */
export async function listMissedRounds(scope, { sinceDate, today, timeZone, userId }) {
  const teamSchedules = await scope.manager.query(SELECT_SCHEDULES, [scope.teamId]);
  const schedules = addDateRanges(teamSchedules, timeZone).filter(
    ({ inspector }) => userId === null || inspector.id === userId,
  );
  const completions = await findRecentCompletions(scope, schedules, sinceDate);
  const toDate = (timestamp) => getDateInZone(timestamp, timeZone);

  return schedules.flatMap((schedule) => {
    const pauseReason = getPauseReason(schedule);
    const rounds = listRounds(
      { ...schedule, pauseReason },
      {
        completionDates: completions.get(schedule.id).map(toDate),
        fromDate: getFirstRoundSince(schedule, sinceDate).dueDate,
        toDate: today,
        today,
      },
    );
    // A deleted schedule's overdue round is missed at once, but only one digest is to list it.
    return rounds
      .filter(({ state, lastDate }) => state === 'missed' && lastDate < today)
      .map(({ dueDate }) => ({ schedule, dueDate }));
  });
}
