import { canSeeInspection } from '@rondalog/domain/permissions.js';
import {
  buildUploadedPhoto,
  buildUploadReply,
  canDownloadPhoto,
  checkMarkedCopy,
  checkUpload,
  fileUploadSchema,
  MIME_TYPES,
  photoUploadSchema,
} from '@rondalog/domain/sync/uploads.js';

import { assertFound, assertNoRefusal, parseRequest, SWITCH_REFUSAL } from './errors.js';
import { validateFile } from './fileValidation.js';
import { createRandomId } from './random.js';
import { assertCheckpointKnown, getLatestCheckpointId, writeRecords } from './teamStore.js';

function findPhotoOwner(store, { ownerType, ownerId, inspectionId }) {
  return ownerType === 'answer'
    ? store.inspections[inspectionId ?? store.answers[ownerId]?.inspectionId]
    : store.findings[ownerId];
}

function assertUploadAllowed({ user, switches }, owner) {
  assertNoRefusal(switches.refusing ? SWITCH_REFUSAL : checkUpload(user, owner));
}

/** Stores the bytes before any row is read, so that the rest of an upload is one synchronous step. */
export async function receiveFile({ fileBytes, fileStore }, fileType) {
  const file = validateFile(fileBytes, fileType);
  await fileStore.set(file.sha256, fileBytes);
  return file;
}

function buildUploadResponse(store, row) {
  return { body: buildUploadReply(row, getLatestCheckpointId(store)) };
}

export async function uploadPhoto(context) {
  const { store, fields } = context;
  const upload = parseRequest(photoUploadSchema, fields);
  const file = await receiveFile(context, 'photo');
  assertCheckpointKnown(store, upload.checkpointId);
  const id = upload.id ?? createRandomId();
  const stored = store.photos[id];
  const owner = findPhotoOwner(store, stored ?? upload);
  assertUploadAllowed(context, owner);
  if (!stored?.remotePath) {
    const original = store.photos[upload.originalPhotoId];
    const photo = buildUploadedPhoto({
      upload: { ...upload, id },
      file: { ...file, remotePath: `/photos/${id}` },
      owner,
      tombstone: stored,
      original,
      signedIds: new Set(store.signedIds),
      receivedAt: new Date().toISOString(),
    });
    assertNoRefusal(checkMarkedCopy(photo, original));
    writeRecords(store, { photos: [photo] });
  }
  return buildUploadResponse(store, store.photos[id]);
}

export async function uploadFile(context) {
  const { store, fields } = context;
  const { checkpointId, ...upload } = parseRequest(fileUploadSchema, fields);
  const { sha256 } = await receiveFile(context, upload.fileType);
  assertCheckpointKnown(store, checkpointId);
  const id = upload.id ?? createRandomId();
  const stored = store.files[id];
  assertUploadAllowed(context, store.inspections[(stored ?? upload).inspectionId]);
  if (!stored) {
    writeRecords(store, { files: [{ ...upload, id, sha256, remotePath: `/files/${id}` }] });
  }
  return buildUploadResponse(store, store.files[id]);
}

export async function downloadPhoto({ store, fileStore, user, id }) {
  const photo = store.photos[id];
  assertFound(photo?.remotePath && canDownloadPhoto(user, photo, findPhotoOwner(store, photo)));
  return { bytes: await fileStore.get(photo.sha256), mimeType: MIME_TYPES.photo };
}

export async function downloadFile({ store, fileStore, user, id }) {
  const file = store.files[id];
  assertFound(file?.remotePath && canSeeInspection(user, store.inspections[file.inspectionId]));
  return { bytes: await fileStore.get(file.sha256), mimeType: MIME_TYPES[file.fileType] };
}
