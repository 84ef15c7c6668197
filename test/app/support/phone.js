import { renderAsync, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi.js';
import { requestSignInCode } from '../../../mobile/api/auth.js';
import { App } from '../../../mobile/App.js';
import { createSessionManager } from '../../../mobile/operations/sessions.js';
import { pullChanges } from '../../../mobile/sync/pull.js';
import { buildTeam, buildTemplate, buildUser } from '../../builders.js';
import { createTestServices } from '../../fakes/services.js';

/** Adds a team with one user to the fake API `server`, and returns the user. */
export function addTeam(server, { templates = [buildTemplate()], ...userFields } = {}) {
  const team = buildTeam();
  const user = buildUser({ teamId: team.id, ...userFields });
  server.addTeam({ team, users: [user], templates });
  return user;
}

/** Returns `{ services, server, user }`: a fresh install, and a server that knows the user. */
export function createPhone(teamOptions) {
  const server = createFakeApi();
  const services = createTestServices({ httpAdapter: (config) => server.httpAdapter(config) });
  return { services, server, user: addTeam(server, teamOptions) };
}

/** Returns a phone with a cached session, and the `context` with which a test sets up its data. */
export async function createSignedInPhone(teamOptions) {
  const phone = createPhone(teamOptions);
  const { email } = phone.user;
  await requestSignInCode(phone.services, { email });
  const code = phone.server.getSignInCode(email);
  const context = await createSessionManager(phone.services).startSession({ email, code });
  await pullChanges(context);
  return { ...phone, context };
}

export function launchApp(phone) {
  return renderAsync(<App services={phone.services} />);
}

/** Ends the process with no chance to save anything, then starts the app again. */
export async function killAndRelaunchApp(phone) {
  const { disk } = phone.services;
  // Unmounting runs the effects' cleanup, which a killed process does not: its writes must fail.
  disk.isFull = true;
  await screen.unmountAsync();
  await new Promise((resolve) => setTimeout(resolve));
  disk.isFull = false;
  await launchApp(phone);
}
