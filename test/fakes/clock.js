import { getUtcOffset, toLocalTimestamp } from '@rondalog/domain/time.js';
import { MINUTE_MS } from '@rondalog/domain/units.js';

/** Returns a clock that is constant until `setTime` or `advanceTime` is called. */
export function createFakeClock() {
  let currentTimestamp = '2027-01-07T09:00:00.000+01:00';
  let currentTimeZone = 'Europe/Madrid';
  const getWallClockMs = () =>
    Date.parse(currentTimestamp.replace(getUtcOffset(currentTimestamp), 'Z'));
  return {
    getTimestamp: () => currentTimestamp,
    getTimeZone: () => currentTimeZone,
    /** Uses the UTC offset of the current time. */
    toLocalTimestamp(epochMs) {
      return toLocalTimestamp(
        epochMs,
        (getWallClockMs() - Date.parse(currentTimestamp)) / MINUTE_MS,
      );
    },
    setTime(localTimestamp, timeZone = currentTimeZone) {
      currentTimestamp = localTimestamp;
      currentTimeZone = timeZone;
    },
    advanceTime(durationMs) {
      const utcOffset = getUtcOffset(currentTimestamp);
      const wallClockMs = getWallClockMs() + durationMs;
      currentTimestamp = new Date(wallClockMs).toISOString().replace('Z', utcOffset);
    },
  };
}
