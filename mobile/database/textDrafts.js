// A text draft is the current content of a field that is being typed, or whose text is invalid.
// `field` is `{ inspectionId, itemId, fieldName }`; `itemId` is null unless the field is a comment.
import { upsertRows } from './rows.js';

function getDraftId({ inspectionId, itemId, fieldName }) {
  return [inspectionId, itemId, fieldName].join('/');
}

export function listAllTextDrafts(database) {
  return database.queryAll('SELECT * FROM textDrafts');
}

export function listTextDrafts(database, inspectionId) {
  return database.queryAll('SELECT * FROM textDrafts WHERE inspectionId = ?', [inspectionId]);
}

export function upsertTextDraft(database, field, text) {
  const { inspectionId, itemId, fieldName } = field;
  return upsertRows(database, 'textDrafts', [
    { id: getDraftId(field), inspectionId, itemId, fieldName, text },
  ]);
}

export function deleteTextDraft(database, field) {
  return database.run('DELETE FROM textDrafts WHERE id = ?', [getDraftId(field)]);
}

export function deleteTextDrafts(database, inspectionId) {
  return database.run('DELETE FROM textDrafts WHERE inspectionId = ?', [inspectionId]);
}
