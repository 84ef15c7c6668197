// The upload queue. A row is deleted when its file has reached the server. A photo's upload has the
// photo's id, and its `uploadState` is copied to the photo.
import { getFileId } from '@rondalog/domain/inspections.js';

import { deleteRows, IN_JSON_ARRAY } from './rows.js';
import { IS_QUEUED } from './syncStates.js';

const INSERT_UPLOAD = `INSERT OR REPLACE INTO uploads
  (id, uploadType, inspectionId, findingId, uploadState, failureCount, retryAtMs)`;

export const MAX_RETRY_DELAY_MS = 600_000;

// Its parameter is `nowMs`. A delay above the maximum means that the clock was set back.
const IS_DELAYED = `(retryAtMs - ? BETWEEN 1 AND ${MAX_RETRY_DELAY_MS})`;

// The server refuses a file whose owner it does not have, so the upload waits for the push.
const IS_OWNER_PUSHED = `NOT EXISTS (
    SELECT 1 FROM syncProblems WHERE entityType IN ('inspections', 'findings')
      AND entityId = coalesce(findingId, uploads.inspectionId)
      AND problemType = 'refusal' AND serverRecord = 'null'
  ) AND NOT CASE WHEN findingId IS NULL
  THEN EXISTS (SELECT 1 FROM inspections WHERE id = uploads.inspectionId AND ${IS_QUEUED})
  ELSE EXISTS (SELECT 1 FROM findings WHERE id = uploads.findingId AND ${IS_QUEUED}) END`;

function setPhotoUploadState(database, photoIds, uploadState) {
  return database.run(`UPDATE photos SET uploadState = ? WHERE id ${IN_JSON_ARRAY}`, [
    uploadState,
    JSON.stringify(photoIds),
  ]);
}

export async function queuePhotoUploads(transaction, photoIds) {
  await transaction.run(
    `${INSERT_UPLOAD}
     SELECT photos.id, 'photo', coalesce(photos.inspectionId, findings.inspectionId),
            CASE WHEN ownerType != 'answer' THEN ownerId END, 'pending', 0, 0
     FROM photos LEFT JOIN findings ON findings.id = ownerId
     WHERE photos.id ${IN_JSON_ARRAY}`,
    [JSON.stringify(photoIds)],
  );
  await setPhotoUploadState(transaction, photoIds, 'pending');
}

/** Queues the 'signature' or the 'report' of a completed `inspection`. */
export function queueFileUpload(database, inspection, fileType) {
  return database.run(`${INSERT_UPLOAD} VALUES (?, ?, ?, NULL, 'pending', 0, 0)`, [
    getFileId(inspection, fileType),
    fileType,
    inspection.id,
  ]);
}

/** Returns the next upload that is due at `nowMs`, or null. A PDF can be rebuilt, so it goes last. */
export function getNextUpload(database, nowMs) {
  return database.queryOne(
    `SELECT * FROM uploads WHERE uploadState = 'pending' AND NOT ${IS_DELAYED} AND ${IS_OWNER_PUSHED}
     ORDER BY uploadType = 'report', failureCount, rowid LIMIT 1`,
    [nowMs],
  );
}

/** Returns the earliest time after `nowMs` at which an upload is retried, or null. */
export async function getNextRetryTime(database, nowMs) {
  const row = await database.queryOne(
    `SELECT min(retryAtMs) AS retryAtMs FROM uploads WHERE uploadState = 'pending' AND ${IS_DELAYED}`,
    [nowMs],
  );
  return row.retryAtMs;
}

export async function updateUpload(transaction, upload) {
  const { id, uploadState, failureCount, retryAtMs, errorCode } = upload;
  await transaction.run(
    'UPDATE uploads SET uploadState = ?, failureCount = ?, retryAtMs = ?, errorCode = ? WHERE id = ?',
    [uploadState, failureCount, retryAtMs, errorCode, id],
  );
  await setPhotoUploadState(transaction, [id], uploadState);
}

/**
 * Makes the upload `uploadId`, or every upload if it is null, due now with no failures counted.
 * A marked copy's original is reset with it.
 */
export async function resetUploads(transaction, uploadId) {
  const rows = await transaction.queryAll(
    `SELECT id FROM uploads WHERE errorCode IS NOT NULL
       AND id IN (coalesce(?, id), (SELECT originalPhotoId FROM photos WHERE photos.id = ?))`,
    [uploadId, uploadId],
  );
  for (const { id } of rows) {
    const upload = { id, uploadState: 'pending', failureCount: 0, retryAtMs: 0, errorCode: null };
    await updateUpload(transaction, upload);
  }
}

export function deleteUploads(database, uploadIds) {
  return deleteRows(database, 'uploads', 'id', uploadIds);
}

/** Deletes the queued signatures and reports of `inspectionIds`. */
export function deleteFileUploads(database, inspectionIds) {
  return database.run(
    `DELETE FROM uploads WHERE uploadType != 'photo' AND inspectionId ${IN_JSON_ARRAY}`,
    [JSON.stringify(inspectionIds)],
  );
}
