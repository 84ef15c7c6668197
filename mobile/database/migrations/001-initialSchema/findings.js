const COPIED_PLAN_COLUMNS =
  'dueDate, responsibleUserId, planResponsible, isPlanComplete, planSearchText';

const COPY_PLAN = `UPDATE findings SET (${COPIED_PLAN_COLUMNS}) =
    (plans.dueDate, plans.responsibleUserId,
     iif(plans.responsibleUserId IS NULL, coalesce(plans.responsible, ''), ''),
     plans.isComplete, plans.searchText)
  FROM actionPlans AS plans WHERE findings.id = NEW.id AND plans.id = NEW.id`;

export const FINDINGS_SCHEMA = `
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
    -- The index of the severity in SEVERITIES.
    severityRank INTEGER NOT NULL DEFAULT 0,
    immediateAction TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('open', 'in_progress', 'done', 'closed')),
    reopenCount INTEGER NOT NULL,
    lastSeenOpenAt TEXT,
    createdAt TEXT NOT NULL,
    correctedCreatedAt TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    syncState TEXT NOT NULL,
    searchText TEXT NOT NULL DEFAULT '',
    -- The remaining columns are copies from the plan, so that lists and counts read one index with
    -- no join. Only the triggers below write them.
    dueDate TEXT,
    responsibleUserId TEXT,
    -- The typed name. It is empty if a member or nobody is responsible.
    planResponsible TEXT NOT NULL DEFAULT '',
    isPlanComplete INTEGER NOT NULL DEFAULT 0,
    planClosedAt TEXT,
    planSearchText TEXT NOT NULL DEFAULT ''
  ) STRICT;
  CREATE INDEX findingsByInspection ON findings (inspectionId) WHERE deletedAt IS NULL;
  CREATE INDEX unsentFindings ON findings (inspectionId) WHERE syncState != 'synced';
  CREATE INDEX findingsByStatus ON findings
    (status, severityRank DESC, createdAt DESC, dueDate, isPlanComplete, reporterId, responsibleUserId)
    WHERE deletedAt IS NULL;
  CREATE INDEX findingsByDueDate ON findings
    (status, severityRank DESC, dueDate, createdAt DESC, isPlanComplete, reporterId, responsibleUserId)
    WHERE deletedAt IS NULL;
  CREATE INDEX findingsBySite ON findings
    (siteId, status, severityRank DESC, createdAt DESC, dueDate, isPlanComplete, reporterId,
     responsibleUserId)
    WHERE deletedAt IS NULL;
  CREATE INDEX findingsByZone ON findings (zoneId, status, itemId, planClosedAt)
    WHERE deletedAt IS NULL;
  CREATE INDEX unclosedFindings ON findings
    (severityRank DESC, unixepoch(coalesce(correctedCreatedAt, createdAt)), siteId)
    WHERE deletedAt IS NULL AND status != 'closed';
  CREATE INDEX unresolvedFindings ON findings (responsibleUserId, planResponsible, dueDate, siteId)
    WHERE deletedAt IS NULL AND status NOT IN ('done', 'closed') AND dueDate IS NOT NULL;
  CREATE INDEX closedFindings ON findings
    (severityRank, unixepoch(planClosedAt), unixepoch(coalesce(correctedCreatedAt, createdAt)), siteId)
    WHERE deletedAt IS NULL AND status = 'closed' AND planClosedAt IS NOT NULL;
  CREATE INDEX findingsSeenAfterClose ON findings (severityRank DESC, id)
    WHERE julianday(lastSeenOpenAt) > julianday(planClosedAt);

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
    correctedClosedAt TEXT,
    updatedAt TEXT NOT NULL,
    syncState TEXT NOT NULL,
    searchText TEXT NOT NULL DEFAULT '',
    -- The fields edited since the row was last synced, comma-separated. NULL means all of them.
    editedFields TEXT,
    isComplete INTEGER
      AS (coalesce(rootCause != '' AND correctiveAction != '' AND dueDate IS NOT NULL, 0))
  ) STRICT;
  CREATE INDEX unsentActionPlans ON actionPlans (syncState) WHERE syncState != 'synced';

  CREATE TRIGGER copyPlanToNewFinding AFTER INSERT ON findings BEGIN ${COPY_PLAN}; END;
  CREATE TRIGGER copyNewPlan AFTER INSERT ON actionPlans BEGIN ${COPY_PLAN}; END;
  CREATE TRIGGER copyUpdatedPlan AFTER UPDATE ON actionPlans BEGIN ${COPY_PLAN}; END;
  CREATE TRIGGER clearDeletedPlan AFTER DELETE ON actionPlans BEGIN
    UPDATE findings SET (${COPIED_PLAN_COLUMNS}) = (NULL, NULL, '', 0, '') WHERE id = OLD.id;
  END;

  -- planClosedAt has its own triggers, so that other plan edits do not rewrite its indexes.
  CREATE TRIGGER copyCloseToNewFinding AFTER INSERT ON findings BEGIN
    UPDATE findings SET planClosedAt = coalesce(plans.correctedClosedAt, plans.closedAt)
    FROM actionPlans AS plans WHERE findings.id = NEW.id AND plans.id = NEW.id;
  END;
  CREATE TRIGGER copyNewClose AFTER INSERT ON actionPlans WHEN NEW.closedAt IS NOT NULL BEGIN
    UPDATE findings SET planClosedAt = coalesce(NEW.correctedClosedAt, NEW.closedAt) WHERE id = NEW.id;
  END;
  CREATE TRIGGER copyUpdatedClose AFTER UPDATE ON actionPlans
  WHEN NEW.closedAt IS NOT OLD.closedAt OR NEW.correctedClosedAt IS NOT OLD.correctedClosedAt BEGIN
    UPDATE findings SET planClosedAt = coalesce(NEW.correctedClosedAt, NEW.closedAt) WHERE id = NEW.id;
  END;
  CREATE TRIGGER clearDeletedClose AFTER DELETE ON actionPlans BEGIN
    UPDATE findings SET planClosedAt = NULL WHERE id = OLD.id;
  END;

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

  CREATE TABLE planTextDrafts (
    findingId TEXT NOT NULL,
    fieldName TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (findingId, fieldName)
  ) STRICT;
`;
