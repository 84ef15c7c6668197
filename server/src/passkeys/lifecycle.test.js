import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createClient, readBody, toServerBackend } from '../../../dev/apiClient.js';
import { buildErrorResponse } from '../../../test/contract/support.js';
import {
  buildRegistration,
  postRegistration,
  registerPasskey,
  signInWithPasskey,
} from '../../../test/passkeys.js';
import { buildEmail } from '../../../test/server/builders.js';
import { waitForBlockedQuery } from '../../../test/server/locks.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { lockUser } from '../auth/revocation.js';
import { updateUserByEmail } from '../users/operatorChanges.js';

const UNKNOWN_PASSKEY = buildErrorResponse(401, 'unknown_passkey');

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

test.each([
  ['apple-app-site-association', 'IOS_APP_ID: is not set'],
  ['assetlinks.json', 'ANDROID_PACKAGE_NAME: is not set'],
])('%s is absent by default, and names its setting', async (fileName, message) => {
  const { body } = await server.api.get(`/.well-known/${fileName}`);

  expect(body).toMatchObject({ statusCode: 404, message });
});

describe('for a user with a passkey', () => {
  let client;
  let passkeys;
  let passkey;

  beforeEach(async () => {
    client = createClient(toServerBackend(server), await server.signInToNewTeam());
    ({ passkeys, passkey } = await registerPasskey(client));
  });

  function updateUser(options, manager = server.manager) {
    return updateUserByEmail(manager, { email: client.user.email, ...options });
  }

  /** Returns the response to `sendRequest()`, during which the operator applies `options`. */
  async function sendDuringUpdate(options, sendRequest) {
    let pendingResponse;
    await server.manager.transaction(async (transaction) => {
      await lockUser(transaction, client.user);
      pendingResponse = sendRequest();
      await waitForBlockedQuery(server.manager);
      await updateUser(options, transaction);
    });
    return pendingResponse;
  }

  test('a mail names the new passkey', async () => {
    const { subject, text } = await server.smtpSink.waitForMessage(client.user.email);

    expect(subject).toBe('A passkey was added to your Rondalog account');
    expect(text).toContain('“Work phone” can now sign in to Acme Steel');
  });

  test('the history has its addition and its removal', async () => {
    await readBody(client.delete(`/passkeys/${passkey.id}`));

    const { data } = await client.get('/audit-events', { params: { entityId: client.user.id } });

    const actions = data.auditEvents.map(({ action }) => action);
    expect(actions).toEqual(['sign_in', 'add_passkey', 'remove_passkey']);
  });

  test.each([
    ["the operator's sign-out", { signOut: true }],
    ['a change of address', { changes: { email: buildEmail() } }],
  ])('%s revokes it', async (description, options) => {
    await updateUser(options);

    expect(await signInWithPasskey(client, passkeys)).toMatchObject(UNKNOWN_PASSKEY);
  });

  test('a new name keeps it', async () => {
    await updateUser({ changes: { displayName: 'Ana Vega' } });

    expect((await signInWithPasskey(client, passkeys)).status).toBe(200);
  });

  test('an inactive user row refuses it', async () => {
    await server.updateUser(client.user, { active: false });

    expect(await signInWithPasskey(client, passkeys)).toMatchObject(UNKNOWN_PASSKEY);
  });

  test('a sign-in that overlaps a revocation is refused', async () => {
    const response = await sendDuringUpdate({ signOut: true }, () =>
      signInWithPasskey(client, passkeys),
    );

    expect(response).toMatchObject(UNKNOWN_PASSKEY);
  });

  test('a registration that overlaps a revocation is refused', async () => {
    const registration = await buildRegistration(client);

    const response = await sendDuringUpdate({ signOut: true }, () =>
      postRegistration(client, registration),
    );

    expect(response).toMatchObject(buildErrorResponse(401, 'invalid_token'));
  });

  test('a sign-in by code that overlaps a change of address is refused', async () => {
    const { email } = client.user;
    const code = await server.fetchCode(email);

    const response = await sendDuringUpdate({ changes: { email: buildEmail() } }, () =>
      client.post('/auth/verify', { email, code }),
    );

    expect(response).toMatchObject(buildErrorResponse(401, 'invalid_code'));
  });
});
