import {
  createPhotoBudget,
  deductCopy,
  getInitialEdge,
  getReducedEdge,
  isCopyWithinBudget,
  PRINT_JPEG_QUALITY,
} from '@rondalog/domain/report/photoBudget.js';
import { embedPhotos } from '@rondalog/domain/report/photoRows.js';

import { getPhotoPath } from './mediaFiles.js';

async function createPrintCopy({ imageResizer, fileStorage, userId }, photo, budget) {
  const uri = fileStorage.getUri(getPhotoPath(userId, photo.id));
  const resizePhoto = (maxEdge) =>
    imageResizer.resizeToBase64(uri, { maxEdge, quality: PRINT_JPEG_QUALITY });

  let printCopy = await resizePhoto(getInitialEdge(budget, photo));
  while (!isCopyWithinBudget(budget, printCopy)) {
    printCopy = await resizePhoto(getReducedEdge(budget, printCopy));
  }
  return printCopy;
}

/**
 * Returns `layoutHtml` with its stored `photos` embedded, at most MAX_REPORT_HTML_BYTES long.
 * Photos are resized one after another, so only one is decoded at a time.
 */
export async function buildReportHtml(context, { layoutHtml, photos, onProgress }) {
  const photoCount = photos.length;
  onProgress?.({ processedPhotoCount: 0, photoCount });

  const base64ByPhotoId = new Map();
  let budget = createPhotoBudget(layoutHtml, photoCount);
  for (const [index, photo] of photos.entries()) {
    const printCopy = await createPrintCopy(context, photo, budget);
    base64ByPhotoId.set(photo.id, printCopy.base64);
    budget = deductCopy(budget, printCopy);
    onProgress?.({ processedPhotoCount: index + 1, photoCount });
  }
  return embedPhotos(layoutHtml, base64ByPhotoId);
}
