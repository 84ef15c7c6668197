import { MAX_PHOTOS_PER_INSPECTION, MAX_PHOTOS_PER_OWNER } from './limits.js';

/** Returns how many more photos fit on an answer or finding that has `ownerPhotoCount` photos. */
export function countFreePhotoSlots({ ownerPhotoCount, inspectionPhotoCount }) {
  const freeSlotCount = Math.min(
    MAX_PHOTOS_PER_OWNER - ownerPhotoCount,
    MAX_PHOTOS_PER_INSPECTION - inspectionPhotoCount,
  );
  return Math.max(freeSlotCount, 0);
}
