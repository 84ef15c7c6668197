import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  addFinding,
  addPhotos,
  createTestContext,
  getAnswerOwner,
  startDraft,
} from '../../test/scenarios.js';
import { readStoredState, setFindingStatus } from '../../test/storedState.js';
import { deleteDraft } from './deleteDraft.js';
import { loadFindingForm } from './findingDrafts.js';
import { loadDraft } from './loadDraft.js';
import { attachPhotos, pickAndAttachPhotos } from './pickPhotos.js';

const EXIF_TIMESTAMP = '2026-12-08T16:45:00.000+01:00';

let context;
let draft;
let owner;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
  owner = getAnswerOwner(draft, 1);
});

const openPicker = (captureSource) => pickAndAttachPhotos(context, { owner, captureSource });

async function queueImages(images) {
  for (const image of images) {
    await context.photoPicker.queueImage(image);
  }
}

async function listItemPhotos() {
  return (await loadDraft(context.database, draft.inspectionId)).items[1].photos;
}

/** Returns the error of a camera photo for whose compressed copy the disk has no space. */
async function takePhotoWithoutSpace() {
  vi.spyOn(context.imageResizer, 'resizeToFile').mockRejectedValueOnce(new Error('ENOSPC'));
  return addPhotos(context, owner).catch((error) => error);
}

describe('pickAndAttachPhotos', () => {
  test("dates a camera photo by the phone's clock", async () => {
    await addPhotos(context, owner, { captureSource: 'camera', takenAt: EXIF_TIMESTAMP });

    expect(await listItemPhotos()).toMatchObject([
      { captureSource: 'camera', takenAt: context.clock.getTimestamp() },
    ]);
  });

  test('keeps the order of gallery photos, each with its own date or none', async () => {
    await queueImages([{ takenAt: EXIF_TIMESTAMP }, { takenAt: null }]);

    await openPicker('gallery');

    expect(await listItemPhotos()).toMatchObject([
      { captureSource: 'gallery', takenAt: EXIF_TIMESTAMP },
      { captureSource: 'gallery', takenAt: null },
    ]);
  });

  test('leaves nothing in the cache', async () => {
    await addPhotos(context, owner);

    expect(context.disk.listTemporaryFiles()).toEqual([]);
  });

  test.each([
    ['cancelled', 'granted'],
    ['denied', 'denied'],
  ])('stores nothing if the camera is %s', async (expectedStatus, permission) => {
    context.photoPicker.permissions.camera = permission;
    const previousState = await readStoredState(context);

    expect(await openPicker('camera')).toBe(expectedStatus);
    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('stores nothing if the picker fails', async () => {
    vi.spyOn(context.photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera'));
    const previousState = await readStoredState(context);

    await expect(openPicker('camera')).rejects.toThrow('No camera');

    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('lets the gallery pick one photo when nine are attached', async () => {
    await addPhotos(context, owner, { count: 9 });
    const pickPhotos = vi.spyOn(context.photoPicker, 'pickPhotos');

    await openPicker('gallery');

    expect(pickPhotos).toHaveBeenCalledWith(1);
  });

  test('refuses before opening the camera when ten are attached', async () => {
    await addPhotos(context, owner, { count: 10 });

    await expect(openPicker('camera')).rejects.toMatchObject({ code: 'owner_photo_limit' });
  });

  test('refuses before opening the camera for an answer of a deleted draft', async () => {
    await deleteDraft(context, draft);

    await expect(openPicker('camera')).rejects.toMatchObject({ code: 'inspection_locked' });
  });

  test("keeps a closed finding's photo in its draft", async () => {
    owner = await addFinding(context, draft);
    await setFindingStatus(context, owner, 'closed');

    await addPhotos(context, owner);

    expect((await loadFindingForm(context.database, context.userId, owner)).photos).toHaveLength(1);
  });

  test('attaches the other photos when one is unreadable', async () => {
    await queueImages([{}, { content: 'not an image' }, {}]);

    await expect(openPicker('gallery')).rejects.toMatchObject({
      code: 'photos_not_saved',
      details: { count: 1 },
    });

    expect(await listItemPhotos()).toHaveLength(2);
  });

  test('keeps an image that found no space, so that a retry attaches it', async () => {
    const { pickId, failedImages } = (await takePhotoWithoutSpace()).details;

    await attachPhotos(context, { pickId, owner, images: failedImages });

    expect(await listItemPhotos()).toMatchObject([{ captureSource: 'camera' }]);
  });
});
