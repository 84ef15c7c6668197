import { getPauseReason } from '@rondalog/domain/schedules/pauses.js';

import { COMPLETION_TIME, COUNTED_COMPLETED_AT } from './countedTimes.js';
import { upsertRows } from './rows.js';
import { IS_NOT_VOIDED } from './voids.js';

// These conditions must match the index inspectionsByZone.
const HAS_SCHEDULE_SUBJECT = `inspections.zoneId = schedules.zoneId
  AND inspections.templateId = schedules.templateId AND inspections.deletedAt IS NULL`;

// True if a row of `inspections` counts for a row of `schedules`. Its parameter is the current
// timestamp: an unsent inspection has no correction yet, and must not complete a future round.
export const COUNTS_FOR_SCHEDULE = `${HAS_SCHEDULE_SUBJECT} AND ${COMPLETION_TIME} <= unixepoch(?)
  AND ${IS_NOT_VOIDED}`;

// Until a void has synced, the server's value can be the time of the voided inspection.
const SERVER_COMPLETED_AT = `iif((zoneId, templateId, lastCompletedAt) IN (
  SELECT zoneId, templateId, ${COUNTED_COMPLETED_AT} FROM voids CROSS JOIN inspections USING (id)
), NULL, lastCompletedAt)`;

// Colleagues' inspections count through the server's value if there is one, as on an inspector's
// phone. The parameters are the current timestamp and the user's id.
const SELECT_LOCAL_COMPLETED_AT = `
  SELECT ${COUNTED_COMPLETED_AT} FROM inspections
  WHERE ${COUNTS_FOR_SCHEDULE} AND ${COMPLETION_TIME} > coalesce(unixepoch(serverCompletedAt), 0)
    AND (serverCompletedAt IS NULL OR inspections.inspectorId = ?)
  ORDER BY ${COMPLETION_TIME} DESC LIMIT 1`;

export async function getSchedule(database, scheduleId) {
  const row = await database.queryOne('SELECT * FROM schedules WHERE id = ?', [scheduleId]);
  return row && { ...row, pauses: JSON.parse(row.pauses) };
}

function toListedSchedule(row) {
  const schedule = JSON.parse(row.json);
  schedule.pauseReason = getPauseReason({
    site: { archived: schedule.isSiteArchived, deletedAt: schedule.siteDeletedAt },
    zone: { archived: schedule.isZoneArchived, deletedAt: schedule.zoneDeletedAt },
    template: { active: schedule.isTemplateActive },
    inspector: { active: schedule.isInspectorActive },
  });
  return schedule;
}

/**
 * Returns the schedules by site and zone, and deleted ones only if `includesDeleted`. With `relatedId`,
 * it returns only the schedule with that id, or those of that site, zone, template or inspector. Each
 * has its record's fields, the names of what it refers to, and these, which can be null:
 * - `pauseReason`;
 * - `localCompletedAt`: that of the latest inspection on this phone that counts at `timestamp`;
 * - `draftId`: the latest draft of the user `userId` with its zone and template.
 */
export async function listSchedules(database, selection) {
  const { userId, timestamp, relatedId = null, includesDeleted = false } = selection;
  // One JSON value is read faster than a column for each field.
  const rows = await database.queryAll(
    `WITH selectedSchedules AS (
       SELECT *, ${SERVER_COMPLETED_AT} AS serverCompletedAt FROM schedules
       WHERE (deletedAt IS NULL OR ?)
         AND coalesce(?, id) IN (id, siteId, zoneId, templateId, inspectorId)
     )
     SELECT json_object(
       'id', schedules.id, 'siteId', schedules.siteId, 'zoneId', zoneId, 'templateId', templateId,
       'inspectorId', inspectorId, 'interval', interval, 'firstDueDate', firstDueDate,
       'pauses', json(pauses), 'deletedAt', schedules.deletedAt,
       'lastCompletedAt', serverCompletedAt,
       'siteName', sites.name, 'isSiteArchived', sites.archived, 'siteDeletedAt', sites.deletedAt,
       'zoneName', zones.name, 'isZoneArchived', zones.archived, 'zoneDeletedAt', zones.deletedAt,
       'templateName', templates.name, 'isTemplateActive', templates.active,
       'inspectorName', users.displayName, 'isInspectorActive', users.active,
       'localCompletedAt', (${SELECT_LOCAL_COMPLETED_AT}),
       'draftId', (SELECT id FROM inspections
                   WHERE ${HAS_SCHEDULE_SUBJECT} AND ${COMPLETION_TIME} IS NULL AND inspectorId = ?
                   ORDER BY startedAt DESC LIMIT 1)
     ) AS json
     FROM selectedSchedules AS schedules
     JOIN sites ON sites.id = schedules.siteId
     JOIN zones ON zones.id = zoneId
     LEFT JOIN templates ON templates.id = templateId
     LEFT JOIN users ON users.id = inspectorId
     ORDER BY sites.searchText, zones.searchText, templates.searchText, schedules.id`,
    [includesDeleted, relatedId, timestamp, userId, userId],
  );
  return rows.map(toListedSchedule);
}

export function upsertSchedules(database, schedules) {
  const rows = schedules.map((schedule) => ({
    ...schedule,
    pauses: JSON.stringify(schedule.pauses),
  }));
  return upsertRows(database, 'schedules', rows);
}
