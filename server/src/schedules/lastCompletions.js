import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { COUNTED_COMPLETED_AT } from '../database/countedTimes.js';
import { buildInstantSql, buildSelectList, TEAM_FILTER } from '../database/sql.js';
import { IS_NOT_VOIDED } from '../inspections/voids.js';
import { saveRecords } from '../sync/syncedTables.js';
import { Schedule } from './schedule.entities.js';

/**
 * A subquery for a row of `schedules` in the team $1: when each of its inspections counts, as the
 * timestamptz `countedTime` and the local timestamp `countedAt`.
 */
export const SELECT_COUNTED_COMPLETIONS = `
  SELECT ${buildInstantSql(COUNTED_COMPLETED_AT)} AS "countedTime",
    ${COUNTED_COMPLETED_AT} AS "countedAt"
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
