import { upsertRows } from './rows.js';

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
  return new Map(answers.map((answer) => [answer.itemId, answer]));
}

export function upsertAnswers(database, answers) {
  return upsertRows(database, 'answers', answers);
}

export function deleteAnswers(database, inspectionId) {
  return database.run('DELETE FROM answers WHERE inspectionId = ?', [inspectionId]);
}
