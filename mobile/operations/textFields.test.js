import { beforeEach, describe, expect, test } from 'vitest';

import {
  answerItems,
  createTestContext,
  getTextField,
  restartSession,
  startDraft,
} from '../../test/scenarios.js';
import { loadDraft } from './loadDraft.js';
import { commitText, commitTextDrafts, saveTextDraft } from './textFields.js';

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
});

async function readField({ fieldName }) {
  const { inspection, items, textDrafts } = await loadDraft(context.database, draft.inspectionId);
  return {
    committedText: fieldName === 'comment' ? items[0].answer.comment : inspection[fieldName],
    draftTexts: textDrafts.map((textDraft) => textDraft.text),
  };
}

describe.each([
  ['comment', 500],
  ['equipmentId', 80],
  ['remarks', 2000],
])('the field %s', (fieldName, maxLength) => {
  let field;

  beforeEach(() => {
    field = getTextField(draft, fieldName);
  });

  test(`commits ${maxLength} characters, of which the last is an emoji`, async () => {
    const text = `${'gap < 5 mm & "loose"'.padEnd(maxLength - 1, '.')}🔥`;

    await commitText(context, { field, text });

    expect(await readField(field)).toEqual({ committedText: text, draftTexts: [] });
  });

  test(`keeps ${maxLength + 1} characters whole as a draft`, async () => {
    const text = 'a'.repeat(maxLength + 1);
    await commitText(context, { field, text: 'Earlier' });

    await commitText(context, { field, text });

    expect(await readField(field)).toEqual({ committedText: 'Earlier', draftTexts: [text] });
  });

  test('commits the text that was being typed when the process was killed', async () => {
    await saveTextDraft(context, { field, text: 'Half typ' });

    await commitTextDrafts(await restartSession(context));

    expect(await readField(field)).toEqual({ committedText: 'Half typ', draftTexts: [] });
  });
});

describe('a comment', () => {
  let field;

  beforeEach(() => {
    field = getTextField(draft);
  });

  test('keeps the last of several concurrent keystrokes, with its trailing space', async () => {
    const keystrokes = ['O', 'Oi', 'Oil', 'Oil '];

    await Promise.all(keystrokes.map((text) => saveTextDraft(context, { field, text })));

    expect((await readField(field)).draftTexts).toEqual(['Oil ']);
  });

  test('keeps its line breaks', async () => {
    await commitText(context, { field, text: 'one\ntwo' });

    expect((await readField(field)).committedText).toBe('one\ntwo');
  });

  test('is stored without pasted control characters and lone surrogates', async () => {
    await commitText(context, { field, text: 'Oil\u0000 le\u0003ak\uD83D' });

    expect((await readField(field)).committedText).toBe('Oil leak');
  });

  test('can be erased', async () => {
    await commitText(context, { field, text: 'Oil leak' });

    await commitText(context, { field, text: '' });

    expect((await readField(field)).committedText).toBe('');
  });

  test('does not change the value or the time of its answer', async () => {
    const answeredAt = context.clock.getTimestamp();
    await answerItems(context, draft, ['noncompliant']);
    context.clock.setTime('2027-01-07T11:00:00.000+01:00');

    await commitText(context, { field, text: 'Oil leak' });

    const { items } = await loadDraft(context.database, draft.inspectionId);
    expect(items[0].answer).toMatchObject({ value: 'noncompliant', answeredAt });
  });

  test('keeps its draft when another comment is committed', async () => {
    await saveTextDraft(context, { field, text: 'Oil le' });

    await commitText(context, { field: { ...field, itemId: draft.items[1].id }, text: 'Rust' });

    expect((await readField(field)).draftTexts).toEqual(['Oil le']);
  });

  test('stays a whole draft after commitTextDrafts if it is too long', async () => {
    const text = 'a'.repeat(501);
    await saveTextDraft(context, { field, text });

    await commitTextDrafts(context);

    expect(await readField(field)).toEqual({ committedText: '', draftTexts: [text] });
  });

  test('is committed once it has been shortened', async () => {
    await commitText(context, { field, text: 'a'.repeat(501) });

    await commitText(context, { field, text: 'Oil leak' });

    expect(await readField(field)).toEqual({ committedText: 'Oil leak', draftTexts: [] });
  });
});
