import { toSearchText } from '@rondalog/domain/text.js';

import { upsertRows } from './rows.js';

/** Returns the finding's plan, or null until one of its fields is filled in. */
export function getActionPlan(database, findingId) {
  return database.queryOne('SELECT * FROM actionPlans WHERE id = ?', [findingId]);
}

/** Leaves out the generated column. */
function toRow({ isComplete, ...plan }) {
  // A member can be renamed, so the tracker searches their name through `responsibleUserId`.
  const typedName = plan.responsibleUserId ? '' : plan.responsible;
  const searchableValues = [typedName, plan.rootCause, plan.correctiveAction];
  return { ...plan, searchText: toSearchText(searchableValues.join(' ')) };
}

export function upsertActionPlans(database, actionPlans) {
  return upsertRows(database, 'actionPlans', actionPlans.map(toRow));
}

export function markAllPlanFieldsEdited(database) {
  return database.run('UPDATE actionPlans SET editedFields = NULL WHERE editedFields IS NOT NULL');
}
