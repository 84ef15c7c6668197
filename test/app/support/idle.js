// Timers are fake, and each action runs the app until it is idle. A test therefore never polls, and
// can also assert that something did not happen.
import { act } from '@testing-library/react-native';
import { Profiler } from 'react';

// The longest delay with which a library defers a render: VirtualizedList's batching period.
const TIMER_STEP_MS = 50;
const MAX_STEP_COUNT = 1000;

// React keeps this clock even under fake timers, and captures a stack trace for 10,000 elements in
// each of its seconds. Stopping it ends that work; warnings are still reported.
performance.now = () => 0;

const pendingCalls = [];
let commitCount = 0;

function countCommit() {
  commitCount += 1;
}

/** Lets waitUntilIdle detect the renders of `children`. */
export function RenderMonitor({ children }) {
  return (
    <Profiler id="app" onRender={countCommit}>
      {children}
    </Profiler>
  );
}

/** Makes waitUntilIdle wait for `service[methodName]`, which works outside the JavaScript thread. */
export function monitorCalls(service, methodName) {
  const originalMethod = service[methodName];
  service[methodName] = (...parameters) => {
    const result = originalMethod(...parameters);
    pendingCalls.push(result);
    return result;
  };
}

/** Advances the timers until a whole step passes with no render and no monitored call. */
export async function waitUntilIdle() {
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const previousCommitCount = commitCount;
    await act(async () => {
      await Promise.allSettled(pendingCalls.splice(0));
      await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
    });
    if (commitCount === previousCommitCount && pendingCalls.length === 0) {
      return;
    }
  }
  throw new Error(`The app is still rendering after ${MAX_STEP_COUNT} timer steps`);
}

/** Calls `callback`, which sends events to the app, and waits for everything that follows. */
export async function runUntilIdle(callback) {
  await act(async () => callback());
  await waitUntilIdle();
}

export function advanceTimers(durationMs) {
  return runUntilIdle(() => jest.advanceTimersByTimeAsync(durationMs));
}
