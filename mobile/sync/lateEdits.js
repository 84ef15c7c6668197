// Keeps the work that this phone did on an inspection which another phone has finished.
import { getAnswerId } from '@rondalog/domain/answers.js';
import { buildSecondCompletionEvent } from '@rondalog/domain/sync/auditEvents.js';

import { insertAuditEvents } from '../database/auditEvents.js';
import { getInspectionItem } from '../database/inspectionItems.js';
import { clearFilePaths, listInspectionsWithContent } from '../database/inspections.js';
import {
  deleteRepresentative,
  getRepresentative,
  listInspectionIdsWithRepresentative,
} from '../database/representatives.js';
import { deleteRows } from '../database/rows.js';
import { getSignedContentText } from '../database/signedContents.js';
import { getSyncProblem } from '../database/syncProblems.js';
import { deleteTextDraft, listAllTextDrafts } from '../database/textDrafts.js';
import { deleteFileUploads } from '../database/uploads.js';
import { listInspectionFilePaths } from '../operations/mediaFiles.js';
import { recordProblem } from './problems.js';

/** Moves each local signed content that the server's copy replaces into an AuditEvent. */
export async function preserveSecondCompletions(edit, inspections) {
  const inspectionsById = new Map(inspections.map((inspection) => [inspection.id, inspection]));
  const localInspections = await listInspectionsWithContent(edit, [...inspectionsById.keys()]);
  for (const inspection of localInspections) {
    const { id, contentHash } = inspection;
    if (contentHash !== inspectionsById.get(id).contentHash) {
      const signedContent = await getSignedContentText(edit, id);
      const auditEvent = buildSecondCompletionEvent({ ...inspection, signedContent });
      await insertAuditEvents(edit, [{ ...auditEvent, userId: edit.userId, syncState: 'local' }]);
      await deleteRows(edit, 'signedContents', 'inspectionId', [id]);
      await deleteFileUploads(edit, [id]);
      await clearFilePaths(edit, id);
      edit.unusedFilePaths.push(...listInspectionFilePaths(inspection));
    }
  }
}

async function getTextDraftEntry(database, { itemId }, inspection) {
  if (itemId === null) {
    return { entityType: 'inspections', record: inspection };
  }
  const id = getAnswerId(inspection.id, itemId);
  // After the pull the items are gone, and only a conflict that it recorded has the item's text.
  const item = await getInspectionItem(database, inspection.id, itemId);
  const conflict = await getSyncProblem(database, {
    entityType: 'answers',
    entityId: id,
    problemType: 'conflict',
  });
  const text = item?.text ?? conflict?.title ?? inspection.templateName;
  return {
    entityType: 'answers',
    record: { id, inspectionId: inspection.id, itemTextSnapshot: text },
  };
}

/** Records text that was typed into an `inspection` that another phone has finished as a conflict. */
export async function recordLateText(edit, textDraft, inspection) {
  await recordProblem(edit, await getTextDraftEntry(edit, textDraft, inspection), {
    problemType: 'conflict',
    errorCode: inspection.deletedAt ? 'inspection_deleted' : 'inspection_completed',
    lostValues: { [textDraft.fieldName]: { localValue: textDraft.text, serverValue: null } },
  });
}

export async function preserveTextDrafts(edit, finishedInspectionsById) {
  for (const textDraft of await listAllTextDrafts(edit)) {
    const inspection = finishedInspectionsById.get(textDraft.inspectionId);
    if (inspection) {
      await recordLateText(edit, textDraft, inspection);
      await deleteTextDraft(edit, textDraft);
    }
  }
}

/** Deletes the representatives of drafts that another phone finished; a signature becomes a conflict. */
export async function discardRepresentatives(edit, finishedInspectionsById) {
  const ids = await listInspectionIdsWithRepresentative(edit);
  for (const inspection of ids.flatMap((id) => finishedInspectionsById.get(id) ?? [])) {
    const { signature } = await getRepresentative(edit, inspection.id);
    if (signature) {
      const textDraft = {
        itemId: null,
        fieldName: 'representativeName',
        text: signature.signerName,
      };
      await recordLateText(edit, textDraft, inspection);
    }
    await deleteRepresentative(edit, inspection.id);
  }
}
