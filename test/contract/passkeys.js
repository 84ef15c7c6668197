import { MAX_PASSKEYS_PER_USER } from '@rondalog/domain/passkeys.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { createClient, readBody } from '../../dev/apiClient.js';
import { createFakePasskeys } from '../fakes/passkeys.js';
import {
  buildAuthentication,
  buildRegistration,
  postAuthentication,
  postAuthenticationOptions,
  postRegistration,
  postRegistrationOptions,
  registerPasskey,
  signInWithPasskey,
} from '../passkeys.js';
import {
  addMember,
  buildErrorResponse,
  INVALID_REQUEST,
  INVALID_TOKEN,
  NOT_FOUND,
} from './support.js';

const INVALID_CHALLENGE = buildErrorResponse(400, 'invalid_challenge');
const UNKNOWN_PASSKEY = buildErrorResponse(401, 'unknown_passkey');
const PASSKEY_LIMIT = buildErrorResponse(409, 'passkey_limit');

async function listPasskeys(client) {
  return (await readBody(client.get('/passkeys'))).passkeys;
}

/** Returns an object whose `client` is a new member in the tests of the calling describe block. */
function addMemberBeforeAll(api) {
  const member = {};
  beforeAll(async () => {
    member.client = await addMember(api);
  });
  return member;
}

export function describePasskeys(api) {
  test.each([
    ['post', '/auth/passkey/registration/options'],
    ['post', '/auth/passkey/registration/verify'],
    ['get', '/passkeys'],
    ['delete', '/passkeys/1'],
  ])('%s %s refuses a request without a token', async (method, path) => {
    expect(await api.anonymous[method](path)).toMatchObject(INVALID_TOKEN);
  });

  describe('passkey registration', () => {
    const member = addMemberBeforeAll(api);

    test('asks for a discoverable passkey that verifies its user', async () => {
      const { data } = await postRegistrationOptions(member.client);

      expect(data).toMatchObject({
        user: { name: member.client.user.email },
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      });
    });

    test('lists a new passkey to its user, without its key', async () => {
      const { passkey } = await registerPasskey(member.client);

      expect(await listPasskeys(member.client)).toContainEqual({
        id: passkey.id,
        name: 'Work phone',
        createdAt: expect.any(String),
        lastUsedAt: null,
      });
    });

    test('lists it to nobody else', async () => {
      await registerPasskey(member.client);

      expect(await listPasskeys(api.supervisor)).toEqual([]);
    });

    test('stops an authenticator from making a second passkey for the user', async () => {
      const { passkeys } = await registerPasskey(member.client);

      const { data: options } = await postRegistrationOptions(member.client);

      expect(await passkeys.createCredential(options)).toEqual({ status: 'duplicate' });
    });

    test('refuses a repeated registration', async () => {
      const registration = await buildRegistration(member.client);
      await readBody(postRegistration(member.client, registration));

      expect(await postRegistration(member.client, registration)).toMatchObject(INVALID_CHALLENGE);
    });

    test("refuses another session's challenge", async () => {
      const registration = await buildRegistration(api.colleague);

      expect(await postRegistration(member.client, registration)).toMatchObject(INVALID_CHALLENGE);
    });

    test("refuses another user's credential id", async () => {
      const original = await buildRegistration(member.client);
      await readBody(postRegistration(member.client, original));
      const copy = await buildRegistration(api.colleague);
      const { clientDataJSON } = copy.credential.response;
      const response = { ...original.credential.response, clientDataJSON };
      copy.credential = { ...original.credential, response };

      expect(await postRegistration(api.colleague, copy)).toMatchObject(
        buildErrorResponse(409, 'duplicate_passkey'),
      );
    });

    test.each([{ name: ' ' }, { challenge: '\u0000' }, { credential: {} }])(
      'refuses %j',
      async (field) => {
        const registration = { ...(await buildRegistration(member.client)), ...field };

        expect(await postRegistration(member.client, registration)).toMatchObject(INVALID_REQUEST);
      },
    );
  });

  describe('a user at the passkey limit', () => {
    const member = addMemberBeforeAll(api);
    let earlierRegistration;

    beforeAll(async () => {
      earlierRegistration = await buildRegistration(member.client);
      for (let index = 0; index < MAX_PASSKEYS_PER_USER; index += 1) {
        await registerPasskey(member.client);
      }
    });

    test('cannot start a registration', async () => {
      expect(await postRegistrationOptions(member.client)).toMatchObject(PASSKEY_LIMIT);
    });

    test('cannot finish one that started below the limit', async () => {
      expect(await postRegistration(member.client, earlierRegistration)).toMatchObject(
        PASSKEY_LIMIT,
      );
    });
  });

  describe('passkey sign-in', () => {
    const member = addMemberBeforeAll(api);
    let passkeys;

    beforeAll(async () => {
      ({ passkeys } = await registerPasskey(member.client));
    });

    test('names no user or passkey in its options', async () => {
      const { data } = await postAuthenticationOptions(api.anonymous);

      expect(data).not.toHaveProperty('allowCredentials');
    });

    test("starts a session of the passkey's user", async () => {
      const session = await readBody(signInWithPasskey(api.anonymous, passkeys));

      expect(session.user).toEqual(member.client.user);
      expect((await createClient(api.backend, session).pull()).status).toBe(200);
    });

    test('records when the passkey was used', async () => {
      await readBody(signInWithPasskey(api.anonymous, passkeys));

      expect(await listPasskeys(member.client)).toMatchObject([{ lastUsedAt: expect.any(String) }]);
    });

    test('refuses a replayed assertion', async () => {
      const authentication = await buildAuthentication(api.anonymous, passkeys);
      await readBody(postAuthentication(api.anonymous, authentication));

      expect(await postAuthentication(api.anonymous, authentication)).toMatchObject(
        INVALID_CHALLENGE,
      );
    });

    test("refuses a registration's challenge", async () => {
      const { challenge } = await readBody(postRegistrationOptions(member.client));
      const { credential } = await buildAuthentication(api.anonymous, passkeys, { challenge });

      expect(await postAuthentication(api.anonymous, { challenge, credential })).toMatchObject(
        INVALID_CHALLENGE,
      );
    });

    test('refuses a passkey whose registration never finished', async () => {
      const otherPasskeys = createFakePasskeys();
      await buildRegistration(member.client, {}, otherPasskeys);

      expect(await signInWithPasskey(api.anonymous, otherPasskeys)).toMatchObject(UNKNOWN_PASSKEY);
    });

    test('refuses a body without a credential', async () => {
      const { challenge } = await readBody(postAuthenticationOptions(api.anonymous));

      expect(await postAuthentication(api.anonymous, { challenge })).toMatchObject(INVALID_REQUEST);
    });

    test('refuses a passkey from before a deactivation, after the reactivation', async () => {
      const client = await addMember(api);
      const registered = await registerPasskey(client);
      await readBody(api.supervisor.patch(`/users/${client.user.id}`, { active: false }));
      await readBody(api.supervisor.patch(`/users/${client.user.id}`, { active: true }));

      expect(await signInWithPasskey(api.anonymous, registered.passkeys)).toMatchObject(
        UNKNOWN_PASSKEY,
      );
    });
  });

  describe('DELETE /passkeys/:id', () => {
    const member = addMemberBeforeAll(api);
    const deletePasskey = (client, { id }) => client.delete(`/passkeys/${id}`);

    test('stops the passkey from signing in', async () => {
      const { passkeys, passkey } = await registerPasskey(member.client);

      await readBody(deletePasskey(member.client, passkey));

      expect(await signInWithPasskey(api.anonymous, passkeys)).toMatchObject(UNKNOWN_PASSKEY);
    });

    test("ends only the user's other sessions", async () => {
      const { passkeys, passkey } = await registerPasskey(member.client);
      const otherSession = await readBody(signInWithPasskey(api.anonymous, passkeys));

      await readBody(deletePasskey(member.client, passkey));

      expect(await createClient(api.backend, otherSession).pull()).toMatchObject(INVALID_TOKEN);
      expect((await member.client.pull()).status).toBe(200);
      expect((await api.colleague.pull()).status).toBe(200);
    });

    test("keeps the user's other passkeys", async () => {
      const remainingPasskey = await registerPasskey(member.client);
      const removed = await registerPasskey(member.client);

      await readBody(deletePasskey(member.client, removed.passkey));

      expect((await signInWithPasskey(api.anonymous, remainingPasskey.passkeys)).status).toBe(200);
    });

    test("does not find another user's passkey", async () => {
      const { passkey } = await registerPasskey(member.client);

      expect(await deletePasskey(api.supervisor, passkey)).toMatchObject(NOT_FOUND);
    });
  });
}
