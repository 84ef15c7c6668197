import { toLocalTimestamp } from '@rondalog/domain/time.js';
import { focusManager } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeApi } from '../../../dev/fakeApi.js';
import { requestSignInCode } from '../../../mobile/api/auth.js';
import { App } from '../../../mobile/App.js';
import { createSessionManager } from '../../../mobile/operations/sessions.js';
import { pullChanges } from '../../../mobile/sync/pull.js';
import { buildTeam, buildTemplate, buildUser } from '../../builders.js';
import { createFakeClock } from '../../fakes/clock.js';
import { disposeTestServices } from '../../fakes/cleanup.js';
import { createTestServices } from '../../fakes/services.js';
import { answerItems, signDraft, startDraft } from '../../scenarios.js';
import { advanceTimers, monitorCalls, RenderMonitor, runUntilIdle, waitUntilIdle } from './idle.js';

const UTC_OFFSET_MINUTES = 60;

const appStateListeners = new Set();
let runningProcess = null;

beforeEach(() => {
  // The fake API reads Jest's clock, which starts at the same time as each phone's.
  jest.useFakeTimers({
    now: Date.parse(createFakeClock().getTimestamp()),
    doNotFake: ['hrtime', 'nextTick', 'queueMicrotask'],
  });
  // React Native's mocks would otherwise keep the props of every element ever rendered.
  jest.clearAllMocks();
  focusManager.setFocused(true);
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(disposeTestServices);

/** Adds a team with one user to the fake API `server`, and returns the user. */
export function addTeam(server, options = {}) {
  const { team = buildTeam(), templates = [buildTemplate()], ...userFields } = options;
  const user = buildUser({ teamId: team.id, ...userFields });
  server.addTeam({ team, users: [user], templates });
  return user;
}

/** Returns the services of a fresh install that talks to the fake API `server`. */
export function createPhoneServices(server) {
  const services = createTestServices({ httpAdapter: (config) => server.httpAdapter(config) });
  monitorCalls(services, 'captureView');
  for (const methodName of Object.keys(services.imageResizer)) {
    monitorCalls(services.imageResizer, methodName);
  }
  return services;
}

/** Returns `{ services, server, team, user }`: a fresh install, and a server that knows the user. */
export function createPhone({ team = buildTeam(), ...teamOptions } = {}) {
  const server = createFakeApi();
  const user = addTeam(server, { team, ...teamOptions });
  return { services: createPhoneServices(server), server, team, user };
}

/** Returns `phone` with a cached session, and the `context` with which a test sets up its data. */
export async function startSession(phone) {
  const { email } = phone.user;
  await requestSignInCode(phone.services, { email });
  const code = phone.server.getSignInCode(email);
  const context = await createSessionManager(phone.services).startSession({ email, code });
  await pullChanges(context);
  return { ...phone, context };
}

export function createSignedInPhone(teamOptions) {
  return startSession(createPhone(teamOptions));
}

/** Returns a signed-in phone with a `draft`. See startDraft for `draftOptions`. */
export async function createPhoneWithDraft(draftOptions) {
  const phone = await createSignedInPhone();
  return { ...phone, draft: await startDraft(phone.context, draftOptions) };
}

/** Like createPhoneWithDraft, with every item answered Compliant. */
export async function createPhoneWithAnsweredDraft(draftOptions) {
  const phone = await createPhoneWithDraft(draftOptions);
  await answerItems(phone.context, phone.draft);
  return phone;
}

/** Like createPhoneWithAnsweredDraft, with the `draft` signed. */
export async function createPhoneWithCompletedInspection() {
  const phone = await createPhoneWithAnsweredDraft();
  await signDraft(phone.context, phone.draft);
  return phone;
}

/** Returns a SQLite `connection` that follows the `suspension` and `hasReadErrors` of `appProcess`. */
function bindToProcess(connection, appProcess) {
  async function callMethod(methodName, parameters) {
    await appProcess.suspension;
    if (appProcess.hasReadErrors && methodName === 'queryAll') {
      throw new Error('Error code 10: disk I/O error');
    }
    return connection[methodName](...parameters);
  }
  return {
    ...connection,
    execute: (...parameters) => callMethod('execute', parameters),
    run: (...parameters) => callMethod('run', parameters),
    queryAll: (...parameters) => callMethod('queryAll', parameters),
  };
}

export async function launchApp({ services }) {
  const appProcess = { suspension: null, hasReadErrors: false };
  const openDatabase = async (fileName) =>
    bindToProcess(await services.openDatabase(fileName), appProcess);
  runningProcess = appProcess;
  await renderAsync(<App services={{ ...services, openDatabase }} />, { wrapper: RenderMonitor });
  await waitUntilIdle();
}

/** Makes the running app's SQLite calls wait, and returns the function that lets them continue. */
export function suspendDatabase() {
  let resumeDatabase;
  runningProcess.suspension = new Promise((resolve) => {
    resumeDatabase = resolve;
  });
  return resumeDatabase;
}

/** Ends the process. Unmounting runs the effects' cleanup, but none of it reaches the database. */
export async function killApp() {
  suspendDatabase();
  await screen.unmountAsync();
}

export async function killAndRelaunchApp(phone) {
  await killApp();
  await launchApp(phone);
}

/** While `hasReadErrors` is true, each SQLite query of the running app fails. */
export function setReadErrors(hasReadErrors) {
  runningProcess.hasReadErrors = hasReadErrors;
}

/** `appState` is 'active' or 'background'. */
export function setAppState(appState) {
  return runUntilIdle(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** Advances the timers. From this call on, the phone's clock follows them instead of standing still. */
export async function advanceClock({ services }, durationMs) {
  services.clock.getTimestamp = () => toLocalTimestamp(Date.now(), UTC_OFFSET_MINUTES);
  await advanceTimers(durationMs);
}

export function setConnected({ services }, isConnected) {
  return runUntilIdle(() => services.networkStatus.setConnected(isConnected));
}

/** Makes `handleRequest` (see fakes/httpAdapter.js) answer `url`. Returns the Jest spy. */
export function interceptRequests({ server }, url, handleRequest) {
  const { httpAdapter } = server;
  return jest
    .spyOn(server, 'httpAdapter')
    .mockImplementation((config) => (config.url === url ? handleRequest : httpAdapter)(config));
}
