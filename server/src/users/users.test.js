import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { buildEmail } from '../../../test/server/builders.js';
import { advanceClock, freezeClock } from '../../../test/server/clock.js';
import { captureJsonLogs } from '../../../test/server/logs.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let client;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  client = await server.createTeamClient();
});

function postUser(overrides) {
  const fields = { email: buildEmail(), displayName: 'Luis Vega', role: 'inspector', ...overrides };
  return client.send('post', '/users').send(fields);
}

function patchUser(id, changes, sender = client) {
  return sender.send('patch', `/users/${id}`).send(changes);
}

async function listAuditEvents(entityId) {
  return (await client.send('get', '/audit-events').query({ entityId })).body.auditEvents;
}

describe('POST /users', () => {
  test('creates one user from concurrent requests with one address', async () => {
    const email = buildEmail();

    const responses = await sendConcurrently(5, () => postUser({ email }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
  });

  test("refuses the address of another team's user, in any letter case", async () => {
    const { email } = await server.createSupervisor();

    const { body } = await postUser({ email: email.toUpperCase() });

    expect(body).toMatchObject({ statusCode: 409, errorCode: 'duplicate_email' });
  });

  test.each([
    [{ email: 'luis' }, 'email: must be an email address'],
    [{ displayName: ' ' }, 'displayName: must not be blank'],
    [{ displayName: 'a'.repeat(81) }, 'displayName: must not exceed 80 characters'],
  ])('refuses %j', async (fields, message) => {
    const { body } = await postUser(fields);

    expect(body).toEqual({ statusCode: 400, errorCode: 'invalid_request', message });
  });

  test('refuses a body over 4096 bytes', async () => {
    const { body } = await postUser({ displayName: '\u0301'.repeat(2048) });

    expect(body).toMatchObject({ statusCode: 413, message: 'body: exceeds 4096 bytes' });
  });
});

describe('the welcome mail', () => {
  test('names the team, the supervisor, the role and the address to sign in with', async () => {
    const { body: user } = await postUser();

    const { subject, text } = await server.smtpSink.waitForMessage(user.email);

    expect(subject).toBe('You have been added to Acme Steel on Rondalog');
    expect(text).toContain('Ana Ruiz has added you to Acme Steel as an inspector.');
    expect(text).toContain(`enter ${user.email}`);
  });

  test('keeps a name with address and template syntax as text', async () => {
    const displayName = 'Łukasz "L" <b@example.com>, {{email}} $t(mail.greeting)';
    const { body: user } = await postUser({ displayName });

    const { recipients, text } = await server.smtpSink.waitForMessage(user.email);

    expect(recipients).toEqual([user.email]);
    expect(text).toContain(`Hello ${displayName},`);
  });

  test('is not sent for a duplicate address', async () => {
    await postUser({ email: client.user.email }).expect(409);

    await server.waitForDeliveries();

    expect(server.smtpSink.takeMessage(client.user.email)).toBeNull();
  });
});

describe('the last sync', () => {
  async function getLastSyncMs() {
    const { body } = await client.send('get', `/users/${client.user.id}/last-sync`);
    return Date.parse(body.lastSyncAt);
  }

  test.each([
    [59, 0],
    [60, 60],
  ])('a pull %i seconds after another advances it by %i', async (seconds, expectedSeconds) => {
    freezeClock();
    const startMs = Date.now();
    await client.pull().expect(200);

    advanceClock({ seconds });
    await client.pull().expect(200);

    expect(await getLastSyncMs()).toBe(startMs + expectedSeconds * 1000);
  });

  test("changes neither the team's cursor nor its checkpoint", async () => {
    const { nextCursor, checkpointId } = (await client.pull()).body;

    expect((await client.pull()).body).toMatchObject({ nextCursor, checkpointId });
  });

  test('does not fail a pull if it cannot be stored', async () => {
    await server.manager.query('ALTER TABLE last_syncs RENAME TO hidden');
    onTestFinished(() => server.manager.query('ALTER TABLE hidden RENAME TO last_syncs'));

    expect((await client.pull()).status).toBe(200);
  });
});

describe('PATCH /users/:id', () => {
  test.each([{ role: 'inspector' }, { active: false }])(
    'keeps one supervisor when all concurrently set %j on themselves',
    async (changes) => {
      const otherClients = await sendConcurrently(3, () =>
        server.createMemberClient(client, 'supervisor'),
      );

      const responses = await Promise.all(
        [client, ...otherClients].map((sender) => patchUser(sender.user.id, changes, sender)),
      );

      expect(countStatuses(responses)).toEqual({ 200: 3, 409: 1 });
    },
  );

  test("ends a deactivated user's sessions, also for after a reactivation", async () => {
    const { body: user } = await postUser();
    const { accessToken, refreshToken } = await server.signIn(user.email);

    await patchUser(user.id, { active: false }).expect(200);
    await patchUser(user.id, { active: true }).expect(200);

    expect((await server.getSync(accessToken)).status).toBe(401);
    expect((await server.postRefresh(refreshToken)).status).toBe(401);
  });

  test("keeps a renamed user's sessions", async () => {
    await patchUser(client.user.id, { displayName: 'Ana Vega' }).expect(200);

    expect((await client.pull()).status).toBe(200);
  });

  test('changes neither the id, the team nor the address', async () => {
    const { body: user } = await postUser();

    const { body } = await patchUser(user.id, {
      id: randomUUID(),
      teamId: randomUUID(),
      email: buildEmail(),
    });

    expect(body).toEqual(user);
  });
});

describe('the log', () => {
  let entries;

  beforeEach(() => {
    entries = captureJsonLogs();
  });

  const listChanges = () => entries.filter(({ context }) => context === 'UserChanges');

  test('has the actor and the resulting user of each change', async () => {
    const { body: user } = await postUser();
    await patchUser(user.id, { active: false });

    expect(listChanges()).toMatchObject([
      { actorId: client.user.id, user },
      { actorId: client.user.id, user: { ...user, active: false } },
    ]);
  });

  test('omits a refused change', async () => {
    await patchUser(client.user.id, { active: false }).expect(409);

    expect(listChanges()).toEqual([]);
  });
});

describe('AuditEvents', () => {
  test('records a sign-in', async () => {
    expect(await listAuditEvents(client.user.id)).toMatchObject([
      { entityType: 'users', action: 'sign_in', userId: client.user.id },
    ]);
  });

  test('records who created a user', async () => {
    const { body: user } = await postUser();

    expect(await listAuditEvents(user.id)).toMatchObject([
      {
        action: 'create',
        userId: client.user.id,
        fieldChanges: { email: { oldValue: null, newValue: user.email } },
      },
    ]);
  });

  test('records the changed fields once for a repeated request', async () => {
    const { body: user } = await postUser();
    await sendConcurrently(2, () => patchUser(user.id, { role: 'supervisor', active: true }));

    const updates = (await listAuditEvents(user.id)).filter(({ action }) => action === 'update');

    expect(updates.map(({ fieldChanges }) => fieldChanges)).toEqual([
      { role: { oldValue: 'inspector', newValue: 'supervisor' } },
    ]);
  });
});
