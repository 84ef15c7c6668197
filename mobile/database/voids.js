import { upsertRows } from './rows.js';

/**
 * True for a row of `inspections` that has no void on this phone, sent or unsent. It tests the
 * rowid, which every index has, so that it reads no row.
 */
export const IS_NOT_VOIDED = `inspections.rowid NOT IN (
  SELECT voided.rowid FROM voids CROSS JOIN inspections AS voided USING (id)
)`;

/** Returns the void of `inspectionId`, or null. `voiderName` is null until that user is pulled. */
export function getVoid(database, inspectionId) {
  return database.queryOne(
    `SELECT voids.*, displayName AS voiderName FROM voids LEFT JOIN users ON users.id = voidedBy
     WHERE voids.id = ?`,
    [inspectionId],
  );
}

/** Returns the voids of others' inspections, except those that `userId` made and has not sent. */
export function listOthersVoids(database, userId) {
  return database.queryAll(
    `SELECT id FROM voids
     WHERE id NOT IN (SELECT id FROM inspections WHERE inspectorId = ?)
       AND (voidedBy != ? OR syncState = 'synced')`,
    [userId, userId],
  );
}

export function upsertVoids(database, voids) {
  return upsertRows(database, 'voids', voids);
}
