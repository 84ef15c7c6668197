import { getAnswerId } from '@rondalog/domain/answers.js';
import { findingFieldsSchema } from '@rondalog/domain/findings.js';
import { MAX_FINDINGS_PER_INSPECTION } from '@rondalog/domain/limits.js';
import { getOriginalPhotoId } from '@rondalog/domain/markedPhotos.js';
import { canEditFinding } from '@rondalog/domain/permissions.js';

import { deleteFindingDraft } from '../database/findingDrafts.js';
import { getFinding, listInspectionFindings } from '../database/findings.js';
import { listOwnerPhotoRecords } from '../database/photos.js';
import { AppError } from '../errors.js';
import { getOwnInspection } from './drafts.js';
import {
  createPhoto,
  createRecord,
  deletePhotos,
  deleteRecords,
  runEdit,
  updateRecords,
} from './edits.js';
import {
  discardFindingDraft,
  loadFindingForm,
  loadFindingWithDraft,
  pickFields,
} from './findingDrafts.js';

async function createFinding(
  edit,
  { findingId, inspectionId, itemId },
  { siteId, zoneId },
  fields,
) {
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
    siteId,
    zoneId,
    reporterId: edit.userId,
    ...fields,
    status: 'open',
    reopenCount: 0,
    createdAt: edit.timestamp,
  });
}

function parseFields(draft, fields) {
  return findingFieldsSchema.parse(pickFields({ ...draft, ...fields }));
}

/** Creates or updates the finding of `target` from its draft, overlaid with the given `fields`. */
export function saveFinding(context, { target, fields }) {
  return runEdit(context, async (edit) => {
    const { finding, draft } = await loadFindingWithDraft(edit, target);
    if (!finding) {
      const inspection = await getOwnInspection(edit, target.inspectionId);
      await createFinding(edit, target, inspection, parseFields(draft, fields));
    } else if (canEditFinding(finding)) {
      await updateRecords(edit, 'findings', [finding], parseFields(draft, fields));
    } else {
      throw new AppError('finding_locked', `Finding ${finding.id} is closed or deleted`);
    }

    const savedPhotos = await listOwnerPhotoRecords(edit, 'finding', target.findingId);
    const removedPhotos = savedPhotos.filter((photo) => draft.removedPhotoIds.includes(photo.id));
    await deletePhotos(edit, removedPhotos);
    for (const photo of draft.addedPhotos) {
      await createPhoto(edit, photo);
    }
    await deleteFindingDraft(edit, target.findingId);
  });
}

/**
 * Saves the draft of a closed or deleted finding, with the photos that it added, as a new finding.
 * Returns the new finding's id.
 */
export function saveFindingAsNew(context, { target, fields }) {
  return runEdit(context, async (edit) => {
    const { finding, draft } = await loadFindingWithDraft(edit, target);
    const findingId = edit.createId();
    await createFinding(edit, { ...target, findingId }, finding, parseFields(draft, fields));
    const addedIds = draft.addedPhotos.map((photo) => photo.id);
    for (const photo of draft.addedPhotos) {
      // A saved original stays with the locked finding, and its copy cannot have another owner.
      if (addedIds.includes(getOriginalPhotoId(photo))) {
        await createPhoto(edit, { ...photo, ownerId: findingId });
      } else {
        edit.unusedFilePaths.push(photo.localUri);
      }
    }
    await deleteFindingDraft(edit, target.findingId);
    return findingId;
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
