// Like a text draft, for a field of an action plan. `field` is `{ findingId, fieldName }`.
import { IN_JSON_ARRAY, upsertRows } from './rows.js';

export function listAllPlanTextDrafts(database) {
  return database.queryAll('SELECT * FROM planTextDrafts');
}

/** Returns `{ [fieldName]: text }`. */
export async function getPlanDraftTexts(database, findingId) {
  const rows = await database.queryAll('SELECT * FROM planTextDrafts WHERE findingId = ?', [
    findingId,
  ]);
  return Object.fromEntries(rows.map(({ fieldName, text }) => [fieldName, text]));
}

export function upsertPlanTextDraft(database, { findingId, fieldName }, text) {
  return upsertRows(database, 'planTextDrafts', [{ findingId, fieldName, text }]);
}

export function deletePlanTextDrafts(database, findingId, fieldNames) {
  return database.run(
    `DELETE FROM planTextDrafts WHERE findingId = ? AND fieldName ${IN_JSON_ARRAY}`,
    [findingId, JSON.stringify(fieldNames)],
  );
}
