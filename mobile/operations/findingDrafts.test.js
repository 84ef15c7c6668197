import { beforeEach, describe, expect, test } from 'vitest';

import {
  addFinding,
  addPhotos,
  answerItems,
  createFindingTarget,
  createTestContext,
  FINDING_FIELDS,
  restartSession,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { discardFindingChanges, loadFindingForm, saveFindingDraftFields } from './findingDrafts.js';
import { deleteFindings } from './findings.js';
import { removePhoto } from './photos.js';

const HALF_TYPED_FIELDS = { description: 'Oil ', severity: 'critical', immediateAction: '' };

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
});

const loadForm = (target) => loadFindingForm(context.database, context.userId, target);

describe('loadFindingForm', () => {
  test('gives a new finding its item and empty fields', async () => {
    expect(await loadForm(createFindingTarget(context, draft))).toEqual({
      item: draft.items[0],
      fields: { description: '', severity: null, immediateAction: '' },
      photos: [],
      isNew: true,
      isSigned: false,
      hasChanges: false,
      canDelete: false,
    });
  });

  test('gives no item to a finding that belongs to none', async () => {
    expect((await loadForm(createFindingTarget(context, draft, null))).item).toBeNull();
  });

  test('gives a saved finding its fields', async () => {
    expect(await loadForm(await addFinding(context, draft))).toMatchObject({
      fields: FINDING_FIELDS,
      isNew: false,
      hasChanges: false,
    });
  });

  describe('after completion', () => {
    let target;

    beforeEach(async () => {
      target = await addFinding(context, draft, { photoCount: 1 });
      await answerItems(context, draft);
      await signDraft(context, draft);
    });

    test('takes the item from the signed content', async () => {
      expect((await loadForm(target)).item).toMatchObject({ text: 'Item 1', order: 0 });
    });

    test('marks the finding as signed and not deletable', async () => {
      expect(await loadForm(target)).toMatchObject({ isSigned: true, canDelete: false });
    });

    test('does not mark a later photo as signed', async () => {
      await addPhotos(context, target);

      expect((await loadForm(target)).photos).toMatchObject([
        { isSigned: true },
        { isSigned: false },
      ]);
    });
  });
});

describe('saveFindingDraftFields', () => {
  test('keeps invalid fields through a restart', async () => {
    const target = createFindingTarget(context, draft);
    await saveFindingDraftFields(context, { target, fields: HALF_TYPED_FIELDS });

    context = await restartSession(context);

    expect(await loadForm(target)).toMatchObject({ fields: HALF_TYPED_FIELDS, hasChanges: true });
  });

  test('does not change the saved finding', async () => {
    const target = await addFinding(context, draft);

    await saveFindingDraftFields(context, { target, fields: HALF_TYPED_FIELDS });

    expect(await listRows(context, 'findings')).toMatchObject([FINDING_FIELDS]);
  });

  test('deletes the draft when the fields return to their saved values', async () => {
    const target = await addFinding(context, draft);
    await saveFindingDraftFields(context, { target, fields: HALF_TYPED_FIELDS });

    await saveFindingDraftFields(context, { target, fields: FINDING_FIELDS });

    expect(await listRows(context, 'findingDrafts')).toEqual([]);
  });

  test('keeps an added photo when the fields return to their saved values', async () => {
    const target = await addFinding(context, draft);
    await addPhotos(context, target);

    await saveFindingDraftFields(context, { target, fields: FINDING_FIELDS });

    expect((await loadForm(target)).photos).toHaveLength(1);
  });

  test('keeps a keystroke that arrives after the finding is deleted', async () => {
    const target = await addFinding(context, draft);
    await deleteFindings(context, { findingIds: [target.findingId] });

    await saveFindingDraftFields(context, { target, fields: HALF_TYPED_FIELDS });

    expect((await loadForm(target)).fields).toEqual(HALF_TYPED_FIELDS);
  });

  test('keeps the value of an absent field', async () => {
    const target = createFindingTarget(context, draft);
    await saveFindingDraftFields(context, { target, fields: HALF_TYPED_FIELDS });

    await saveFindingDraftFields(context, { target, fields: { severity: 'low' } });

    expect((await loadForm(target)).fields).toEqual({ ...HALF_TYPED_FIELDS, severity: 'low' });
  });
});

describe('discardFindingChanges', () => {
  test('leaves nothing of a new finding', async () => {
    const previousState = await readStoredState(context);
    const target = createFindingTarget(context, draft);
    await saveFindingDraftFields(context, { target, fields: HALF_TYPED_FIELDS });
    await addPhotos(context, target);

    await discardFindingChanges(context, target);

    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('keeps a removed photo and deletes an added one', async () => {
    const target = await addFinding(context, draft, { photoCount: 1 });
    const previousState = await readStoredState(context);
    await removePhoto(context, { owner: target, photoId: previousState.photos[0].id });
    await addPhotos(context, target);

    await discardFindingChanges(context, target);

    expect(await readStoredState(context)).toEqual(previousState);
  });
});
