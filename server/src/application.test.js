import { beforeAll, describe, expect, test, vi } from 'vitest';

import { captureErrorLogs } from '../../test/server/logs.js';
import { startTestServer } from '../../test/server/testServer.js';
import { SyncService } from './sync/sync.service.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

function postJsonText(text) {
  return server.api.post('/auth/code').type('json').send(text);
}

describe('error replies', () => {
  test('refuses an unknown route', async () => {
    const response = await server.api.get('/unknown').expect(404);

    expect(response.body).toEqual({
      statusCode: 404,
      errorCode: 'not_found',
      message: 'Cannot GET /unknown',
    });
  });

  test('refuses malformed JSON', async () => {
    const response = await postJsonText('{"email":').expect(400);

    expect(response.body).toEqual({
      statusCode: 400,
      errorCode: 'invalid_request',
      message: expect.stringContaining('JSON'),
    });
  });

  test('refuses a body that is not sent as JSON', async () => {
    const response = await server.api.post('/auth/code').type('form').send('email=a@example.com');

    expect(response.body).toEqual({
      statusCode: 400,
      errorCode: 'invalid_request',
      message: 'body: must be a JSON object, sent with Content-Type: application/json',
    });
  });

  test('refuses an unsupported charset', async () => {
    const response = await postJsonText('{}').type('application/json; charset=latin1');

    expect(response.body).toEqual({
      statusCode: 415,
      errorCode: 'unsupported_media_type',
      message: 'unsupported charset "LATIN1"',
    });
  });

  test('accepts an /auth body of 4096 bytes', async () => {
    const response = await postJsonText('{"email":"a@example.com"}'.padEnd(4096));

    expect(response.status).toBe(204);
  });

  test('refuses an /auth body of 4097 bytes', async () => {
    const response = await postJsonText('{"email":"a@example.com"}'.padEnd(4097)).expect(413);

    expect(response.body).toEqual({
      statusCode: 413,
      errorCode: 'payload_too_large',
      message: 'body: exceeds 4096 bytes',
    });
  });

  test('logs a fault and replies 500 without its details', async () => {
    const { accessToken } = await server.signInToNewTeam();
    vi.spyOn(SyncService.prototype, 'pullChanges').mockRejectedValueOnce(new Error('Fault'));
    const errorLogs = captureErrorLogs();

    const response = await server.getSync(accessToken).expect(500);

    expect(response.body).toEqual({
      statusCode: 500,
      errorCode: 'internal_server_error',
      message: 'Internal Server Error',
    });
    expect(errorLogs).toHaveLength(1);
  });
});

test.each([
  ['a successful reply', () => server.api.get('/health')],
  ['a refusal by the guard', () => server.api.get('/sync')],
  ['a refusal by the body parser', () => postJsonText('{')],
])('sends the cache and security headers with %s', async (description, sendRequest) => {
  const { headers } = await sendRequest();

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('compresses a pull', async () => {
  const { accessToken } = await server.signInToNewTeam();

  const { headers } = await server.getSync(accessToken).set('Accept-Encoding', 'gzip');

  expect(headers['content-encoding']).toBe('gzip');
});
