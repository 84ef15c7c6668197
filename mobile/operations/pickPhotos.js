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
  const { database, photoPicker, clock } = context;
  const freeSlotCount = await requireFreePhotoSlots(database, owner);
  const launchedAt = clock.getTimestamp();
  await setSetting(database, PENDING_PICK_SETTING, { owner, captureSource, launchedAt });

  const { status, images } =
    captureSource === 'camera'
      ? await photoPicker.takePhoto()
      : await photoPicker.pickPhotos(freeSlotCount);
  // If this throws, the setting stays, so the next start tries the unattached images again.
  await attachPhotos(context, {
    owner,
    images: addCaptureSource(images, captureSource, clock.getTimestamp()),
  });
  await deleteSetting(database, PENDING_PICK_SETTING);
  return status;
}

/** Attaches the `failedImages` of an earlier pick. */
export async function retryAttachPhotos(context, { owner, failedImages }) {
  await attachPhotos(context, { owner, images: failedImages });
  await deleteSetting(context.database, PENDING_PICK_SETTING);
}

/**
 * Returns `{ owner, images }` of a pick that a killed process interrupted, and forgets it.
 * Returns null if there was none.
 */
export async function takeInterruptedPick({ database, photoPicker }) {
  const pendingPick = await getSetting(database, PENDING_PICK_SETTING);
  if (!pendingPick) {
    return null;
  }
  const { owner, captureSource, launchedAt } = pendingPick;
  const images = await photoPicker.recoverPhotos(launchedAt);
  await deleteSetting(database, PENDING_PICK_SETTING);
  return { owner, images: addCaptureSource(images, captureSource, launchedAt) };
}
