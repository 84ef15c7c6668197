import {
  buildUploadedPhoto,
  checkMarkedCopy,
  checkUpload,
  findPhotoOwner,
} from '@rondalog/domain/sync/uploads.js';

import { UNKNOWN_CHECKPOINT_REFUSAL } from '../sync/checkpoints.js';

export function getPhotoRemotePath(id) {
  return `/photos/${id}`;
}

function decidePhoto({ user, upload, file }, current, receivedAt) {
  const stored = current.photos.get(upload.id);
  const owner = findPhotoOwner(stored ?? upload, current);
  const refusal = checkUpload(user, owner);
  if (refusal) {
    return { refusal };
  }
  if (stored?.remotePath) {
    return { row: stored };
  }
  const original = current.photos.get(upload.originalPhotoId);
  const newPhoto = buildUploadedPhoto({
    upload,
    file: { ...file, remotePath: getPhotoRemotePath(upload.id) },
    owner,
    tombstone: stored,
    original,
    signedIds: current.signedIds,
    receivedAt,
  });
  const copyRefusal = checkMarkedCopy(newPhoto, original);
  if (copyRefusal) {
    return { refusal: copyRefusal };
  }
  current.photos.set(newPhoto.id, newPhoto);
  return { row: newPhoto, newPhoto };
}

function decideInspectionFile({ user, upload, file }, current, receivedAt) {
  const { id, fileType } = upload;
  const stored = current.inspectionFiles.get(id);
  const { inspectionId } = stored ?? upload;
  const refusal = checkUpload(user, current.inspections.get(inspectionId));
  if (refusal) {
    return { refusal };
  }
  const { sha256 } = stored ?? file;
  const row = { sha256, remotePath: `/files/${id}` };
  if (stored) {
    return { row };
  }
  const newInspectionFile = { id, inspectionId, fileType, sha256, receivedAt };
  current.inspectionFiles.set(id, newInspectionFile);
  return { row, newInspectionFile };
}

/**
 * Decides the `received` upload, which is `{ user, upload, file }`. Returns a `refusal`, or the `row`
 * that the team has for its id afterwards. Unless that id already has a file, the result also has a
 * `newPhoto` or `newInspectionFile` to store, which is added to `current`, the result of readUploadData.
 */
export function decideUpload(received, current, receivedAt) {
  const { checkpointId, fileType } = received.upload;
  if (checkpointId && !current.checkpoints.has(checkpointId)) {
    return { refusal: UNKNOWN_CHECKPOINT_REFUSAL };
  }
  return fileType === 'photo'
    ? decidePhoto(received, current, receivedAt)
    : decideInspectionFile(received, current, receivedAt);
}
