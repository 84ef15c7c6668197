import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward and holds it there until the test ends. Timers are not affected. */
export function advanceClock({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
  const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
  vi.setSystemTime(Date.now() + totalSeconds * 1000);
  onTestFinished(() => vi.useRealTimers());
}

/** Holds `Date` at the current time until the test ends or `advanceClock` is called. */
export function freezeClock() {
  advanceClock({});
}
