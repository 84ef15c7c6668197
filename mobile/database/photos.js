import { listShownPhotos } from '@rondalog/domain/markedPhotos.js';

import { IN_JSON_ARRAY, upsertRows } from './rows.js';

export function getPhoto(database, photoId) {
  return database.queryOne('SELECT * FROM photos WHERE id = ?', [photoId]);
}

/** Returns the originals and marked copies of one answer or finding, in the order of attachment. */
export function listOwnerPhotoRecords(database, ownerType, ownerId) {
  return database.queryAll(
    `SELECT * FROM photos WHERE ownerId = ? AND ownerType = ? AND deletedAt IS NULL
     ORDER BY rowid`,
    [ownerId, ownerType],
  );
}

/** Returns the photos of one answer or finding, as listShownPhotos does. */
export async function listOwnerPhotos(database, ownerType, ownerId) {
  return listShownPhotos(await listOwnerPhotoRecords(database, ownerType, ownerId));
}

/** As listOwnerPhotoRecords, for all of the inspection's answers and findings. */
export function listInspectionPhotoRecords(database, inspectionId) {
  return database.queryAll(
    `SELECT * FROM photos
     WHERE rowid IN (
       SELECT rowid FROM photos WHERE inspectionId = ? AND deletedAt IS NULL
       UNION ALL
       SELECT photos.rowid FROM findings JOIN photos ON ownerId = findings.id
       WHERE findings.inspectionId = ? AND findings.deletedAt IS NULL
         AND ownerType = 'finding' AND photos.deletedAt IS NULL
     )
     ORDER BY rowid`,
    [inspectionId, inspectionId],
  );
}

/** As listOwnerPhotos, for all of the inspection's answers and findings. */
export async function listInspectionPhotos(database, inspectionId) {
  return listShownPhotos(await listInspectionPhotoRecords(database, inspectionId));
}

/** Returns the ids of the marked copies among the finding's photos and closure photos. */
export async function listMarkedCopyIds(database, findingId) {
  const rows = await database.queryAll(
    'SELECT id FROM photos WHERE ownerId = ? AND deletedAt IS NULL AND originalPhotoId IS NOT NULL',
    [findingId],
  );
  return rows.map((row) => row.id);
}

/** Returns the ids of the finding's photos that the server has reported as signed. */
export async function listSignedFindingPhotoIds(database, findingId) {
  const rows = await database.queryAll(
    'SELECT id FROM photos WHERE ownerId = ? AND deletedAt IS NULL AND isSigned',
    [findingId],
  );
  return rows.map((row) => row.id);
}

export function upsertPhotos(database, photos) {
  return upsertRows(database, 'photos', photos);
}

/** Returns the photos, deleted or not, whose `columnName` is one of `values`. */
export function listPhotosByColumn(database, columnName, values) {
  return database.queryAll(`SELECT * FROM photos WHERE ${columnName} ${IN_JSON_ARRAY}`, [
    JSON.stringify(values),
  ]);
}

/** Returns every photo's state, with the `inspectorId` of its inspection if the phone has that. */
export function listAllPhotos(database) {
  return database.queryAll(
    `SELECT photos.id, ownerType, localUri, photos.deletedAt, inspectorId
     FROM photos LEFT JOIN inspections ON inspections.id = inspectionId`,
  );
}

// The columns below belong to this phone, so changing them is not an edit to sync or audit.

export function setPhotoLocalUri(database, photoId, localUri) {
  return database.run('UPDATE photos SET localUri = ? WHERE id = ?', [localUri, photoId]);
}

export function setPhotoUploaded(database, photoId, remotePath) {
  return database.run("UPDATE photos SET uploadState = 'uploaded', remotePath = ? WHERE id = ?", [
    remotePath,
    photoId,
  ]);
}

export function markLivePhotosSynced(database) {
  return database.run("UPDATE photos SET syncState = 'synced' WHERE deletedAt IS NULL");
}
