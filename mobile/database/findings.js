import { isSupervisor } from '@rondalog/domain/permissions.js';

import { upsertRows } from './rows.js';

/** A supervisor tracks all findings; an inspector, those they reported or are responsible for. */
function buildTrackedCondition(user) {
  if (isSupervisor(user)) {
    return { whereClause: 'findings.deletedAt IS NULL', parameters: [] };
  }
  return {
    whereClause: 'findings.deletedAt IS NULL AND (reporterId = ? OR responsibleUserId = ?)',
    parameters: [user.id, user.id],
  };
}

export function getFinding(database, findingId) {
  return database.queryOne('SELECT * FROM findings WHERE id = ?', [findingId]);
}

export function listInspectionFindings(database, inspectionId) {
  return database.queryAll(
    'SELECT * FROM findings WHERE inspectionId = ? AND deletedAt IS NULL ORDER BY createdAt, rowid',
    [inspectionId],
  );
}

/** Returns one page of the findings that `user` tracks, newest first. */
export async function listTrackedFindings(database, user, { limit, offset }) {
  const { whereClause, parameters } = buildTrackedCondition(user);
  const rows = await database.queryAll(
    `SELECT findings.*, sites.name AS siteName, zones.name AS zoneName,
            findings.id IN (SELECT id FROM findingDrafts) AS hasDraft
     FROM findings
     LEFT JOIN sites ON sites.id = findings.siteId
     LEFT JOIN zones ON zones.id = zoneId
     WHERE ${whereClause}
     ORDER BY createdAt DESC, findings.rowid DESC
     LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map((row) => ({ ...row, hasDraft: row.hasDraft === 1 }));
}

/** Returns `{ openCount, overdueCount }` of the findings that `user` tracks, on the date `today`. */
export function countTrackedFindings(database, user, today) {
  const { whereClause, parameters } = buildTrackedCondition(user);
  return database.queryOne(
    `SELECT count(*) AS openCount,
            count(*) FILTER (WHERE status != 'done' AND dueDate < ?) AS overdueCount
     FROM findings
     WHERE status IN ('open', 'in_progress', 'done') AND ${whereClause}`,
    [today, ...parameters],
  );
}

/** Ignores `dueDate` and `responsibleUserId`, which triggers copy from the finding's plan. */
export function upsertFindings(database, findings) {
  const rows = findings.map(({ dueDate, responsibleUserId, ...row }) => row);
  return upsertRows(database, 'findings', rows);
}
