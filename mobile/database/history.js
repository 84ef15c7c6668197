// The server's events are kept apart from `auditEvents`. That table is pushed, and the server
// credits each pushed event to its sender, so it must hold only the user's own.
import { upsertRows } from './rows.js';

export const MAX_DOWNLOADED_HISTORIES = 100;

/** Returns the events that this phone wrote for `entityId` and its children, oldest first. */
export async function listLocalAuditEvents(database, entityId) {
  const rows = await database.queryAll(
    'SELECT * FROM auditEvents WHERE entityId = ? OR parentId = ? ORDER BY rowid',
    [entityId, entityId],
  );
  return rows.map((row) => ({ ...row, fieldChanges: JSON.parse(row.fieldChanges) }));
}

/** Returns the inspection's findings. Each `syncState` is that of the finding's creation. */
export function listRecordedFindings(database, inspectionId) {
  return database.queryAll(
    `SELECT findings.id, inspectionId, description, reporterId, createdAt,
            coalesce(auditEvents.syncState, 'synced') AS syncState
     FROM findings
     LEFT JOIN auditEvents
       ON entityId = findings.id AND entityType = 'findings' AND action = 'create'
     WHERE inspectionId = ? AND deletedAt IS NULL`,
    [inspectionId],
  );
}

/** Returns `{ auditEvents, downloadedAt }`; without a download, no events and null. */
export async function getDownloadedHistory(database, entityId) {
  const row = await database.queryOne('SELECT * FROM downloadedHistories WHERE entityId = ?', [
    entityId,
  ]);
  if (!row) {
    return { auditEvents: [], downloadedAt: null };
  }
  return { auditEvents: JSON.parse(row.auditEvents), downloadedAt: row.downloadedAt };
}

/** Replaces the history of `entityId`, and keeps the MAX_DOWNLOADED_HISTORIES latest downloads. */
export async function storeDownloadedHistory(transaction, { entityId, auditEvents, downloadedAt }) {
  // A new row gets the highest rowid, which an update would not.
  await transaction.run('DELETE FROM downloadedHistories WHERE entityId = ?', [entityId]);
  await upsertRows(transaction, 'downloadedHistories', [
    { entityId, downloadedAt, auditEvents: JSON.stringify(auditEvents) },
  ]);
  await transaction.run(
    `DELETE FROM downloadedHistories
     WHERE rowid NOT IN (SELECT rowid FROM downloadedHistories ORDER BY rowid DESC LIMIT ?)`,
    [MAX_DOWNLOADED_HISTORIES],
  );
}
