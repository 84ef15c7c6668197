// `owner` is as in photos.js, and `photo` is an entry of listShownPhotos. Each operation returns the
// entry that replaces it.
import { getOriginalPhotoId } from '@rondalog/domain/markedPhotos.js';

import { AppError } from '../errors.js';
import { runEdit } from './edits.js';
import { deleteTemporaryFile } from './mediaFiles.js';
import { listCurrentPhotos } from './loadPhotos.js';
import {
  addPhotoRecord,
  listEditableVersions,
  removePhotoRecords,
  storePhotoFile,
} from './photos.js';

/** Removes every marked copy of `photo`, including other phones', and returns its original. */
async function removeMarkedCopies(edit, { owner, photo }) {
  const photoId = getOriginalPhotoId(photo);
  const versions = await listEditableVersions(edit, { owner, photoId });
  const original = versions.find(({ id }) => id === photoId);
  // Without the original, a copy is the only evidence.
  if (!original) {
    throw new AppError('original_missing', `Photo ${photoId} is deleted or has not been pulled`);
  }
  const copies = versions.filter((version) => version !== original);
  await removePhotoRecords(edit, owner, copies);
  return original;
}

/** Captures the view `imageRef`, which shows `photo` with new marks, as its only marked copy. */
export async function saveMarkup(context, { owner, photo, imageRef }) {
  const imageUri = await context.captureView(imageRef, {
    width: photo.width,
    height: photo.height,
  });
  try {
    return await storePhotoFile(context, imageUri, async (edit, fileFields) => {
      const original = await removeMarkedCopies(edit, { owner, photo });
      const { id: originalPhotoId, takenAt, captureSource } = original;
      await addPhotoRecord(edit, owner, { ...fileFields, originalPhotoId, takenAt, captureSource });
      return (await listCurrentPhotos(edit, owner)).find(({ id }) => id === fileFields.id);
    });
  } finally {
    await deleteTemporaryFile(context, imageUri);
  }
}

export function removeMarkup(context, { owner, photo }) {
  return runEdit(context, (edit) => removeMarkedCopies(edit, { owner, photo }));
}
