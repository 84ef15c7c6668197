// The Finding Editor writes each change to a finding draft, and only Save changes the finding.
// `target` is `{ findingId, inspectionId, itemId }`; `itemId` is null for a finding with no item.
import { getOriginalPhotoId, listShownPhotos } from '@rondalog/domain/markedPhotos.js';
import { canDeleteFinding } from '@rondalog/domain/permissions.js';

import {
  deleteFindingDraft,
  getFindingDraft,
  upsertFindingDraft,
} from '../database/findingDrafts.js';
import { getFindingItem } from '../database/findingItems.js';
import { getFinding } from '../database/findings.js';
import { listOwnerPhotoRecords, listSignedFindingPhotoIds } from '../database/photos.js';
import { listSignedIds } from '../database/signedContents.js';
import { getUser } from '../database/users.js';
import { getOwnInspection } from './drafts.js';
import { runEdit } from './edits.js';

const EMPTY_FIELDS = { description: '', severity: null, immediateAction: '' };

export function pickFields({ description, severity, immediateAction }) {
  return { description, severity, immediateAction };
}

function hasChanges(draft, finding) {
  const savedFields = finding ?? EMPTY_FIELDS;
  return (
    Object.keys(EMPTY_FIELDS).some((fieldName) => draft[fieldName] !== savedFields[fieldName]) ||
    draft.addedPhotos.length > 0 ||
    draft.removedPhotoIds.length > 0
  );
}

/** Returns the stored `finding` (null if new) and its `draft`, which equals it if never edited. */
export async function loadFindingWithDraft(database, { findingId, inspectionId, itemId }) {
  const finding = await getFinding(database, findingId);
  const draft = (await getFindingDraft(database, findingId)) ?? {
    id: findingId,
    inspectionId,
    itemId,
    ...pickFields(finding ?? EMPTY_FIELDS),
    addedPhotos: [],
    removedPhotoIds: [],
  };
  return { finding, draft };
}

/** Returns the originals and marked copies that the finding will have once `draft` is saved. */
export async function listDraftPhotoRecords(database, draft) {
  const savedPhotos = await listOwnerPhotoRecords(database, 'finding', draft.id);
  return savedPhotos
    .filter((photo) => !draft.removedPhotoIds.includes(photo.id))
    .concat(draft.addedPhotos);
}

/**
 * As listSignedIds, for the inspection of `target`. The phone may lack its signed content, so this
 * adds the finding's photos that have `isSigned`, and then the finding itself.
 */
export async function listKnownSignedIds(database, { inspectionId, findingId }) {
  const signedIds = await listSignedIds(database, inspectionId);
  const photoIds = await listSignedFindingPhotoIds(database, findingId);
  return photoIds.length > 0 ? [...signedIds, findingId, ...photoIds] : signedIds;
}

/** Returns what the Finding Editor shows. A photo with `isSigned` cannot be marked or removed. */
export async function loadFindingForm(database, userId, target) {
  const { finding, draft } = await loadFindingWithDraft(database, target);
  const user = await getUser(database, userId);
  const signedIds = await listKnownSignedIds(database, target);
  const isSigned = signedIds.includes(target.findingId) || Boolean(finding?.lastSeenOpenAt);
  const photos = listShownPhotos(await listDraftPhotoRecords(database, draft));
  return {
    item: await getFindingItem(database, target),
    fields: pickFields(draft),
    photos: photos.map((photo) => ({
      ...photo,
      isSigned: signedIds.includes(getOriginalPhotoId(photo)),
    })),
    isNew: finding === null,
    isSigned,
    hasChanges: hasChanges(draft, finding),
    canDelete: finding !== null && canDeleteFinding(user, finding, isSigned),
  };
}

/**
 * Throws unless `target` can have a draft. A keystroke or a photo can arrive just after a pull has
 * locked the finding or finished its inspection, so neither prevents that.
 */
export async function assertFindingDraftAllowed(edit, { findingId, inspectionId }) {
  if (!(await getFinding(edit, findingId))) {
    await getOwnInspection(edit, inspectionId);
  }
}

/** Stores `getNextDraft(draft)`. A draft without changes is not kept, so it blocks nothing. */
export async function updateFindingDraft(edit, target, getNextDraft) {
  await assertFindingDraftAllowed(edit, target);
  const { finding, draft } = await loadFindingWithDraft(edit, target);
  const nextDraft = getNextDraft(draft);
  if (hasChanges(nextDraft, finding)) {
    await upsertFindingDraft(edit, nextDraft);
  } else {
    await deleteFindingDraft(edit, target.findingId);
  }
}

/** Deletes the finding's draft, if any, and the files of the photos that it added. */
export async function discardFindingDraft(edit, findingId) {
  const draft = await getFindingDraft(edit, findingId);
  if (draft) {
    edit.unusedFilePaths.push(...draft.addedPhotos.map((photo) => photo.localUri));
    await deleteFindingDraft(edit, findingId);
  }
}

/** Stores the typed `fields`, valid or not. An absent field keeps its value. */
export function saveFindingDraftFields(context, { target, fields }) {
  return runEdit(context, (edit) =>
    updateFindingDraft(edit, target, (draft) => ({
      ...draft,
      ...pickFields({ ...draft, ...fields }),
    })),
  );
}

export function discardFindingChanges(context, { findingId }) {
  return runEdit(context, (edit) => discardFindingDraft(edit, findingId));
}
