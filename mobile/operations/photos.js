// `owner` is `{ ownerType: 'answer', inspectionId, itemId }`, or a finding's target with
// `ownerType` 'finding' or 'closure'. A finding's photo changes stay in its draft until the finding
// is saved; the others are saved at once.
import { getAnswerId } from '@rondalog/domain/answers.js';
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PHOTOS_PER_INSPECTION,
  MAX_PHOTOS_PER_OWNER,
  PHOTO_JPEG_QUALITY,
} from '@rondalog/domain/limits.js';
import { listPhotoVersions, listShownPhotos } from '@rondalog/domain/markedPhotos.js';
import { canEditInspection } from '@rondalog/domain/permissions.js';
import { countFreePhotoSlots } from '@rondalog/domain/photos.js';

import { listFindingDrafts } from '../database/findingDrafts.js';
import { getFinding } from '../database/findings.js';
import { listInspectionPhotoRecords, listOwnerPhotoRecords } from '../database/photos.js';
import { AppError } from '../errors.js';
import { getEditableFinding } from './actionPlans.js';
import { updateAnswer } from './answers.js';
import { getEditableDraft, getOwnInspection } from './drafts.js';
import { createPhoto, deletePhotos, runEdit } from './edits.js';
import {
  assertFindingDraftAllowed,
  listDraftPhotoRecords,
  listKnownSignedIds,
  loadFindingWithDraft,
  updateFindingDraft,
} from './findingDrafts.js';
import { deleteUnusedFiles, getPhotoPath, importUnusedFile, markFileUsed } from './mediaFiles.js';

/** Throws unless the photos of `owner` can be changed. */
export async function assertOwnerEditable(edit, owner) {
  if (owner.ownerType === 'answer') {
    await getEditableDraft(edit, owner.inspectionId);
  } else if (owner.ownerType === 'closure') {
    await getEditableFinding(edit, owner.findingId);
  } else {
    await assertFindingDraftAllowed(edit, owner);
  }
}

async function listCurrentRecords(database, owner) {
  if (owner.ownerType === 'answer') {
    return listOwnerPhotoRecords(database, 'answer', getAnswerId(owner.inspectionId, owner.itemId));
  }
  if (owner.ownerType === 'closure') {
    return listOwnerPhotoRecords(database, 'closure', owner.findingId);
  }
  const { draft } = await loadFindingWithDraft(database, owner);
  return listDraftPhotoRecords(database, draft);
}

/** Returns the photos of `owner` as listShownPhotos does, with a finding's unsaved changes. */
export async function listCurrentPhotos(database, owner) {
  return listShownPhotos(await listCurrentRecords(database, owner));
}

function countPhotos(records) {
  return listShownPhotos(records).length;
}

/** An unsaved removal can be cancelled, so it frees a slot only for its own finding. */
async function countInspectionPhotos(database, owner) {
  const savedRecords = await listInspectionPhotoRecords(database, owner.inspectionId);
  let photoCount = countPhotos(savedRecords);
  for (const draft of await listFindingDrafts(database, owner.inspectionId)) {
    const savedCount = countPhotos(savedRecords.filter(({ ownerId }) => ownerId === draft.id));
    const difference = countPhotos(await listDraftPhotoRecords(database, draft)) - savedCount;
    photoCount += draft.id === owner.findingId ? difference : Math.max(difference, 0);
  }
  return photoCount;
}

/** Returns how many more photos `owner` can take; throws if that is 0. */
export async function requireFreePhotoSlots(database, owner) {
  const ownerPhotoCount = (await listCurrentPhotos(database, owner)).length;
  // The inspection's limit bounds its signed report, which has no closure photos.
  const inspectionPhotoCount =
    owner.ownerType === 'closure' ? 0 : await countInspectionPhotos(database, owner);
  const freeSlotCount = countFreePhotoSlots({ ownerPhotoCount, inspectionPhotoCount });
  if (freeSlotCount > 0) {
    return freeSlotCount;
  }
  if (ownerPhotoCount >= MAX_PHOTOS_PER_OWNER) {
    throw new AppError('owner_photo_limit', `The owner already has ${ownerPhotoCount} photos`, {
      details: { limit: MAX_PHOTOS_PER_OWNER },
    });
  }
  throw new AppError(
    'inspection_photo_limit',
    `Inspection ${owner.inspectionId} already has ${inspectionPhotoCount} photos`,
    { details: { limit: MAX_PHOTOS_PER_INSPECTION } },
  );
}

/**
 * If another phone has meanwhile finished an answer's draft, or deleted a closure's finding, the
 * photo starts an unsaved finding. A finding that was closed meanwhile still takes its photo.
 */
async function resolveOwner(edit, owner) {
  if (owner.ownerType === 'closure') {
    const finding = await getFinding(edit, owner.findingId);
    return finding?.deletedAt === null ? owner : { ...owner, ownerType: 'finding' };
  }
  const isAnswerGone =
    owner.ownerType === 'answer' &&
    !canEditInspection({ id: edit.userId }, await getOwnInspection(edit, owner.inspectionId));
  if (!isAnswerGone) {
    return owner;
  }
  const drafts = await listFindingDrafts(edit, owner.inspectionId);
  const findingId = drafts.find(({ itemId }) => itemId === owner.itemId)?.id ?? edit.createId();
  return { ...owner, ownerType: 'finding', findingId };
}

/** Adds a record with `photoFields`, whose file is stored, to `owner`. */
export async function addPhotoRecord(edit, owner, photoFields) {
  const photo = { ...photoFields, ownerType: owner.ownerType };
  if (owner.ownerType === 'answer') {
    const answer = await updateAnswer(edit, owner, (unchangedAnswer) => unchangedAnswer);
    await createPhoto(edit, {
      ...photo,
      ownerId: answer.id,
      inspectionId: owner.inspectionId,
    });
  } else if (owner.ownerType === 'closure') {
    await createPhoto(edit, { ...photo, ownerId: owner.findingId });
  } else {
    await updateFindingDraft(edit, owner, (draft) => ({
      ...draft,
      addedPhotos: [...draft.addedPhotos, { ...photo, ownerId: owner.findingId }],
    }));
  }
}

/**
 * Stores the image at `imageUri` as a JPEG, and returns the result of `recordFile(edit, fileFields)`.
 * The file is in the document directory before the row is written; a failure leaves neither.
 */
export async function storePhotoFile(context, imageUri, recordFile) {
  const { imageResizer, fileStorage, createId, userId } = context;
  const id = createId();
  const localUri = getPhotoPath(userId, id);
  const { uri, width, height } = await imageResizer.resizeToFile(imageUri, {
    maxEdge: MAX_PHOTO_EDGE_PIXELS,
    quality: PHOTO_JPEG_QUALITY,
  });
  try {
    await importUnusedFile(context, uri, localUri);
    const sha256 = await fileStorage.hashFile(localUri);
    return await runEdit(context, async (edit) => {
      await markFileUsed(edit, localUri);
      return recordFile(edit, { id, localUri, sha256, width, height, uploadState: 'pending' });
    });
  } catch (error) {
    await deleteUnusedFiles(context, [localUri]);
    throw error;
  }
}

/** Compresses the picked `image` (`{ uri, takenAt, captureSource }`) and attaches it to `owner`. */
export function attachPhoto(context, { owner, image: { uri, takenAt, captureSource } }) {
  return storePhotoFile(context, uri, async (edit, fileFields) => {
    const resolvedOwner = await resolveOwner(edit, owner);
    await requireFreePhotoSlots(edit, resolvedOwner);
    await addPhotoRecord(edit, resolvedOwner, { ...fileFields, takenAt, captureSource });
  });
}

/**
 * Returns the original and the marked copies of the photo `photoId`, or none if `owner` no longer
 * has it. Throws unless they can be changed.
 */
export async function listEditableVersions(edit, { owner, photoId }) {
  await assertOwnerEditable(edit, owner);
  const versions = listPhotoVersions(await listCurrentRecords(edit, owner), photoId);
  const signedIds = owner.ownerType === 'finding' ? await listKnownSignedIds(edit, owner) : [];
  if (versions.some(({ id }) => signedIds.includes(id))) {
    throw new AppError('photo_signed', `Photo ${photoId} is named by a signed inspection`);
  }
  return versions;
}

function removeDraftRecord(edit, owner, photoId) {
  return updateFindingDraft(edit, owner, (draft) => {
    const addedPhoto = draft.addedPhotos.find((photo) => photo.id === photoId);
    if (!addedPhoto) {
      return { ...draft, removedPhotoIds: [...draft.removedPhotoIds, photoId] };
    }
    edit.unusedFilePaths.push(addedPhoto.localUri);
    return { ...draft, addedPhotos: draft.addedPhotos.filter((photo) => photo !== addedPhoto) };
  });
}

/** Removes `records`, which come from listEditableVersions, from `owner`. */
export async function removePhotoRecords(edit, owner, records) {
  if (owner.ownerType !== 'finding') {
    await deletePhotos(edit, records);
    return;
  }
  for (const { id } of records) {
    await removeDraftRecord(edit, owner, id);
  }
}

/** Removes the original and its marked copies. Does nothing if they are gone, as at a second tap. */
export function removePhoto(context, { owner, photoId }) {
  return runEdit(context, async (edit) =>
    removePhotoRecords(edit, owner, await listEditableVersions(edit, { owner, photoId })),
  );
}
