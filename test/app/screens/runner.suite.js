import { screen } from '@testing-library/react-native';

import { buildItem, buildItems } from '../../builders.js';
import { addFinding, answerItems } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { answerItem, chooseOption, enterText, pressButton } from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { launchRunner } from '../support/launch.js';
import { createPhoneWithDraft, suspendDatabase } from '../support/phone.js';
import {
  getAnswer,
  getButton,
  getItemCard,
  getTitle,
  listLabels,
  listTexts,
  queryButton,
} from '../support/queries.js';

const LATER_TIME = '2027-01-07T09:30:00.000+01:00';

let phone;
let context;

beforeEach(async () => {
  phone = await createPhoneWithDraft({ items: buildItems([2, 1]) });
  context = phone.context;
});

test('shows an item’s guidance and requirements', async () => {
  const item = buildItem({ guidance: 'Open each door.', required: false, photoRequired: true });

  await launchRunner(await createPhoneWithDraft({ items: [item] }));

  expect(getItemCard(1).getByText('Open each door.')).toBeOnTheScreen();
  expect(getItemCard(1).getByText('Optional · photo if non-compliant')).toBeOnTheScreen();
});

describe('sections', () => {
  test('show one at a time, with Next section and Previous between them', async () => {
    await launchRunner(phone);

    await pressButton('Next section');
    expect(listTexts(/^Item \d$/)).toEqual(['Item 3']);

    await pressButton('Previous');
    expect(listTexts(/^Item \d$/)).toEqual(['Item 1', 'Item 2']);
  });

  test('are listed with their progress, and open from the list', async () => {
    await answerItems(context, phone.draft, ['compliant']);
    await launchRunner(phone);

    await pressButton('Section 1 of 2 · Section A');
    expect(listLabels('radio')).toEqual([
      'Section A, 1 of 2 answered',
      'Section B, 0 of 1 answered',
    ]);

    await chooseOption('Section B');
    expect(listTexts(/^Item \d$/)).toEqual(['Item 3']);
  });
});

describe('an answer', () => {
  beforeEach(async () => {
    await answerItems(context, phone.draft, ['compliant']);
    context.clock.setTime(LATER_TIME);
    await launchRunner(phone);
  });

  test('keeps its value and time at a second tap', async () => {
    await answerItem(1, 'Compliant');

    expect(getAnswer(1)).toBe('Compliant');
    expect(getButton('Clear answer from 09:00')).toBeOnTheScreen();
  });

  test('loses its value and time with Clear', async () => {
    await pressButton('Clear answer from 09:00');

    expect(screen.getByText('0/3')).toBeOnTheScreen();
    expect(await listRows(context, 'answers')).toMatchObject([{ value: null, answeredAt: null }]);
  });

  test('ends at the last of several taps that are faster than the database', async () => {
    const resumeDatabase = suspendDatabase();
    await answerItem(1, 'Non-compliant');
    await answerItem(2, 'Compliant');
    await answerItem(1, 'N/A');

    await runUntilIdle(resumeDatabase);

    expect([getAnswer(1), getAnswer(2)]).toEqual(['N/A', 'Compliant']);
    expect(getTitle()).toBe('Boiler Room');
  });

  test('is counted on Home even if Back is pressed before it is saved', async () => {
    const resumeDatabase = suspendDatabase();
    await answerItem(2, 'Compliant');
    await pressButton('Back');

    await runUntilIdle(resumeDatabase);

    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });
});

describe('Mark the rest N/A', () => {
  beforeEach(async () => {
    await answerItems(context, phone.draft, ['compliant']);
    await launchRunner(phone);
    await pressButton('Mark the rest N/A');
  });

  test('asks first, and can be cancelled', async () => {
    expect(
      screen.getByText('1 unanswered item in “Section A” will be marked N/A.'),
    ).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(getAnswer(2)).toBeNull();
  });

  test('answers only the unanswered items of this section', async () => {
    await pressButton('Mark N/A');

    expect([getAnswer(1), getAnswer(2)]).toEqual(['Compliant', 'N/A']);
    expect(screen.getByText('2/3')).toBeOnTheScreen();
    expect(queryButton('Mark the rest N/A')).not.toBeOnTheScreen();
  });
});

describe('Non-compliant', () => {
  test('stays chosen if no finding is recorded', async () => {
    await launchRunner(phone);

    await answerItem(1, 'Non-compliant');
    await pressButton('Not now');

    expect(getAnswer(1)).toBe('Non-compliant');
  });

  test('asks about a finding also when it is saved by Retry', async () => {
    await launchRunner(phone);
    context.disk.isFull = true;
    await answerItem(1, 'Non-compliant');
    context.disk.isFull = false;

    await pressButton('Retry');

    expect(getTitle()).toBe('Record finding?');
  });

  test('does not ask for a second finding', async () => {
    await addFinding(context, phone.draft);
    await launchRunner(phone);

    await answerItem(1, 'Non-compliant');

    expect(getTitle()).toBe('Boiler Room');
  });
});

describe('changing a Non-compliant answer that has a finding', () => {
  beforeEach(async () => {
    await answerItems(context, phone.draft, ['noncompliant']);
    await addFinding(context, phone.draft, { description: 'Guard missing' });
    await launchRunner(phone);
    await answerItem(1, 'Compliant');
  });

  test('can keep the finding', async () => {
    await pressButton('Keep finding');

    expect(getButton('Guard missing')).toBeOnTheScreen();
  });

  test('can delete the finding', async () => {
    await pressButton('Delete finding');

    expect(queryButton('Guard missing')).not.toBeOnTheScreen();
    expect(getAnswer(1)).toBe('Compliant');
  });
});

test('records a finding that belongs to no item', async () => {
  await launchRunner(phone);

  await pressButton('Record other finding');
  await enterText('Description', 'Wasp nest');
  await chooseOption('Medium');
  await pressButton('Save finding');

  expect(getButton('Wasp nest')).toBeOnTheScreen();
  expect(await listRows(context, 'findings')).toMatchObject([{ itemId: null, answerId: null }]);
});
