// A refusal lasts while its row is refused; its `serverRecord` is the server's copy, or null.
// A conflict lasts until it is dismissed; its
// `lostValues` is `{ [fieldName]: { localValue, serverValue } }`.
import { IN_JSON_ARRAY, upsertRows } from './rows.js';

export function toProblem(row) {
  return {
    ...row,
    lostValues: JSON.parse(row.lostValues),
    serverRecord: JSON.parse(row.serverRecord),
  };
}

export async function getSyncProblem(database, { entityType, entityId, problemType }) {
  const row = await database.queryOne(
    'SELECT * FROM syncProblems WHERE entityType = ? AND entityId = ? AND problemType = ?',
    [entityType, entityId, problemType],
  );
  return row && toProblem(row);
}

/** Keeps the `lostValues` of an earlier conflict on the same record that was not dismissed. */
export async function saveSyncProblem(database, problem) {
  const earlierProblem = await getSyncProblem(database, problem);
  const row = {
    ...problem,
    lostValues: JSON.stringify({ ...earlierProblem?.lostValues, ...problem.lostValues }),
    serverRecord: JSON.stringify(problem.serverRecord),
  };
  await upsertRows(database, 'syncProblems', [row]);
}

async function deleteProblems(database, problemType, entityType, entityIds) {
  if (entityIds.length > 0) {
    await database.run(
      `DELETE FROM syncProblems
       WHERE problemType = ? AND entityType = ? AND entityId ${IN_JSON_ARRAY}`,
      [problemType, entityType, JSON.stringify(entityIds)],
    );
  }
}

export function deleteRefusals(database, entityType, entityIds) {
  return deleteProblems(database, 'refusal', entityType, entityIds);
}

export function deleteConflicts(database, entityType, entityIds) {
  return deleteProblems(database, 'conflict', entityType, entityIds);
}

export function deleteAllProblems(database, problemType) {
  return database.run('DELETE FROM syncProblems WHERE problemType = ?', [problemType]);
}

export async function countRefusals(database) {
  const row = await database.queryOne(
    "SELECT count(*) AS refusalCount FROM syncProblems WHERE problemType = 'refusal'",
  );
  return row.refusalCount;
}

export function deleteAnswerRefusals(database, inspectionId) {
  return database.run(
    `DELETE FROM syncProblems
     WHERE entityType = 'answers' AND problemType = 'refusal' AND inspectionId = ?`,
    [inspectionId],
  );
}

/** Returns those of 'refusal' and 'conflict' that the finding or its plan has. */
export async function listFindingProblemTypes(database, findingId) {
  const rows = await database.queryAll(
    `SELECT DISTINCT problemType FROM syncProblems
     WHERE entityType IN ('findings', 'actionPlans') AND entityId = ?`,
    [findingId],
  );
  return rows.map((row) => row.problemType);
}
