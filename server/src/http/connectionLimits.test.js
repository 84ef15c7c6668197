import net from 'node:net';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, expect, test } from 'vitest';

import { buildPhotoUpload } from '../../../test/records.js';
import { pushDraft } from '../../../test/server/client.js';
import { captureErrorLogs } from '../../../test/server/logs.js';
import { waitForRequest } from '../../../test/server/requests.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { listFilePaths, startPost, startUpload } from '../../../test/server/uploads.js';

const POLL_OPTIONS = { timeout: 10_000 };

let server;
let client;

beforeAll(async () => {
  server = await startTestServer();
  client = await server.createTeamClient();
  return server.close;
});

test('accepts a header of 16,000 bytes', async () => {
  const response = await server.api.get('/health').set('X-Padding', 'a'.repeat(16_000));

  expect(response.status).toBe(200);
});

test('refuses a header of 16,384 bytes, and names the limit', async () => {
  const response = await server.api.get('/health').set('X-Padding', 'a'.repeat(16_384)).expect(431);

  expect(response.body).toEqual({
    statusCode: 431,
    errorCode: 'headers_too_large',
    message: 'headers: exceed 16383 bytes, with the URL',
  });
});

test('refuses bytes that are not HTTP', async () => {
  const { port, hostname } = new URL(server.url);

  const reply = await text(net.connect(port, hostname).end('?\r\n\r\n'));

  expect(reply).toMatch(/^HTTP\/1.1 400 .*"errorCode":"invalid_request"/s);
});

describe('a body that stops arriving', () => {
  const TIMEOUT_BODY = {
    statusCode: 408,
    errorCode: 'request_timeout',
    message: 'body: no byte arrived for 120000 ms',
  };
  const listMediaFiles = () => listFilePaths(server.config.MEDIA_DIRECTORY);

  /** Returns the reply to an upload whose socket times out after its temporary file is created. */
  async function sendStalledUpload() {
    const { finding } = await pushDraft(client);
    const { replyPromise } = startUpload(client, '/photos', buildPhotoUpload(finding));
    const { socket } = await waitForRequest(server);
    await expect.poll(listMediaFiles, POLL_OPTIONS).toHaveLength(1);
    socket.emit('timeout');
    return replyPromise;
  }

  test('gives a push a 408 that names the timeout', async () => {
    const { request, replyPromise } = startPost(client, '/sync', {
      'content-type': 'application/json',
    });
    request.write('{');

    (await waitForRequest(server)).socket.emit('timeout');

    expect(await replyPromise).toEqual(TIMEOUT_BODY);
  });

  test('leaves no temporary file and no logged error', async () => {
    const errorLogs = captureErrorLogs();

    await sendStalledUpload();

    await expect.poll(listMediaFiles, POLL_OPTIONS).toEqual([]);
    expect(errorLogs).toEqual([]);
  });

  test('gives an upload a 408 that names the timeout', async () => {
    expect(await sendStalledUpload()).toEqual(TIMEOUT_BODY);
  });
});
