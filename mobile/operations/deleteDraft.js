import { listFindingDrafts } from '../database/findingDrafts.js';
import { getFinding } from '../database/findings.js';
import { listInspectionPhotos } from '../database/photos.js';
import { deleteDraftRows, getEditableDraft } from './drafts.js';
import { deletePhotos, deleteRecords, runEdit } from './edits.js';
import { discardFindingDraft } from './findingDrafts.js';

/**
 * Deletes a draft with its answers, their photos and the findings that were never saved. Saved
 * findings stay, with any unsaved changes.
 */
export function deleteDraft(context, { inspectionId }) {
  return runEdit(context, async (edit) => {
    const inspection = await getEditableDraft(edit, inspectionId);
    const photos = await listInspectionPhotos(edit, inspectionId);
    const answerPhotos = photos.filter((photo) => photo.ownerType === 'answer');
    for (const findingDraft of await listFindingDrafts(edit, inspectionId)) {
      if (!(await getFinding(edit, findingDraft.id))) {
        await discardFindingDraft(edit, findingDraft.id);
      }
    }
    await deletePhotos(edit, answerPhotos);
    await deleteDraftRows(edit, inspectionId);
    await deleteRecords(edit, 'inspections', [inspection]);
  });
}
