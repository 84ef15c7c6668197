import { describe, expect, test } from 'vitest';

import { createScriptedAdapter, replyWith, replyWithError } from '../../test/fakes/httpAdapter.js';
import { createTestServices } from '../../test/fakes/services.js';
import { createApiClient } from './client.js';

const TOKENS = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };
const REQUEST = { method: 'GET', url: '/sync' };
const ONE_MINUTE = { 'retry-after': '60' };

const limitRate = replyWithError(429, 'too_many_requests', ONE_MINUTE);

/** Sends one request to `handlers`, and returns its `error`. The next request would succeed. */
async function sendFailingRequest(handlers) {
  const { httpAdapter, requests } = createScriptedAdapter([...handlers, replyWith(204)]);
  const services = createTestServices({ httpAdapter });
  const client = createApiClient(services, TOKENS);
  const error = await client.send(REQUEST).catch((caughtError) => caughtError);
  return { client, error, requests, clock: services.clock };
}

describe.each([
  ['a 429', [limitRate], 'too_many_requests'],
  ['a 503', [replyWith(503, 'Maintenance', ONE_MINUTE)], 'server_unavailable'],
  ['a 429 to the refresh', [replyWithError(401, 'invalid_token'), limitRate], 'too_many_requests'],
])('after %s with Retry-After', (_, handlers, code) => {
  test("the error has the retry time by the phone's clock", async () => {
    const { error, clock } = await sendFailingRequest(handlers);

    expect(error).toMatchObject({
      code,
      details: { retryAtMs: Date.parse(clock.getTimestamp()) + 60_000 },
    });
  });

  test('the client throws the same error and sends nothing before that time', async () => {
    const { client, error, requests, clock } = await sendFailingRequest(handlers);
    clock.advanceTime(59_999);

    await expect(client.send(REQUEST)).rejects.toBe(error);

    expect(requests).toHaveLength(handlers.length);
  });

  test('the client sends again at that time', async () => {
    const { client, requests, clock } = await sendFailingRequest(handlers);
    clock.advanceTime(60_000);

    await client.send(REQUEST);

    expect(requests).toHaveLength(handlers.length + 1);
  });
});

test("a date in Retry-After counts from the reply's Date", async () => {
  const headers = {
    date: 'Fri, 01 Jan 2027 00:00:00 GMT',
    'retry-after': 'Fri, 01 Jan 2027 00:02:00 GMT',
  };

  const { error, clock } = await sendFailingRequest([replyWith(503, '', headers)]);

  expect(error.details.retryAtMs).toBe(Date.parse(clock.getTimestamp()) + 120_000);
});

test.each([
  ['a 503 without Retry-After', replyWith(503, '')],
  ['a malformed Retry-After', replyWith(503, '', { 'retry-after': 'soon' })],
  ['Retry-After on a 500', replyWith(500, '', ONE_MINUTE)],
])('%s does not pause the client', async (_, handleRequest) => {
  const { client, requests } = await sendFailingRequest([handleRequest]);

  await client.send(REQUEST);

  expect(requests).toHaveLength(2);
});

test('a pause lasts at most 10 minutes', async () => {
  const { error, clock } = await sendFailingRequest([
    replyWith(503, '', { 'retry-after': '86400' }),
  ]);

  expect(error.details.retryAtMs).toBe(Date.parse(clock.getTimestamp()) + 600_000);
});

test('setting the clock back does not prolong the pause', async () => {
  const { client, requests, clock } = await sendFailingRequest([limitRate]);
  clock.advanceTime(-3_600_000);

  await client.send(REQUEST);

  expect(requests).toHaveLength(2);
});

test('signing out during the pause still revokes the session', async () => {
  const { client, requests } = await sendFailingRequest([limitRate]);

  await client.close();

  expect(requests.at(-1).url).toBe('/auth/sign-out');
});
