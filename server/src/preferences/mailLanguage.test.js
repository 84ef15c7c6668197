import { beforeAll, expect, test } from 'vitest';

import { createClient, readBody, toServerBackend } from '../../../dev/apiClient.js';
import { buildNewUser } from '../../../test/contract/support.js';
import { registerPasskey } from '../../../test/passkeys.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

async function createSupervisorClient({ teamLanguage, userLanguage }) {
  const supervisor = await server.createSupervisor({ language: teamLanguage });
  const client = createClient(toServerBackend(server), await server.createSession(supervisor));
  if (userLanguage) {
    await readBody(client.patch('/me/preferences', { language: userLanguage }));
  }
  return client;
}

async function waitForSubject(email) {
  return (await server.smtpSink.waitForMessage(email)).subject;
}

test.each([
  { teamLanguage: 'es', userLanguage: null, expected: 'es su código de acceso a Rondalog' },
  { teamLanguage: 'en', userLanguage: 'es', expected: 'es su código de acceso a Rondalog' },
  { teamLanguage: 'es', userLanguage: 'en', expected: 'is your Rondalog sign-in code' },
])(
  'a sign-in code says $expected for team $teamLanguage and user $userLanguage',
  async ({ expected, ...languages }) => {
    const { user } = await createSupervisorClient(languages);

    await server.postCode(user.email).expect(204);

    expect(await waitForSubject(user.email)).toContain(expected);
  },
);

test("the passkey notice is in the user's language", async () => {
  const client = await createSupervisorClient({ teamLanguage: 'en', userLanguage: 'es' });

  await registerPasskey(client);

  expect(await waitForSubject(client.user.email)).toContain('Se agregó una llave de acceso');
});

test("the welcome mail is in the team's language, not the supervisor's", async () => {
  const client = await createSupervisorClient({ teamLanguage: 'es', userLanguage: 'en' });

  const member = await readBody(client.post('/users', buildNewUser()));

  expect(await waitForSubject(member.email)).toBe('Ya forma parte de Acme Steel en Rondalog');
});
