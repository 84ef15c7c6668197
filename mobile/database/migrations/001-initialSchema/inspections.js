export const INSPECTIONS_SCHEMA = `
  CREATE TABLE inspections (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    siteId TEXT NOT NULL,
    zoneId TEXT NOT NULL,
    templateId TEXT NOT NULL,
    templateName TEXT NOT NULL,
    templateVersion INTEGER NOT NULL,
    inspectorId TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'completed')),
    startedAt TEXT NOT NULL,
    completedAt TEXT,
    correctedCompletedAt TEXT,
    equipmentId TEXT NOT NULL,
    remarks TEXT NOT NULL,
    signerName TEXT,
    contentHash TEXT,
    itemCount INTEGER NOT NULL,
    compliantCount INTEGER,
    noncompliantCount INTEGER,
    notApplicableCount INTEGER,
    noncompliantItemIds TEXT,
    searchText TEXT NOT NULL,
    currentSectionIndex INTEGER NOT NULL DEFAULT 0,
    signaturePath TEXT,
    reportPath TEXT,
    -- 1 if the PDF at reportPath was built without the logo that its signed content names.
    isReportLogoMissing INTEGER NOT NULL DEFAULT 0,
    -- The voidedAt of the void that the PDF at reportPath shows.
    reportVoidedAt TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX inspectionsByTime ON inspections
    (coalesce(correctedCompletedAt, completedAt, startedAt))
    WHERE deletedAt IS NULL;
  CREATE INDEX inspectionsByStatus ON inspections
    (status, coalesce(correctedCompletedAt, completedAt, startedAt))
    WHERE deletedAt IS NULL;
  CREATE INDEX inspectionsBySite ON inspections
    (siteId, coalesce(correctedCompletedAt, completedAt, startedAt))
    WHERE deletedAt IS NULL;
  CREATE INDEX unsentInspections ON inspections (syncState) WHERE syncState != 'synced';
  CREATE INDEX inspectionsByInspector ON inspections
    (inspectorId, coalesce(correctedCompletedAt, completedAt, startedAt), status)
    WHERE deletedAt IS NULL;
  CREATE INDEX inspectionsByZone ON inspections
    (zoneId, templateId, unixepoch(coalesce(correctedCompletedAt, completedAt)))
    WHERE deletedAt IS NULL;
  CREATE INDEX completedInspections ON inspections
    (unixepoch(coalesce(correctedCompletedAt, completedAt)), siteId, compliantCount,
     noncompliantCount, notApplicableCount, itemCount, noncompliantItemIds)
    WHERE deletedAt IS NULL AND completedAt IS NOT NULL;

  CREATE TABLE inspectionItems (
    inspectionId TEXT NOT NULL REFERENCES inspections (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    section TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    text TEXT NOT NULL,
    guidance TEXT,
    required INTEGER NOT NULL,
    photoRequired INTEGER NOT NULL,
    PRIMARY KEY (inspectionId, id)
  ) STRICT;

  CREATE TABLE answers (
    id TEXT PRIMARY KEY,
    inspectionId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    itemTextSnapshot TEXT NOT NULL,
    value TEXT CHECK (value IN ('compliant', 'noncompliant', 'na')),
    comment TEXT NOT NULL,
    stillOpenFindingId TEXT,
    answeredAt TEXT,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX answersByItem ON answers (inspectionId, itemId);
  CREATE INDEX chosenAnswers ON answers (inspectionId) WHERE value IS NOT NULL;
  -- With syncState in the index, the sync chip counts queued answers without reading their rows.
  CREATE INDEX unsentAnswers ON answers (inspectionId, syncState) WHERE syncState != 'synced';

  CREATE TABLE textDrafts (
    id TEXT PRIMARY KEY,
    inspectionId TEXT NOT NULL REFERENCES inspections (id) ON DELETE CASCADE,
    itemId TEXT,
    fieldName TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;

  CREATE TABLE signedContents (
    inspectionId TEXT PRIMARY KEY REFERENCES inspections (id) ON DELETE CASCADE,
    signedContent TEXT NOT NULL
  ) STRICT;

  -- id equals the id of the voided inspection.
  CREATE TABLE voids (
    id TEXT PRIMARY KEY,
    voidedBy TEXT NOT NULL,
    voidedAt TEXT NOT NULL,
    reason TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX unsentVoids ON voids (syncState) WHERE syncState != 'synced';
`;
