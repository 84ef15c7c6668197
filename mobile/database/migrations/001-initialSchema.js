// Table and column names equal the API's entity types and field names. Synced tables have no
// foreign keys to each other, because a pull can deliver a child before its parent.
export const INITIAL_SCHEMA = `
  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE teams (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    language TEXT NOT NULL,
    timeZone TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    teamId TEXT NOT NULL,
    email TEXT NOT NULL,
    displayName TEXT NOT NULL,
    role TEXT NOT NULL,
    active INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    type TEXT NOT NULL,
    version INTEGER NOT NULL,
    active INTEGER NOT NULL,
    itemCount INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    items TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    archived INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;

  CREATE TABLE zones (
    id TEXT PRIMARY KEY,
    siteId TEXT NOT NULL,
    name TEXT NOT NULL,
    searchText TEXT NOT NULL,
    archived INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX zonesBySite ON zones (siteId, searchText);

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
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX inspectionsByTime ON inspections (coalesce(completedAt, startedAt))
    WHERE deletedAt IS NULL;
  CREATE INDEX inspectionsByStatus ON inspections (status, coalesce(completedAt, startedAt))
    WHERE deletedAt IS NULL;
  CREATE INDEX inspectionsBySite ON inspections (siteId, coalesce(completedAt, startedAt))
    WHERE deletedAt IS NULL;
  CREATE INDEX inspectionsByZone ON inspections (zoneId) WHERE deletedAt IS NULL;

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

  CREATE TABLE signedContents (
    inspectionId TEXT PRIMARY KEY REFERENCES inspections (id) ON DELETE CASCADE,
    signedContent TEXT NOT NULL
  ) STRICT;

  CREATE TABLE answers (
    id TEXT PRIMARY KEY,
    inspectionId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    itemTextSnapshot TEXT NOT NULL,
    value TEXT CHECK (value IN ('compliant', 'noncompliant', 'na')),
    comment TEXT NOT NULL,
    answeredAt TEXT,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX answersByItem ON answers (inspectionId, itemId);
  CREATE INDEX chosenAnswers ON answers (inspectionId) WHERE value IS NOT NULL;

  CREATE TABLE findings (
    id TEXT PRIMARY KEY,
    inspectionId TEXT NOT NULL,
    answerId TEXT,
    itemId TEXT,
    siteId TEXT NOT NULL,
    zoneId TEXT NOT NULL,
    reporterId TEXT NOT NULL,
    description TEXT NOT NULL,
    severity TEXT NOT NULL CHECK (severity IN ('low', 'medium', 'high', 'critical')),
    immediateAction TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('open', 'in_progress', 'done', 'closed')),
    reopenCount INTEGER NOT NULL,
    dueDate TEXT,
    responsibleUserId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX findingsByInspection ON findings (inspectionId) WHERE deletedAt IS NULL;
  CREATE INDEX findingsByTime ON findings (createdAt, reporterId, responsibleUserId)
    WHERE deletedAt IS NULL;
  CREATE INDEX findingsByStatus ON findings (status, dueDate, reporterId, responsibleUserId)
    WHERE deletedAt IS NULL;
  CREATE INDEX findingsBySite ON findings (siteId) WHERE deletedAt IS NULL;
  CREATE INDEX findingsByZone ON findings (zoneId) WHERE deletedAt IS NULL;

  CREATE TABLE actionPlans (
    id TEXT PRIMARY KEY,
    findingId TEXT NOT NULL CHECK (findingId = id),
    rootCause TEXT,
    correctiveAction TEXT,
    responsible TEXT,
    responsibleUserId TEXT,
    dueDate TEXT,
    closureNotes TEXT,
    closedBy TEXT,
    closedAt TEXT,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL
  ) STRICT;

  -- A finding's dueDate and responsibleUserId are copies from its plan, so that Home counts
  -- findings in one index, with no join. Only these triggers write them.
  CREATE TRIGGER copyPlanToNewFinding AFTER INSERT ON findings BEGIN
    UPDATE findings SET dueDate = plans.dueDate, responsibleUserId = plans.responsibleUserId
    FROM actionPlans AS plans WHERE findings.id = NEW.id AND plans.id = NEW.id;
  END;
  CREATE TRIGGER copyNewPlan AFTER INSERT ON actionPlans BEGIN
    UPDATE findings SET dueDate = NEW.dueDate, responsibleUserId = NEW.responsibleUserId
    WHERE id = NEW.id;
  END;
  CREATE TRIGGER copyUpdatedPlan AFTER UPDATE ON actionPlans BEGIN
    UPDATE findings SET dueDate = NEW.dueDate, responsibleUserId = NEW.responsibleUserId
    WHERE id = NEW.id;
  END;
  CREATE TRIGGER clearDeletedPlan AFTER DELETE ON actionPlans BEGIN
    UPDATE findings SET dueDate = NULL, responsibleUserId = NULL WHERE id = OLD.id;
  END;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL CHECK (ownerType IN ('answer', 'finding', 'closure')),
    ownerId TEXT NOT NULL,
    inspectionId TEXT,
    localUri TEXT,
    remotePath TEXT,
    takenAt TEXT,
    captureSource TEXT,
    sha256 TEXT,
    width INTEGER,
    height INTEGER,
    uploadState TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL
  ) STRICT;
  CREATE INDEX photosByOwner ON photos (ownerId) WHERE deletedAt IS NULL;
  CREATE INDEX photosByInspection ON photos (inspectionId) WHERE deletedAt IS NULL;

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

  CREATE INDEX unsentSites ON sites (syncState) WHERE syncState != 'synced';
  CREATE INDEX unsentZones ON zones (syncState) WHERE syncState != 'synced';
  CREATE INDEX unsentTemplates ON templates (syncState) WHERE syncState != 'synced';
  CREATE INDEX unsentInspections ON inspections (syncState) WHERE syncState != 'synced';
  CREATE INDEX unsentAnswers ON answers (inspectionId) WHERE syncState != 'synced';
  CREATE INDEX unsentFindings ON findings (inspectionId) WHERE syncState != 'synced';
  CREATE INDEX unsentActionPlans ON actionPlans (syncState) WHERE syncState != 'synced';
  CREATE INDEX unsentPhotos ON photos (syncState) WHERE syncState != 'synced';
  CREATE INDEX unsentAuditEvents ON auditEvents (syncState) WHERE syncState != 'synced';

  CREATE TABLE uploads (
    id TEXT PRIMARY KEY,
    uploadType TEXT NOT NULL CHECK (uploadType IN ('photo', 'signature', 'report')),
    inspectionId TEXT,
    findingId TEXT,
    uploadState TEXT NOT NULL CHECK (uploadState IN ('pending', 'failed')),
    failureCount INTEGER NOT NULL,
    retryAtMs INTEGER NOT NULL,
    errorCode TEXT
  ) STRICT;
  CREATE INDEX uploadsByInspection ON uploads (inspectionId);

  CREATE TABLE prefetchCandidates (findingId TEXT PRIMARY KEY) STRICT;

  CREATE TABLE syncProblems (
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    problemType TEXT NOT NULL CHECK (problemType IN ('refusal', 'conflict')),
    errorCode TEXT NOT NULL,
    serverMessage TEXT,
    serverRecord TEXT NOT NULL,
    title TEXT NOT NULL,
    inspectionId TEXT,
    lostValues TEXT NOT NULL,
    at TEXT NOT NULL,
    PRIMARY KEY (entityType, entityId, problemType)
  ) STRICT;

  CREATE TABLE textDrafts (
    id TEXT PRIMARY KEY,
    inspectionId TEXT NOT NULL REFERENCES inspections (id) ON DELETE CASCADE,
    itemId TEXT,
    fieldName TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;

  CREATE TABLE findingDrafts (
    id TEXT PRIMARY KEY,
    inspectionId TEXT NOT NULL,
    itemId TEXT,
    description TEXT NOT NULL,
    severity TEXT,
    immediateAction TEXT NOT NULL,
    addedPhotos TEXT NOT NULL,
    removedPhotoIds TEXT NOT NULL
  ) STRICT;

  -- A draft's fields that the user has not changed follow the finding, so a save undoes no pull.
  CREATE TRIGGER rebaseFindingDraft AFTER UPDATE OF description, severity, immediateAction
  ON findings BEGIN
    UPDATE findingDrafts SET
      description = iif(description = OLD.description, NEW.description, description),
      severity = iif(severity = OLD.severity, NEW.severity, severity),
      immediateAction = iif(immediateAction = OLD.immediateAction, NEW.immediateAction, immediateAction)
    WHERE id = NEW.id;
  END;

  CREATE TABLE unusedFiles (
    path TEXT PRIMARY KEY
  ) STRICT;
`;
