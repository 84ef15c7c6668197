import { uploadResponseSchema } from '@rondalog/domain/sync/messages.js';
import { MIME_TYPES } from '@rondalog/domain/sync/uploads.js';

import { getNowMs } from '../clock.js';
import { getInspection } from '../database/inspections.js';
import { getPhoto, setPhotoUploaded } from '../database/photos.js';
import { getSyncPosition, updateSyncPosition } from '../database/syncPosition.js';
import {
  deleteUploads,
  getNextUpload,
  MAX_RETRY_DELAY_MS,
  resetUploads,
  updateUpload,
} from '../database/uploads.js';
import { AppError } from '../errors.js';
import { runEdit } from '../operations/edits.js';
import { recordDiscardedMarkup } from './problems.js';

export const RETRY_DELAYS_MS = [30_000, 120_000, MAX_RETRY_DELAY_MS];

const SYNC_ERROR_CODES = ['invalid_token', 'signed_out', 'unknown_checkpoint'];
// Sending the same file again cannot succeed.
const PERMANENT_ERROR_CODES = [
  'file_missing',
  'invalid_file',
  'invalid_request',
  'not_inspector',
  'payload_too_large',
];

/** Returns true if `error` concerns the whole sync, not one file. */
function isSyncError(error) {
  return (
    !(error instanceof AppError) ||
    SYNC_ERROR_CODES.includes(error.code) ||
    error.details.retryAtMs !== undefined
  );
}

/** Returns the `url`, the file's `path` and the form `fields` of `upload`. */
async function describeUpload(database, { id, uploadType, inspectionId }) {
  if (uploadType === 'photo') {
    const photo = await getPhoto(database, id);
    const { ownerType, ownerId, originalPhotoId, takenAt, captureSource } = photo;
    const fields = {
      id,
      ownerType,
      ownerId,
      inspectionId: photo.inspectionId,
      originalPhotoId,
      takenAt,
      captureSource,
    };
    return { url: '/photos', path: photo.localUri, fields };
  }
  const { signaturePath, reportPath } = await getInspection(database, inspectionId);
  const path = uploadType === 'signature' ? signaturePath : reportPath;
  return { url: '/files', path, fields: { id, inspectionId, fileType: uploadType } };
}

async function sendFile({ api, fileStorage, database }, upload, onProgress) {
  const { id, uploadType, url, path, fields } = upload;
  if (!path || !(await fileStorage.hasFile(path))) {
    throw new AppError('file_missing', `Upload ${id} has no file at ${path}`);
  }
  const { checkpointId } = await getSyncPosition(database);
  const presentFields = Object.entries({ ...fields, checkpointId }).filter(([, value]) => value);
  const reportProgress = (fraction) => onProgress?.({ stage: 'upload', id, uploadType, fraction });
  reportProgress(0);
  return api.send({
    method: 'POST',
    url,
    upload: {
      fields: Object.fromEntries(presentFields),
      file: { uri: fileStorage.getUri(path), name: uploadType, type: MIME_TYPES[uploadType] },
    },
    onUploadProgress: (event) => reportProgress(event.progress ?? 0),
    responseSchema: uploadResponseSchema,
  });
}

/** Returns `upload` as it stands after it failed with `error` at `nowMs`. */
function applyFailure(upload, error, nowMs) {
  const errorCode = error.details?.statusCode === 413 ? 'payload_too_large' : error.code;
  // Its owner may still come from another phone, so this is not the upload's failure.
  if (errorCode === 'owner_missing') {
    return { ...upload, errorCode, retryAtMs: nowMs + MAX_RETRY_DELAY_MS };
  }
  const delayMs = RETRY_DELAYS_MS[upload.failureCount];
  const isFailed = delayMs === undefined || PERMANENT_ERROR_CODES.includes(errorCode);
  return {
    ...upload,
    errorCode,
    failureCount: upload.failureCount + 1,
    uploadState: isFailed ? 'failed' : 'pending',
    retryAtMs: isFailed ? 0 : nowMs + delayMs,
  };
}

async function storeUploadReply(edit, { id }, { remotePath, checkpointId, isMarkupDiscarded }) {
  if (isMarkupDiscarded) {
    await recordDiscardedMarkup(edit, [id]);
  }
  await deleteUploads(edit, [id]);
  await setPhotoUploaded(edit, id, remotePath);
  await updateSyncPosition(edit, { checkpointId });
}

/** Attempts the next upload that is due. Returns false if there is none. */
export async function uploadNextFile(context, { onProgress } = {}) {
  const { database, logger } = context;
  const upload = await database.transact(async (transaction) => {
    const row = await getNextUpload(transaction, getNowMs(context));
    return row && { ...row, ...(await describeUpload(transaction, row)) };
  });
  if (!upload) {
    return false;
  }
  try {
    const reply = await sendFile(context, upload, onProgress);
    await runEdit(context, (edit) => storeUploadReply(edit, upload, reply));
  } catch (error) {
    if (isSyncError(error)) {
      throw error;
    }
    logger.warn(`Upload ${upload.id} failed`, error);
    const failedUpload = applyFailure(upload, error, getNowMs(context));
    await database.transact((transaction) => updateUpload(transaction, failedUpload));
  }
  onProgress?.({ stage: 'upload', hasChangedData: true });
  return true;
}

/** Resets the backoff of the upload `uploadId`, or of all uploads, failed ones included. */
export function retryUploads({ database }, { uploadId = null } = {}) {
  return database.transact((transaction) => resetUploads(transaction, uploadId));
}
