import { screen } from '@testing-library/react-native';

import { replyWithHtml } from '../../fakes/httpAdapter.js';
import { suspendNextCall } from '../../fakes/suspension.js';
import { enterText, pressButton } from '../support/actions.js';
import { runUntilIdle } from '../support/idle.js';
import { interceptRequests, setConnected } from '../support/phone.js';
import {
  getAlert,
  getButton,
  getFieldErrors,
  getTextInput,
  getTitle,
  getTopLayer,
} from '../support/queries.js';
import { addSecondPhone, resumeApp, syncPhones, updateUser } from '../support/sync.js';
import {
  addTeamMember,
  createSupervisorPhone,
  launchTeam,
  listMemberLabels,
} from '../support/team.js';

const LAST_SUPERVISOR_REASON = /^The team needs one active supervisor/;

let phone;
let member;

beforeEach(async () => {
  phone = await createSupervisorPhone();
  member = addTeamMember(phone);
});

async function launchMember(name = /^Luis Vega/) {
  await launchTeam(phone);
  await pressButton(name);
}

function updateMemberOnServer(userFields) {
  updateUser({ ...phone, user: member }, userFields);
}

/** Presses the screen's button `label`, and then the confirmation's. */
async function pressAndConfirm(label) {
  await pressButton(label);
  await pressButton(label);
}

test('disables every change offline, with the reason', async () => {
  await launchMember();

  await setConnected(phone, false);

  for (const label of ['Rename', 'Make supervisor', 'Deactivate']) {
    expect(getButton(label)).toBeDisabled();
  }
  expect(screen.getByText(/Team changes need a network/)).toBeOnTheScreen();
});

test('a change from a revoked session leads to the sign-in screen', async () => {
  await launchMember();
  updateUser(phone, { active: false });

  await pressAndConfirm('Make supervisor');

  expect(getButton('Send code')).toBeOnTheScreen();
});

describe('renaming', () => {
  beforeEach(async () => {
    await launchMember();
    await pressButton('Rename');
    await enterText('Name', 'Luis Ortega');
  });

  test('shows the new name in the list', async () => {
    await pressButton('Save');
    await pressButton('Back');

    expect(listMemberLabels()).toContain('Luis Ortega · Inspector · luis@example.com');
  });

  test('keeps the typed name after a failure', async () => {
    interceptRequests(phone, `/users/${member.id}`, replyWithHtml(502));

    await pressButton('Save');

    expect(getFieldErrors()).toEqual({
      Name: expect.stringMatching(/^The server is not available/),
    });
    expect(getTextInput('Name')).toHaveDisplayValue('Luis Ortega');
  });

  test('does not put a late reply over a newer name', async () => {
    const pendingReply = suspendNextCall(phone.server, 'httpAdapter');
    await pressButton('Save');
    updateMemberOnServer({ displayName: 'Luis Newer' });
    await resumeApp();

    await runUntilIdle(await pendingReply);

    expect(screen.getByText('Luis Newer')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  test('an inspector becomes a supervisor after a confirmation', async () => {
    await launchMember();

    await pressAndConfirm('Make supervisor');
    await pressButton('Back');

    expect(listMemberLabels()).toContain('Luis Vega · Supervisor · luis@example.com');
  });

  test('the last active supervisor can be neither demoted nor deactivated, with the reasons', async () => {
    updateMemberOnServer({ role: 'supervisor', active: false });

    await launchMember(/^Ana Ruiz/);

    expect(getButton('Make inspector')).toBeDisabled();
    expect(screen.getByText(LAST_SUPERVISOR_REASON)).toBeOnTheScreen();
    expect(getButton('Deactivate')).toBeDisabled();
    expect(screen.getByText('Only another supervisor can deactivate you.')).toBeOnTheScreen();
  });

  test('the server’s refusal is explained if the other supervisor has just been demoted', async () => {
    updateMemberOnServer({ role: 'supervisor' });
    await launchMember(/^Ana Ruiz/);
    updateMemberOnServer({ role: 'inspector' });

    await pressAndConfirm('Make inspector');

    expect(getAlert(LAST_SUPERVISOR_REASON)).toBeOnTheScreen();
  });

  test('a supervisor who demotes themselves is led to Home', async () => {
    updateMemberOnServer({ role: 'supervisor' });
    await launchMember(/^Ana Ruiz/);

    await pressAndConfirm('Make inspector');
    await pressButton('Go to Home');

    expect(getTitle()).toBe('Home');
  });
});

describe('deactivating', () => {
  test('first gives the latest sync in local time, and says that unsent work waits', async () => {
    await launchMember();
    jest.setSystemTime(Date.parse('2027-01-07T08:03:00Z'));
    await addSecondPhone({ ...phone, user: member });

    await pressButton('Deactivate');

    expect(
      getTopLayer().getByText(/^Last synced today 09:03\. Any unsent work waits on their phone/),
    ).toBeOnTheScreen();
  });

  test('says so if the member has never synced', async () => {
    await launchMember();

    await pressButton('Deactivate');

    expect(getTopLayer().getByText(/^No sync recorded yet\./)).toBeOnTheScreen();
  });

  test('changes nothing after Cancel', async () => {
    await launchMember();

    await pressButton('Deactivate');
    await pressButton('Cancel');

    expect(getButton('Deactivate')).toBeEnabled();
  });

  test('stops the member’s phone from syncing', async () => {
    const memberPhone = await addSecondPhone({ ...phone, user: member });
    await launchMember();

    await pressAndConfirm('Deactivate');

    expect(getAlert(/^Deactivated\./)).toBeOnTheScreen();
    await expect(syncPhones(memberPhone)).rejects.toMatchObject({ code: 'invalid_token' });
  });

  test('is undone by Reactivate', async () => {
    updateMemberOnServer({ active: false });
    await launchMember();

    await pressButton('Reactivate');
    await pressButton('Back');

    expect(listMemberLabels()).toContain('Luis Vega · Inspector · luis@example.com');
  });
});
