import { upsertRows } from './rows.js';
import { IS_QUEUED } from './syncStates.js';

export function insertAuditEvents(database, auditEvents) {
  const rows = auditEvents.map((auditEvent) => ({
    ...auditEvent,
    fieldChanges: JSON.stringify(auditEvent.fieldChanges),
  }));
  return upsertRows(database, 'auditEvents', rows);
}

/** Returns the names of the record's fields that this phone has edited since its last push. */
export async function listEditedFieldNames(database, entityType, entityId) {
  const rows = await database.queryAll(
    `SELECT DISTINCT key FROM auditEvents, json_each(fieldChanges)
     WHERE entityId = ? AND entityType = ? AND syncState = 'local' AND action != 'conflict'`,
    [entityId, entityType],
  );
  return rows.map((row) => row.key);
}

export async function listQueuedConflictEventIds(database) {
  const rows = await database.queryAll(
    `SELECT id FROM auditEvents WHERE ${IS_QUEUED} AND action = 'conflict'`,
  );
  return rows.map((row) => row.id);
}
