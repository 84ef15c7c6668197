export const DOWNLOADED_HISTORIES = `
  CREATE INDEX auditEventsByParent ON auditEvents (parentId) WHERE parentId IS NOT NULL;

  CREATE TABLE downloadedHistories (
    entityId TEXT PRIMARY KEY,
    downloadedAt TEXT NOT NULL,
    auditEvents TEXT NOT NULL
  ) STRICT;

  -- The phone drops an inspection that its user may no longer see, and the history shows its answers.
  CREATE TRIGGER dropInspectionHistory AFTER DELETE ON inspections BEGIN
    DELETE FROM downloadedHistories WHERE entityId = OLD.id;
  END;
`;
