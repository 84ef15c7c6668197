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
  startDraft,
} from '../../test/scenarios.js';
import { insertPhotoRows, listRows, readStoredState } from '../../test/storedState.js';
import { deleteDraft } from './deleteDraft.js';
import { loadFindingForm, saveFindingDraftFields } from './findingDrafts.js';
import { loadDraft } from './loadDraft.js';
import { saveTextDraft } from './textFields.js';

const TOMBSTONE = { deletedAt: '2027-01-07T08:00:00.000Z', syncState: 'local' };

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
});

test('leaves a tombstone of the inspection', async () => {
  await deleteDraft(context, draft);

  expect(await listRows(context, 'inspections')).toMatchObject([TOMBSTONE]);
});

test('deletes the items, the answers and the typed text', async () => {
  await answerItems(context, draft);
  await saveTextDraft(context, { field: getTextField(draft), text: 'Oil le' });

  await deleteDraft(context, draft);

  expect(await readStoredState(context)).toMatchObject({
    inspectionItems: [],
    answers: [],
    textDrafts: [],
  });
});

test('deletes the photos of the answers, with their files', async () => {
  await addPhotos(context, getAnswerOwner(draft));

  await deleteDraft(context, draft);

  expect(await readStoredState(context)).toMatchObject({ photos: [TOMBSTONE], filePaths: [] });
});

test('deletes a photo whose file is not on this phone', async () => {
  await insertPhotoRows(context, draft, 1);

  await deleteDraft(context, draft);

  expect(await listRows(context, 'photos')).toMatchObject([TOMBSTONE]);
});

test('deletes a finding that was never saved, with its photo file', async () => {
  await addPhotos(context, createFindingTarget(context, draft));

  await deleteDraft(context, draft);

  expect(await readStoredState(context)).toMatchObject({ findingDrafts: [], filePaths: [] });
});

test('keeps a saved finding with its photo', async () => {
  await addFinding(context, draft, { photoCount: 1 });
  const { findings, photos, filePaths } = await readStoredState(context);

  await deleteDraft(context, draft);

  expect(await readStoredState(context)).toMatchObject({ findings, photos, filePaths });
});

test('keeps the unsaved text and photo of a saved finding', async () => {
  const target = await addFinding(context, draft);
  const fields = { ...FINDING_FIELDS, immediateAction: 'Moved the pall' };
  await saveFindingDraftFields(context, { target, fields });
  await addPhotos(context, target);

  await deleteDraft(context, draft);

  expect(await loadFindingForm(context.database, context.userId, target)).toMatchObject({
    fields,
    photos: [{ localUri: context.disk.listDocuments()[0] }],
  });
});

test('keeps another draft of the same items', async () => {
  const otherDraft = await startDraft(context, { items: draft.items, location: draft });
  await answerItems(context, otherDraft);
  await addPhotos(context, getAnswerOwner(otherDraft));
  await saveTextDraft(context, { field: getTextField(otherDraft), text: 'Oil le' });
  const expected = await loadDraft(context.database, otherDraft.inspectionId);

  await deleteDraft(context, draft);

  expect(await loadDraft(context.database, otherDraft.inspectionId)).toEqual(expected);
});
