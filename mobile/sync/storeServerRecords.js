import { getAnswerId } from '@rondalog/domain/answers.js';
import { buildSecondCompletionEvent } from '@rondalog/domain/sync/auditEvents.js';

import { deleteObsoleteAnswers } from '../database/answers.js';
import { insertAuditEvents } from '../database/auditEvents.js';
import { getFinding } from '../database/findings.js';
import { getInspectionItem, upsertInspectionItems } from '../database/inspectionItems.js';
import {
  clearFilePaths,
  getInspection,
  listInspectionsWithContent,
} from '../database/inspections.js';
import { listPhotosByColumn, setPhotoLocalUri } from '../database/photos.js';
import { insertPrefetchCandidates } from '../database/prefetchCandidates.js';
import { upsertRecords } from '../database/records.js';
import {
  deleteRepresentative,
  getRepresentative,
  listInspectionIdsWithRepresentative,
} from '../database/representatives.js';
import { deleteRows } from '../database/rows.js';
import { getSignedContentText, listSignedIds } from '../database/signedContents.js';
import { getSyncProblem } from '../database/syncProblems.js';
import { deleteTextDraft, listAllTextDrafts } from '../database/textDrafts.js';
import { deleteFileUploads, deleteUploads, queuePhotoUploads } from '../database/uploads.js';
import { listInspectionFilePaths } from '../operations/mediaFiles.js';
import { recordDiscardedMarkup, recordProblem } from './problems.js';

/** Moves each local signed content that the server's copy replaces into an AuditEvent. */
async function preserveSecondCompletions(edit, inspections) {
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

async function preserveTextDrafts(edit, finishedInspectionsById) {
  for (const textDraft of await listAllTextDrafts(edit)) {
    const inspection = finishedInspectionsById.get(textDraft.inspectionId);
    if (inspection) {
      await recordLateText(edit, textDraft, inspection);
      await deleteTextDraft(edit, textDraft);
    }
  }
}

/** Deletes the representatives of drafts that another phone finished; a signature becomes a conflict. */
async function discardRepresentatives(edit, finishedInspectionsById) {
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

async function storeInspections(edit, inspections) {
  const drafts = inspections.filter((inspection) => inspection.items !== null);
  const finishedInspectionsById = new Map(
    inspections
      .filter((inspection) => inspection.items === null)
      .map((inspection) => [inspection.id, inspection]),
  );
  const finishedIds = [...finishedInspectionsById.keys()];
  await preserveSecondCompletions(edit, inspections);
  await preserveTextDrafts(edit, finishedInspectionsById);
  await discardRepresentatives(edit, finishedInspectionsById);
  await upsertRecords(edit, 'inspections', inspections);
  for (const draft of drafts) {
    await upsertInspectionItems(edit, draft.id, draft.items);
  }
  await deleteRows(edit, 'inspectionItems', 'inspectionId', finishedIds);
  // Unsent answers stay until their push reports them as conflicts.
  await deleteObsoleteAnswers(edit, finishedIds);
}

async function storeAnswers(edit, answers) {
  await upsertRecords(edit, 'answers', answers);
  // The server has not yet seen an inspection's unsent completion or deletion.
  await deleteObsoleteAnswers(edit, [...new Set(answers.map((answer) => answer.inspectionId))]);
}

/** The server may have purged a deleted photo before this phone's completion named it. */
async function queuePurgedSignedPhotos(edit, photosWithoutFile) {
  const ids = photosWithoutFile.map((photo) => photo.id);
  for (const { id, ownerId, inspectionId, localUri } of await listPhotosByColumn(edit, 'id', ids)) {
    const signedInspectionId = inspectionId ?? (await getFinding(edit, ownerId))?.inspectionId;
    const inspection = signedInspectionId && (await getInspection(edit, signedInspectionId));
    if (
      localUri &&
      inspection?.inspectorId === edit.userId &&
      (await listSignedIds(edit, inspection.id)).includes(id)
    ) {
      await queuePhotoUploads(edit, [id]);
    }
  }
}

async function storePhotos(edit, photos) {
  const uploadedPhotos = photos.filter((photo) => photo.remotePath);
  const deletedIds = uploadedPhotos.filter((photo) => photo.deletedAt).map((photo) => photo.id);
  // The upload's reply reports this too, but it can be lost.
  await recordDiscardedMarkup(edit, deletedIds);

  const rows = photos.map((photo) => ({
    ...photo,
    uploadState: photo.remotePath ? 'uploaded' : 'pending',
  }));
  await upsertRecords(edit, 'photos', rows);

  await queuePurgedSignedPhotos(
    edit,
    photos.filter((photo) => !photo.remotePath),
  );

  // A deleted photo's file is kept until the server has it, in case a completion names the photo.
  await deleteUploads(
    edit,
    uploadedPhotos.map((photo) => photo.id),
  );
  for (const { id, localUri } of await listPhotosByColumn(edit, 'id', deletedIds)) {
    if (localUri) {
      edit.unusedFilePaths.push(localUri);
      await setPhotoLocalUri(edit, id, null);
    }
  }
}

const STORE_FUNCTIONS = {
  inspections: storeInspections,
  answers: storeAnswers,
  photos: storePhotos,
};

/** Overwrites local rows with the server's `records`, as synced. The phone's own columns stay. */
export async function storeServerRecords(edit, entityType, records) {
  if (records.length === 0) {
    return;
  }
  const syncedRecords = records.map((record) => ({ ...record, syncState: 'synced' }));
  if (entityType in STORE_FUNCTIONS) {
    await STORE_FUNCTIONS[entityType](edit, syncedRecords);
  } else {
    await upsertRecords(edit, entityType, syncedRecords);
  }
  if (['findings', 'actionPlans', 'photos'].includes(entityType)) {
    const findingIds = records.map((record) => record.ownerId ?? record.id);
    await insertPrefetchCandidates(edit, findingIds);
  }
}
