// A finding draft holds the Finding Editor's unsaved changes. Its `id` is the finding's.
import { upsertRows } from './rows.js';

function toDraft(row) {
  return {
    ...row,
    addedPhotos: JSON.parse(row.addedPhotos),
    removedPhotoIds: JSON.parse(row.removedPhotoIds),
  };
}

export async function getFindingDraft(database, findingId) {
  const row = await database.queryOne('SELECT * FROM findingDrafts WHERE id = ?', [findingId]);
  return row && toDraft(row);
}

export async function listFindingDrafts(database, inspectionId) {
  const rows = await database.queryAll(
    'SELECT * FROM findingDrafts WHERE inspectionId = ? ORDER BY rowid',
    [inspectionId],
  );
  return rows.map(toDraft);
}

export function upsertFindingDraft(database, draft) {
  const row = {
    ...draft,
    addedPhotos: JSON.stringify(draft.addedPhotos),
    removedPhotoIds: JSON.stringify(draft.removedPhotoIds),
  };
  return upsertRows(database, 'findingDrafts', [row]);
}

export function deleteFindingDraft(database, findingId) {
  return database.run('DELETE FROM findingDrafts WHERE id = ?', [findingId]);
}
