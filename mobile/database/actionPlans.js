import { upsertRows } from './rows.js';

/** Returns the finding's plan, or null until one of its fields is filled in. */
export function getActionPlan(database, findingId) {
  return database.queryOne('SELECT * FROM actionPlans WHERE id = ?', [findingId]);
}

export function upsertActionPlans(database, actionPlans) {
  return upsertRows(database, 'actionPlans', actionPlans);
}
