import { applyPauseState, getPauseReason } from '@rondalog/domain/schedules/pauses.js';
import { FIELD_NAMES, isSameRecord } from '@rondalog/domain/sync/records.js';
import { toLocalTimestamp } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';

import { buildSelectList } from '../database/sql.js';
import { saveRecords } from '../sync/syncedTables.js';
import { Schedule } from './schedule.entities.js';

/** Returns a subquery for the `columnList`, as JSON, of the row that `idColumnName` references. */
function buildReferenceSelect(tableName, idColumnName, columnList) {
  return `(SELECT to_json(referenced) FROM (
    SELECT ${columnList} FROM ${tableName} WHERE "teamId" = $1 AND id = schedules."${idColumnName}"
  ) AS referenced)`;
}

const SELECT_RELATED_SCHEDULES = `
  SELECT ${buildSelectList(Schedule, FIELD_NAMES.schedules)},
    ${buildReferenceSelect('sites', 'siteId', 'archived, "deletedAt"')} AS site,
    ${buildReferenceSelect('zones', 'zoneId', 'archived, "deletedAt"')} AS zone,
    ${buildReferenceSelect('templates', 'templateId', 'active')} AS template,
    ${buildReferenceSelect('users', 'inspectorId', 'active')} AS inspector,
    (SELECT "timeZone" FROM teams WHERE id = $1) AS "timeZone"
  FROM schedules
  WHERE "teamId" = $1 AND "deletedAt" IS NULL
    AND ARRAY[id, "siteId", "zoneId", "templateId", "inspectorId"] && $2::uuid[]`;

/**
 * Opens or ends a pause, as of now, in each schedule that has or references one of `relatedIds`, and
 * publishes those that changed. `updatedAt` stays, so no supervisor's edit loses to it.
 */
export async function updatePauses(teamWrite, relatedIds) {
  if (relatedIds.length === 0) {
    return;
  }
  const { manager, teamId } = teamWrite;
  const timestamp = toLocalTimestamp(Date.now(), 0);
  const changedSchedules = [];
  for (const row of await manager.query(SELECT_RELATED_SCHEDULES, [teamId, relatedIds])) {
    const today = getDateInZone(timestamp, row.timeZone);
    const schedule = applyPauseState(row, { pauseReason: getPauseReason(row), today });
    if (!isSameRecord('schedules', row, schedule)) {
      changedSchedules.push(schedule);
    }
  }
  await saveRecords(teamWrite, 'schedules', changedSchedules);
}
