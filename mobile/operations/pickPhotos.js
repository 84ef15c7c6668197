import { canEditInspection } from '@rondalog/domain/permissions.js';

import { getFinding } from '../database/findings.js';
import { getInspectionItem } from '../database/inspectionItems.js';
import { getInspection } from '../database/inspections.js';
import { deleteSetting, getSetting, setSetting } from '../database/settings.js';
import { AppError, isStorageFullError } from '../errors.js';
import { runEdit } from './edits.js';
import { deleteTemporaryFile } from './mediaFiles.js';
import { requireFreePhotoSlots } from './loadPhotos.js';
import { assertOwnerEditable, attachPhoto } from './photos.js';

// Android can end the process while its camera or gallery is open. This setting holds
// `{ owner, captureSource, launchedAt, recoveryCount }` from the launch until the result is
// attached, so the next start can attach it. On a full disk it becomes
// `{ owner, failedImages, recoveryCount }`.
const PENDING_PICK_SETTING = 'pendingPhotoPick';
// An image whose decoding kills the process must not do so at every start.
const MAX_RECOVERY_COUNT = 3;

/** A failure is logged, so that it cannot replace the error of the pick itself. */
function deletePendingPick({ database, logger }) {
  return deleteSetting(database, PENDING_PICK_SETTING).catch((error) =>
    logger.warn(`Failed to delete setting ${PENDING_PICK_SETTING}`, error),
  );
}

/** A failure is logged: the pending pick then stays as it is, and its images in the picker's cache. */
function storeFailedImages({ database, logger }, { owner, failedImages }) {
  const pendingPick = { owner, failedImages, recoveryCount: 0 };
  return setSetting(database, PENDING_PICK_SETTING, pendingPick).catch((error) =>
    logger.warn(`Failed to write setting ${PENDING_PICK_SETTING}`, error),
  );
}

/**
 * Deletes a pending pick that does not list its images. Call it at sign-in: the picker's cache is
 * shared, so it can hold the images of another user who has signed in since the pick.
 */
export async function deletePickWithoutImages(database) {
  const pendingPick = await getSetting(database, PENDING_PICK_SETTING);
  if (pendingPick && !pendingPick.failedImages) {
    await deleteSetting(database, PENDING_PICK_SETTING);
  }
}

/** A camera photo is dated by the phone's clock; a gallery photo only by its own EXIF data. */
function addCaptureSource(images, captureSource, timestamp) {
  return images.map(({ uri, takenAt }) => ({
    uri,
    captureSource,
    takenAt: captureSource === 'camera' ? timestamp : takenAt,
  }));
}

async function attachEachImage(context, { owner, images }) {
  const failedImages = [];
  const errors = [];
  for (const image of images) {
    try {
      await attachPhoto(context, { owner, image });
      await deleteTemporaryFile(context, image.uri);
    } catch (error) {
      failedImages.push(image);
      errors.push(error);
    }
  }
  // On a full disk the pick stays pending: the process can end while the user is freeing space.
  const storageFullError = errors.find(isStorageFullError);
  if (storageFullError) {
    await storeFailedImages(context, { owner, failedImages });
  } else {
    await deletePendingPick(context);
  }
  if (errors.length > 0) {
    throw new AppError(
      'photos_not_saved',
      `Failed to attach ${errors.length} of ${images.length} images`,
      { cause: storageFullError ?? errors[0], details: { failedImages, count: errors.length } },
    );
  }
}

/**
 * Attaches each of `images` that it can. If any fails, throws an error whose
 * `details.failedImages` can be passed in again, because their temporary files are kept.
 */
export function attachPhotos(context, { owner, images }) {
  return context.attachmentMutex.runExclusive(() => attachEachImage(context, { owner, images }));
}

/** Stores the pending pick and returns how many photos it may bring. */
async function startPendingPick(edit, { owner, captureSource }) {
  await assertOwnerEditable(edit, owner);
  const freeSlotCount = await requireFreePhotoSlots(edit, owner);
  const pendingPick = { owner, captureSource, launchedAt: edit.timestamp, recoveryCount: 0 };
  await setSetting(edit, PENDING_PICK_SETTING, pendingPick);
  return freeSlotCount;
}

async function openPicker(context, { owner, captureSource }) {
  const { photoPicker, attachmentMutex } = context;
  // Only one pick can be pending, so the images of the previous one are attached first.
  await attachmentMutex.waitForUnlock();
  const maxCount = await runEdit(context, (edit) =>
    startPendingPick(edit, { owner, captureSource }),
  );
  try {
    return captureSource === 'camera'
      ? await photoPicker.takePhoto()
      : await photoPicker.pickPhotos(maxCount);
  } catch (error) {
    await deletePendingPick(context);
    throw error;
  }
}

/**
 * Opens the picker for `captureSource` ('camera' or 'gallery') and attaches the result to `owner`.
 * Returns 'picked', 'denied' or 'cancelled'; a call made while a picker is open is cancelled.
 */
export async function pickAndAttachPhotos(context, { owner, captureSource }) {
  const { pickerMutex, clock } = context;
  // On iOS, a second launch would leave the first unsettled.
  if (pickerMutex.isLocked()) {
    return 'cancelled';
  }
  const { status, images } = await pickerMutex.runExclusive(() =>
    openPicker(context, { owner, captureSource }),
  );
  await attachPhotos(context, {
    owner,
    images: addCaptureSource(images, captureSource, clock.getTimestamp()),
  });
  return status;
}

async function recoverImages({ photoPicker }, { captureSource, launchedAt }) {
  return addCaptureSource(await photoPicker.recoverPhotos(launchedAt), captureSource, launchedAt);
}

/**
 * Returns `{ owner, images, isDraft, itemIndex }` of a pick that a killed process interrupted; it
 * stays pending until the result is passed to attachPhotos. Returns null if there was none, or if
 * its owner is no longer on the phone.
 */
export async function takeInterruptedPick(context) {
  const { database, userId } = context;
  const pendingPick = await getSetting(database, PENDING_PICK_SETTING);
  if (!pendingPick) {
    return null;
  }

  const { owner, failedImages, recoveryCount } = pendingPick;
  const inspection = await getInspection(database, owner.inspectionId);
  const isDraft = inspection !== null && canEditInspection({ id: userId }, inspection);
  const finding = owner.findingId ? await getFinding(database, owner.findingId) : null;
  const hasOwner = finding !== null || inspection?.inspectorId === userId;
  if (!hasOwner || recoveryCount >= MAX_RECOVERY_COUNT) {
    await deletePendingPick(context);
    return null;
  }

  await setSetting(database, PENDING_PICK_SETTING, {
    ...pendingPick,
    recoveryCount: recoveryCount + 1,
  });
  const item = await getInspectionItem(database, owner.inspectionId, owner.itemId);
  const images = failedImages ?? (await recoverImages(context, pendingPick));
  return { owner, images, isDraft, itemIndex: item?.order };
}
