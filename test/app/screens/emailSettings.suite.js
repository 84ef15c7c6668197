import { screen } from '@testing-library/react-native';

import { fetchPreferences } from '../../../mobile/api/preferences.js';
import { failWithNetworkError } from '../../fakes/httpAdapter.js';
import { openDrawerScreen, pressButton, pressControl } from '../support/actions.js';
import {
  createSignedInPhone,
  interceptRequests,
  launchApp,
  setConnected,
} from '../support/phone.js';
import { getAlert, listLabels } from '../support/queries.js';

async function launchPhone(role) {
  const phone = await createSignedInPhone({ role });
  await launchApp(phone);
  return phone;
}

function getDigestSwitch() {
  return screen.getByRole('switch', { name: 'Daily summary' });
}

function failRequests(phone) {
  return interceptRequests(phone, '/me/preferences', failWithNetworkError);
}

test('an inspector has no switch for critical findings', async () => {
  await launchPhone('inspector');

  await openDrawerScreen('Account');

  expect(listLabels('switch')).toEqual(['Plans assigned to me', 'Daily summary']);
});

test('Retry loads the switches after a failure', async () => {
  const spy = failRequests(await launchPhone('inspector'));
  await openDrawerScreen('Account');
  spy.mockRestore();

  await pressButton('Retry');

  expect(getDigestSwitch()).toBeChecked();
});

describe('on the Account screen of a supervisor', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone('supervisor');
    await openDrawerScreen('Account');
  });

  test.each([
    ['Critical findings', 'criticalFindingEmail'],
    ['Plans assigned to me', 'assignmentEmail'],
    ['Daily summary', 'digestEmail'],
  ])('%s switches %s off', async (label, preferenceName) => {
    await pressControl('switch', label);

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(label);
    expect(await fetchPreferences(phone.context)).toMatchObject({ [preferenceName]: false });
  });

  test('a change that fails is undone, with a message', async () => {
    failRequests(phone);

    await pressControl('switch', 'Daily summary');

    expect(getDigestSwitch()).toBeChecked();
    expect(getAlert(/^The server cannot be reached/)).toBeOnTheScreen();
  });

  test('the switches are disabled offline, with the reason', async () => {
    await setConnected(phone, false);

    expect(getDigestSwitch()).toBeDisabled();
    expect(screen.getByText(/Changing your emails needs a network/)).toBeOnTheScreen();
  });
});
