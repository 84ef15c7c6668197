import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { buildInstantSql, buildSelectList, TEAM_FILTER } from '../database/sql.js';
import { IS_NOT_VOIDED } from '../inspections/voids.js';
import { saveRecords } from '../sync/syncedTables.js';
import { Schedule } from './schedule.entities.js';

const COMPLETION_TIME = buildInstantSql('completedAt');

/**
 * A subquery for a row of `schedules` in the team $1: when each of its inspections counts, as the
 * timestamptz `countedTime` and the local timestamp `countedAt`. That is `completedAt`, or the time
 * of receipt if it is earlier, so a phone whose clock is ahead completes no future round.
 */
export const SELECT_COUNTED_COMPLETIONS = `
  SELECT least(${COMPLETION_TIME}, "receivedAt") AS "countedTime",
    CASE WHEN ${COMPLETION_TIME} <= "receivedAt" THEN "completedAt"
      ELSE to_char("receivedAt" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"+00:00"')
    END AS "countedAt"
  FROM inspections
  WHERE "zoneId" = schedules."zoneId" AND "templateId" = schedules."templateId"
    AND status = 'completed' AND ${IS_NOT_VOIDED} AND ${TEAM_FILTER}`;

const SELECT_ZONE_SCHEDULES = `
  SELECT ${buildSelectList(Schedule, FIELD_NAMES.schedules)}, (
    SELECT "countedAt" FROM (${SELECT_COUNTED_COMPLETIONS}) AS completions
    ORDER BY "countedTime" DESC, "countedAt" LIMIT 1
  ) AS "latestCountedAt"
  FROM schedules WHERE "zoneId" = ANY ($2) AND ${TEAM_FILTER}`;

/**
 * Recomputes `lastCompletedAt` from the stored inspections for each schedule in one of `zoneIds`,
 * and publishes those that changed. `updatedAt` stays, so no supervisor's edit loses to it.
 */
export async function updateLastCompletions(teamWrite, zoneIds) {
  if (zoneIds.length === 0) {
    return;
  }
  const rows = await teamWrite.manager.query(SELECT_ZONE_SCHEDULES, [teamWrite.teamId, zoneIds]);
  const changedSchedules = rows
    .filter((row) => row.lastCompletedAt !== row.latestCountedAt)
    .map((row) => ({ ...row, lastCompletedAt: row.latestCountedAt }));
  await saveRecords(teamWrite, 'schedules', changedSchedules);
}
