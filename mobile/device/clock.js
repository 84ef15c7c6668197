import { toLocalTimestamp } from '@rondalog/domain/time.js';
import { MINUTE_MS } from '@rondalog/domain/units.js';
import { createOffsetReader } from '@rondalog/domain/utcOffsets.js';

// Date keeps the previous time zone after a change, and so does an existing formatter: each call
// needs a new one. That is slow, so read the clock once per operation, not once per row.
function getUtcOffsetMinutes(epochMs) {
  const readOffsetMinutes = createOffsetReader();
  return readOffsetMinutes(epochMs);
}

/**
 * Returns the local timestamp at which clocks in the phone's time zone showed `wallClockTime`
 * (YYYY-MM-DDTHH:mm:ss). The date and time are kept even if a clock change skipped them.
 */
export function resolveWallClockTime(wallClockTime) {
  const wallClockMs = Date.parse(`${wallClockTime}Z`);
  const estimatedEpochMs = wallClockMs - getUtcOffsetMinutes(wallClockMs) * MINUTE_MS;
  const offsetMinutes = getUtcOffsetMinutes(estimatedEpochMs);
  return toLocalTimestamp(wallClockMs - offsetMinutes * MINUTE_MS, offsetMinutes);
}

export const clock = {
  getTimestamp() {
    return clock.toLocalTimestamp(Date.now());
  },

  toLocalTimestamp(epochMs) {
    return toLocalTimestamp(epochMs, getUtcOffsetMinutes(epochMs));
  },

  getTimeZone() {
    return new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone;
  },
};
