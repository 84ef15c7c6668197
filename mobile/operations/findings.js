import { getAnswerId } from '@rondalog/domain/answers.js';
import { findingFieldsSchema } from '@rondalog/domain/findings.js';
import { MAX_FINDINGS_PER_INSPECTION } from '@rondalog/domain/limits.js';

import { deleteFindingDraft } from '../database/findingDrafts.js';
import { getFinding, listInspectionFindings } from '../database/findings.js';
import { getInspection } from '../database/inspections.js';
import { listOwnerPhotos } from '../database/photos.js';
import { AppError } from '../errors.js';
import {
  createPhoto,
  createRecord,
  deletePhotos,
  deleteRecords,
  runEdit,
  updateRecords,
} from './edits.js';
import {
  assertFindingEditable,
  discardFindingDraft,
  loadFindingForm,
  loadFindingWithDraft,
} from './findingDrafts.js';

async function createFinding(edit, { findingId, inspectionId, itemId }, fields) {
  const inspection = await getInspection(edit, inspectionId);
  const findings = await listInspectionFindings(edit, inspectionId);
  if (findings.length >= MAX_FINDINGS_PER_INSPECTION) {
    throw new AppError(
      'finding_limit',
      `Inspection ${inspectionId} already has ${findings.length} findings`,
      { details: { limit: MAX_FINDINGS_PER_INSPECTION } },
    );
  }
  await createRecord(edit, 'findings', {
    id: findingId,
    inspectionId,
    answerId: itemId && getAnswerId(inspectionId, itemId),
    itemId,
    siteId: inspection.siteId,
    zoneId: inspection.zoneId,
    reporterId: edit.userId,
    ...fields,
    status: 'open',
    reopenCount: 0,
    createdAt: edit.timestamp,
  });
}

/** Creates or updates the finding of `target` from `fields` and its draft's photo changes. */
export function saveFinding(context, { target, fields }) {
  return runEdit(context, async (edit) => {
    await assertFindingEditable(edit, target);
    const validFields = findingFieldsSchema.parse(fields);
    const { finding, draft } = await loadFindingWithDraft(edit, target);
    if (finding) {
      await updateRecords(edit, 'findings', [finding], validFields);
    } else {
      await createFinding(edit, target, validFields);
    }

    const savedPhotos = await listOwnerPhotos(edit, 'finding', target.findingId);
    const removedPhotos = savedPhotos.filter((photo) => draft.removedPhotoIds.includes(photo.id));
    await deletePhotos(edit, removedPhotos);
    for (const photo of draft.addedPhotos) {
      await createPhoto(edit, photo);
    }
    await deleteFindingDraft(edit, target.findingId);
  });
}

/**
 * Deletes open, unsigned findings. Their photos are hidden with them but not deleted, because a
 * finding is restored if another phone has started or signed it meanwhile.
 */
export function deleteFindings(context, { findingIds }) {
  return runEdit(context, async (edit) => {
    for (const findingId of findingIds) {
      const finding = await getFinding(edit, findingId);
      const target = { findingId, inspectionId: finding.inspectionId, itemId: finding.itemId };
      const { canDelete } = await loadFindingForm(edit, edit.userId, target);
      if (!canDelete) {
        throw new AppError(
          'finding_not_deletable',
          `User ${edit.userId} may not delete finding ${findingId}`,
        );
      }
      await discardFindingDraft(edit, findingId);
      await deleteRecords(edit, 'findings', [finding]);
    }
  });
}
