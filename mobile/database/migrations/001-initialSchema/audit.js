export const AUDIT_SCHEMA = `
  CREATE TABLE auditEvents (
    id TEXT PRIMARY KEY,
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    parentId TEXT,
    action TEXT NOT NULL,
    fieldChanges TEXT NOT NULL,
    userId TEXT NOT NULL,
    at TEXT NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX auditEventsByEntity ON auditEvents (entityId);
  CREATE INDEX unsentAuditEvents ON auditEvents (syncState) WHERE syncState != 'synced';
  CREATE INDEX auditEventsByParent ON auditEvents (parentId) WHERE parentId IS NOT NULL;

  CREATE TABLE downloadedHistories (
    entityId TEXT PRIMARY KEY,
    downloadedAt TEXT NOT NULL,
    auditEvents TEXT NOT NULL
  ) STRICT;

  -- The phone deletes an inspection that its user may no longer see, and the history shows its answers.
  CREATE TRIGGER dropInspectionHistory AFTER DELETE ON inspections BEGIN
    DELETE FROM downloadedHistories WHERE entityId = OLD.id;
  END;
`;
