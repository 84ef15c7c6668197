// Removes rows and files from this phone only. Unlike a deletion, it leaves nothing to push.
import { getAnswersByItemId } from '../database/answers.js';
import { getFinding } from '../database/findings.js';
import { getInspection } from '../database/inspections.js';
import { listPhotosByColumn } from '../database/photos.js';
import { deleteRows } from '../database/rows.js';
import { deleteSetting, getSetting, setSetting } from '../database/settings.js';
import { listSignedIds } from '../database/signedContents.js';
import { deleteRefusals } from '../database/syncProblems.js';
import { deleteFileUploads, deleteUploads } from '../database/uploads.js';
import { AppError } from '../errors.js';
import { listInspectionFilePaths } from '../operations/mediaFiles.js';

const DISCARDED_PARENTS_SETTING = 'discardedParents';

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

/** The items and the signed content go with the row. */
async function dropInspectionRows(edit, inspections) {
  edit.unusedFilePaths.push(...inspections.flatMap(listInspectionFilePaths));
  await deleteFileUploads(
    edit,
    inspections.map((inspection) => inspection.id),
  );
  await dropRows(edit, 'inspections', inspections);
}

/** Drops `inspections` with their items, content, answers, signature and report, but not photos. */
export async function dropInspections(edit, inspections) {
  const ids = inspections.map((inspection) => inspection.id);
  await deleteRows(edit, 'answers', 'inspectionId', ids);
  await dropInspectionRows(edit, inspections);
}

/**
 * Drops a record whose refusal had no server copy. The server can still have one, so the children
 * stay until dropOrphans. The caller must restart the pull.
 */
export async function dropDiscardedRecord(edit, entityType, id) {
  const finding = entityType === 'findings' ? await getFinding(edit, id) : null;
  const signedIds = finding ? await listSignedIds(edit, finding.inspectionId) : [];
  if (signedIds.includes(id) || finding?.lastSeenOpenAt) {
    throw new AppError('discard_signed', `Finding ${id} is named by a completion`);
  }
  if (entityType === 'inspections') {
    await dropInspectionRows(edit, [await getInspection(edit, id)]);
  } else {
    await dropRows(edit, entityType, [{ id }]);
  }
  if (entityType === 'inspections' || entityType === 'findings') {
    const parents = (await getSetting(edit, DISCARDED_PARENTS_SETTING)) ?? [];
    await setSetting(edit, DISCARDED_PARENTS_SETTING, [...parents, { entityType, id }]);
  }
}

/** After a complete pull, drops the children of each discarded record that it did not bring back. */
export async function dropOrphans(edit) {
  for (const { entityType, id } of (await getSetting(edit, DISCARDED_PARENTS_SETTING)) ?? []) {
    if (entityType === 'inspections' && !(await getInspection(edit, id))) {
      await dropRows(edit, 'answers', [...(await getAnswersByItemId(edit, id)).values()]);
      await dropPhotos(edit, await listPhotosByColumn(edit, 'inspectionId', [id]));
    } else if (entityType === 'findings' && !(await getFinding(edit, id))) {
      await dropRows(edit, 'actionPlans', [{ id }]);
      await dropPhotos(edit, await listPhotosByColumn(edit, 'ownerId', [id]));
    }
  }
  await deleteSetting(edit, DISCARDED_PARENTS_SETTING);
}
