import { canDeleteDraft } from '@rondalog/domain/permissions.js';

import { listFindingDrafts } from '../database/findingDrafts.js';
import { getFinding } from '../database/findings.js';
import { getInspection } from '../database/inspections.js';
import { listInspectionPhotoRecords } from '../database/photos.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { deleteDraftRows } from './drafts.js';
import { deletePhotos, deleteRecords, runEdit } from './edits.js';
import { discardFindingDraft } from './findingDrafts.js';

async function getDeletableDraft(edit, inspectionId) {
  const inspection = await getInspection(edit, inspectionId);
  const user = await getUser(edit, edit.userId);
  if (
    inspection?.deletedAt !== null ||
    !canDeleteDraft(user, inspection, await getUser(edit, inspection.inspectorId))
  ) {
    throw new AppError('inspection_locked', `User ${user.id} may not delete ${inspectionId}`);
  }
  return inspection;
}

/**
 * Deletes a draft with its answers, their photos and the findings that were never saved. Saved
 * findings stay, with any unsaved changes.
 */
export function deleteDraft(context, { inspectionId }) {
  return runEdit(context, async (edit) => {
    const inspection = await getDeletableDraft(edit, inspectionId);
    const photos = await listInspectionPhotoRecords(edit, inspectionId);
    const answerPhotos = photos.filter((photo) => photo.ownerType === 'answer');
    for (const findingDraft of await listFindingDrafts(edit, inspectionId)) {
      if (!(await getFinding(edit, findingDraft.id))) {
        await discardFindingDraft(edit, findingDraft.id);
      }
    }
    // A supervisor may not delete a colleague's photos; the server hides them with the draft.
    if (inspection.inspectorId === edit.userId) {
      await deletePhotos(edit, answerPhotos);
    }
    await deleteDraftRows(edit, inspectionId);
    await deleteRecords(edit, 'inspections', [inspection]);
  });
}
