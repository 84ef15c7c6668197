import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { buildUser } from '../../../test/server/builders.js';
import { advanceClock, freezeClock } from '../../../test/server/clock.js';
import { countStatuses, sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';

let server;

function getHealthFrom(address) {
  return server.api.get('/health').set('X-Forwarded-For', address);
}

describe('with a limit of 3, behind a trusted proxy', () => {
  beforeAll(async () => {
    server = await startTestServer({ RATE_LIMIT_PER_MINUTE: '3', TRUSTED_PROXIES: '127.0.0.1' });
    return server.close;
  });

  beforeEach(freezeClock);

  test('refuses the fourth request, with the seconds until the first expires', async () => {
    await sendConcurrently(3, () => getHealthFrom('192.0.2.1').expect(200));
    advanceClock({ seconds: 20 });

    const response = await getHealthFrom('192.0.2.1').expect('Retry-After', '40');

    expect(response.body).toEqual({
      statusCode: 429,
      errorCode: 'too_many_requests',
      message: 'This route allows each client 3 requests in a minute',
    });
  });

  test('accepts a request once Retry-After has passed', async () => {
    await sendConcurrently(3, () => getHealthFrom('192.0.2.2'));
    const { headers } = await getHealthFrom('192.0.2.2').expect(429);

    advanceClock({ seconds: Number(headers['retry-after']) });

    expect((await getHealthFrom('192.0.2.2')).status).toBe(200);
  });

  test('counts each forwarded address separately', async () => {
    await sendConcurrently(3, () => getHealthFrom('192.0.2.3'));

    expect((await getHealthFrom('192.0.2.4')).status).toBe(200);
  });

  test("ignores an address that the client put before the proxy's", async () => {
    await sendConcurrently(3, () => getHealthFrom('192.0.2.5'));

    expect((await getHealthFrom('192.0.2.6, 192.0.2.5')).status).toBe(429);
  });

  test('the verification page has its own limit of 120, for all links together', async () => {
    const getPage = () => server.api.get(`/verify/${randomUUID()}/${'0'.repeat(64)}`);
    await sendConcurrently(120, () => getPage().expect(404));

    expect((await getPage()).status).toBe(429);
  });

  test('counts each signed-in user at one address separately', async () => {
    const client = await server.createTeamClient();
    const colleague = await server.createMemberClient(client, 'inspector');
    await sendConcurrently(3, () => client.pull());

    const responses = [await client.pull(), await colleague.pull()];

    expect(responses.map(({ status }) => status)).toEqual([429, 200]);
  });
});

test('ignores X-Forwarded-For without TRUSTED_PROXIES', async () => {
  server = await startTestServer({ RATE_LIMIT_PER_MINUTE: '1' });
  onTestFinished(server.close);
  await getHealthFrom('192.0.2.1');

  expect((await getHealthFrom('192.0.2.2')).status).toBe(429);
});

test('a limit of 0 refuses nothing', async () => {
  server = await startTestServer({ RATE_LIMIT_PER_MINUTE: '0' });
  onTestFinished(server.close);

  expect((await server.api.get('/health')).status).toBe(200);
});

test('by default, 200 users at one address sign in at once', async () => {
  server = await startTestServer();
  onTestFinished(server.close);
  const { teamId } = await server.createSupervisor();
  const users = Array.from({ length: 200 }, () => buildUser({ teamId }));
  await runTeamWrite(server.manager, { teamId }, (teamWrite) =>
    saveRecords(teamWrite, 'users', users),
  );

  await Promise.all(users.map(({ email }) => server.postCode(email).expect(204)));
  // One at a time, so that the sink's timeout applies to each mail and not to all 200.
  const codes = [];
  for (const { email } of users) {
    codes.push(await server.smtpSink.waitForCode(email));
  }
  const responses = await Promise.all(
    users.map(({ email }, index) => server.postVerify(email, codes[index])),
  );

  expect(countStatuses(responses)).toEqual({ 200: 200 });
});
