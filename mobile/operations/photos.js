// `owner` is `{ ownerType: 'answer', inspectionId, itemId }`, or a finding's target with
// `ownerType` 'finding' or 'closure'. A finding's photo changes stay in its draft until the finding
// is saved; the others are saved at once.
import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY } from '@rondalog/domain/limits.js';
import { listPhotoVersions } from '@rondalog/domain/markedPhotos.js';
import { canEditInspection } from '@rondalog/domain/permissions.js';

import { listFindingDrafts } from '../database/findingDrafts.js';
import { getFinding } from '../database/findings.js';
import { AppError } from '../errors.js';
import { getEditableFinding } from './actionPlans.js';
import { updateAnswer } from './answers.js';
import { getEditableDraft, getOwnInspection } from './drafts.js';
import { createPhoto, deletePhotos, runEdit } from './edits.js';
import {
  assertFindingDraftAllowed,
  listKnownSignedIds,
  updateFindingDraft,
} from './findingDrafts.js';
import { listCurrentPhotoRecords, requireFreePhotoSlots } from './loadPhotos.js';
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
  const versions = listPhotoVersions(await listCurrentPhotoRecords(edit, owner), photoId);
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
