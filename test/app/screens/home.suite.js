import { fireEvent, screen } from '@testing-library/react-native';

import { buildItems } from '../../builders.js';
import { replyWithHtml } from '../../fakes/httpAdapter.js';
import {
  addFinding,
  addPhotos,
  addSiteWithZone,
  answerItems,
  getAnswerOwner,
  signDraft,
  startDraft,
} from '../../scenarios.js';
import { listRows } from '../../storedState.js';
import { addActionPlan } from '../support/actionPlans.js';
import { goBackWithSystemControl, pressButton, pressButtonRepeatedly } from '../support/actions.js';
import { listPhotoFileUris } from '../support/files.js';
import { runUntilIdle } from '../support/idle.js';
import { createSignedInPhone, interceptRequests, launchApp } from '../support/phone.js';
import { getButton, getTitle, listTexts, queryButton } from '../support/queries.js';

let phone;
let context;

beforeEach(async () => {
  phone = await createSignedInPhone();
  context = phone.context;
});

test('points to New inspection once there is a site', async () => {
  await addSiteWithZone(context);

  await launchApp(phone);

  expect(screen.getByText('No inspections yet. Tap New inspection to begin.')).toBeOnTheScreen();
});

test('counts each unclosed finding as open, and an unresolved late one as overdue', async () => {
  const draft = await startDraft(context);
  await addFinding(context, draft);
  for (const status of ['in_progress', 'done', 'closed']) {
    const target = await addFinding(context, draft);
    await addActionPlan(context, target, { status, dueDate: '2027-01-06' });
  }

  await launchApp(phone);

  expect(getButton('Open findings: 3')).toBeOnTheScreen();
  expect(getButton('Overdue action plans: 1')).toBeOnTheScreen();
});

describe('a plan that is done', () => {
  async function launchWithDonePlan(role) {
    const userPhone = await createSignedInPhone({ role });
    const draft = await startDraft(userPhone.context);
    await addFinding(userPhone.context, draft, { description: 'Loose cable' });
    const target = await addFinding(userPhone.context, draft, { description: 'Oil leak' });
    await addActionPlan(userPhone.context, target, { status: 'done', dueDate: '2027-01-07' });
    await launchApp(userPhone);
  }

  test('is listed for a supervisor as ready to close', async () => {
    await launchWithDonePlan('supervisor');

    await pressButton('1 plan ready to close');

    expect(listTexts(/Oil leak|Loose cable/)).toEqual(['Oil leak']);
  });

  test('is not offered to an inspector', async () => {
    await launchWithDonePlan('inspector');

    expect(queryButton(/ready to close/)).toBeNull();
  });
});

test('lists the five latest completed inspections, newest first', async () => {
  const location = await addSiteWithZone(context);
  for (const hour of [10, 11, 12, 13, 14, 15]) {
    context.clock.setTime(`2027-01-07T${hour}:00:00.000+01:00`);
    const draft = await startDraft(context, { location });
    await answerItems(context, draft);
    await signDraft(context, draft);
  }

  await launchApp(phone);

  const expectedTexts = [15, 14, 13, 12, 11].map((hour) => `Signed today ${hour}:00 · no findings`);
  expect(listTexts(/^Signed /)).toEqual(expectedTexts);
});

test.each([
  [['compliant', 'noncompliant', 'na'], '50%, 3 of 4 answered'],
  [['na'], 'No score, 1 of 4 answered'],
])('shows the score of the answers %j as "%s"', async (values, expectedLabel) => {
  const draft = await startDraft(context, { items: buildItems([4], { required: false }) });
  await answerItems(context, draft, values);
  await signDraft(context, draft);

  await launchApp(phone);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('removes the notice of a failed sync when Retry succeeds', async () => {
  const httpAdapter = interceptRequests(phone, '/sync', replyWithHtml(503));
  await launchApp(phone);
  httpAdapter.mockRestore();

  await pressButton('Retry');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('opens one runner for a double tap on Continue', async () => {
  await startDraft(context);
  await launchApp(phone);

  await pressButtonRepeatedly('Continue');
  await pressButton('Back');

  expect(getTitle()).toBe('Home');
});

test('does not let the second half of a double tap confirm Delete draft', async () => {
  function tapAtSamePoint(name) {
    const button = getButton(name);
    const nativeEvent = { pageX: 300, pageY: 400, timestamp: performance.now() };
    return runUntilIdle(() => fireEvent.press(button, { nativeEvent }));
  }
  await startDraft(context);
  await launchApp(phone);

  await tapAtSamePoint('Delete draft');
  await tapAtSamePoint('Delete');

  expect(getTitle()).toBe('Delete draft?');
});

describe('Delete draft', () => {
  beforeEach(async () => {
    const draft = await startDraft(context);
    await answerItems(context, draft);
    await addPhotos(context, getAnswerOwner(draft));
    await addFinding(context, draft);
    await launchApp(phone);
    await pressButton('Delete draft');
  });

  test('removes the draft with its answers and photos', async () => {
    await pressButton('Delete');

    expect(queryButton('Continue')).not.toBeOnTheScreen();
    expect(await listRows(context, 'answers')).toEqual([]);
    expect(listPhotoFileUris(phone)).toEqual([]);
  });

  test('keeps the draft’s finding, as its confirmation says', async () => {
    expect(screen.getByText(/Its saved finding stays in Findings\.$/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getButton('Open findings: 1')).toBeOnTheScreen();
  });

  test('is cancelled by the system’s Back', async () => {
    await goBackWithSystemControl();

    expect(getButton('Continue')).toBeOnTheScreen();
  });
});
