import { getUtcOffset } from '@rondalog/domain/time.js';

/** Returns a clock that stands still until `setTime` or `advanceTime` is called. */
export function createFakeClock() {
  let currentTimestamp = '2027-01-07T09:00:00.000+01:00';
  let currentTimeZone = 'Europe/Madrid';
  return {
    getTimestamp: () => currentTimestamp,
    getTimeZone: () => currentTimeZone,
    setTime(localTimestamp, timeZone = currentTimeZone) {
      currentTimestamp = localTimestamp;
      currentTimeZone = timeZone;
    },
    advanceTime(durationMs) {
      const utcOffset = getUtcOffset(currentTimestamp);
      const wallClockMs = Date.parse(currentTimestamp.replace(utcOffset, 'Z')) + durationMs;
      currentTimestamp = new Date(wallClockMs).toISOString().replace('Z', utcOffset);
    },
  };
}
