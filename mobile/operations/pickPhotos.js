import { canEditFinding, canEditInspection } from '@rondalog/domain/permissions.js';

import { getFinding } from '../database/findings.js';
import { getInspectionItem } from '../database/inspectionItems.js';
import { getInspection } from '../database/inspections.js';
import { deleteSetting, getSetting, setSetting } from '../database/settings.js';
import { AppError } from '../errors.js';
import { attachPhoto, requireFreePhotoSlots } from './photos.js';

// Android can end the process while its camera or gallery is open. This setting holds
// `{ owner, captureSource, launchedAt }` meanwhile, so the next start can attach the result.
const PENDING_PICK_SETTING = 'pendingPhotoPick';

/** A camera photo is dated by the phone's clock; a gallery photo only by its own EXIF data. */
function addCaptureSource(images, captureSource, timestamp) {
  return images.map(({ uri, takenAt }) => ({
    uri,
    captureSource,
    takenAt: captureSource === 'camera' ? timestamp : takenAt,
  }));
}

/**
 * Attaches each of `images` that it can. If any fails, throws an error whose
 * `details.failedImages` can be passed in again, because their temporary files are kept.
 */
export async function attachPhotos(context, { owner, images }) {
  const failedImages = [];
  let lastError;
  for (const image of images) {
    try {
      await attachPhoto(context, { owner, image });
    } catch (error) {
      failedImages.push(image);
      lastError = error;
      continue;
    }
    await context.fileStorage
      .deleteTemporaryFile(image.uri)
      .catch((error) => context.logger.warn(`Failed to delete temporary file ${image.uri}`, error));
  }
  if (failedImages.length > 0) {
    throw new AppError(
      'photos_not_saved',
      `Failed to attach ${failedImages.length} of ${images.length} images`,
      { cause: lastError, details: { failedImages, count: failedImages.length } },
    );
  }
}

/**
 * Opens the picker for `captureSource` ('camera' or 'gallery') and attaches the result to `owner`.
 * Returns the picker's status: 'picked', 'cancelled' or 'denied'.
 */
export async function pickAndAttachPhotos(context, { owner, captureSource }) {
  const { database, photoPicker, clock, logger } = context;
  const freeSlotCount = await requireFreePhotoSlots(database, owner);
  const launchedAt = clock.getTimestamp();
  await setSetting(database, PENDING_PICK_SETTING, { owner, captureSource, launchedAt });
  try {
    const { status, images } =
      captureSource === 'camera'
        ? await photoPicker.takePhoto()
        : await photoPicker.pickPhotos(freeSlotCount);
    await attachPhotos(context, {
      owner,
      images: addCaptureSource(images, captureSource, clock.getTimestamp()),
    });
    return status;
  } finally {
    // A failure here must not replace the error that carries `failedImages`.
    await deleteSetting(database, PENDING_PICK_SETTING).catch((error) =>
      logger.warn(`Failed to delete setting ${PENDING_PICK_SETTING}`, error),
    );
  }
}

/**
 * Returns `{ owner, images, isDraft, itemIndex }` of a pick that a killed process interrupted, and
 * forgets it. Returns null if there was none, or if its owner can no longer take photos.
 */
export async function takeInterruptedPick({ database, photoPicker, userId }) {
  const pendingPick = await getSetting(database, PENDING_PICK_SETTING);
  if (!pendingPick) {
    return null;
  }
  await deleteSetting(database, PENDING_PICK_SETTING);

  const { owner, captureSource, launchedAt } = pendingPick;
  const inspection = await getInspection(database, owner.inspectionId);
  const isDraft = inspection !== null && canEditInspection({ id: userId }, inspection);
  const finding = owner.findingId ? await getFinding(database, owner.findingId) : null;
  if (!(finding ? canEditFinding(finding) : isDraft)) {
    return null;
  }
  const item = await getInspectionItem(database, owner.inspectionId, owner.itemId);
  const recoveredImages = await photoPicker.recoverPhotos(launchedAt);
  const images = addCaptureSource(recoveredImages, captureSource, launchedAt);
  return { owner, images, isDraft, itemIndex: item?.order };
}
