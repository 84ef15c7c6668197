import { afterEach, describe, expect, test, vi } from 'vitest';

import { buildUser } from '../../test/builders.js';
import {
  createScriptedAdapter,
  failWithNetworkError,
  replyWith,
  replyWithError,
  replyWithHtml,
  waitForAbort,
} from '../../test/fakes/httpAdapter.js';
import { createTestServices } from '../../test/fakes/services.js';
import { createApiClient } from './client.js';

const user = buildUser();
const FIRST_TOKENS = { userId: user.id, accessToken: 'access-1', refreshToken: 'refresh-1' };
const SECOND_TOKENS = { userId: user.id, accessToken: 'access-2', refreshToken: 'refresh-2' };
const REQUEST = { method: 'GET', url: '/sync' };

const acceptRequest = replyWith(204);
const rejectToken = replyWithError(401, 'invalid_token');
const issueSecondTokens = replyWith(200, { ...SECOND_TOKENS, user });

async function createClient(handlers) {
  const { httpAdapter, requests } = createScriptedAdapter(handlers);
  const services = createTestServices({ httpAdapter });
  const { tokenStorage } = services;
  await tokenStorage.writeTokens(FIRST_TOKENS);
  return { client: createApiClient(services, FIRST_TOKENS), requests, tokenStorage };
}

function listSentRefreshTokens(requests) {
  return requests
    .filter((request) => request.url === '/auth/refresh')
    .map((request) => JSON.parse(request.data).refreshToken);
}

afterEach(() => vi.useRealTimers());

test('sends the access token as a bearer token', async () => {
  const { client, requests } = await createClient([acceptRequest]);

  await client.send(REQUEST);

  expect(requests[0].headers.Authorization).toBe('Bearer access-1');
});

test.each([
  ['a 403 from the server', replyWithError(403, 'forbidden')],
  ['a 401 from a Wi-Fi login page', replyWithHtml(401)],
])('does not refresh after %s', async (_, handleRequest) => {
  const { client, requests } = await createClient([handleRequest]);

  await expect(client.send(REQUEST)).rejects.toThrow('returned status');

  expect(requests).toHaveLength(1);
});

describe('when the access token is rejected', () => {
  test('repeats the request with a refreshed token', async () => {
    const { client, requests } = await createClient([
      rejectToken,
      issueSecondTokens,
      acceptRequest,
    ]);

    await client.send(REQUEST);

    expect(requests[2]).toMatchObject({
      url: '/sync',
      headers: { Authorization: 'Bearer access-2' },
    });
  });

  test('stores the refreshed tokens', async () => {
    const { client, tokenStorage } = await createClient([
      rejectToken,
      issueSecondTokens,
      acceptRequest,
    ]);

    await client.send(REQUEST);

    expect(await tokenStorage.readTokens()).toEqual(SECOND_TOKENS);
  });

  test('does not use refreshed tokens that it failed to store', async () => {
    const { client, requests, tokenStorage } = await createClient([
      rejectToken,
      issueSecondTokens,
      acceptRequest,
    ]);
    vi.spyOn(tokenStorage, 'writeTokens').mockRejectedValueOnce(new Error('Keychain is locked'));
    await expect(client.send(REQUEST)).rejects.toThrow('Keychain is locked');

    await client.send(REQUEST);

    expect(requests[2].headers.Authorization).toBe('Bearer access-1');
  });

  test('throws invalid_token if the refresh token is rejected too', async () => {
    const { client } = await createClient([rejectToken, rejectToken]);

    await expect(client.send(REQUEST)).rejects.toMatchObject({ code: 'invalid_token' });
  });

  test('refreshes only once if the new access token is rejected too', async () => {
    const { client, requests } = await createClient([rejectToken, issueSecondTokens, rejectToken]);

    await expect(client.send(REQUEST)).rejects.toMatchObject({ code: 'invalid_token' });

    expect(listSentRefreshTokens(requests)).toEqual(['refresh-1']);
  });

  test('shares one refresh between concurrent requests', async () => {
    const { client, requests } = await createClient([
      rejectToken,
      rejectToken,
      issueSecondTokens,
      acceptRequest,
      acceptRequest,
    ]);

    await Promise.all([client.send(REQUEST), client.send(REQUEST)]);

    expect(listSentRefreshTokens(requests)).toEqual(['refresh-1']);
  });

  test('does not refresh again for a rejection that arrives after the refresh', async () => {
    const rejectTokenLate = () => firstResponse.then(rejectToken);
    const { client, requests } = await createClient([
      rejectToken,
      rejectTokenLate,
      issueSecondTokens,
      acceptRequest,
      acceptRequest,
    ]);

    const firstResponse = client.send(REQUEST);
    await client.send(REQUEST);

    expect(listSentRefreshTokens(requests)).toEqual(['refresh-1']);
  });
});

describe.each([
  ['times out', waitForAbort, 'request_timeout'],
  ['gets a 502', replyWithHtml(502), 'server_unavailable'],
  ['has no network or meets an invalid certificate', failWithNetworkError, 'network_unreachable'],
  ['gets a Wi-Fi login page', replyWithHtml(200), 'unexpected_response'],
  ['gets a Wi-Fi login page with status 401', replyWithHtml(401), 'unexpected_response'],
])('when the refresh %s', (_, failRefresh, expectedCode) => {
  async function sendWithFailedRefresh(laterHandlers = []) {
    vi.useFakeTimers();
    const setup = await createClient([rejectToken, failRefresh, ...laterHandlers]);
    const failure = setup.client.send(REQUEST).catch((error) => error);
    await vi.runAllTimersAsync();
    return { ...setup, error: await failure };
  }

  test(`throws ${expectedCode}, which does not sign the user out`, async () => {
    const { error } = await sendWithFailedRefresh();

    expect(error.code).toBe(expectedCode);
  });

  test('keeps the stored tokens', async () => {
    const { tokenStorage } = await sendWithFailedRefresh();

    expect(await tokenStorage.readTokens()).toEqual(FIRST_TOKENS);
  });

  test('refreshes again at the next request', async () => {
    const { client, requests } = await sendWithFailedRefresh([
      rejectToken,
      issueSecondTokens,
      acceptRequest,
    ]);

    await client.send(REQUEST);

    expect(listSentRefreshTokens(requests)).toEqual(['refresh-1', 'refresh-1']);
  });
});

describe('close', () => {
  test('revokes the latest refresh token', async () => {
    const { client, requests } = await createClient([
      rejectToken,
      issueSecondTokens,
      acceptRequest,
      acceptRequest,
    ]);
    await client.send(REQUEST);

    await client.close();

    expect(requests[3]).toMatchObject({
      url: '/auth/sign-out',
      data: '{"refreshToken":"refresh-2"}',
    });
  });

  test('stops all further requests', async () => {
    const { client, requests } = await createClient([acceptRequest]);
    await client.close();

    await expect(client.send(REQUEST)).rejects.toMatchObject({ code: 'signed_out' });

    expect(requests).toHaveLength(1);
  });

  test('keeps a refresh in flight from writing to the token storage', async () => {
    const closeDuringRefresh = () => client.close().then(issueSecondTokens);
    const { client, tokenStorage } = await createClient([
      rejectToken,
      closeDuringRefresh,
      acceptRequest,
    ]);

    await expect(client.send(REQUEST)).rejects.toMatchObject({ code: 'signed_out' });

    expect(await tokenStorage.readTokens()).toEqual(FIRST_TOKENS);
  });
});
