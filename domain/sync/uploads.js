import { z } from 'zod';

import { canSeeInspection } from '../permissions.js';
import { CAPTURE_SOURCES } from '../photos.js';
import { allowNull, idField } from './fields.js';
import { RECORD_SCHEMAS } from './records.js';

export const FILE_TYPES = ['signature', 'report'];

export const MIME_TYPES = {
  photo: 'image/jpeg',
  signature: 'image/png',
  report: 'application/pdf',
  logo: 'image/png',
};

const OPTIONAL_IDS = { id: allowNull(idField), checkpointId: allowNull(idField) };

export const photoUploadSchema = RECORD_SCHEMAS.photos
  .pick({ ownerType: true, ownerId: true, inspectionId: true, takenAt: true })
  .extend({ ...OPTIONAL_IDS, captureSource: z.enum(CAPTURE_SOURCES).default('gallery') });

export const fileUploadSchema = z.object({
  ...OPTIONAL_IDS,
  inspectionId: idField,
  fileType: z.enum(FILE_TYPES),
});

// Below, `owner` is the inspection of a signature, a report or an answer's photo, and the finding of
// any other photo. If the id is already stored, it is the stored row's owner.

function isInspection(owner) {
  return 'inspectorId' in owner;
}

/**
 * Returns `{ statusCode, errorCode, message }` if `user` cannot upload to `owner`, which is null if
 * it has not arrived. The owner's state does not matter: an upload can follow the completion.
 */
export function checkUpload(user, owner) {
  if (!owner) {
    return {
      statusCode: 409,
      errorCode: 'owner_missing',
      message: 'The owner has not been pushed',
    };
  }
  if (isInspection(owner) && owner.inspectorId !== user.id) {
    const message = 'Only its inspector may upload to an inspection';
    return { statusCode: 403, errorCode: 'not_inspector', message };
  }
  return null;
}

/**
 * Returns the Photo record of a first upload. `upload` has the fields of photoUploadSchema, and
 * `file` has `sha256`, `width`, `height` and `remotePath`. A stored `tombstone` only gains the file,
 * unless a completion names the photo (`isSigned`).
 */
export function buildUploadedPhoto({ upload, file, owner, tombstone, isSigned, receivedAt }) {
  const { id, ownerType, ownerId } = tombstone ?? upload;
  const { sha256, width, height, remotePath } = file;
  return {
    id,
    updatedAt: tombstone?.updatedAt ?? receivedAt,
    deletedAt: tombstone && !isSigned ? tombstone.deletedAt : null,
    ownerType,
    ownerId,
    inspectionId: isInspection(owner) ? owner.id : null,
    takenAt: upload.takenAt,
    captureSource: upload.captureSource,
    sha256,
    width,
    height,
    remotePath,
  };
}

/** The photos of a deleted owner are kept, because a later push can restore it, but not served. */
export function canDownloadPhoto(user, photo, owner) {
  const isDeleted = photo.deletedAt !== null || owner.deletedAt !== null;
  return !isDeleted && (!isInspection(owner) || canSeeInspection(user, owner));
}
