import { screen } from '@testing-library/react-native';

import { setLastSeenOpenAt } from '../../../mobile/database/earlierFindings.js';
import { deleteDraft } from '../../../mobile/operations/deleteDraft.js';
import { deleteFindings } from '../../../mobile/operations/findings.js';
import { buildItems } from '../../builders.js';
import { closeFinding, linkFinding, startNextDraft } from '../../earlierFindings.js';
import { addFinding, signDraft, startDraft } from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { answerItem, openDrawerScreen, pickOption, pressButton } from '../support/actions.js';
import { launchReview, launchRunner } from '../support/launch.js';
import { createSignedInPhone, launchApp } from '../support/phone.js';
import { getButton, getItemCard, getTitle, listTexts } from '../support/queries.js';

let phone;
let context;
let target;
let otherTarget;
let draft;

beforeEach(async () => {
  phone = await createSignedInPhone({ role: 'supervisor' });
  context = phone.context;
  context.clock.setTime('2026-12-26T09:00:00.000+01:00');
  const firstDraft = await startDraft(context, { items: buildItems([1]) });
  target = await addFinding(context, firstDraft, { description: 'Oil leak' });
  otherTarget = await addFinding(context, firstDraft, { description: 'Loose cable' });
  await deleteDraft(context, firstDraft);
  context.clock.setTime('2027-01-07T09:00:00.000+01:00');
  draft = await startNextDraft(context, firstDraft);
});

test('an item shows the severity, status and age of each earlier finding', async () => {
  await launchRunner(phone);

  expect(listTexts(/Medium|days old/, getItemCard(1))).toEqual([
    'Medium',
    'Open · 12 days old',
    'Medium',
    'Open · 12 days old',
  ]);
});

describe('an item with seven earlier findings', () => {
  beforeEach(async () => {
    const earlierDraft = await startNextDraft(context, draft);
    for (const number of [3, 4, 5, 6, 7]) {
      context.clock.advanceTime(1000);
      await addFinding(context, earlierDraft, { description: `Hazard ${number}` });
    }
    await deleteDraft(context, earlierDraft);
    await launchRunner(phone);
  });

  test('shows the first five', () => {
    expect(listTexts(/^(Oil leak|Loose cable|Hazard \d)$/)).toHaveLength(5);
  });

  test('also shows the seventh once it is linked', async () => {
    await answerItem(1, 'Non-compliant');
    await pressButton('Show more');

    await pressButton('Still open: Hazard 7');

    expect(listTexts(/^Hazard [5-7]$/)).toEqual(['Hazard 5', 'Hazard 7']);
  });
});

test('Review does not warn of a missing finding for a linked item', async () => {
  await launchRunner(phone);
  await answerItem(1, 'Non-compliant');
  await pressButton('Still open: Loose cable');

  await pressButton('Review & Sign');

  expect(screen.getByText('Still open from earlier inspections')).toBeOnTheScreen();
  expect(listTexts(/with no finding/)).toEqual([]);
});

test('an earlier finding opens its plan', async () => {
  await launchRunner(phone);

  await pressButton('Oil leak', getItemCard(1));

  expect(getButton('Edit finding')).toBeOnTheScreen();
});

test('Non-compliant offers each earlier finding, and links the chosen one', async () => {
  await launchRunner(phone);

  await answerItem(1, 'Non-compliant');
  await pressButton('Still open: Loose cable');

  expect(getItemCard(1).getByText('Still open since 26 Dec 2026')).toBeOnTheScreen();
  expect(await listRows(context, 'answers')).toMatchObject([
    { stillOpenFindingId: otherTarget.findingId },
  ]);
});

test('Non-compliant offers a new finding', async () => {
  await launchRunner(phone);

  await answerItem(1, 'Non-compliant');
  await pressButton('New finding');

  expect(getTitle()).toBe('Record finding');
});

test('Undo offers the linked finding again', async () => {
  await linkFinding(context, draft, target);
  await launchRunner(phone);

  await pressButton('Undo “Still open”');

  expect(getButton('Still open: Oil leak')).toBeOnTheScreen();
});

test('Review shows the linked finding with its date', async () => {
  await linkFinding(context, draft, target);

  await launchReview(phone);

  expect(listTexts(/Still open|Oil leak/)).toEqual([
    'Still open from earlier inspections',
    'Oil leak',
    'Still open since 26 Dec 2026',
  ]);
});

test('Review leads from an outdated link to a new finding', async () => {
  await linkFinding(context, draft, target);
  await deleteFindings(context, { findingIds: [target.findingId] });
  await launchReview(phone);

  await pressButton(/no longer open/);
  await pressButton('New finding');

  expect(getTitle()).toBe('Record finding');
  expect(await listRows(context, 'answers')).toMatchObject([{ stillOpenFindingId: null }]);
});

test('the tracker shows when a finding was last seen still open', async () => {
  await linkFinding(context, draft, target);
  await signDraft(context, draft);
  await launchApp(phone);

  await openDrawerScreen('Findings');

  expect(screen.getByText('Last seen still open on 7 Jan 2027')).toBeOnTheScreen();
});

test('the tracker omits that date once the finding is closed', async () => {
  await linkFinding(context, draft, target);
  await signDraft(context, draft);
  await closeFinding(context, target);
  await launchApp(phone);
  await openDrawerScreen('Findings');

  await pickOption('Status', 'Closed');

  expect(listTexts(/Oil leak|Last seen/)).toEqual(['Oil leak']);
});

test('the tracker marks a repeat, whose plan leads to the closed finding', async () => {
  await closeFinding(context, target);
  await addFinding(context, draft, { description: 'Oil on the floor' });
  await launchApp(phone);
  await openDrawerScreen('Findings');

  await pressButton(/Repeat/);
  await pressButton('Repeat of a finding closed on 7 Jan 2027');

  expect(screen.getByText('Oil leak')).toBeOnTheScreen();
});

test('a finding that was seen open after its close is recorded again from Home, as a repeat', async () => {
  await closeFinding(context, target);
  context.clock.advanceTime(60_000);
  const lastSeenOpenAt = context.clock.getTimestamp();
  // The fake API would otherwise correct a time that is ahead of its own clock.
  jest.setSystemTime(Date.parse(lastSeenOpenAt));
  await context.database.transact((transaction) =>
    setLastSeenOpenAt(transaction, { id: target.findingId, lastSeenOpenAt }),
  );
  await launchApp(phone);

  await pressButton(/Oil leak/);
  await pressButton('Record again');

  expect(getButton('Repeat of a finding closed on 7 Jan 2027')).toBeOnTheScreen();
});
