// A photo reference has a `photoId`, and the fields with which an error message names its owner.
import { AppError } from '../errors.js';
import { loadPhotoFile } from '../sync/downloads.js';
import { getPhotoPath } from './mediaFiles.js';

// These concern one photo, so the others are still worth downloading.
const PHOTO_ERROR_CODES = ['photo_not_uploaded', 'not_found'];

function hasPhotoFile({ fileStorage, userId }, photoId) {
  return fileStorage.hasFile(getPhotoPath(userId, photoId));
}

/** Throws 'photos_missing', with the optional `cause`, unless each reference's file is stored. */
export async function assertPhotosStored(context, references, cause) {
  const missingPhotos = [];
  for (const reference of references) {
    if (!(await hasPhotoFile(context, reference.photoId))) {
      missingPhotos.push(reference);
    }
  }
  if (missingPhotos.length > 0) {
    throw new AppError(
      'photos_missing',
      `${missingPhotos.length} of the report's ${references.length} photos have no file`,
      { cause, details: { missingPhotos } },
    );
  }
}

/**
 * Downloads the photos of `references` that the phone lacks, then calls assertPhotosStored.
 * `onProgress` receives `{ isDownloading, processedPhotoCount, photoCount }` before each download.
 */
export async function downloadReportPhotos(context, references, onProgress) {
  const photoCount = references.length;
  let downloadError;
  for (const [index, { photoId }] of references.entries()) {
    if (!(await hasPhotoFile(context, photoId))) {
      onProgress?.({ isDownloading: true, processedPhotoCount: index, photoCount });
    }
    try {
      await loadPhotoFile(context, photoId);
    } catch (error) {
      downloadError = error;
      if (!PHOTO_ERROR_CODES.includes(error.code)) {
        break;
      }
    }
  }
  await assertPhotosStored(context, references, downloadError);
}
