import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { getAnswerId } from '@rondalog/domain/answers.js';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { buildItems } from '../../test/builders.js';
import { createJpeg } from '../../test/images.js';
import {
  addFinding,
  addPhotos,
  answerItems,
  createFindingTarget,
  createTestContext,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { insertPhotoRows, listRows, readStoredState } from '../../test/storedState.js';
import { listFindingDrafts } from '../database/findingDrafts.js';
import { deleteDraft } from './deleteDraft.js';
import { loadFindingForm } from './findingDrafts.js';
import { requireFreePhotoSlots } from './loadPhotos.js';
import { attachPhoto, removePhoto } from './photos.js';

let context;
let draft;
let answerOwner;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context, { items: buildItems([2], { required: false }) });
  answerOwner = getAnswerOwner(draft);
});

async function attachImage(owner, content) {
  const uri = context.disk.writeTemporaryFile(content ?? (await createJpeg()), 'jpg');
  await attachPhoto(context, { owner, image: { uri, takenAt: null, captureSource: 'gallery' } });
}

async function getFirstPhoto() {
  return (await listRows(context, 'photos'))[0];
}

async function listFormPhotos(target) {
  return (await loadFindingForm(context.database, context.userId, target)).photos;
}

function readMetadata(photo) {
  return sharp(fileURLToPath(context.fileStorage.getUri(photo.localUri))).metadata();
}

describe('attachPhoto', () => {
  test.each([
    [
      '4000×3000 with EXIF orientation 6 upright',
      { width: 4000, height: 3000, orientation: 6 },
      [1200, 1600],
    ],
    ['800×600 without enlarging it', { width: 800, height: 600 }, [800, 600]],
    ['a long edge of 1600 as it is', { width: 1600, height: 100 }, [1600, 100]],
    ['a long edge of 1601 as 1600', { width: 1601, height: 100 }, [1600, 100]],
  ])('stores %s', async (_, source, [width, height]) => {
    await attachImage(answerOwner, await createJpeg(source));

    const photo = await getFirstPhoto();
    expect(photo).toMatchObject({ width, height });
    expect(await readMetadata(photo)).toMatchObject({ format: 'jpeg', width, height });
  });

  test('compresses at quality 0.8', async () => {
    const resizeToFile = vi.spyOn(context.imageResizer, 'resizeToFile');

    await attachImage(answerOwner);

    expect(resizeToFile).toHaveBeenCalledWith(expect.any(String), { maxEdge: 1600, quality: 0.8 });
  });

  test('queues the photo of an answer for upload, with the hash of its file', async () => {
    await attachImage(answerOwner);

    const photo = await getFirstPhoto();
    expect(photo).toMatchObject({
      ownerId: getAnswerId(draft.inspectionId, answerOwner.itemId),
      inspectionId: draft.inspectionId,
      sha256: createHash('sha256').update(context.disk.readDocument(photo.localUri)).digest('hex'),
      uploadState: 'pending',
    });
  });

  test('does not change the answer', async () => {
    await answerItems(context, draft);
    const previousAnswers = await listRows(context, 'answers');
    context.clock.setTime('2027-01-07T11:00:00.000+01:00');

    await attachImage(answerOwner);

    expect(await listRows(context, 'answers')).toEqual(previousAnswers);
  });

  test('keeps the photo when the document directory moves and the cache is emptied', async () => {
    await attachImage(answerOwner);

    context.disk.simulateSystemUpdate();

    expect((await readMetadata(await getFirstPhoto())).format).toBe('jpeg');
  });

  test.each([
    ['an empty file', ''],
    ['a file that is not an image', '%PDF-1.7'],
  ])('stores nothing for %s', async (_, content) => {
    const previousState = await readStoredState(context);

    await expect(attachImage(answerOwner, content)).rejects.toThrow('unsupported image format');

    expect(await readStoredState(context)).toEqual(previousState);
  });
});

describe.each([
  ['an answer', () => answerOwner],
  ['a new finding', () => createFindingTarget(context, draft)],
])('%s', (_, getOwner) => {
  test('takes 10 photos and refuses the 11th', async () => {
    const owner = getOwner();
    await addPhotos(context, owner, { count: 10 });

    await expect(attachImage(owner)).rejects.toMatchObject({
      code: 'owner_photo_limit',
      details: { limit: 10 },
    });
  });

  test('takes only one of two concurrent photos for its last slot', async () => {
    const owner = getOwner();
    await addPhotos(context, owner, { count: 9 });

    await Promise.allSettled([attachImage(owner), attachImage(owner)]);

    expect(context.disk.listDocuments()).toHaveLength(10);
  });

  test('takes the 300th photo of the inspection and refuses the 301st', async () => {
    const owner = getOwner();
    await insertPhotoRows(context, draft, 299);
    await attachImage(owner);

    await expect(attachImage(owner)).rejects.toMatchObject({
      code: 'inspection_photo_limit',
      details: { limit: 300 },
    });
  });

  test.each([
    ['completed', signDraft],
    ['deleted', deleteDraft],
  ])('keeps late photos in one unsaved finding once the inspection is %s', async (_, endDraft) => {
    const owner = getOwner();
    await endDraft(context, draft);

    await attachImage(owner);
    await attachImage(owner);

    expect(await listFindingDrafts(context.database, draft.inspectionId)).toMatchObject([
      { itemId: owner.itemId, addedPhotos: [{ ownerType: 'finding' }, { ownerType: 'finding' }] },
    ]);
  });
});

describe('the unsaved removal of a finding photo from an inspection with 300', () => {
  let target;

  beforeEach(async () => {
    target = await addFinding(context, draft, { photoCount: 1 });
    await insertPhotoRows(context, draft, 299);
    await removePhoto(context, { owner: target, photoId: (await getFirstPhoto()).id });
  });

  test('frees a slot for that finding', async () => {
    expect(await requireFreePhotoSlots(context.database, target)).toBe(1);
  });

  test('frees no slot for another owner, because it can be cancelled', async () => {
    await expect(requireFreePhotoSlots(context.database, answerOwner)).rejects.toMatchObject({
      code: 'inspection_photo_limit',
    });
  });
});

describe('removePhoto from an answer', () => {
  let photoId;

  beforeEach(async () => {
    await addPhotos(context, answerOwner, { count: 2 });
    photoId = (await getFirstPhoto()).id;
  });

  test('leaves a tombstone and deletes that file only', async () => {
    await removePhoto(context, { owner: answerOwner, photoId });

    const { photos, filePaths } = await readStoredState(context);
    expect(photos).toMatchObject([{ deletedAt: expect.any(String) }, { deletedAt: null }]);
    expect(filePaths).toEqual([photos[1].localUri]);
  });

  test('writes nothing at a second tap', async () => {
    await removePhoto(context, { owner: answerOwner, photoId });
    const previousState = await readStoredState(context);
    context.clock.setTime('2027-01-07T11:00:00.000+01:00');

    await removePhoto(context, { owner: answerOwner, photoId });

    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('refuses once the inspection is completed', async () => {
    await signDraft(context, draft);

    const result = removePhoto(context, { owner: answerOwner, photoId });

    await expect(result).rejects.toMatchObject({ code: 'inspection_locked' });
  });

  test('does not delete a signed photo through an item of another draft', async () => {
    await signDraft(context, draft);
    const otherDraft = await startDraft(context, { location: draft });
    const previousState = await readStoredState(context);

    await removePhoto(context, { owner: getAnswerOwner(otherDraft), photoId });

    expect(await readStoredState(context)).toEqual(previousState);
  });
});

describe('removePhoto from a finding', () => {
  test('hides a saved photo but keeps its file until the finding is saved', async () => {
    const target = await addFinding(context, draft, { photoCount: 1 });

    await removePhoto(context, { owner: target, photoId: (await getFirstPhoto()).id });

    expect(await listFormPhotos(target)).toEqual([]);
    expect(context.disk.listDocuments()).toHaveLength(1);
  });

  test('leaves nothing of an unsaved photo, also after a second tap', async () => {
    const previousState = await readStoredState(context);
    const target = createFindingTarget(context, draft);
    await addPhotos(context, target);
    const [{ id: photoId }] = await listFormPhotos(target);

    await removePhoto(context, { owner: target, photoId });
    await removePhoto(context, { owner: target, photoId });

    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('refuses a signed photo', async () => {
    const target = await addFinding(context, draft, { photoCount: 1 });
    await signDraft(context, draft);

    const result = removePhoto(context, { owner: target, photoId: (await getFirstPhoto()).id });

    await expect(result).rejects.toMatchObject({ code: 'photo_signed' });
  });
});
