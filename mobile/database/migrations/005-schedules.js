export const SCHEDULES = `
  CREATE TABLE schedules (
    id TEXT PRIMARY KEY,
    siteId TEXT NOT NULL,
    zoneId TEXT NOT NULL,
    templateId TEXT NOT NULL,
    inspectorId TEXT NOT NULL,
    interval TEXT NOT NULL,
    firstDueDate TEXT NOT NULL,
    pauses TEXT NOT NULL,
    lastCompletedAt TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX unsentSchedules ON schedules (syncState) WHERE syncState != 'synced';

  -- Timestamps with different UTC offsets do not sort as text.
  DROP INDEX inspectionsByZone;
  CREATE INDEX inspectionsByZone ON inspections (zoneId, templateId, unixepoch(completedAt))
    WHERE deletedAt IS NULL;
`;
