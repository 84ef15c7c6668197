import { canEditInspection } from '@rondalog/domain/permissions.js';

import { getFinding } from '../database/findings.js';
import { getInspectionItem } from '../database/inspectionItems.js';
import { getInspection } from '../database/inspections.js';
import {
  deletePendingPick,
  deletePicksWithoutImages,
  listPendingPicks,
  upsertPendingPick,
} from '../database/pendingPicks.js';
import { AppError, isStorageFullError } from '../errors.js';
import { runEdit } from './edits.js';
import { deleteTemporaryFile } from './mediaFiles.js';
import { requireFreePhotoSlots } from './loadPhotos.js';
import { assertOwnerEditable, attachPhoto } from './photos.js';

// An image whose decoding kills the process must not do so at every start.
const MAX_RECOVERY_COUNT = 3;

/** A failure is logged, so that it cannot replace the error of the pick itself. */
function endPendingPick({ database, logger }, pickId) {
  return database
    .transact((transaction) => deletePendingPick(transaction, pickId))
    .catch((error) => logger.warn(`Failed to delete pending pick ${pickId}`, error));
}

/** A failure is logged: the pending pick then stays as it is, and its images in the picker's cache. */
function storeFailedImages({ database, logger }, { pickId, owner, failedImages }) {
  const pick = { id: pickId, owner, failedImages, recoveryCount: 0 };
  return database
    .transact((transaction) => upsertPendingPick(transaction, pick))
    .catch((error) => logger.warn(`Failed to store pending pick ${pickId}`, error));
}

/** A camera photo is dated by the phone's clock; a gallery photo only by its own EXIF data. */
function addCaptureSource(images, captureSource, timestamp) {
  return images.map(({ uri, takenAt }) => ({
    uri,
    captureSource,
    takenAt: captureSource === 'camera' ? timestamp : takenAt,
  }));
}

async function attachEachImage(context, { pickId, owner, images }) {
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
    await storeFailedImages(context, { pickId, owner, failedImages });
  } else {
    await endPendingPick(context, pickId);
  }
  if (errors.length > 0) {
    throw new AppError(
      'photos_not_saved',
      `Failed to attach ${errors.length} of ${images.length} images`,
      {
        cause: storageFullError ?? errors[0],
        details: { pickId, failedImages, count: errors.length },
      },
    );
  }
}

/**
 * Attaches each of `images` that it can. If any fails, throws an error whose
 * `details.failedImages` can be passed in again with `details.pickId`: their temporary files are kept.
 */
export function attachPhotos(context, { pickId, owner, images }) {
  return context.attachmentMutex.runExclusive(() =>
    attachEachImage(context, { pickId, owner, images }),
  );
}

/** Stores the pending pick and returns how many photos it may bring. */
async function startPendingPick(edit, { pickId, owner, captureSource }) {
  await assertOwnerEditable(edit, owner);
  const freeSlotCount = await requireFreePhotoSlots(edit, owner);
  const pick = { id: pickId, owner, captureSource, launchedAt: edit.timestamp, recoveryCount: 0 };
  await deletePicksWithoutImages(edit);
  await upsertPendingPick(edit, pick);
  return freeSlotCount;
}

async function openPicker(context, { pickId, owner, captureSource }) {
  const { photoPicker, attachmentMutex } = context;
  // Only one pick can be recovered from the picker's cache, so the previous one is attached first.
  await attachmentMutex.waitForUnlock();
  const maxCount = await runEdit(context, (edit) =>
    startPendingPick(edit, { pickId, owner, captureSource }),
  );
  try {
    return captureSource === 'camera'
      ? await photoPicker.takePhoto()
      : await photoPicker.pickPhotos(maxCount);
  } catch (error) {
    await endPendingPick(context, pickId);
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
  const pickId = context.createId();
  const { status, images } = await pickerMutex.runExclusive(() =>
    openPicker(context, { pickId, owner, captureSource }),
  );
  await attachPhotos(context, {
    pickId,
    owner,
    images: addCaptureSource(images, captureSource, clock.getTimestamp()),
  });
  return status;
}

/** Omits the images that other picks list, which are also in the picker's cache. */
async function recoverImages({ database, photoPicker }, { captureSource, launchedAt }) {
  const listedUris = (await listPendingPicks(database))
    .flatMap((pick) => pick.failedImages ?? [])
    .map((image) => image.uri);
  const cachedImages = await photoPicker.recoverPhotos(launchedAt);
  const images = cachedImages.filter((image) => !listedUris.includes(image.uri));
  return addCaptureSource(images, captureSource, launchedAt);
}

/** Returns null, and ends the `pick`, if its owner is no longer on the phone or it has no attempt left. */
async function takeInterruptedPick(context, pick) {
  const { database, userId } = context;
  const { id: pickId, owner, failedImages, recoveryCount } = pick;
  const inspection = await getInspection(database, owner.inspectionId);
  const isDraft = inspection !== null && canEditInspection({ id: userId }, inspection);
  const finding = owner.findingId ? await getFinding(database, owner.findingId) : null;
  const hasOwner = finding !== null || inspection?.inspectorId === userId;
  if (!hasOwner || recoveryCount >= MAX_RECOVERY_COUNT) {
    await endPendingPick(context, pickId);
    return null;
  }

  await database.transact((transaction) =>
    upsertPendingPick(transaction, { ...pick, recoveryCount: recoveryCount + 1 }),
  );
  const item = await getInspectionItem(database, owner.inspectionId, owner.itemId);
  const images = failedImages ?? (await recoverImages(context, pick));
  return { pickId, owner, images, isDraft, itemIndex: item?.order };
}

/**
 * Returns `{ pickId, owner, images, isDraft, itemIndex }` for each pick that a killed process left,
 * the latest last. Each stays pending until it is passed to attachPhotos.
 */
export async function takeInterruptedPicks(context) {
  const interruptedPicks = [];
  for (const pick of await listPendingPicks(context.database)) {
    interruptedPicks.push(await takeInterruptedPick(context, pick));
  }
  return interruptedPicks.filter(Boolean);
}
