import { afterEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createFakeClock } from '../../test/fakes/clock.js';
import {
  failWithNetworkError,
  replyWith,
  replyWithError,
  replyWithHtml,
  waitForAbort,
} from '../../test/fakes/httpAdapter.js';
import { sendRequest } from './sendRequest.js';

const REQUEST = { method: 'GET', url: '/health', responseSchema: z.object({ status: z.string() }) };
const REQUEST_WITHOUT_SCHEMA = { method: 'POST', url: '/auth/code' };

function sendTo(httpAdapter, request = REQUEST) {
  return sendRequest(
    { apiUrl: 'https://api.test', httpAdapter, clock: createFakeClock() },
    request,
  );
}

function getErrorCode(promise) {
  return promise.then(
    () => null,
    (error) => error.code,
  );
}

afterEach(() => vi.useRealTimers());

test('sends the request to apiUrl', async () => {
  const httpAdapter = vi.fn(replyWith(204));

  await sendTo(httpAdapter, REQUEST_WITHOUT_SCHEMA);

  expect(httpAdapter.mock.calls).toMatchObject([
    [{ baseURL: 'https://api.test', url: '/auth/code' }],
  ]);
});

test('returns the fields of responseSchema and ignores those that a newer server adds', async () => {
  expect(await sendTo(replyWith(200, { status: 'ok', region: 'eu' }))).toEqual({ status: 'ok' });
});

test('throws the errorCode and status of a refusal', async () => {
  await expect(sendTo(replyWithError(429, 'too_many_codes'))).rejects.toMatchObject({
    code: 'too_many_codes',
    details: { statusCode: 429 },
  });
});

test('throws network_unreachable if no response arrives', async () => {
  expect(await getErrorCode(sendTo(failWithNetworkError))).toBe('network_unreachable');
});

test('throws server_unavailable for an internal error of the server', async () => {
  expect(await getErrorCode(sendTo(replyWithError(500, 'internal_error')))).toBe(
    'server_unavailable',
  );
});

test.each([404, 429, 502, 503])('throws server_unavailable for %i from a proxy', async (status) => {
  expect(await getErrorCode(sendTo(replyWithHtml(status)))).toBe('server_unavailable');
});

test('throws unexpected_response for JSON that does not match responseSchema', async () => {
  expect(await getErrorCode(sendTo(replyWith(200, { status: 1 })))).toBe('unexpected_response');
});

describe('a Wi-Fi login page', () => {
  test.each([200, 302, 401, 403, 407, 511])(
    'with status %i is an unexpected_response',
    async (status) => {
      expect(await getErrorCode(sendTo(replyWithHtml(status)))).toBe('unexpected_response');
    },
  );

  test('is not a success for a request that expects no body', async () => {
    const response = sendTo(replyWithHtml(200), REQUEST_WITHOUT_SCHEMA);

    expect(await getErrorCode(response)).toBe('unexpected_response');
  });
});

describe('the timeout', () => {
  test('does not abort a request before 20 s', async () => {
    vi.useFakeTimers();
    const onError = vi.fn();
    sendTo(waitForAbort).catch(onError);

    await vi.advanceTimersByTimeAsync(19_999);

    expect(onError).not.toHaveBeenCalled();
  });

  test('throws request_timeout at 20 s', async () => {
    vi.useFakeTimers();
    const errorCode = getErrorCode(sendTo(waitForAbort));

    await vi.advanceTimersByTimeAsync(20_000);

    expect(await errorCode).toBe('request_timeout');
  });

  test.each(['onUploadProgress', 'onDownloadProgress'])('restarts at %s', async (callbackName) => {
    vi.useFakeTimers({ now: 0 });
    const abortTime = sendTo((config) => {
      setTimeout(() => config[callbackName]({ loaded: 1 }), 15_000);
      return waitForAbort(config);
    }).catch(() => Date.now());

    await vi.runAllTimersAsync();

    expect(await abortTime).toBe(35_000);
  });

  test('is cancelled by a response', async () => {
    vi.useFakeTimers();

    await sendTo(replyWith(200, { status: 'ok' }));

    expect(vi.getTimerCount()).toBe(0);
  });
});
