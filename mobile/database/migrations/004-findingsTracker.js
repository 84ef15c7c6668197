export const FINDINGS_TRACKER = `
  ALTER TABLE actionPlans ADD COLUMN searchText TEXT NOT NULL DEFAULT '';
  -- The fields edited since the row was last synced, comma-separated. NULL means all of them.
  ALTER TABLE actionPlans ADD COLUMN editedFields TEXT;
  ALTER TABLE actionPlans ADD COLUMN isComplete INTEGER
    AS (coalesce(rootCause != '' AND correctiveAction != '' AND dueDate IS NOT NULL, 0));

  -- The index of the severity in SEVERITIES.
  ALTER TABLE findings ADD COLUMN severityRank INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE findings ADD COLUMN searchText TEXT NOT NULL DEFAULT '';
  -- Copies from the plan, like dueDate and responsibleUserId.
  ALTER TABLE findings ADD COLUMN isPlanComplete INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE findings ADD COLUMN planSearchText TEXT NOT NULL DEFAULT '';

  DROP TRIGGER copyPlanToNewFinding;
  CREATE TRIGGER copyPlanToNewFinding AFTER INSERT ON findings BEGIN
    UPDATE findings SET dueDate = plans.dueDate, responsibleUserId = plans.responsibleUserId,
      isPlanComplete = plans.isComplete, planSearchText = plans.searchText
    FROM actionPlans AS plans WHERE findings.id = NEW.id AND plans.id = NEW.id;
  END;
  DROP TRIGGER copyNewPlan;
  CREATE TRIGGER copyNewPlan AFTER INSERT ON actionPlans BEGIN
    UPDATE findings SET dueDate = NEW.dueDate, responsibleUserId = NEW.responsibleUserId,
      isPlanComplete = NEW.isComplete, planSearchText = NEW.searchText
    WHERE id = NEW.id;
  END;
  DROP TRIGGER copyUpdatedPlan;
  CREATE TRIGGER copyUpdatedPlan AFTER UPDATE ON actionPlans BEGIN
    UPDATE findings SET dueDate = NEW.dueDate, responsibleUserId = NEW.responsibleUserId,
      isPlanComplete = NEW.isComplete, planSearchText = NEW.searchText
    WHERE id = NEW.id;
  END;
  DROP TRIGGER clearDeletedPlan;
  CREATE TRIGGER clearDeletedPlan AFTER DELETE ON actionPlans BEGIN
    UPDATE findings SET dueDate = NULL, responsibleUserId = NULL,
      isPlanComplete = 0, planSearchText = ''
    WHERE id = OLD.id;
  END;

  UPDATE findings SET
    searchText = lower(description || ' ' || immediateAction),
    severityRank = CASE severity WHEN 'low' THEN 0 WHEN 'medium' THEN 1 WHEN 'high' THEN 2 ELSE 3 END;
  UPDATE actionPlans SET searchText = lower(concat_ws(' ', responsible, rootCause, correctiveAction));
  -- SQL cannot remove accents, so a pull from the beginning writes the search texts again.
  UPDATE settings SET value = json_set(value, '$.cursor', NULL) WHERE id = 'syncPosition';

  DROP INDEX findingsByTime;
  DROP INDEX findingsByStatus;
  CREATE INDEX findingsByStatus ON findings
    (status, severityRank DESC, createdAt DESC, dueDate, isPlanComplete, reporterId, responsibleUserId)
    WHERE deletedAt IS NULL;
  CREATE INDEX findingsByDueDate ON findings
    (status, severityRank DESC, dueDate, createdAt DESC, isPlanComplete, reporterId, responsibleUserId)
    WHERE deletedAt IS NULL;
  DROP INDEX findingsBySite;
  CREATE INDEX findingsBySite ON findings
    (siteId, status, severityRank DESC, createdAt DESC, dueDate, isPlanComplete, reporterId,
     responsibleUserId)
    WHERE deletedAt IS NULL;
  CREATE INDEX inspectionsByInspector ON inspections (inspectorId, coalesce(completedAt, startedAt), status)
    WHERE deletedAt IS NULL;

  CREATE TABLE planTextDrafts (
    findingId TEXT NOT NULL,
    fieldName TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (findingId, fieldName)
  ) STRICT;
`;
