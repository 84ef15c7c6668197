import { EMPTY_ANSWER } from '@rondalog/domain/answers.js';
import { beforeEach, expect, test } from 'vitest';

import {
  addFinding,
  addPhotos,
  answerItems,
  createFindingTarget,
  createTestContext,
  FINDING_FIELDS,
  getAnswerOwner,
  getTextField,
  restartSession,
  startDraft,
} from '../../test/scenarios.js';
import { setCurrentSectionIndex } from '../database/inspections.js';
import { saveFindingDraftFields } from './findingDrafts.js';
import { loadDraft } from './loadDraft.js';
import { saveTextDraft } from './textFields.js';

const UNEDITED_ITEM = {
  answer: EMPTY_ANSWER,
  commentDraft: null,
  photos: [],
  findings: [],
  findingDrafts: [],
};

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
});

async function fillFirstItem() {
  await answerItems(context, draft, ['noncompliant']);
  await saveTextDraft(context, { field: getTextField(draft), text: 'Oil le' });
  await addPhotos(context, getAnswerOwner(draft));
  await addFinding(context, draft, { photoCount: 1 });
  await saveFindingDraftFields(context, {
    target: createFindingTarget(context, draft),
    fields: FINDING_FIELDS,
  });
}

test('gives an item all that was entered on it before a restart', async () => {
  await fillFirstItem();
  const { database } = await restartSession(context);

  const { items } = await loadDraft(database, draft.inspectionId);

  expect(items[0]).toMatchObject({
    answer: { value: 'noncompliant' },
    commentDraft: 'Oil le',
    photos: [{ ownerType: 'answer' }],
    findings: [{ photos: [{ ownerType: 'finding' }] }],
    findingDrafts: [FINDING_FIELDS],
  });
});

test('gives an item nothing of another item', async () => {
  await fillFirstItem();

  const { items } = await loadDraft(context.database, draft.inspectionId);

  expect(items[1]).toMatchObject(UNEDITED_ITEM);
});

test('gives an item nothing of the same item in another draft', async () => {
  await fillFirstItem();
  const secondDraft = await startDraft(context, { items: draft.items, location: draft });

  const { items } = await loadDraft(context.database, secondDraft.inspectionId);

  expect(items[0]).toMatchObject(UNEDITED_ITEM);
});

test('lists a finding with no item under the inspection only', async () => {
  await addFinding(context, draft, { itemIndex: null });

  expect(await loadDraft(context.database, draft.inspectionId)).toMatchObject({
    findings: [{ itemId: null }],
    items: [{ findings: [] }, { findings: [] }],
  });
});

test('gives the section at which the draft was left', async () => {
  await setCurrentSectionIndex(context.database, draft.inspectionId, 1);

  const { inspection } = await loadDraft(context.database, draft.inspectionId);

  expect(inspection.currentSectionIndex).toBe(1);
});
