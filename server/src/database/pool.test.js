import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { DataSource } from 'typeorm';
import { beforeAll, expect, test } from 'vitest';

import { LOOPBACK_HOST } from '../../../dev/stack/ports.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { toOutageException } from '../http/outages.js';
import { applyPush } from '../sync/push.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { openDataSource } from './dataSource.js';

const POOL_SIZE = 10;
// Longer than the timeout for connecting.
const BUSY_DURATION_MS = 17_000;

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

// Both tests mostly wait, so they run at the same time.
test.concurrent('serves a request that has waited long for a free connection', async () => {
  const client = await server.createTeamClient();
  const holdConnection = () => server.manager.transaction(() => delay(BUSY_DURATION_MS));

  const [, response] = await Promise.all([
    sendConcurrently(POOL_SIZE, holdConnection),
    client.pull(),
  ]);

  expect(response.status).toBe(200);
});

test.concurrent(
  'takes a database that accepts but never answers for an outage',
  async ({ onTestFinished }) => {
    const silentServer = createServer((socket) => socket.resume()).listen(0, LOOPBACK_HOST);
    await once(silentServer, 'listening');
    onTestFinished(() => silentServer.close());
    const url = `postgres://user@${LOOPBACK_HOST}:${silentServer.address().port}/rondalog`;
    const { options } = server.application.get(DataSource);

    const error = await openDataSource({ ...options, url }).catch(({ cause }) => cause);

    expect(toOutageException(error).errorCode).toBe('database_unavailable');
  },
);

test("serves another team while more of one team's pushes wait than the pool has connections", async () => {
  const [client, otherClient] = [await server.createTeamClient(), await server.createTeamClient()];
  let pushesPromise;

  const response = await runTeamWrite(server.manager, client.user, async () => {
    pushesPromise = sendConcurrently(POOL_SIZE, () => applyPush(server.manager, client.user, {}));
    return otherClient.pull();
  });
  await pushesPromise;

  expect(response.status).toBe(200);
});
