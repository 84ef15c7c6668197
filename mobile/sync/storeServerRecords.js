import { deleteObsoleteAnswers } from '../database/answers.js';
import { getFinding } from '../database/findings.js';
import { upsertInspectionItems } from '../database/inspectionItems.js';
import { getInspection } from '../database/inspections.js';
import { listPhotosByColumn, setPhotoLocalUri } from '../database/photos.js';
import { insertPrefetchCandidates } from '../database/prefetchCandidates.js';
import { upsertRecords } from '../database/records.js';
import { deleteRows } from '../database/rows.js';
import { listSignedIds } from '../database/signedContents.js';
import { deleteUploads, queuePhotoUploads } from '../database/uploads.js';
import {
  discardRepresentatives,
  preserveSecondCompletions,
  preserveTextDrafts,
} from './lateEdits.js';
import { recordDiscardedMarkup } from './problems.js';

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
