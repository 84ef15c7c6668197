// The app's own operations, between Chromium's WebAuthn and the real server.
import { getAdapter } from 'axios';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { launchChromium } from '../../dev/browser/chromium.js';
import { fetchPasskeys } from '../../mobile/api/passkeys.js';
import { addPasskey, removePasskey } from '../../mobile/operations/passkeys.js';
import { createSessionManager } from '../../mobile/operations/sessions.js';
import { createUser } from '../../server/src/users/userRecords.js';
import { createTestServices } from '../fakes/services.js';
import { buildUser } from '../server/builders.js';
import { startTestServer } from '../server/testServer.js';
import { addVirtualAuthenticator } from './support/virtualAuthenticator.js';

const APP_ORIGIN = 'https://rondalog.localhost';
// A subdomain may ask for its parent's passkeys, so only the server can refuse it.
const OTHER_ORIGIN = 'https://other.rondalog.localhost';

let server;
let browser;
let supervisor;
let page;
let sentRequests;
let sessionManager;
let session;
let passkey;

beforeAll(async () => {
  server = await startTestServer({ PASSKEY_ORIGIN: APP_ORIGIN });
  supervisor = await server.createTeamClient();
  return server.close;
});

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

function sendToServer(config) {
  sentRequests.push(config);
  return getAdapter('http')({ ...config, proxy: false });
}

beforeEach(async () => {
  sentRequests = [];
  page = await browser.newPage();
  const passkeys = await addVirtualAuthenticator(page);
  await page.goto(APP_ORIGIN);
  const services = createTestServices({ apiUrl: server.url, httpAdapter: sendToServer });
  sessionManager = createSessionManager({ ...services, passkeys });

  const { email } = await createUser(server.manager, buildUser({ teamId: supervisor.user.teamId }));
  session = await sessionManager.startSession({ email, code: await server.fetchCode(email) });
  passkey = await addPasskey(session, 'Work phone');
  return () => page.close();
});

test('a registered passkey signs its user in, without an address', async () => {
  const passkeySession = await sessionManager.startPasskeySession();

  expect(passkeySession.userId).toBe(session.userId);
  expect(await fetchPasskeys(passkeySession)).toEqual([
    { ...passkey, lastUsedAt: expect.any(String) },
  ]);
});

test('the authenticator makes no second passkey for the user', async () => {
  await expect(addPasskey(session, 'Again')).rejects.toMatchObject({ code: 'passkey_duplicate' });
});

test('a replayed assertion is refused', async () => {
  await sessionManager.startPasskeySession();
  const { url, data } = sentRequests.at(-1);

  const { body } = await server.api.post(url).type('json').send(data);

  expect(body).toMatchObject({ statusCode: 400, errorCode: 'invalid_challenge' });
});

test('an assertion from another origin is refused', async () => {
  await page.goto(OTHER_ORIGIN);

  await expect(sessionManager.startPasskeySession()).rejects.toMatchObject({
    code: 'invalid_credential',
  });
});

test('a deactivated user is refused', async () => {
  await supervisor.send('patch', `/users/${session.userId}`).send({ active: false }).expect(200);

  await expect(sessionManager.startPasskeySession()).rejects.toMatchObject({
    code: 'unknown_passkey',
  });
});

test('a removed passkey can be replaced on the same authenticator', async () => {
  await removePasskey(session, passkey.id);

  await addPasskey(session, 'Work phone');

  expect((await sessionManager.startPasskeySession()).userId).toBe(session.userId);
});
