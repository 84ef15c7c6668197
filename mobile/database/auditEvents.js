import { upsertRows } from './rows.js';

export function insertAuditEvents(database, auditEvents) {
  const rows = auditEvents.map((auditEvent) => ({
    ...auditEvent,
    fieldChanges: JSON.stringify(auditEvent.fieldChanges),
  }));
  return upsertRows(database, 'auditEvents', rows);
}

/** Every edit writes an AuditEvent, so an unsent one means that the phone holds unsent work. */
export async function hasUnsentAuditEvents(database) {
  const row = await database.queryOne(
    "SELECT id FROM auditEvents WHERE syncState != 'synced' LIMIT 1",
  );
  return row !== null;
}
