import { MINUTE_MS } from '@rondalog/domain/units.js';
import { screen } from '@testing-library/react-native';

import { getBodyText } from '../../report/html.js';
import { addFinding, answerItems, signDraft } from '../../scenarios.js';
import {
  addActionPlan,
  getFindingStatus,
  launchActionPlan,
  pickCommittedDate,
  readPlan,
} from '../support/actionPlans.js';
import { enterText, pressButton } from '../support/actions.js';
import { shareReport } from '../support/files.js';
import { advanceTimers } from '../support/idle.js';
import { launchReport } from '../support/launch.js';
import { createPhoneWithDraft, launchApp, setAppState } from '../support/phone.js';
import { getButton } from '../support/queries.js';
import { getList } from '../support/scroll.js';

let phone;
let clock;

beforeEach(async () => {
  phone = await createPhoneWithDraft();
  clock = phone.services.clock;
});

async function launchWithPlanDueOn(dueDate) {
  await addActionPlan(phone.context, await addFinding(phone.context, phone.draft), { dueDate });
  await launchApp(phone);
}

describe('a plan that is due today', () => {
  test.each([
    [
      'America/Los_Angeles',
      '2027-01-07',
      '2027-01-07T23:30:00.000-08:00',
      '2027-01-08T00:00:00.000-08:00',
    ],
    [
      'Pacific/Auckland',
      '2027-01-07',
      '2027-01-07T00:30:00.000+13:00',
      '2027-01-08T00:00:00.000+13:00',
    ],
    // Santiago's clocks skip from 23:59 to 01:00 on this night.
    [
      'America/Santiago',
      '2027-09-04',
      '2027-09-04T23:59:00.000-04:00',
      '2027-09-05T01:00:00.000-03:00',
    ],
  ])('is overdue from the next local day in %s', async (timeZone, dueDate, now, nextDayStart) => {
    clock.setTime(now, timeZone);
    await launchWithPlanDueOn(dueDate);
    expect(getButton('Overdue action plans: 0')).toBeOnTheScreen();

    clock.setTime(nextDayStart);
    await advanceTimers(MINUTE_MS);

    expect(getButton('Overdue action plans: 1')).toBeOnTheScreen();
  });

  test('is marked as overdue in Findings when the app is resumed the next day', async () => {
    await launchWithPlanDueOn('2027-01-07');
    await pressButton('Findings');
    await setAppState('background');
    expect(screen.queryByText('1 day overdue')).not.toBeOnTheScreen();

    clock.setTime('2027-01-08T07:00:00.000+01:00');
    await setAppState('active');

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });
});

test.each([
  [
    'America/Los_Angeles',
    '2027-01-07T23:30:00.000-08:00',
    '7 Jan 2027',
    '2027-01-08T00:00:00.000-08:00',
  ],
  [
    'Pacific/Auckland',
    '2027-01-07T00:30:00.000+13:00',
    '7 Jan 2027',
    '2027-01-08T00:00:00.000+13:00',
  ],
  [
    'America/Santiago',
    '2027-09-05T01:00:00.000-03:00',
    '5 Sep 2027',
    '2027-09-06T00:00:00.000-03:00',
  ],
])(
  'today, picked in %s at %s, allows Start and is overdue the next day',
  async (timeZone, now, dateText, nextDayStart) => {
    clock.setTime(now, timeZone);
    await addFinding(phone.context, phone.draft);
    await launchActionPlan(phone);
    await enterText('Root cause', 'No bay');
    await enterText('Corrective action', 'Paint one');

    await pickCommittedDate();
    await pressButton('Start');

    expect(getFindingStatus()).toBe('In progress');
    expect(getButton(`Committed date: ${dateText}`)).toBeOnTheScreen();
    expect(await readPlan(phone)).toMatchObject({ dueDate: now.slice(0, 10) });
    await pressButton('Back');
    expect(screen.getByText('Due today')).toBeOnTheScreen();

    clock.setTime(nextDayStart);
    await advanceTimers(MINUTE_MS);

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  },
);

test('Home keeps its list, and so its position, when the date changes', async () => {
  await launchApp(phone);
  const list = getList();

  clock.setTime('2027-01-08T00:00:00.000+01:00');
  await advanceTimers(MINUTE_MS);

  expect(screen.getByText('Draft, started yesterday 09:00')).toBeOnTheScreen();
  expect(list).toBeOnTheScreen();
});

test.each([
  ['after the clocks change', '2027-03-29T10:00:00.000+02:00', 'Europe/Madrid'],
  ['in New York', '2027-01-08T10:00:00.000-05:00', 'America/New_York'],
])('a report regenerated %s keeps 09:20 and names Madrid', async (_name, now, timeZone) => {
  clock.setTime('2027-01-07T09:20:00.000+01:00', 'Europe/Madrid');
  await answerItems(phone.context, phone.draft);
  await signDraft(phone.context, phone.draft);
  await launchReport(phone);
  clock.setTime(now, timeZone);

  await pressButton('Regenerate');

  const reportText = getBodyText(await shareReport(phone));
  expect(reportText).toContain('Item 1 Compliant 2027-01-07 09:20');
  expect(reportText).toContain('Europe/Madrid (UTC+01:00)');
});
