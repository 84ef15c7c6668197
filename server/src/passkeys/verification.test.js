// What the fake API does not do. test/contract/passkeys.js has the rules that both follow.
import { beforeAll, describe, expect, test } from 'vitest';

import { createClient, readBody, toServerBackend } from '../../../dev/apiClient.js';
import { buildErrorResponse } from '../../../test/contract/support.js';
import {
  buildAuthentication,
  buildRegistration,
  postAuthentication,
  postRegistration,
  registerPasskey,
  signInWithPasskey,
} from '../../../test/passkeys.js';
import { advanceClock } from '../../../test/server/clock.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { PurgeService } from '../purge/purge.service.js';
import { PasskeyChallenge } from './passkey.entities.js';

const FINGERPRINT =
  'FB:EF:BE:FF:FF:FF:00:01:02:03:04:05:06:07:08:09:0A:0B:0C:0D:0E:0F:10:11:12:13:14:15:16:17:18:19';
const ANDROID_ORIGIN = 'android:apk-key-hash:----____AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBk';
const INVALID_CHALLENGE = buildErrorResponse(400, 'invalid_challenge');

let server;
let client;
let passkeys;

beforeAll(async () => {
  server = await startTestServer({
    PUBLIC_URL: 'https://rondalog.example.com:8443',
    IOS_APP_ID: 'ABCDE12345.com.example.rondalog',
    ANDROID_PACKAGE_NAME: 'com.example.rondalog',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  });
  client = createClient(toServerBackend(server), await server.signInToNewTeam());
  ({ passkeys } = await registerPasskey(client));
  return server.close;
});

function buildCredentialError(reason) {
  return {
    statusCode: 400,
    errorCode: 'invalid_credential',
    message: expect.stringMatching(reason),
  };
}

const INVALID_PROMPTS = [
  ["another site's origin", { origin: 'https://other.example.com' }, /origin/],
  ["another Android app's origin", { origin: 'android:apk-key-hash:AAAA' }, /origin/],
  ['an unverified user', { isUserVerified: false }, /verif/],
  ['an answer to another challenge', { challenge: 'AAAA' }, /challenge/],
];

describe('the association files', () => {
  test('name the iOS app, as JSON', async () => {
    const { type, body } = await server.api.get('/.well-known/apple-app-site-association');

    expect(type).toBe('application/json');
    expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.com.example.rondalog'] } });
  });

  test('name the Android app and its certificate', async () => {
    const { body } = await server.api.get('/.well-known/assetlinks.json');

    expect(body).toEqual([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: {
          namespace: 'android_app',
          package_name: 'com.example.rondalog',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});

describe('a registration', () => {
  test("accepts the Android app's origin", async () => {
    const registration = await buildRegistration(client, { origin: ANDROID_ORIGIN });

    expect((await postRegistration(client, registration)).status).toBe(201);
  });

  test.each([
    ...INVALID_PROMPTS,
    ["another domain's passkey", { rp: { id: 'example.com' }, origin: ANDROID_ORIGIN }, /RP ID/],
    ['an attestation that was not requested', { attestationFormat: 'android-key' }, /format/],
  ])('refuses %s', async (description, overrides, reason) => {
    const { data } = await postRegistration(client, await buildRegistration(client, overrides));

    expect(data).toEqual(buildCredentialError(reason));
  });

  test.each(['attestationObject', 'clientDataJSON'])('refuses a corrupt %s', async (fieldName) => {
    const registration = await buildRegistration(client);
    registration.credential.response[fieldName] = 'AAAA';

    expect((await postRegistration(client, registration)).data.errorCode).toBe(
      'invalid_credential',
    );
  });

  test('refuses a challenge after five minutes', async () => {
    const registration = await buildRegistration(client);

    advanceClock({ minutes: 5 });

    expect(await postRegistration(client, registration)).toMatchObject(INVALID_CHALLENGE);
  });

  test('refuses a body over 12,288 bytes', async () => {
    expect((await postRegistration(client, { name: 'a'.repeat(12_288) })).status).toBe(413);
  });
});

describe('a sign-in', () => {
  test.each(['https://rondalog.example.com', ANDROID_ORIGIN])('accepts %s', async (origin) => {
    expect((await signInWithPasskey(client, passkeys, { origin })).status).toBe(200);
  });

  test.each([
    ...INVALID_PROMPTS,
    ["another domain's assertion", { rpId: 'example.com', origin: ANDROID_ORIGIN }, /RP ID/],
  ])('refuses %s', async (description, overrides, reason) => {
    const { data } = await signInWithPasskey(client, passkeys, overrides);

    expect(data).toEqual(buildCredentialError(reason));
  });

  test("refuses another assertion's signature", async () => {
    const authentication = await buildAuthentication(client, passkeys);
    const { credential } = await buildAuthentication(client, passkeys);
    authentication.credential.response.signature = credential.response.signature;

    const { data } = await postAuthentication(client, authentication);

    expect(data).toEqual(buildCredentialError(/signature/));
  });

  test("refuses a userHandle that is not the owner's", async () => {
    const authentication = await buildAuthentication(client, passkeys);
    authentication.credential.response.userHandle = 'AAAA';

    const { data } = await postAuthentication(client, authentication);

    expect(data).toEqual(buildCredentialError(/userHandle/));
  });

  test('refuses a signature count that has not risen, as from a cloned key', async () => {
    const securityKey = (await registerPasskey(client)).passkeys;
    const overrides = { signatureCount: 2 ** 32 - 1 };
    await readBody(signInWithPasskey(client, securityKey, overrides));

    const { data } = await signInWithPasskey(client, securityKey, overrides);

    expect(data).toEqual(buildCredentialError(/counter/));
  });

  test('refuses a challenge after five minutes', async () => {
    const authentication = await buildAuthentication(client, passkeys);

    advanceClock({ minutes: 5 });

    expect(await postAuthentication(client, authentication)).toMatchObject(INVALID_CHALLENGE);
  });

  test('refuses a challenge after a failed attempt', async () => {
    const authentication = await buildAuthentication(client, passkeys);
    const credential = { ...authentication.credential, id: 'AAAA' };
    await postAuthentication(client, { ...authentication, credential });

    expect(await postAuthentication(client, authentication)).toMatchObject(INVALID_CHALLENGE);
  });

  test('accepts one of several concurrent copies', async () => {
    const authentication = await buildAuthentication(client, passkeys);

    const responses = await sendConcurrently(5, () => postAuthentication(client, authentication));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 4 });
  });
});

test('the purge deletes only expired challenges', async () => {
  await buildAuthentication(client, passkeys);
  advanceClock({ minutes: 5 });
  const { challenge } = await buildAuthentication(client, passkeys);

  await server.application.get(PurgeService).runPurge();

  expect(await server.manager.find(PasskeyChallenge)).toMatchObject([{ challenge }]);
});
