import { beforeEach, describe, expect, test, vi } from 'vitest';

import { suspendNextCall } from '../../test/fakes/suspension.js';
import {
  addFinding,
  addPhotos,
  answerItems,
  createFindingTarget,
  createTestContext,
  getAnswerOwner,
  restartSession,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { deleteDraft } from './deleteDraft.js';
import { loadFindingForm, saveFindingDraftFields } from './findingDrafts.js';
import { loadDraft } from './loadDraft.js';
import { attachPhotos, pickAndAttachPhotos, takeInterruptedPicks } from './pickPhotos.js';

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

describe('recovery after a killed process', () => {
  /** Starts `action`, and restarts the app when it reaches `service[methodName]`. */
  async function killProcessAt(service, methodName, action) {
    const suspension = suspendNextCall(service, methodName);
    action();
    await suspension;
    context = await restartSession(context);
  }

  function killProcessInCamera() {
    return killProcessAt(context.photoPicker, 'takePhoto', () => addPhotos(context, owner));
  }

  async function recoverPicks() {
    for (const interruptedPick of await takeInterruptedPicks(context)) {
      await attachPhotos(context, interruptedPick);
    }
  }

  test('gives the item and the photo, dated by the launch of the camera', async () => {
    const launchedAt = context.clock.getTimestamp();
    await killProcessInCamera();
    context.clock.setTime('2027-01-08T07:00:00.000+01:00');

    expect(await takeInterruptedPicks(context)).toEqual([
      {
        pickId: expect.any(String),
        owner,
        images: [{ uri: expect.any(String), captureSource: 'camera', takenAt: launchedAt }],
        isDraft: true,
        itemIndex: 1,
      },
    ]);
  });

  test('restores a half-typed finding with its photo', async () => {
    const fields = { description: 'Oil ', severity: null, immediateAction: '' };
    owner = createFindingTarget(context, draft);
    await saveFindingDraftFields(context, { target: owner, fields });
    await killProcessInCamera();

    await recoverPicks();

    expect(await loadFindingForm(context.database, context.userId, owner)).toMatchObject({
      fields,
      photos: [{ captureSource: 'camera' }],
    });
  });

  test('gives the finding of a completed inspection as the owner', async () => {
    owner = await addFinding(context, draft);
    await answerItems(context, draft);
    await signDraft(context, draft);
    await killProcessInCamera();

    expect(await takeInterruptedPicks(context)).toMatchObject([{ owner, isDraft: false }]);
  });

  test('loses no photo if the camera is tapped while gallery photos are being saved', async () => {
    await queueImages([{}, {}]);
    const compression = suspendNextCall(context.imageResizer, 'resizeToFile');
    const galleryPick = openPicker('gallery');
    const resumeCompression = await compression;
    await queueImages([{}]);
    const camera = suspendNextCall(context.photoPicker, 'takePhoto');
    openPicker('camera');
    resumeCompression();
    await Promise.all([galleryPick, camera]);
    context = await restartSession(context);

    await recoverPicks();

    expect(await listItemPhotos()).toHaveLength(3);
  });

  test('loses no photo if the gallery is tapped while the camera opens', async () => {
    const camera = suspendNextCall(context.photoPicker, 'takePhoto');
    addPhotos(context, owner);
    await camera;
    vi.spyOn(context.photoPicker, 'pickPhotos').mockResolvedValue({
      status: 'cancelled',
      images: [],
    });
    await openPicker('gallery');
    context = await restartSession(context);

    await recoverPicks();

    expect(await listItemPhotos()).toMatchObject([{ captureSource: 'camera' }]);
  });

  test('attaches a photo that found no space before the user left the app', async () => {
    await takePhotoWithoutSpace();
    context = await restartSession(context);

    await recoverPicks();

    expect(await listItemPhotos()).toHaveLength(1);
  });

  test('attaches a photo that found no space before a later pick was cancelled', async () => {
    await takePhotoWithoutSpace();
    await openPicker('camera');
    context = await restartSession(context);

    await recoverPicks();

    expect(await listItemPhotos()).toHaveLength(1);
  });

  test('attaches the photos of two picks that found no space', async () => {
    await takePhotoWithoutSpace();
    await takePhotoWithoutSpace();
    context = await restartSession(context);

    await recoverPicks();

    expect(await listItemPhotos()).toHaveLength(2);
  });

  test('attaches a photo that found no space and that of the open camera, each once', async () => {
    await takePhotoWithoutSpace();
    await killProcessInCamera();

    await recoverPicks();

    expect(await listItemPhotos()).toHaveLength(2);
  });

  test('loses no photo if Retry is tapped while the camera opens', async () => {
    const { pickId, failedImages } = (await takePhotoWithoutSpace()).details;
    const camera = suspendNextCall(context.photoPicker, 'takePhoto');
    addPhotos(context, owner);
    await camera;
    await attachPhotos(context, { pickId, owner, images: failedImages });
    context = await restartSession(context);

    await recoverPicks();

    expect(await listItemPhotos()).toHaveLength(2);
  });

  test('attaches a photo that found no space at three restarts', async () => {
    await takePhotoWithoutSpace();
    for (let index = 0; index < 3; index += 1) {
      context = await restartSession(context);
      context.imageResizer.resizeToFile.mockRejectedValueOnce(new Error('ENOSPC'));
      await expect(recoverPicks()).rejects.toMatchObject({ code: 'photos_not_saved' });
    }

    await recoverPicks();

    expect(await listItemPhotos()).toHaveLength(1);
  });

  test.each([
    [2, 1],
    [3, 0],
  ])(
    'after %i recoveries that were killed too, attaches %i photos',
    async (killCount, expectedCount) => {
      await killProcessInCamera();
      for (let index = 0; index < killCount; index += 1) {
        await killProcessAt(context.imageResizer, 'resizeToFile', recoverPicks);
      }

      await recoverPicks();

      expect(await listItemPhotos()).toHaveLength(expectedCount);
    },
  );

  test('finds nothing after a pick that finished', async () => {
    await addPhotos(context, owner);

    expect(await takeInterruptedPicks(context)).toEqual([]);
  });

  test('finds nothing after a recovery that finished', async () => {
    await killProcessInCamera();
    await recoverPicks();

    expect(await takeInterruptedPicks(context)).toEqual([]);
  });

  test('finds nothing after a pick of an unreadable file', async () => {
    await expect(addPhotos(context, owner, { content: 'not an image' })).rejects.toThrow();

    expect(await takeInterruptedPicks(context)).toEqual([]);
  });

  test('finds the pick of a draft that has been deleted since', async () => {
    await killProcessInCamera();
    await deleteDraft(context, draft);

    expect(await takeInterruptedPicks(context)).toMatchObject([{ owner, isDraft: false }]);
  });
});
