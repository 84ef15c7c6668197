import { createJpeg } from '../images.js';

/**
 * Returns a picker that gives the images queued with `queueImage`, and is cancelled when there are
 * none. `recoverPhotos` gives them too, as Android does after it has ended the process, along with
 * those of the last pick that are still in the cache.
 */
export function createFakePhotoPicker(disk) {
  const queuedImages = [];
  let lastPickedImages = [];

  function pickQueuedImages(isDenied, maxCount) {
    if (isDenied) {
      return { status: 'denied', images: [] };
    }
    const images = queuedImages.splice(0, maxCount);
    lastPickedImages = images;
    return { status: images.length > 0 ? 'picked' : 'cancelled', images };
  }

  const picker = {
    permissions: { camera: 'granted', gallery: 'granted' },
    settingsOpenCount: 0,

    /** `content` is the file's bytes; the default is a small JPEG. */
    async queueImage({ content, takenAt = null } = {}) {
      const uri = disk.writeTemporaryFile(content ?? (await createJpeg()), 'jpg');
      queuedImages.push({ uri, takenAt });
    },

    takePhoto: async () => pickQueuedImages(picker.permissions.camera === 'denied', 1),
    pickPhotos: async (maxCount) =>
      pickQueuedImages(picker.permissions.gallery === 'denied', maxCount),
    recoverPhotos: async () => [
      ...lastPickedImages.filter(({ uri }) => disk.hasTemporaryFile(uri)),
      ...queuedImages.splice(0),
    ],
    isGalleryDenied: async () => picker.permissions.gallery === 'denied',
    async openSettings() {
      picker.settingsOpenCount += 1;
    },
  };
  return picker;
}
