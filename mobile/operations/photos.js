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
import { canEditInspection } from '@rondalog/domain/permissions.js';
import { countFreePhotoSlots } from '@rondalog/domain/photos.js';

import { listFindingDrafts } from '../database/findingDrafts.js';
import { getFinding } from '../database/findings.js';
import { listInspectionPhotos, listOwnerPhotos } from '../database/photos.js';
import { AppError } from '../errors.js';
import { getEditableFinding } from './actionPlans.js';
import { updateAnswer } from './answers.js';
import { getEditableDraft, getOwnInspection } from './drafts.js';
import { createPhoto, deletePhotos, runEdit } from './edits.js';
import {
  assertFindingDraftAllowed,
  listDraftPhotos,
  loadFindingForm,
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

async function listCurrentPhotos(database, owner) {
  if (owner.ownerType === 'answer') {
    return listOwnerPhotos(database, 'answer', getAnswerId(owner.inspectionId, owner.itemId));
  }
  if (owner.ownerType === 'closure') {
    return listOwnerPhotos(database, 'closure', owner.findingId);
  }
  const { draft } = await loadFindingWithDraft(database, owner);
  return listDraftPhotos(database, draft);
}

/** An unsaved removal can be cancelled, so it frees a slot only for its own finding. */
async function countInspectionPhotos(database, owner) {
  const savedPhotos = await listInspectionPhotos(database, owner.inspectionId);
  let photoCount = savedPhotos.length;
  for (const draft of await listFindingDrafts(database, owner.inspectionId)) {
    const difference = draft.addedPhotos.length - draft.removedPhotoIds.length;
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

async function recordPhoto(edit, requestedOwner, photoFields) {
  const owner = await resolveOwner(edit, requestedOwner);
  const photo = { ...photoFields, ownerType: owner.ownerType };
  await requireFreePhotoSlots(edit, owner);
  await markFileUsed(edit, photo.localUri);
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
 * Compresses the picked `image` (`{ uri, takenAt, captureSource }`) and attaches it to `owner`.
 * The file is in the document directory before the row is written; a failure leaves neither.
 */
export async function attachPhoto(context, { owner, image }) {
  const { imageResizer, fileStorage, createId, userId } = context;
  const id = createId();
  const localUri = getPhotoPath(userId, id);
  const { uri, width, height } = await imageResizer.resizeToFile(image.uri, {
    maxEdge: MAX_PHOTO_EDGE_PIXELS,
    quality: PHOTO_JPEG_QUALITY,
  });
  try {
    await importUnusedFile(context, uri, localUri);
    const photo = {
      id,
      localUri,
      takenAt: image.takenAt,
      captureSource: image.captureSource,
      sha256: await fileStorage.hashFile(localUri),
      width,
      height,
      uploadState: 'pending',
    };
    await runEdit(context, (edit) => recordPhoto(edit, owner, photo));
  } catch (error) {
    await deleteUnusedFiles(context, [localUri]);
    throw error;
  }
}

async function removeFindingPhoto(edit, owner, photoId) {
  const { photos } = await loadFindingForm(edit, edit.userId, owner);
  if (photos.some((photo) => photo.id === photoId && photo.isSigned)) {
    throw new AppError('photo_signed', `Photo ${photoId} is named by a signed inspection`);
  }
  await updateFindingDraft(edit, owner, (draft) => {
    const addedPhoto = draft.addedPhotos.find((photo) => photo.id === photoId);
    if (!addedPhoto) {
      return { ...draft, removedPhotoIds: [...draft.removedPhotoIds, photoId] };
    }
    edit.unusedFilePaths.push(addedPhoto.localUri);
    return { ...draft, addedPhotos: draft.addedPhotos.filter((photo) => photo !== addedPhoto) };
  });
}

/** Does nothing if `owner` no longer has the photo, as at a second tap. */
export function removePhoto(context, { owner, photoId }) {
  return runEdit(context, async (edit) => {
    await assertOwnerEditable(edit, owner);
    const photo = (await listCurrentPhotos(edit, owner)).find(({ id }) => id === photoId);
    if (!photo) {
      return;
    }
    if (owner.ownerType === 'finding') {
      await removeFindingPhoto(edit, owner, photoId);
    } else {
      await deletePhotos(edit, [photo]);
    }
  });
}
