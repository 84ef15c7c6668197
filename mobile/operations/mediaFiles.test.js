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
import { listRows } from '../../test/storedState.js';
import { deleteDraft } from './deleteDraft.js';

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
  await answerItems(context, draft);
});

const addPhoto = () => addPhotos(context, getAnswerOwner(draft));

function failNextCall(methodName) {
  vi.spyOn(context.fileStorage, methodName).mockRejectedValueOnce(new Error('I/O error'));
}

describe('a restart', () => {
  test('keeps the signature and the photos of answers, findings and unsaved findings', async () => {
    await addPhoto();
    await addFinding(context, draft, { photoCount: 1 });
    await signDraft(context, draft);
    const secondDraft = await startDraft(context, { location: draft });
    await addPhotos(context, createFindingTarget(context, secondDraft));

    await restartSession(context);

    expect(context.disk.listDocuments()).toHaveLength(4);
  });

  test.each([
    ['photo', addPhoto],
    ['signature', () => signDraft(context, draft)],
  ])('deletes a %s file whose row a killed process never wrote', async (_, storeFile) => {
    const suspension = suspendNextCall(context.fileStorage, 'importFile');
    storeFile();
    await suspension;

    await restartSession(context);

    expect(context.disk.listDocuments()).toEqual([]);
  });

  test('deletes the files that a killed process was deleting', async () => {
    await addPhotos(context, getAnswerOwner(draft), { count: 3 });
    const suspension = suspendNextCall(context.fileStorage, 'deleteFile');
    deleteDraft(context, draft);
    await suspension;

    await restartSession(context);

    expect(context.disk.listDocuments()).toEqual([]);
  });

  test('deletes a file whose deletion had failed', async () => {
    await addPhoto();
    failNextCall('deleteFile');
    await deleteDraft(context, draft);

    await restartSession(context);

    expect(context.disk.listDocuments()).toEqual([]);
  });

  test('of the app within one process never leaves a photo row without its file', async () => {
    const suspension = suspendNextCall(context.fileStorage, 'hashFile');
    const attachment = addPhoto();
    const resumeAttachment = await suspension;

    await restartSession(context);
    resumeAttachment();
    await Promise.allSettled([attachment]);

    const photos = await listRows(context, 'photos');
    expect(photos.map((photo) => photo.localUri)).toEqual(context.disk.listDocuments());
  });
});

test('a file that cannot be deleted is logged and does not fail the edit', async () => {
  await addPhoto();
  failNextCall('deleteFile');

  await deleteDraft(context, draft);

  expect(context.logger.warnings).toMatchObject([{ error: { message: 'I/O error' } }]);
});

test('a photo that cannot be moved leaves only its original in the cache', async () => {
  failNextCall('importFile');

  await expect(addPhoto()).rejects.toMatchObject({ code: 'photos_not_saved' });

  expect(context.disk.listTemporaryFiles()).toHaveLength(1);
});

test('a signature image that cannot be moved leaves nothing in the cache', async () => {
  failNextCall('importFile');

  await signDraft(context, draft);

  expect(context.disk.listTemporaryFiles()).toEqual([]);
});
