import { MAX_PHOTOS_PER_INSPECTION, MAX_PHOTOS_PER_OWNER } from './limits.js';
import { formatTimestamp } from './time.js';

export const PHOTO_OWNER_TYPES = ['answer', 'finding', 'closure'];

export const CAPTURE_SOURCES = ['camera', 'gallery'];

/** Returns how many more photos fit on an answer or finding that has `ownerPhotoCount` photos. */
export function countFreePhotoSlots({ ownerPhotoCount, inspectionPhotoCount }) {
  const freeSlotCount = Math.min(
    MAX_PHOTOS_PER_OWNER - ownerPhotoCount,
    MAX_PHOTOS_PER_INSPECTION - inspectionPhotoCount,
  );
  return Math.max(freeSlotCount, 0);
}

/** Returns a photo's caption: when it was taken, and whether it came from the gallery. */
export function formatPhotoOrigin(t, { captureSource, takenAt }, formatTime = formatTimestamp) {
  if (takenAt === null) {
    return t('terms.photoOrigin.galleryUndated');
  }
  return t(`terms.photoOrigin.${captureSource}`, { time: formatTime(takenAt) });
}
