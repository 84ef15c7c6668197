import { IN_JSON_ARRAY, upsertRows } from './rows.js';

function indexByItemId(answers) {
  return new Map(answers.map((answer) => [answer.itemId, answer]));
}

export function getAnswer(database, inspectionId, itemId) {
  return database.queryOne('SELECT * FROM answers WHERE inspectionId = ? AND itemId = ?', [
    inspectionId,
    itemId,
  ]);
}

/** Returns a Map from `itemId` to answer. An item that was never edited has no entry. */
export async function getAnswersByItemId(database, inspectionId) {
  const answers = await database.queryAll('SELECT * FROM answers WHERE inspectionId = ?', [
    inspectionId,
  ]);
  return indexByItemId(answers);
}

/** Like getAnswersByItemId, for `itemIds` only. */
export async function getAnswersOfItems(database, inspectionId, itemIds) {
  const answers = await database.queryAll(
    `SELECT * FROM answers WHERE inspectionId = ? AND itemId ${IN_JSON_ARRAY}`,
    [inspectionId, JSON.stringify(itemIds)],
  );
  return indexByItemId(answers);
}

/** Like getAnswersByItemId, but faster, because it reads only the columns that screens use. */
export async function getAnswerSummariesByItemId(database, inspectionId) {
  const answers = await database.queryAll(
    `SELECT id, itemId, value, comment, answeredAt, stillOpenFindingId
     FROM answers WHERE inspectionId = ?`,
    [inspectionId],
  );
  return indexByItemId(answers);
}

export function upsertAnswers(database, answers) {
  return upsertRows(database, 'answers', answers);
}

export function deleteAnswers(database, inspectionId) {
  return database.run('DELETE FROM answers WHERE inspectionId = ?', [inspectionId]);
}

/** Deletes the synced answers of those `inspectionIds` that are completed or deleted. */
export function deleteObsoleteAnswers(database, inspectionIds) {
  return database.run(
    `DELETE FROM answers WHERE syncState = 'synced' AND inspectionId IN (
       SELECT id FROM inspections
       WHERE id ${IN_JSON_ARRAY} AND (status = 'completed' OR deletedAt IS NOT NULL)
     )`,
    [JSON.stringify(inspectionIds)],
  );
}

/** Deletes the synced answers that belong to no inspection of `userId` on this phone. */
export function deleteOthersAnswers(database, userId) {
  return database.run(
    `DELETE FROM answers WHERE syncState = 'synced'
       AND inspectionId NOT IN (SELECT id FROM inspections WHERE inspectorId = ?)`,
    [userId],
  );
}
