import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { toOutageException } from '../http/outages.js';
import { enqueuePush } from './pushQueue.js';

let teamId;

beforeEach(() => {
  teamId = randomUUID();
  vi.useFakeTimers();
});

afterEach(() => vi.useRealTimers());

function startTwoPushes(durationMs) {
  const waitForDuration = () => new Promise((resolve) => setTimeout(resolve, durationMs));
  enqueuePush(teamId, waitForDuration);
  enqueuePush(teamId, waitForDuration);
}

test('runs a push after two that failed', async () => {
  const failWrite = () => Promise.reject(new Error('Connection lost'));
  await Promise.allSettled([enqueuePush(teamId, failWrite), enqueuePush(teamId, failWrite)]);

  expect(await enqueuePush(teamId, () => 'stored')).toBe('stored');
});

test('reports a push that has waited for 60 s as an outage', async () => {
  startTwoPushes(61_000);

  const errorPromise = enqueuePush(teamId, vi.fn()).catch((error) => error);
  await vi.runAllTimersAsync();

  expect(toOutageException(await errorPromise).errorCode).toBe('database_unavailable');
});
