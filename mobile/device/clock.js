import { toLocalTimestamp } from '@rondalog/domain/time.js';

const MILLISECONDS_PER_MINUTE = 60_000;

// Date keeps the previous time zone after a change, and so does an existing formatter: each call
// needs a new one. The fixed locale selects the Gregorian calendar and ASCII digits.
function createFormatter() {
  return new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
}

/** Returns the UTC offset of the phone's current time zone at `epochMs`, positive east of UTC. */
function getUtcOffsetMinutes(epochMs) {
  const text = createFormatter().format(epochMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // Hermes delegates to the system's formatter, which can impose the phone's own hour cycle.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
  const wallClockMs = Date.UTC(year, month - 1, day, hourOfDay, minute);
  return wallClockMs / MILLISECONDS_PER_MINUTE - Math.floor(epochMs / MILLISECONDS_PER_MINUTE);
}

/**
 * Returns the local timestamp at which clocks in the phone's time zone showed `wallClockTime`
 * (YYYY-MM-DDTHH:mm:ss). The date and time are kept even if a clock change skipped them.
 */
export function resolveWallClockTime(wallClockTime) {
  const wallClockMs = Date.parse(`${wallClockTime}Z`);
  const estimatedEpochMs = wallClockMs - getUtcOffsetMinutes(wallClockMs) * MILLISECONDS_PER_MINUTE;
  const offsetMinutes = getUtcOffsetMinutes(estimatedEpochMs);
  return toLocalTimestamp(wallClockMs - offsetMinutes * MILLISECONDS_PER_MINUTE, offsetMinutes);
}

export const clock = {
  getTimestamp() {
    return clock.toLocalTimestamp(Date.now());
  },

  toLocalTimestamp(epochMs) {
    return toLocalTimestamp(epochMs, getUtcOffsetMinutes(epochMs));
  },

  getTimeZone() {
    return createFormatter().resolvedOptions().timeZone;
  },
};
