import { readdir, rm } from 'node:fs/promises';

import { beforeEach, describe, expect, test } from 'vitest';

import { captureErrorLogs } from '../../../test/server/logs.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;

beforeEach(async () => {
  server = await startTestServer();
  return server.close;
});

describe('GET /health', () => {
  test('replies 200 without a token', async () => {
    const response = await server.api.get('/health').expect(200);

    expect(response.body).toEqual({ status: 'ok' });
  });

  test('leaves nothing in the media directory', async () => {
    await server.api.get('/health');

    expect(await readdir(server.config.MEDIA_DIRECTORY)).toEqual([]);
  });

  test.each([
    ['database', () => server.database.drop()],
    ['mediaDirectory', () => rm(server.config.MEDIA_DIRECTORY, { recursive: true })],
  ])('replies 503 when the %s is missing', async (checkName, removeResource) => {
    captureErrorLogs();
    await removeResource();

    const response = await server.api.get('/health').expect(503);

    expect(response.body).toEqual({
      statusCode: 503,
      errorCode: 'service_unavailable',
      message: `Failed health checks: ${checkName}`,
    });
  });
});
