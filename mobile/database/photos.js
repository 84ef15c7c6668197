import { upsertRows } from './rows.js';

export function getPhoto(database, photoId) {
  return database.queryOne('SELECT * FROM photos WHERE id = ?', [photoId]);
}

/** Returns the photos of one answer or finding, in the order in which they were attached. */
export function listOwnerPhotos(database, ownerType, ownerId) {
  return database.queryAll(
    `SELECT * FROM photos WHERE ownerId = ? AND ownerType = ? AND deletedAt IS NULL
     ORDER BY updatedAt, rowid`,
    [ownerId, ownerType],
  );
}

/** Returns the photos of the inspection's answers and findings, in the order of listOwnerPhotos. */
export function listInspectionPhotos(database, inspectionId) {
  return database.queryAll(
    `SELECT * FROM photos
     WHERE rowid IN (
       SELECT rowid FROM photos WHERE inspectionId = ? AND deletedAt IS NULL
       UNION ALL
       SELECT photos.rowid FROM findings JOIN photos ON ownerId = findings.id
       WHERE findings.inspectionId = ? AND findings.deletedAt IS NULL
         AND ownerType = 'finding' AND photos.deletedAt IS NULL
     )
     ORDER BY updatedAt, rowid`,
    [inspectionId, inspectionId],
  );
}

export function upsertPhotos(database, photos) {
  return upsertRows(database, 'photos', photos);
}
