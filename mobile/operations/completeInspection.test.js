import { createHash } from 'node:crypto';

import { beforeEach, describe, expect, test, vi } from 'vitest';

import { buildItems, SIGNATURE_STROKES } from '../../test/builders.js';
import {
  addFinding,
  addPhotos,
  addTemplate,
  answerItems,
  createFindingTarget,
  createTestContext,
  FINDING_FIELDS,
  getAnswerOwner,
  getTextField,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { getInspection } from '../database/inspections.js';
import { getSignedContent } from '../database/signedContents.js';
import { completeInspection, loadReview } from './completeInspection.js';
import { saveFindingDraftFields } from './findingDrafts.js';
import { saveFinding } from './findings.js';
import { renameLocation } from './locations.js';
import { saveTextDraft } from './textFields.js';

const SIGNATURE = { signerName: 'Ana Ruiz', strokes: SIGNATURE_STROKES };

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context, { items: buildItems([4], { photoRequired: true }) });
  await answerItems(context, draft);
});

const reviewDraft = () => loadReview(context, { ...draft, language: 'en' });
const readInspection = () => getInspection(context.database, draft.inspectionId);
const readSignedContent = () => getSignedContent(context.database, draft.inspectionId);

function typeText(fieldName, text) {
  return saveTextDraft(context, { field: getTextField(draft, fieldName), text });
}

async function typeFinding() {
  const target = createFindingTarget(context, draft);
  await saveFindingDraftFields(context, { target, fields: FINDING_FIELDS });
  return target;
}

function renameSite() {
  return renameLocation(context, { entityType: 'sites', id: draft.siteId, name: 'Plant South' });
}

describe('loadReview', () => {
  test('includes text whose field was never left', async () => {
    await typeText('comment', 'Oil leak');
    await typeText('remarks', 'Night shift');

    const { content } = await reviewDraft();

    expect([content.items[0].answer.comment, content.remarks]).toEqual(['Oil leak', 'Night shift']);
  });

  test.each([
    ['unanswered', () => answerItems(context, draft, [null])],
    ['photoMissing', () => answerItems(context, draft, ['noncompliant'])],
    ['textTooLong', () => typeText('comment', 'a'.repeat(501))],
    ['findingUnsaved', typeFinding],
  ])('lists the blocker %s with its item', async (reason, addBlocker) => {
    await addBlocker();

    expect((await reviewDraft()).blockers).toMatchObject([
      { reason, item: { id: draft.items[0].id } },
    ]);
  });

  test('names the field of remarks that are too long', async () => {
    await typeText('remarks', 'a'.repeat(2001));

    expect((await reviewDraft()).blockers).toEqual([
      { reason: 'textTooLong', item: null, fieldName: 'remarks' },
    ]);
  });

  test('names the unsaved finding', async () => {
    const { findingId } = await typeFinding();

    expect((await reviewDraft()).blockers).toMatchObject([{ findingId }]);
  });
});

describe('completeInspection', () => {
  test('stores exactly the reviewed content, with the signature', async () => {
    await typeText('comment', 'gap < 5 mm\n& "loose" 🔥');
    await addPhotos(context, getAnswerOwner(draft));
    await addFinding(context, draft, { description: '=SUM(A1)', photoCount: 1 });
    const { content } = await reviewDraft();
    const completedAt = '2027-01-07T09:41:00.000-05:00';
    context.clock.setTime(completedAt, 'America/New_York');

    await completeInspection(context, { reviewedContent: content, ...SIGNATURE });

    expect(await readSignedContent()).toEqual({
      ...content,
      completedAt,
      timeZone: 'America/New_York',
      representativeSignature: null,
      signature: SIGNATURE,
    });
  });

  test('stores the SHA-256 of the stored bytes as contentHash', async () => {
    await signDraft(context, draft, { signerName: 'Łucja Núñez 🔥' });

    const [{ signedContent }] = await listRows(context, 'signedContents');
    expect((await readInspection()).contentHash).toBe(
      createHash('sha256').update(signedContent).digest('hex'),
    );
  });

  test('summarizes the completion in the inspection record', async () => {
    await answerItems(context, draft, ['noncompliant', 'na']);
    await addPhotos(context, getAnswerOwner(draft));

    await signDraft(context, draft, { signerName: ' Ana  Ruiz ' });

    expect(await readInspection()).toMatchObject({
      status: 'completed',
      completedAt: context.clock.getTimestamp(),
      signerName: 'Ana Ruiz',
      compliantCount: 2,
      noncompliantCount: 1,
      notApplicableCount: 1,
      noncompliantItemIds: [draft.items[0].id],
    });
  });

  test('deletes the rows that the signed content replaces', async () => {
    await signDraft(context, draft);

    expect(await readStoredState(context)).toMatchObject({ answers: [], inspectionItems: [] });
  });

  test('keeps the pad image when the document directory moves', async () => {
    await signDraft(context, draft);

    context.disk.simulateSystemUpdate();

    expect(context.disk.listDocuments()).toEqual([(await readInspection()).signaturePath]);
  });

  test('stores every stroke if the image capture fails', async () => {
    vi.spyOn(context, 'captureView').mockRejectedValue(new Error('View is detached'));

    await signDraft(context, draft);

    expect((await readSignedContent()).signature.strokes).toEqual(SIGNATURE_STROKES);
  });

  test('stores one completion and one pad image after two concurrent calls', async () => {
    const input = { reviewedContent: (await reviewDraft()).content, ...SIGNATURE };

    await Promise.allSettled([
      completeInspection(context, input),
      completeInspection(context, input),
    ]);

    expect(await readStoredState(context)).toMatchObject({
      signedContents: [{ inspectionId: draft.inspectionId }],
      filePaths: [(await readInspection()).signaturePath],
    });
  });

  test.each([
    ['no strokes', []],
    ['one dot', [[[10, 10]]]],
  ])('refuses a signature of %s', async (_, strokes) => {
    await expect(signDraft(context, draft, { strokes })).rejects.toMatchObject({
      code: 'signature_missing',
    });
  });

  test.each([
    ['spaces', '   ', 'validation.required'],
    ['81 characters', 'a'.repeat(81), 'validation.tooLong'],
  ])('refuses a signerName of %s', async (_, signerName, expected) => {
    await expect(signDraft(context, draft, { signerName })).rejects.toThrow(expected);
  });

  test('refuses a draft that has a blocker', async () => {
    await answerItems(context, draft, [null]);

    await expect(signDraft(context, draft)).rejects.toMatchObject({ code: 'review_outdated' });
  });

  test.each([
    ['an answer is changed', () => answerItems(context, draft, ['na'])],
    ['a comment is typed', () => typeText('comment', 'Oil leak')],
    ['a photo is attached', () => addPhotos(context, getAnswerOwner(draft))],
    ['a finding is typed', typeFinding],
    ['a finding is saved', () => addFinding(context, draft)],
    ['the site is renamed', renameSite],
  ])('signs nothing if %s after the review', async (_, changeDraft) => {
    const { content } = await reviewDraft();
    await changeDraft();
    const previousState = await readStoredState(context);

    const result = completeInspection(context, { reviewedContent: content, ...SIGNATURE });

    await expect(result).rejects.toMatchObject({ code: 'review_outdated' });
    expect(await readStoredState(context)).toEqual(previousState);
  });
});

describe('the signed content', () => {
  test.each([
    ['the site is renamed', renameSite],
    [
      'the template is edited',
      () => addTemplate(context, { id: draft.template.id, name: 'Renamed', version: 2 }),
    ],
    [
      'its finding is edited',
      (target) => saveFinding(context, { target, fields: { ...FINDING_FIELDS, severity: 'low' } }),
    ],
  ])('does not change when %s', async (_, applyChange) => {
    const target = await addFinding(context, draft);
    await signDraft(context, draft);
    const expected = await readSignedContent();

    await applyChange(target);

    expect(await readSignedContent()).toEqual(expected);
  });
});
