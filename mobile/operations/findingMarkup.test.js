import { beforeEach, describe, expect, test } from 'vitest';

import {
  addFinding,
  addPhotos,
  answerItems,
  createTestContext,
  markPhoto,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows, setFindingStatus } from '../../test/storedState.js';
import { listFollowUpFindings } from '../database/followUps.js';
import { listOwnerPhotos } from '../database/photos.js';
import { discardFindingChanges } from './findingDrafts.js';
import { saveFinding, saveFindingAsNew } from './findings.js';
import { removeMarkup } from './photoMarkup.js';
import { listCurrentPhotos } from './loadPhotos.js';

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
  await answerItems(context, draft);
});

function listPhotoPaths() {
  return new Set(context.disk.listDocuments().filter((path) => path.endsWith('.jpg')));
}

describe("a saved finding's photo", () => {
  let target;
  let original;

  beforeEach(async () => {
    target = await addFinding(context, draft, { photoCount: 1 });
    [original] = await listCurrentPhotos(context.database, target);
  });

  test('stays unmarked outside the editor until the finding is saved', async () => {
    await markPhoto(context, target);

    expect(await listOwnerPhotos(context.database, 'finding', target.findingId)).toEqual([
      original,
    ]);
  });

  test('keeps its saved marks when new ones are discarded', async () => {
    const savedCopy = await markPhoto(context, target);
    await saveFinding(context, { target, fields: {} });
    await markPhoto(context, target);

    await discardFindingChanges(context, target);

    expect(await listCurrentPhotos(context.database, target)).toMatchObject([{ id: savedCopy.id }]);
    expect(listPhotoPaths()).toEqual(new Set([original.localUri, savedCopy.localUri]));
  });

  test('is shown marked in a follow-up report', async () => {
    const { id } = await markPhoto(context, target);
    await saveFinding(context, { target, fields: {} });

    const [finding] = await listFollowUpFindings(context.database, [target.findingId]);

    expect(finding.beforePhotos).toMatchObject([{ id, original: { id: original.id } }]);
  });

  test('cannot be marked once it is signed', async () => {
    await signDraft(context, draft);

    await expect(markPhoto(context, target)).rejects.toMatchObject({ code: 'photo_signed' });
  });

  test('cannot lose its marks once they are signed', async () => {
    const photo = await markPhoto(context, target);
    await saveFinding(context, { target, fields: {} });
    await signDraft(context, draft);

    await expect(removeMarkup(context, { owner: target, photo })).rejects.toMatchObject({
      code: 'photo_signed',
    });
  });

  test('does not pass its unsaved copy to a new finding', async () => {
    await markPhoto(context, target);
    await setFindingStatus(context, target, 'closed');

    await saveFindingAsNew(context, { target, fields: {} });

    expect(await listRows(context, 'photos')).toEqual([original]);
    expect(listPhotoPaths()).toEqual(new Set([original.localUri]));
  });
});

test('passes an unsaved photo with its marks to a new finding', async () => {
  const target = await addFinding(context, draft);
  await addPhotos(context, target);
  const { id, originalPhotoId } = await markPhoto(context, target);
  await setFindingStatus(context, target, 'closed');

  await saveFindingAsNew(context, { target, fields: {} });

  const [, newFinding] = await listRows(context, 'findings');
  expect(await listOwnerPhotos(context.database, 'finding', newFinding.id)).toMatchObject([
    { id, original: { id: originalPhotoId, ownerId: newFinding.id } },
  ]);
});

test('does not mark a closure photo of a closed finding', async () => {
  const owner = { ...(await addFinding(context, draft)), ownerType: 'closure' };
  await addPhotos(context, owner);
  await setFindingStatus(context, owner, 'closed');

  await expect(markPhoto(context, owner)).rejects.toMatchObject({ code: 'finding_locked' });
});
