import { getAnswerId } from '@rondalog/domain/answers.js';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  addFinding,
  addPhotos,
  answerItems,
  createFindingTarget,
  createTestContext,
  FINDING_FIELDS,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState, setFindingStatus } from '../../test/storedState.js';
import { listInspectionFindings } from '../database/findings.js';
import { deleteDraft } from './deleteDraft.js';
import { saveFindingDraftFields } from './findingDrafts.js';
import { deleteFindings, saveFinding } from './findings.js';
import { removePhoto } from './photos.js';

const EDITED_FIELDS = { description: '=SUM(A1)', severity: 'high', immediateAction: 'Fenced off' };

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
  await answerItems(context, draft);
});

describe('saveFinding', () => {
  test('creates an open finding that is complete without its inspection', async () => {
    const { inspectionId, itemId } = await addFinding(context, draft);

    expect(await listRows(context, 'findings')).toMatchObject([
      {
        ...FINDING_FIELDS,
        answerId: getAnswerId(inspectionId, itemId),
        siteId: draft.siteId,
        zoneId: draft.zoneId,
        reporterId: context.userId,
        status: 'open',
        createdAt: context.clock.getTimestamp(),
        syncState: 'local',
      },
    ]);
  });

  test('creates a finding that belongs to no item', async () => {
    await addFinding(context, draft, { itemIndex: null });

    expect(await listRows(context, 'findings')).toMatchObject([{ itemId: null, answerId: null }]);
  });

  test('removes pasted control characters and lone surrogates', async () => {
    await addFinding(context, draft, { description: 'Oil\u0000 le\u0003ak\uD83D' });

    expect(await listRows(context, 'findings')).toMatchObject([{ description: 'Oil leak' }]);
  });

  test('refuses a Critical finding with no immediate action', async () => {
    const result = addFinding(context, draft, { severity: 'critical', immediateAction: '' });

    await expect(result).rejects.toThrow('validation.immediateActionRequired.critical');
  });

  test('stores one finding and one photo after two concurrent calls', async () => {
    const input = { target: createFindingTarget(context, draft), fields: FINDING_FIELDS };
    await addPhotos(context, input.target);

    await Promise.all([saveFinding(context, input), saveFinding(context, input)]);

    expect(await readStoredState(context)).toMatchObject({
      findings: [{ id: input.target.findingId }],
      photos: [{ ownerType: 'finding', ownerId: input.target.findingId, uploadState: 'pending' }],
      findingDrafts: [],
    });
  });

  test('deletes a removed photo and keeps an added one', async () => {
    const target = await addFinding(context, draft, { photoCount: 1 });
    const [removedPhoto] = await listRows(context, 'photos');
    await removePhoto(context, { owner: target, photoId: removedPhoto.id });
    await addPhotos(context, target);

    await saveFinding(context, { target, fields: FINDING_FIELDS });

    const { photos, filePaths } = await readStoredState(context);
    expect(photos).toMatchObject([{ deletedAt: expect.any(String) }, { deletedAt: null }]);
    expect(filePaths).toEqual([photos[1].localUri]);
  });

  test.each([
    ['completed', signDraft],
    ['deleted', deleteDraft],
  ])('updates a finding whose inspection is %s', async (_, endDraft) => {
    const target = await addFinding(context, draft);
    await endDraft(context, draft);

    await saveFinding(context, { target, fields: EDITED_FIELDS });

    expect(await listRows(context, 'findings')).toMatchObject([EDITED_FIELDS]);
  });

  test('refuses a closed finding', async () => {
    const target = await addFinding(context, draft);
    await setFindingStatus(context, target, 'closed');

    const result = saveFinding(context, { target, fields: EDITED_FIELDS });

    await expect(result).rejects.toMatchObject({ code: 'finding_locked' });
  });
});

describe('an inspection with 200 findings', () => {
  let lastTarget;

  beforeEach(async () => {
    for (let index = 0; index < 200; index += 1) {
      lastTarget = await addFinding(context, draft);
    }
  });

  test('refuses the 201st', async () => {
    await expect(addFinding(context, draft)).rejects.toMatchObject({
      code: 'finding_limit',
      details: { limit: 200 },
    });
  });

  test('keeps the typed text of the refused finding', async () => {
    const input = { target: createFindingTarget(context, draft), fields: EDITED_FIELDS };
    await saveFindingDraftFields(context, input);

    await expect(saveFinding(context, input)).rejects.toThrow();

    expect(await listRows(context, 'findingDrafts')).toMatchObject([EDITED_FIELDS]);
  });

  test('accepts an edit', async () => {
    await saveFinding(context, { target: lastTarget, fields: EDITED_FIELDS });

    expect((await listRows(context, 'findings')).at(-1)).toMatchObject(EDITED_FIELDS);
  });

  test('accepts another after one is deleted', async () => {
    await deleteFindings(context, { findingIds: [lastTarget.findingId] });

    await addFinding(context, draft);

    expect(await listInspectionFindings(context.database, draft.inspectionId)).toHaveLength(200);
  });
});

describe('deleteFindings', () => {
  const REFUSAL = { code: 'finding_not_deletable' };
  let target;

  beforeEach(async () => {
    target = await addFinding(context, draft, { photoCount: 1 });
  });

  const deleteFinding = () => deleteFindings(context, { findingIds: [target.findingId] });

  test('keeps the saved photos, in case the finding is restored, and deletes the unsaved ones', async () => {
    const [savedPhoto] = await listRows(context, 'photos');
    await addPhotos(context, target);

    await deleteFinding();

    expect(await readStoredState(context)).toMatchObject({
      findings: [{ deletedAt: expect.any(String) }],
      photos: [savedPhoto],
      findingDrafts: [],
      filePaths: [savedPhoto.localUri],
    });
  });

  test('writes nothing for a finding that is already deleted', async () => {
    await deleteFinding();
    const previousState = await readStoredState(context);
    context.clock.setTime('2027-01-07T11:00:00.000+01:00');

    await deleteFinding();

    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('refuses a signed finding', async () => {
    await signDraft(context, draft);

    await expect(deleteFinding()).rejects.toMatchObject(REFUSAL);
  });

  test("refuses a colleague's finding", async () => {
    await context.database.run('UPDATE findings SET reporterId = ?', [context.createId()]);

    await expect(deleteFinding()).rejects.toMatchObject(REFUSAL);
  });

  test('deletes no finding and no file if one of the findings is in progress', async () => {
    const startedTarget = await addFinding(context, draft);
    await setFindingStatus(context, startedTarget, 'in_progress');
    const previousState = await readStoredState(context);

    const result = deleteFindings(context, {
      findingIds: [target.findingId, startedTarget.findingId],
    });

    await expect(result).rejects.toMatchObject(REFUSAL);
    expect(await readStoredState(context)).toEqual(previousState);
  });
});
