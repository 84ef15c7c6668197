import { randomUUID } from 'node:crypto';

import { Logger } from '@nestjs/common';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { buildPhotoUpload } from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { captureJsonLogs } from '../../../test/server/logs.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { listFilePaths, startUpload } from '../../../test/server/uploads.js';
import { createDatabaseError } from '../database/dataSource.js';
import { SyncService } from '../sync/sync.service.js';

let server;
let client;
let entries;

beforeAll(async () => {
  server = await startTestServer();
  client = await server.createTeamClient();
  return server.close;
});

beforeEach(() => {
  entries = captureJsonLogs();
});

function waitForEntry(response, context = 'Requests') {
  const requestId = response.headers['x-request-id'];
  return vi.waitUntil(
    () => entries.find((entry) => entry.requestId === requestId && entry.context === context),
    { timeout: 10_000 },
  );
}

/** Sends a push that fails in PostgreSQL, with `text` as a parameter of the failed statement. */
function sendFailingPush(text) {
  vi.spyOn(SyncService.prototype, 'pushChanges').mockImplementationOnce(() =>
    server.manager.query('SELECT $1::uuid', [text]),
  );
  return client.push({}).expect(500);
}

test('logs a request with the id that its reply carries', async () => {
  const response = await client.pull();

  expect(await waitForEntry(response)).toEqual({
    level: 'log',
    pid: process.pid,
    timestamp: expect.stringMatching(/^\d{4}-.+Z$/),
    context: 'Requests',
    message: 'Request completed',
    requestId: response.headers['x-request-id'],
    method: 'GET',
    route: '/sync',
    statusCode: 200,
    userId: client.user.id,
    clientAddress: '127.0.0.1',
    durationMs: expect.any(Number),
  });
});

test('logs the errorCode of a refusal', async () => {
  const response = await server.api.get('/sync');

  expect(await waitForEntry(response)).toMatchObject({
    statusCode: 401,
    errorCode: 'invalid_token',
  });
});

test('logs a request that the client abandons', async () => {
  const { finding } = await pushDraft(client);
  const { request } = startUpload(client, '/photos', buildPhotoUpload(finding));
  await expect
    .poll(() => listFilePaths(server.config.MEDIA_DIRECTORY), { timeout: 10_000 })
    .toHaveLength(1);

  request.destroy();

  await expect
    .poll(() => entries.find(({ route }) => route === '/photos'), { timeout: 10_000 })
    .toMatchObject({ message: 'Request aborted' });
});

test("logs a fault's stack with the request's id", async () => {
  const response = await sendFailingPush('text');

  expect(await waitForEntry(response, 'Errors')).toMatchObject({
    level: 'error',
    message: expect.stringMatching(/^QueryFailedError: SQLSTATE 22P02\n +at /),
  });
});

test("omits a failed statement's values", async () => {
  await waitForEntry(await sendFailingPush('Guard missing on press 4'));

  expect(JSON.stringify(entries)).not.toContain('Guard missing');
});

test.each([
  ['the row that violates a constraint', 'UPDATE findings SET severity = NULL'],
  ['the value that cannot be converted', 'SELECT description::integer FROM findings'],
])('a failed migration omits %s', async (description, sql) => {
  const { finding } = await pushDraft(client);
  const cause = await server.manager.query(sql).catch((error) => error);

  new Logger().error(createDatabaseError(server.database.url, cause));

  expect(JSON.stringify(entries)).toContain('Cannot use PostgreSQL');
  expect(JSON.stringify(entries)).not.toContain(finding.description);
});

test.each([
  ['a query string', (value) => client.pull({ checkpointId: value })],
  ['a path parameter', (value) => client.download(`/photos/${value}`)],
  ['an unknown path', (value) => client.download(`/${value}`)],
  ['a malformed body', (value) => client.send('post', '/sync').type('json').send(`{${value}`)],
])('omits %s', async (description, sendRequest) => {
  const value = randomUUID();

  await waitForEntry(await sendRequest(value));

  expect(JSON.stringify(entries)).not.toContain(value);
});

test('omits the address, the code and the tokens of a sign-in', async () => {
  const { email } = await server.createSupervisor();
  const code = await server.fetchCode(email);
  const { accessToken, refreshToken } = (await server.postVerify(email, code)).body;
  await server.postRefresh(refreshToken);

  await waitForEntry(await server.getSync(accessToken));

  const secretPattern = [email, `\\b${code}\\b`, accessToken, refreshToken].join('|');
  expect(JSON.stringify(entries)).not.toMatch(new RegExp(secretPattern));
});

test('omits the text of a push', async () => {
  const { finding } = await pushDraft(client);

  await waitForEntry(await client.pull());

  expect(JSON.stringify(entries)).not.toContain(finding.description);
});
