import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const DEFAULT_TIMEOUT_MS = 120_000;

/** Calls `isDone` until it resolves to true. After `timeoutMs`, throws with the `description`. */
export async function waitUntil(description, isDone, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
