import { signedContentSchema } from '@rondalog/domain/sync/signedContentSchema.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildRepresentativeSignature } from '../../test/builders.js';
import {
  addFinding,
  addPhotos,
  answerItems,
  createTestContext,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../test/scenarios.js';
import { listRows } from '../../test/storedState.js';
import { getSignedContent } from '../database/signedContents.js';
import { loadReview } from './completeInspection.js';
import { deleteDraft } from './deleteDraft.js';
import {
  removeRepresentative,
  saveRepresentativeFields,
  signAsRepresentative,
} from './representatives.js';

const { signedAt, ...SIGNATURE } = buildRepresentativeSignature();

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
  await answerItems(context, draft);
});

const reviewDraft = () => loadReview(context, { ...draft, language: 'en' });
const readSignedContent = () => getSignedContent(context.database, draft.inspectionId);

function typeFields(fields) {
  const input = { ...draft, fields: { signerName: '', role: '', ...fields } };
  return saveRepresentativeFields(context, input);
}

async function addSignature(overrides) {
  const { content } = await reviewDraft();
  await signAsRepresentative(context, { ...SIGNATURE, reviewedContent: content, ...overrides });
}

describe('the signed content', () => {
  test('has the representative’s signature, with the time at which it was given', async () => {
    const expected = { ...SIGNATURE, signedAt: context.clock.getTimestamp() };
    await addSignature();
    context.clock.advanceTime(60_000);

    await signDraft(context, draft);

    expect((await readSignedContent()).representativeSignature).toEqual(expected);
  });

  test('is valid for the server after a name was pasted with a control character', async () => {
    await addSignature({ signerName: ' Luis\u0003  Vega ' });

    await signDraft(context, draft);

    const { representativeSignature } = signedContentSchema.parse(await readSignedContent());
    expect(representativeSignature.signerName).toBe('Luis Vega');
  });

  test('has no representative if only spaces were typed', async () => {
    await typeFields({ signerName: '  ' });

    await signDraft(context, draft);

    expect((await readSignedContent()).representativeSignature).toBeNull();
  });

  test('has no representative after their removal', async () => {
    await addSignature();
    await removeRepresentative(context, draft);

    await signDraft(context, draft);

    expect((await readSignedContent()).representativeSignature).toBeNull();
  });
});

describe('completion is refused', () => {
  const expectedError = { code: 'representative_pending' };

  test.each([{ signerName: 'Luis' }, { role: 'Shift lead' }])('with only %o', async (fields) => {
    await typeFields(fields);

    await expect(signDraft(context, draft)).rejects.toMatchObject(expectedError);
  });

  test.each([
    ['an answer is changed', () => answerItems(context, draft, ['na'])],
    ['a photo is added', () => addPhotos(context, getAnswerOwner(draft))],
    ['a finding is added', () => addFinding(context, draft)],
    ['their name is changed', () => typeFields({ signerName: 'Eva Sol', role: 'Shift lead' })],
  ])('if %s after the representative signed', async (description, changeDraft) => {
    await addSignature();
    await changeDraft();

    await expect(signDraft(context, draft)).rejects.toMatchObject(expectedError);
  });
});

describe('signAsRepresentative refuses', () => {
  test('one dot', async () => {
    await expect(addSignature({ strokes: [[[5, 5]]] })).rejects.toMatchObject({
      code: 'signature_missing',
    });
  });

  test.each(['signerName', 'role'])('a %s of spaces', async (fieldName) => {
    await expect(addSignature({ [fieldName]: '  ' })).rejects.toThrow('validation.required');
  });

  test('content that has changed since it was shown', async () => {
    const { content } = await reviewDraft();
    await answerItems(context, draft, ['na']);

    await expect(addSignature({ reviewedContent: content })).rejects.toMatchObject({
      code: 'review_outdated',
    });
  });
});

test('a change of content clears the signature, and keeps the name and the role', async () => {
  await addSignature();

  await answerItems(context, draft, ['na']);

  expect((await reviewDraft()).representative).toEqual({
    signerName: 'Luis Vega',
    role: 'Shift lead',
    status: 'outdated',
    signature: null,
  });
});

test('deleting the draft deletes the representative’s signature', async () => {
  await addSignature();

  await deleteDraft(context, draft);

  expect(JSON.stringify(await listRows(context, 'settings'))).not.toContain('Luis Vega');
});
