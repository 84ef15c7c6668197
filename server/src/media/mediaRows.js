import { HttpException } from '@nestjs/common';
import { buildUploadedPhoto, checkMarkedCopy, checkUpload } from '@rondalog/domain/sync/uploads.js';

import { findSignedIds } from '../inspections/signedRecords.js';
import { findRecord, saveRecords } from '../sync/syncedTables.js';
import { InspectionFile } from './media.entities.js';

function assertNoRefusal(refusal) {
  if (refusal) {
    throw new HttpException(refusal.message, refusal.statusCode, { errorCode: refusal.errorCode });
  }
}

function assertUploadAllowed(user, owner) {
  assertNoRefusal(checkUpload(user, owner));
}

export function getPhotoRemotePath(id) {
  return `/photos/${id}`;
}

/** Returns the inspection of an answer's photo, or the finding of any other; or null. */
export async function findPhotoOwner(scope, { ownerType, ownerId, inspectionId }) {
  if (ownerType !== 'answer') {
    return findRecord(scope, 'findings', ownerId);
  }
  const id = inspectionId ?? (await findRecord(scope, 'answers', ownerId))?.inspectionId;
  return id ? findRecord(scope, 'inspections', id) : null;
}

/**
 * Writes the row of an uploaded photo unless `upload.id` already has a file. Returns the stored
 * row's `{ sha256, remotePath }`.
 */
export async function savePhotoRow(teamWrite, { user, upload, file }) {
  const stored = await findRecord(teamWrite, 'photos', upload.id);
  const owner = await findPhotoOwner(teamWrite, stored ?? upload);
  assertUploadAllowed(user, owner);
  if (stored?.remotePath) {
    return stored;
  }
  const { id, originalPhotoId } = upload;
  const original = originalPhotoId && (await findRecord(teamWrite, 'photos', originalPhotoId));
  const photo = buildUploadedPhoto({
    upload,
    file: { ...file, remotePath: getPhotoRemotePath(upload.id) },
    owner,
    tombstone: stored,
    original,
    signedIds: await findSignedIds(teamWrite, [id, originalPhotoId].filter(Boolean)),
    receivedAt: new Date().toISOString(),
  });
  assertNoRefusal(checkMarkedCopy(photo, original));
  await saveRecords(teamWrite, 'photos', [photo]);
  return photo;
}

/** As savePhotoRow, for a signature or a report. */
export async function saveInspectionFileRow(teamWrite, { user, upload, file }) {
  const { manager, teamId } = teamWrite;
  const { id, fileType } = upload;
  const stored = await manager.findOneBy(InspectionFile, { teamId, id });
  const { inspectionId } = stored ?? upload;
  const { sha256 } = stored ?? file;
  assertUploadAllowed(user, await findRecord(teamWrite, 'inspections', inspectionId));
  if (!stored) {
    await manager.insert(InspectionFile, {
      teamId,
      id,
      inspectionId,
      fileType,
      sha256,
      receivedAt: new Date(),
    });
  }
  return { sha256, remotePath: `/files/${id}` };
}
