// The photos that an `owner` (see photos.js) has, and how many more it can take.
import { getAnswerId } from '@rondalog/domain/answers.js';
import { MAX_PHOTOS_PER_INSPECTION, MAX_PHOTOS_PER_OWNER } from '@rondalog/domain/limits.js';
import { listShownPhotos } from '@rondalog/domain/markedPhotos.js';
import { countFreePhotoSlots } from '@rondalog/domain/photos.js';

import { listFindingDrafts } from '../database/findingDrafts.js';
import { listInspectionPhotoRecords, listOwnerPhotoRecords } from '../database/photos.js';
import { AppError } from '../errors.js';
import { listDraftPhotoRecords, loadFindingWithDraft } from './findingDrafts.js';

/** Returns the originals and marked copies of `owner`, with a finding's unsaved changes. */
export async function listCurrentPhotoRecords(database, owner) {
  if (owner.ownerType === 'answer') {
    return listOwnerPhotoRecords(database, 'answer', getAnswerId(owner.inspectionId, owner.itemId));
  }
  if (owner.ownerType === 'closure') {
    return listOwnerPhotoRecords(database, 'closure', owner.findingId);
  }
  const { draft } = await loadFindingWithDraft(database, owner);
  return listDraftPhotoRecords(database, draft);
}

/** Returns the result of listCurrentPhotoRecords as listShownPhotos does. */
export async function listCurrentPhotos(database, owner) {
  return listShownPhotos(await listCurrentPhotoRecords(database, owner));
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
