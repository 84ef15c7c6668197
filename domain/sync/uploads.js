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

const OWNER_FIELDS = ['ownerType', 'ownerId', 'inspectionId'];

const OPTIONAL_IDS = { id: allowNull(idField), checkpointId: allowNull(idField) };

export const photoUploadSchema = RECORD_SCHEMAS.photos
  .pick({
    ownerType: true,
    ownerId: true,
    inspectionId: true,
    originalPhotoId: true,
    takenAt: true,
  })
  .extend({ ...OPTIONAL_IDS, captureSource: z.enum(CAPTURE_SOURCES).default('gallery') });

export const fileUploadSchema = z.object({
  ...OPTIONAL_IDS,
  inspectionId: idField,
  fileType: z.enum(FILE_TYPES),
});

// Below, `owner` is the inspection of a signature, a report or an answer's photo, and the finding of
// any other photo. If the id is already stored, it is the stored row's owner.

/** Returns the owner of a photo, or undefined if it is not in the Maps by id. */
export function findPhotoOwner(
  { ownerType, ownerId, inspectionId },
  { answers, findings, inspections },
) {
  return ownerType === 'answer'
    ? inspections.get(inspectionId ?? answers.get(ownerId)?.inspectionId)
    : findings.get(ownerId);
}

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
 * Returns a refusal as checkUpload does if `photo`, from buildUploadedPhoto, is not a valid marked
 * copy of the stored `original`. A copy may arrive before its original, which is then null.
 */
export function checkMarkedCopy(photo, original) {
  const isValidOriginal =
    !original ||
    (!original.originalPhotoId && OWNER_FIELDS.every((name) => original[name] === photo[name]));
  if (isValidOriginal && photo.originalPhotoId !== photo.id) {
    return null;
  }
  const message = 'originalPhotoId: must be another photo of the same owner, and not a marked copy';
  return { statusCode: 400, errorCode: 'invalid_request', message };
}

/** Returns true if `upload` marks a photo that was meanwhile deleted, signed or frozen by a close. */
function isMarkupLate({ upload: { originalPhotoId }, owner, original, signedIds }) {
  return (
    Boolean(originalPhotoId) &&
    (Boolean(original?.deletedAt) || signedIds.has(originalPhotoId) || owner.status === 'closed')
  );
}

/**
 * Returns the Photo record of a first upload. `upload` has the fields of photoUploadSchema, and
 * `file` has `sha256`, `width`, `height` and `remotePath`. A stored `tombstone` only gains the file,
 * and a late marked copy is stored as deleted, unless a completion or a close names the photo.
 * `original` is the stored record of `upload.originalPhotoId`, if any. The Set `signedIds` has those
 * of `upload.id` and `upload.originalPhotoId` that are so named.
 */
export function buildUploadedPhoto({
  upload,
  file,
  owner,
  tombstone,
  original,
  signedIds,
  receivedAt,
}) {
  const { id, ownerType, ownerId } = tombstone ?? upload;
  const { sha256, width, height, remotePath } = file;
  const isLate = isMarkupLate({ upload, owner, original, signedIds });
  const deletedAt = tombstone?.deletedAt ?? (isLate ? receivedAt : null);
  return {
    id,
    updatedAt: tombstone?.updatedAt ?? receivedAt,
    deletedAt: signedIds.has(id) ? null : deletedAt,
    ownerType,
    ownerId,
    inspectionId: isInspection(owner) ? owner.id : null,
    originalPhotoId: upload.originalPhotoId,
    takenAt: upload.takenAt,
    captureSource: upload.captureSource,
    sha256,
    width,
    height,
    remotePath,
    isSigned: ownerType === 'finding' && signedIds.has(id),
  };
}

/** Returns an upload's reply, for the stored `row` of its photo or file. */
export function buildUploadReply({ remotePath, originalPhotoId, deletedAt }, checkpointId) {
  const reply = { remotePath, checkpointId };
  return originalPhotoId && deletedAt ? { ...reply, isMarkupDiscarded: true } : reply;
}

/** The photos of a deleted owner are kept, because a later push can restore it, but not served. */
export function canDownloadPhoto(user, photo, owner) {
  const isDeleted = photo.deletedAt !== null || owner.deletedAt !== null;
  return !isDeleted && (!isInspection(owner) || canSeeInspection(user, owner));
}
