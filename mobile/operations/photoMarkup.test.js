import { MAX_PHOTOS_PER_INSPECTION, MAX_PHOTOS_PER_OWNER } from '@rondalog/domain/limits.js';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  addFinding,
  addPhotos,
  answerItems,
  createFindingTarget,
  createTestContext,
  FINDING_FIELDS,
  getAnswerOwner,
  markPhoto,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { insertPhotoRows, readStoredState } from '../../test/storedState.js';
import { listUnsignedPhotos } from '../database/finishedDrafts.js';
import { setPhotoUploaded } from '../database/photos.js';
import { getSignedContent } from '../database/signedContents.js';
import { getPhotoUploadStates, getSyncOverview } from '../database/syncOverview.js';
import { deleteUploads, updateUpload } from '../database/uploads.js';
import { retryUploads } from '../sync/uploads.js';
import { deleteDraft } from './deleteDraft.js';
import { saveFinding } from './findings.js';
import { loadHistory } from './history.js';
import { removeMarkup, saveMarkup } from './photoMarkup.js';
import { listCurrentPhotos, requireFreePhotoSlots } from './loadPhotos.js';
import { removePhoto } from './photos.js';

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
});

function listPhotos(owner) {
  return listCurrentPhotos(context.database, owner);
}

function listPhotoPaths() {
  return new Set(context.disk.listDocuments().filter((path) => path.endsWith('.jpg')));
}

async function addPhotoTo(owner) {
  await addPhotos(context, owner);
  return owner;
}

async function addFindingWithPhoto() {
  const target = await addPhotoTo(createFindingTarget(context, draft));
  await saveFinding(context, { target, fields: FINDING_FIELDS });
  return target;
}

async function completeDraft() {
  await answerItems(context, draft);
  await signDraft(context, draft);
}

describe.each([
  ['an answer', () => addPhotoTo(getAnswerOwner(draft))],
  ['an unsaved finding', () => addPhotoTo(createFindingTarget(context, draft))],
  ['a saved finding', addFindingWithPhoto],
  [
    'a closure',
    async () => addPhotoTo({ ...(await addFinding(context, draft)), ownerType: 'closure' }),
  ],
])('the marked photo of %s', (description, createOwner) => {
  let owner;
  let original;
  let copy;

  beforeEach(async () => {
    owner = await createOwner();
    [original] = await listPhotos(owner);
    copy = await markPhoto(context, owner);
  });

  test('is listed as one copy with the size of its original', async () => {
    expect(await listPhotos(owner)).toMatchObject([
      {
        id: copy.id,
        originalPhotoId: original.id,
        original,
        width: original.width,
        height: original.height,
      },
    ]);
  });

  test('has only the original and the new copy after it is marked again', async () => {
    const secondCopy = await markPhoto(context, owner);

    expect(secondCopy.originalPhotoId).toBe(original.id);
    expect(listPhotoPaths()).toEqual(new Set([original.localUri, secondCopy.localUri]));
  });

  test('is the original again after its marks are removed', async () => {
    await removeMarkup(context, { owner, photo: copy });

    expect(await listPhotos(owner)).toEqual([original]);
    expect(listPhotoPaths()).toEqual(new Set([original.localUri]));
  });

  test('is removed together with its original', async () => {
    await removePhoto(context, { owner, photoId: copy.id });

    expect(await listPhotos(owner)).toEqual([]);
  });

  test("counts once towards its owner's limit", async () => {
    expect(await requireFreePhotoSlots(context.database, owner)).toBe(MAX_PHOTOS_PER_OWNER - 1);
  });

  test("counts at most once towards the inspection's limit", async () => {
    await insertPhotoRows(context, draft, MAX_PHOTOS_PER_INSPECTION - 3);
    const expectedCount = owner.ownerType === 'closure' ? 3 : 2;

    expect(await requireFreePhotoSlots(context.database, getAnswerOwner(draft, 1))).toBe(
      expectedCount,
    );
  });
});

describe("an answer's marked photo", () => {
  let owner;
  let copy;

  beforeEach(async () => {
    owner = await addPhotoTo(getAnswerOwner(draft));
    copy = await markPhoto(context, owner);
  });

  async function failOnlyOriginalUpload() {
    await deleteUploads(context.database, [copy.id]);
    await setPhotoUploaded(context.database, copy.id, `/photos/${copy.id}`);
    const failure = { uploadState: 'failed', failureCount: 4, retryAtMs: 0, errorCode: 'timeout' };
    await updateUpload(context.database, { id: copy.original.id, ...failure });
  }

  async function listPhotoEntryTypes() {
    const subject = { entityType: 'inspections', entityId: draft.inspectionId };
    const { entries } = await loadHistory(context.database, subject);
    return entries.filter(({ entityType }) => entityType === 'photos').map(({ type }) => type);
  }

  test('is signed with the id and the hash of its original', async () => {
    await completeDraft();

    const { items } = await getSignedContent(context.database, draft.inspectionId);
    const { id, sha256 } = copy.original;
    expect(items[0].photos).toMatchObject([
      { id: copy.id, sha256: copy.sha256, original: { id, sha256 } },
    ]);
  });

  test('leaves no photo outside the signed report', async () => {
    await completeDraft();

    expect(await listUnsignedPhotos(context.database, draft.inspectionId)).toEqual([]);
  });

  test('loses both files when its draft is deleted', async () => {
    await deleteDraft(context, draft);

    expect(listPhotoPaths()).toEqual(new Set());
  });

  test('counts as one queued photo', async () => {
    expect((await getSyncOverview(context.database)).uploadCounts.photo).toBe(1);
  });

  test('counts as one queued removal', async () => {
    await removePhoto(context, { owner, photoId: copy.id });

    expect((await getSyncOverview(context.database)).recordCounts.photos).toBe(1);
  });

  test('shows the failed upload of its original', async () => {
    await failOnlyOriginalUpload();

    expect(await getPhotoUploadStates(context.database, [copy.id])).toEqual({
      [copy.id]: 'failed',
    });
  });

  test('retries the failed upload of its original', async () => {
    await failOnlyOriginalUpload();

    await retryUploads(context, { uploadId: copy.id });

    expect(await getPhotoUploadStates(context.database, [copy.id])).toEqual({
      [copy.id]: 'pending',
    });
  });

  test('leaves no temporary file', () => {
    expect(context.disk.listTemporaryFiles()).toEqual([]);
  });

  test('is unchanged if the next copy cannot be stored', async () => {
    const expectedState = await readStoredState(context);
    vi.spyOn(context.fileStorage, 'hashFile').mockRejectedValue(new Error('EIO'));

    await expect(markPhoto(context, owner)).rejects.toThrow('EIO');
    expect(await readStoredState(context)).toEqual(expectedState);
  });

  test('is not restored by marks that are saved after its removal', async () => {
    await removePhoto(context, { owner, photoId: copy.id });

    await expect(saveMarkup(context, { owner, photo: copy })).rejects.toMatchObject({
      code: 'original_missing',
    });
    expect(listPhotoPaths()).toEqual(new Set());
  });

  test.each([
    ['photosMarked', () => markPhoto(context, owner)],
    ['marksRemoved', () => removeMarkup(context, { owner, photo: copy })],
    ['photosRemoved', () => removePhoto(context, { owner, photoId: copy.id })],
  ])('adds the single history entry %s for that action', async (expectedType, runAction) => {
    context.clock.advanceTime(120_000);

    await runAction();

    expect(await listPhotoEntryTypes()).toEqual([expectedType, 'photosMarked', 'photosAdded']);
  });
});
