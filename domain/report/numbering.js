import { getItemNumber } from '../templates.js';

/** Returns the findings of `content` in their signed order, each with its 1-based `findingNumber`. */
export function listNumberedFindings(content) {
  return content.findings.map((finding, index) => ({ ...finding, findingNumber: index + 1 }));
}

/**
 * Returns `{ photoId, itemNumber, findingNumber }` for each photo of `content`, in report order.
 * One number identifies the photo's owner; the other is null.
 */
export function listPhotoReferences(content) {
  const findingPhotos = listNumberedFindings(content).flatMap(({ photos, findingNumber }) =>
    photos.map((photo) => ({ photoId: photo.id, itemNumber: null, findingNumber })),
  );
  const itemPhotos = content.items.flatMap((item) =>
    item.photos.map((photo) => ({
      photoId: photo.id,
      itemNumber: getItemNumber(item),
      findingNumber: null,
    })),
  );
  return [...findingPhotos, ...itemPhotos];
}
