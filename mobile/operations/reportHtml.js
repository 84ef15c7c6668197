import { renderReportLayout } from '@rondalog/domain/report/layout.js';
import { listPhotoReferences } from '@rondalog/domain/report/numbering.js';
import {
  createPhotoBudget,
  deductCopy,
  getInitialEdge,
  getReducedEdge,
  isCopyWithinBudget,
  PRINT_JPEG_QUALITY,
} from '@rondalog/domain/report/photoBudget.js';
import { embedPhotos } from '@rondalog/domain/report/photoRows.js';
import { listSignedPhotos } from '@rondalog/domain/signedContent.js';

import { AppError } from '../errors.js';
import { getPhotoPath } from './mediaFiles.js';

async function assertPhotosStored({ fileStorage, userId }, content) {
  const missingPhotos = [];
  for (const reference of listPhotoReferences(content)) {
    if (!(await fileStorage.hasFile(getPhotoPath(userId, reference.photoId)))) {
      missingPhotos.push(reference);
    }
  }
  if (missingPhotos.length > 0) {
    throw new AppError(
      'photos_missing',
      `Inspection ${content.inspectionId} has no file for ${missingPhotos.length} signed photos`,
      { details: { missingPhotos } },
    );
  }
}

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
 * Returns the self-contained HTML of the signed `content`, at most MAX_REPORT_HTML_BYTES long.
 * Photos are resized one after another, so only one is decoded at a time.
 */
export async function buildReportHtml(context, { content, contentHash, cssMargin, onProgress }) {
  await assertPhotosStored(context, content);
  const photos = listSignedPhotos(content);
  const photoCount = photos.length;
  onProgress?.({ processedPhotoCount: 0, photoCount });

  const layoutHtml = renderReportLayout(content, { contentHash, cssMargin });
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
