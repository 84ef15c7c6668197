import { parseExifTimestamp } from '@rondalog/mobile/device/exif.js';
import { load as loadExifTags } from 'exifreader';

/** Opens the browser's file chooser. Resolves with the chosen files, or none if it is cancelled. */
function chooseImageFiles(maxCount) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = maxCount > 1;
    input.hidden = true;

    function handleClose() {
      input.remove();
      resolve(Array.from(input.files).slice(0, maxCount));
    }

    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

async function toImage(file) {
  const bytes = await file.arrayBuffer();
  const { DateTimeOriginal, OffsetTimeOriginal } = loadExifTags(bytes);
  return {
    uri: URL.createObjectURL(new Blob([bytes], { type: file.type })),
    takenAt: parseExifTimestamp(DateTimeOriginal?.description, OffsetTimeOriginal?.description),
  };
}

async function pickImages(maxCount) {
  const files = await chooseImageFiles(maxCount);
  const images = await Promise.all(files.map(toImage));
  return { status: images.length > 0 ? 'picked' : 'cancelled', images };
}

// A file chooser replaces both the camera and the gallery. It needs no permission, and it
// does not outlive its page, so there is nothing to deny or to recover.
export const photoPicker = {
  takePhoto: () => pickImages(1),
  pickPhotos: pickImages,
  recoverPhotos: async () => [],
  isGalleryDenied: async () => false,

  async openSettings() {
    throw new Error('A browser has no Settings page for the app.');
  },
};
