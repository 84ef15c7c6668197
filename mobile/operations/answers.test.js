import { EMPTY_ANSWER, getAnswerId } from '@rondalog/domain/answers.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems } from '../../test/builders.js';
import { createTestContext, getTextField, startDraft } from '../../test/scenarios.js';
import { listRows, readStoredState } from '../../test/storedState.js';
import { markUnansweredNotApplicable, setAnswerValue } from './answers.js';
import { loadDraft } from './loadDraft.js';
import { commitText } from './textFields.js';

const FIRST_TIMESTAMP = '2027-01-07T09:14:00.000+01:00';
const SECOND_TIMESTAMP = '2027-01-07T09:20:00.000+01:00';

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context, { items: buildItems([3, 1]) });
  context.clock.setTime(FIRST_TIMESTAMP);
});

function answerFirstItem(value) {
  return setAnswerValue(context, {
    inspectionId: draft.inspectionId,
    itemId: draft.items[0].id,
    value,
  });
}

async function loadAnswers() {
  const { items } = await loadDraft(context.database, draft.inspectionId);
  return items.map((item) => item.answer);
}

describe('setAnswerValue', () => {
  test('creates an unsent answer with a deterministic id and the text of its item', async () => {
    await answerFirstItem('compliant');

    expect(await listRows(context, 'answers')).toMatchObject([
      {
        id: getAnswerId(draft.inspectionId, draft.items[0].id),
        itemTextSnapshot: 'Item 1',
        value: 'compliant',
        answeredAt: FIRST_TIMESTAMP,
        syncState: 'local',
      },
    ]);
  });

  test('returns the answer with its comment', async () => {
    await commitText(context, { field: getTextField(draft), text: 'Checked twice' });

    expect(await answerFirstItem('na')).toMatchObject({ value: 'na', comment: 'Checked twice' });
  });

  test('stamps a changed value with the time of the change', async () => {
    await answerFirstItem('compliant');
    context.clock.setTime(SECOND_TIMESTAMP);

    await answerFirstItem('na');

    expect((await loadAnswers())[0]).toMatchObject({ value: 'na', answeredAt: SECOND_TIMESTAMP });
  });

  test('writes nothing at a second tap on the chosen value', async () => {
    await answerFirstItem('compliant');
    const previousState = await readStoredState(context);
    context.clock.setTime(SECOND_TIMESTAMP);

    await answerFirstItem('compliant');

    expect(await readStoredState(context)).toEqual(previousState);
  });

  test('clears the value and answeredAt', async () => {
    await answerFirstItem('compliant');

    await answerFirstItem(null);

    expect((await loadAnswers())[0]).toMatchObject(EMPTY_ANSWER);
  });

  test('keeps the last of several concurrent taps', async () => {
    await Promise.all(['compliant', 'noncompliant', 'na'].map(answerFirstItem));

    expect(await listRows(context, 'answers')).toMatchObject([{ value: 'na' }]);
  });

  test('stamps the time of the tap, not that of the queued write', async () => {
    const result = answerFirstItem('compliant');
    context.clock.setTime(SECOND_TIMESTAMP);

    expect((await result).answeredAt).toBe(FIRST_TIMESTAMP);
  });

  test('refuses an unknown value', async () => {
    await expect(answerFirstItem('maybe')).rejects.toThrow('CHECK constraint failed');
  });
});

describe('markUnansweredNotApplicable', () => {
  function markFirstSection() {
    return markUnansweredNotApplicable(context, { ...draft, sectionName: 'Section A' });
  }

  test('answers the unanswered items of one section only', async () => {
    await markFirstSection();

    expect((await loadAnswers()).map((answer) => answer.value)).toEqual(['na', 'na', 'na', null]);
  });

  test('stamps the new answers and leaves an earlier one as it is', async () => {
    await answerFirstItem('noncompliant');
    context.clock.setTime(SECOND_TIMESTAMP);

    await markFirstSection();

    expect((await loadAnswers()).slice(0, 2)).toMatchObject([
      { value: 'noncompliant', answeredAt: FIRST_TIMESTAMP },
      { value: 'na', answeredAt: SECOND_TIMESTAMP },
    ]);
  });

  test('keeps the comment of an unanswered item', async () => {
    await commitText(context, { field: getTextField(draft), text: 'Boiler removed' });

    await markFirstSection();

    expect((await loadAnswers())[0]).toMatchObject({ value: 'na', comment: 'Boiler removed' });
  });
});
