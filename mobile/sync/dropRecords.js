// Removes rows and files from this phone only. Unlike a deletion, it leaves nothing to push.
import { getAnswersByItemId } from '../database/answers.js';
import { getInspection } from '../database/inspections.js';
import { listPhotosByColumn } from '../database/photos.js';
import { deleteRows } from '../database/rows.js';
import { deleteRefusals } from '../database/syncProblems.js';
import { deleteFileUploads, deleteUploads } from '../database/uploads.js';
import { listInspectionFilePaths } from '../operations/mediaFiles.js';

export async function dropRows(edit, entityType, records) {
  const ids = records.map((record) => record.id);
  await deleteRows(edit, entityType, 'id', ids);
  await deleteRefusals(edit, entityType, ids);
}

export async function dropPhotos(edit, photos) {
  edit.unusedFilePaths.push(...photos.map((photo) => photo.localUri).filter(Boolean));
  await deleteUploads(
    edit,
    photos.map((photo) => photo.id),
  );
  await dropRows(edit, 'photos', photos);
}

/** Drops `inspections` with their items, content, answers, signature and report, but not photos. */
export async function dropInspections(edit, inspections) {
  const ids = inspections.map((inspection) => inspection.id);
  edit.unusedFilePaths.push(...inspections.flatMap(listInspectionFilePaths));
  await deleteFileUploads(edit, ids);
  await deleteRows(edit, 'answers', 'inspectionId', ids);
  await dropRows(edit, 'inspections', inspections);
}

/** Drops a record that the server does not have, with the children that could never arrive. */
export async function dropUnknownRecord(edit, entityType, id) {
  if (entityType === 'inspections') {
    await dropRows(edit, 'answers', [...(await getAnswersByItemId(edit, id)).values()]);
    await dropPhotos(edit, await listPhotosByColumn(edit, 'inspectionId', [id]));
    await dropInspections(edit, [await getInspection(edit, id)]);
    return;
  }
  if (entityType === 'findings') {
    await dropRows(edit, 'actionPlans', [{ id }]);
    await dropPhotos(edit, await listPhotosByColumn(edit, 'ownerId', [id]));
  }
  await dropRows(edit, entityType, [{ id }]);
}
