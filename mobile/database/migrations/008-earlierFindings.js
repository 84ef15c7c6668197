export const EARLIER_FINDINGS = `
  ALTER TABLE answers ADD COLUMN stillOpenFindingId TEXT;
  ALTER TABLE findings ADD COLUMN lastSeenOpenAt TEXT;

  -- A copy of the plan's closedAt, so that one index range holds the closes of the repeat period.
  ALTER TABLE findings ADD COLUMN planClosedAt TEXT;
  UPDATE findings SET planClosedAt = plans.closedAt
  FROM actionPlans AS plans WHERE plans.id = findings.id;

  CREATE TRIGGER copyCloseToNewFinding AFTER INSERT ON findings BEGIN
    UPDATE findings SET planClosedAt = plans.closedAt
    FROM actionPlans AS plans WHERE findings.id = NEW.id AND plans.id = NEW.id;
  END;
  CREATE TRIGGER copyNewClose AFTER INSERT ON actionPlans WHEN NEW.closedAt IS NOT NULL BEGIN
    UPDATE findings SET planClosedAt = NEW.closedAt WHERE id = NEW.id;
  END;
  CREATE TRIGGER copyUpdatedClose AFTER UPDATE ON actionPlans
  WHEN NEW.closedAt IS NOT OLD.closedAt BEGIN
    UPDATE findings SET planClosedAt = NEW.closedAt WHERE id = NEW.id;
  END;
  CREATE TRIGGER clearDeletedClose AFTER DELETE ON actionPlans BEGIN
    UPDATE findings SET planClosedAt = NULL WHERE id = OLD.id;
  END;

  DROP INDEX findingsByZone;
  CREATE INDEX findingsByZone ON findings (zoneId, status, itemId, planClosedAt)
    WHERE deletedAt IS NULL;
`;
