import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../../mobile/api/sendRequest.js';
import { buildTeam, buildTemplate } from '../../builders.js';
import { failWithNetworkError, replyWithHtml, waitForAbort } from '../../fakes/httpAdapter.js';
import { addFinding, startDraft } from '../../scenarios.js';
import { readStoredState } from '../../storedState.js';
import {
  chooseOption,
  openDrawerScreen,
  openPicker,
  pressButton,
  requestCode,
  signIn,
  signOut,
  submitCode,
} from '../support/actions.js';
import { advanceTimers } from '../support/idle.js';
import {
  addTeam,
  createPhone,
  createPhoneWithAnsweredDraft,
  createSignedInPhone,
  interceptRequests,
  launchApp,
  setAppState,
} from '../support/phone.js';
import { getAlert, getButton, getTitle, listLabels } from '../support/queries.js';

test('an email with spaces and capitals, and a code with a space, are accepted', async () => {
  const phone = createPhone({ email: 'name@example.com' });
  await launchApp(phone);

  await requestCode(' Name@Example.COM ');
  const code = phone.server.getSignInCode('name@example.com');
  await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(getTitle()).toBe('Home');
});

describe('after a supervisor signs out and another team’s inspector signs in', () => {
  let phone;
  let httpAdapter;

  beforeEach(async () => {
    phone = await createSignedInPhone({
      role: 'supervisor',
      displayName: 'Marta Gil',
      team: buildTeam({ name: 'First team' }),
    });
    const draft = await startDraft(phone.context);
    await addFinding(phone.context, draft, { description: 'Guard missing' });
    const inspector = addTeam(phone.server, { templates: [buildTemplate({ name: 'Cranes' })] });
    await launchApp(phone);
    await openEachDrawerScreen();
    await signOut();
    httpAdapter = jest.spyOn(phone.server, 'httpAdapter');
    await signIn({ ...phone, user: inspector });
  });

  async function openEachDrawerScreen() {
    for (const name of ['Inspections', 'Findings', 'Sites', 'Account', 'Home']) {
      await openDrawerScreen(name);
    }
  }

  test('nothing of the first team shows', async () => {
    await openEachDrawerScreen();
    await pressButton('New inspection');
    await chooseOption('Physical');
    await openPicker('Template');

    const firstTeamPattern = /First team|Marta Gil|Plant North|Boiler Room|Guard missing/;
    expect(screen.queryAllByText(firstTeamPattern, { includeHiddenElements: true })).toHaveLength(
      0,
    );
    expect(listLabels('radio')).toEqual(['Cranes, 2 items']);
  });

  test('every sync is made with the inspector’s token', async () => {
    await setAppState('background');
    await setAppState('active');

    const { accessToken } = await phone.services.tokenStorage.readTokens();
    const authorizations = httpAdapter.mock.calls
      .filter(([request]) => request.url === '/sync')
      .map(([request]) => request.headers.Authorization);
    expect(authorizations).toEqual([`Bearer ${accessToken}`, `Bearer ${accessToken}`]);
  });
});

test.each([
  ['times out', waitForAbort, /^The server took too long to answer\./],
  ['gets 502', replyWithHtml(502), /^The server is not available right now\./],
  ['meets an invalid certificate', failWithNetworkError, /^The server cannot be reached\./],
])(
  'a refresh that %s keeps the session and the unsent work',
  async (_name, handleRefresh, expectedMessage) => {
    const phone = await createPhoneWithAnsweredDraft();
    // A timeout also stores a smaller batch size in the settings.
    const { settings, ...expectedState } = await readStoredState(phone.context);
    const expectedTokens = await phone.services.tokenStorage.readTokens();
    phone.server.expireAccessTokens();
    interceptRequests(phone, '/auth/refresh', handleRefresh);

    await launchApp(phone);
    await advanceTimers(REQUEST_TIMEOUT_MS);

    expect(getAlert(expectedMessage)).toHaveTextContent(/Your work is saved on this phone\.$/);
    expect(getButton('Continue')).toBeOnTheScreen();
    expect(await phone.services.tokenStorage.readTokens()).toEqual(expectedTokens);
    expect(await readStoredState(phone.context)).toMatchObject(expectedState);
  },
);
