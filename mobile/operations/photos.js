// `owner` is `{ ownerType: 'answer', inspectionId, itemId }`, or a finding's target with
// `ownerType: 'finding'`. A finding's photo changes stay in its draft until the finding is saved.
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PHOTOS_PER_INSPECTION,
  MAX_PHOTOS_PER_OWNER,
  PHOTO_JPEG_QUALITY,
} from '@rondalog/domain/limits.js';
import { getAnswerId } from '@rondalog/domain/answers.js';
import { countFreePhotoSlots } from '@rondalog/domain/photos.js';

import { listFindingDrafts } from '../database/findingDrafts.js';
import { getPhoto, listInspectionPhotos, listOwnerPhotos } from '../database/photos.js';
import { AppError } from '../errors.js';
import { updateAnswer } from './answers.js';
import { getEditableDraft } from './drafts.js';
import { createRecord, deletePhotos, runEdit } from './edits.js';
import {
  listDraftPhotos,
  loadFindingForm,
  loadFindingWithDraft,
  updateFindingDraft,
} from './findingDrafts.js';
import { deleteUnusedFiles, getPhotoPath } from './mediaFiles.js';

async function listCurrentPhotos(database, owner) {
  if (owner.ownerType === 'answer') {
    return listOwnerPhotos(database, 'answer', getAnswerId(owner.inspectionId, owner.itemId));
  }
  const { draft } = await loadFindingWithDraft(database, owner);
  return listDraftPhotos(database, draft);
}

async function countInspectionPhotos(database, inspectionId) {
  const savedPhotos = await listInspectionPhotos(database, inspectionId);
  const findingDrafts = await listFindingDrafts(database, inspectionId);
  return savedPhotos.length + findingDrafts.flatMap((draft) => draft.addedPhotos).length;
}

/** Returns how many more photos `owner` can take; throws if that is 0. */
export async function requireFreePhotoSlots(database, owner) {
  const ownerPhotoCount = (await listCurrentPhotos(database, owner)).length;
  const inspectionPhotoCount = await countInspectionPhotos(database, owner.inspectionId);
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

async function recordPhoto(edit, owner, photo) {
  await requireFreePhotoSlots(edit, owner);
  if (owner.ownerType === 'answer') {
    const answer = await updateAnswer(edit, owner, (unchangedAnswer) => unchangedAnswer);
    await createRecord(edit, 'photos', {
      ...photo,
      ownerId: answer.id,
      inspectionId: owner.inspectionId,
    });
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
  await fileStorage.importFile(uri, localUri);
  try {
    const photo = {
      id,
      ownerType: owner.ownerType,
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

export function removePhoto(context, { owner, photoId }) {
  return runEdit(context, async (edit) => {
    if (owner.ownerType === 'answer') {
      await getEditableDraft(edit, owner.inspectionId);
      await deletePhotos(edit, [await getPhoto(edit, photoId)]);
    } else {
      await removeFindingPhoto(edit, owner, photoId);
    }
  });
}
