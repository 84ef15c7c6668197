import { screen } from '@testing-library/react-native';

import { failWithNetworkError } from '../../fakes/httpAdapter.js';
import {
  chooseOption,
  enterText,
  openDrawerScreen,
  pressButton,
  pressButtonRepeatedly,
} from '../support/actions.js';
import {
  addTeam,
  interceptRequests,
  killAndRelaunchApp,
  launchApp,
  setConnected,
} from '../support/phone.js';
import {
  getAlert,
  getButton,
  getFieldErrors,
  getOption,
  getTextInput,
  getTitle,
  listLabels,
} from '../support/queries.js';
import { resumeApp, updateUser } from '../support/sync.js';
import {
  addTeamMember,
  createSupervisorPhone,
  launchTeam,
  listMemberLabels,
} from '../support/team.js';

const OWN_LABEL = 'Ana Ruiz (you) · Supervisor · ana@example.com';
const SUBMIT_LABEL = 'Add and send email';

let phone;

beforeEach(async () => {
  phone = await createSupervisorPhone();
});

test('an inspector’s drawer has no Team', async () => {
  updateUser(phone, { role: 'inspector' });
  await launchApp(phone);

  await pressButton('Menu');

  expect(listLabels('menuitem')).toContain('Sites');
  expect(listLabels('menuitem')).not.toContain('Team');
});

test('a demotion replaces the open screen with an explanation and a way to Home', async () => {
  await launchTeam(phone);
  updateUser(phone, { role: 'inspector' });

  await resumeApp();
  expect(screen.getByText(/your role is now Inspector/)).toBeOnTheScreen();
  await pressButton('Go to Home');

  expect(getTitle()).toBe('Home');
});

test('lists the members offline, by name, with the deactivated last', async () => {
  addTeamMember(phone, { displayName: 'Zoe Lind', email: 'zoe@example.com' });
  addTeamMember(phone, { displayName: 'Abel Roca', email: 'abel@example.com', active: false });
  addTeamMember(phone, { displayName: 'Óscar Pino', email: 'oscar@example.com' });
  await launchApp(phone);
  await setConnected(phone, false);

  await openDrawerScreen('Team');

  expect(listMemberLabels()).toEqual([
    OWN_LABEL,
    'Óscar Pino · Inspector · oscar@example.com',
    'Zoe Lind · Inspector · zoe@example.com',
    'Abel Roca · Inspector · Deactivated · abel@example.com',
  ]);
});

test('searches a large team by address', async () => {
  for (let index = 0; index < 8; index += 1) {
    addTeamMember(phone, { email: `luis${index}@example.com` });
  }
  await launchTeam(phone);

  await enterText('Search members', 'LUIS7');

  expect(listMemberLabels()).toEqual(['Luis Vega · Inspector · luis7@example.com']);
});

test('disables Add member offline, with the reason', async () => {
  await launchTeam(phone);

  await setConnected(phone, false);

  expect(getButton('Add member')).toBeDisabled();
  expect(screen.getByText('You are offline. Team changes need a network.')).toBeOnTheScreen();
});

describe('adding a member', () => {
  async function fillForm({ name = 'Marta Gil', email = 'marta@example.com' } = {}) {
    await launchTeam(phone);
    await pressButton('Add member');
    await enterText('Name', name);
    await enterText('Email', email);
  }

  test('confirms the email, and lists the member', async () => {
    await fillForm({ email: ' Marta@Example.COM ' });
    await chooseOption('Supervisor');

    await pressButton(SUBMIT_LABEL);
    expect(getAlert(/^Added\. An email/)).toBeOnTheScreen();
    await pressButton('Back');

    expect(listMemberLabels()).toEqual([OWN_LABEL, 'Marta Gil · Supervisor · marta@example.com']);
  });

  test('starts the next form empty', async () => {
    await fillForm();
    await pressButton(SUBMIT_LABEL);
    await pressButton('Back');

    await pressButton('Add member');

    expect(getTextInput('Name')).toHaveDisplayValue('');
  });

  test('puts a message under each invalid field', async () => {
    await fillForm({ name: ' ', email: 'marta' });

    await pressButton(SUBMIT_LABEL);

    expect(getFieldErrors()).toEqual({
      Name: 'Fill in this field.',
      Email: 'Enter an email address, such as name@company.com.',
    });
  });

  test.each([
    ['a member', () => addTeamMember(phone), /^Luis Vega already has this address/],
    ['a deactivated member', () => addTeamMember(phone, { active: false }), /Reactivate them/],
    ['another team', () => addTeam(phone.server), /already has a Rondalog account/],
  ])('explains an address that belongs to %s', async (_name, addOwner, expectedMessage) => {
    await fillForm({ email: addOwner().email });

    await pressButton(SUBMIT_LABEL);

    expect(getFieldErrors()).toEqual({ Email: expect.stringMatching(expectedMessage) });
  });

  test('keeps the fields when the server is unreachable', async () => {
    await fillForm();
    interceptRequests(phone, '/users', failWithNetworkError);

    await pressButton(SUBMIT_LABEL);

    expect(getAlert(/^The server cannot be reached/)).toBeOnTheScreen();
    expect(getTextInput('Name')).toHaveDisplayValue('Marta Gil');
  });

  test('keeps the fields when the process is killed', async () => {
    await fillForm();
    await chooseOption('Supervisor');

    await killAndRelaunchApp(phone);
    await openDrawerScreen('Team');
    await pressButton('Add member');

    expect(getTextInput('Email')).toHaveDisplayValue('marta@example.com');
    expect(getOption('Supervisor')).toBeChecked();
  });

  test('sends one request for a double tap', async () => {
    await fillForm();
    const handleRequest = jest.fn(phone.server.httpAdapter);
    interceptRequests(phone, '/users', handleRequest);

    await pressButtonRepeatedly(SUBMIT_LABEL);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});
