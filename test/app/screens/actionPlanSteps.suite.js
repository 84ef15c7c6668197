import { screen } from '@testing-library/react-native';

import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import {
  createPhoneWithFinding,
  getFindingStatus,
  launchActionPlan,
  launchNewActionPlan,
  pickCommittedDate,
  readPlan,
} from '../support/actionPlans.js';
import {
  enterText,
  goBackWithSystemControl,
  openPicker,
  pressButton,
  pressButtonRepeatedly,
} from '../support/actions.js';
import {
  getAlert,
  getButton,
  getFieldErrors,
  getTextInput,
  listLabels,
} from '../support/queries.js';

function expectBlocked(buttonName, reason) {
  expect(getButton(buttonName)).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
}

async function launchOverduePlan(transitions) {
  const phone = await createPhoneWithFinding({ role: 'supervisor', transitions });
  await saveActionPlanFields(phone.context, { ...phone.target, fields: { dueDate: '2027-01-06' } });
  return launchActionPlan(phone);
}

describe('the committed date of a started plan', () => {
  test('is picked from today onwards', async () => {
    await launchOverduePlan(['start']);

    await openPicker('Committed date');

    expect(screen.UNSAFE_getByType('DatePicker').props).toMatchObject({
      initialDate: '2027-01-07',
      minimumDate: '2027-01-07',
    });
  });

  test('blocks Reopen once it has passed', async () => {
    await launchOverduePlan(['start', 'markDone']);

    expectBlocked('Reopen', 'To reopen, add a committed date of today or later.');
  });

  test('is not moved to a past date, and the field says why', async () => {
    const phone = await launchOverduePlan(['start']);

    await pickCommittedDate('2027-01-02');

    expect(getFieldErrors()).toEqual({ 'Committed date': 'Choose today or a later date.' });
    expect(await readPlan(phone)).toMatchObject({ dueDate: '2027-01-06' });
  });
});

describe('Start', () => {
  test('names everything that an empty plan lacks', async () => {
    await launchNewActionPlan();

    expectBlocked('Start', 'To start, add a root cause, a corrective action and a committed date.');
  });

  test('is blocked by a blank root cause', async () => {
    await launchNewActionPlan({ transitions: [] });

    await enterText('Root cause', '  ');

    expectBlocked('Start', 'To start, add a root cause.');
  });

  test('is blocked by a past date', async () => {
    await launchOverduePlan([]);

    expectBlocked('Start', 'To start, add a committed date of today or later.');
    expect(getFieldErrors()).toEqual({ 'Committed date': 'This date has passed.' });
  });

  test('uses the text of fields that were not left', async () => {
    const phone = await launchNewActionPlan();
    await pickCommittedDate();
    await enterText('Root cause', 'No bay');
    await enterText('Corrective action', 'Paint one');

    await pressButton('Start');

    expect(getFindingStatus()).toBe('In progress');
    expect(await readPlan(phone)).toMatchObject({
      rootCause: 'No bay',
      correctiveAction: 'Paint one',
    });
  });

  test('takes one step for a double tap', async () => {
    await launchNewActionPlan({ transitions: [] });

    await pressButtonRepeatedly('Start');

    expect(getFindingStatus()).toBe('In progress');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('for a supervisor, on a done finding', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchNewActionPlan({ role: 'supervisor', transitions: ['start', 'markDone'] });
  });

  test('Close is blocked by empty closure notes', async () => {
    await enterText('Closure notes', '');

    expectBlocked('Close', 'To close, add closure notes.');
  });

  test('Close does nothing if its question is cancelled', async () => {
    await pressButton('Close');

    await pressButton('Cancel');

    expect(getFindingStatus()).toBe('Done');
  });

  test('Close leaves a read-only plan that names who closed it', async () => {
    await enterText('Closure notes', 'The exit is clear ');

    await pressButton('Close');
    await pressButton('Close finding');

    expect(getAlert(/./)).toHaveTextContent(
      new RegExp(`Closed today 09:00 by ${phone.user.displayName}`),
    );
    expect(screen.getByText('The exit is clear')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Closure notes')).not.toBeOnTheScreen();
    expect(listLabels('button')).toEqual(['Back', 'History', 'Inspection']);
  });

  test('Reopen needs a reason', async () => {
    await pressButton('Reopen');

    await pressButton('Reopen');

    expect(getFieldErrors()).toEqual({ Reason: 'Fill in this field.' });
  });

  test('Reopen keeps a reason that was left with Back', async () => {
    await pressButton('Reopen');
    await enterText('Reason', 'Still blocked');
    await goBackWithSystemControl();

    await pressButton('Reopen');

    expect(getTextInput('Reason')).toHaveDisplayValue('Still blocked');
  });

  test('Reopen returns to In progress, and History shows the reason', async () => {
    await pressButton('Reopen');
    await enterText('Reason', 'Still blocked');

    await pressButton('Reopen');

    expect(getFindingStatus()).toBe('In progress');
    await pressButton('History');
    expect(screen.getByText(/Still blocked/)).toBeOnTheScreen();
  });
});
