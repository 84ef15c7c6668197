const PLAN_COPIES = 'dueDate, responsibleUserId, planResponsible, isPlanComplete, planSearchText';

const COPY_PLAN = `UPDATE findings SET (${PLAN_COPIES}) =
    (plans.dueDate, plans.responsibleUserId,
     iif(plans.responsibleUserId IS NULL, coalesce(plans.responsible, ''), ''),
     plans.isComplete, plans.searchText)
  FROM actionPlans AS plans WHERE findings.id = NEW.id AND plans.id = NEW.id`;

export const DASHBOARD = `
  -- A copy of the plan's typed name. It is empty if a member or nobody is responsible.
  ALTER TABLE findings ADD COLUMN planResponsible TEXT NOT NULL DEFAULT '';

  DROP TRIGGER copyPlanToNewFinding;
  CREATE TRIGGER copyPlanToNewFinding AFTER INSERT ON findings BEGIN ${COPY_PLAN}; END;
  DROP TRIGGER copyNewPlan;
  CREATE TRIGGER copyNewPlan AFTER INSERT ON actionPlans BEGIN ${COPY_PLAN}; END;
  DROP TRIGGER copyUpdatedPlan;
  CREATE TRIGGER copyUpdatedPlan AFTER UPDATE ON actionPlans BEGIN ${COPY_PLAN}; END;
  DROP TRIGGER clearDeletedPlan;
  CREATE TRIGGER clearDeletedPlan AFTER DELETE ON actionPlans BEGIN
    UPDATE findings SET (${PLAN_COPIES}) = (NULL, NULL, '', 0, '') WHERE id = OLD.id;
  END;
  -- Fires copyUpdatedPlan.
  UPDATE actionPlans SET responsible = responsible WHERE responsibleUserId IS NULL;

  CREATE INDEX unclosedFindings ON findings (severityRank DESC, unixepoch(createdAt), siteId)
    WHERE deletedAt IS NULL AND status != 'closed';
  CREATE INDEX unresolvedFindings ON findings (responsibleUserId, planResponsible, dueDate, siteId)
    WHERE deletedAt IS NULL AND status NOT IN ('done', 'closed') AND dueDate IS NOT NULL;
  CREATE INDEX closedFindings ON findings
    (severityRank, unixepoch(planClosedAt), unixepoch(createdAt), siteId)
    WHERE deletedAt IS NULL AND status = 'closed' AND planClosedAt IS NOT NULL;
  CREATE INDEX completedInspections ON inspections
    (unixepoch(completedAt), siteId, compliantCount, noncompliantCount, notApplicableCount,
     itemCount, noncompliantItemIds)
    WHERE deletedAt IS NULL AND completedAt IS NOT NULL;

  -- A completed inspection names its failed items by id, so their texts must outlive the template's.
  CREATE TABLE removedItems (
    templateId TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (templateId, id)
  ) STRICT;
  CREATE TRIGGER keepRemovedItems AFTER UPDATE OF items ON templates WHEN NEW.items != OLD.items BEGIN
    INSERT INTO removedItems
    SELECT OLD.id, value ->> 'id', value ->> 'text' FROM json_each(OLD.items)
    WHERE value ->> 'id' NOT IN (SELECT value ->> 'id' FROM json_each(NEW.items))
    ON CONFLICT DO UPDATE SET text = excluded.text;
  END;
`;
