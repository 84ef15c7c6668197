import { getLocalDate, toLocalTimestamp } from './time.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
// Clocks change on a quarter hour, and never twice in 14 days.
export const CLOCK_CHANGE_RESOLUTION_MS = 15 * MINUTE_MS;
export const MIN_CLOCK_CHANGE_GAP_MS = 14 * DAY_MS;
const CACHED_SPANS_MS = [MIN_CLOCK_CHANGE_GAP_MS, DAY_MS];

const convertersByTimeZone = new Map();

/**
 * Returns a function from `epochMs` to the UTC offset in minutes, positive east of UTC, of the IANA
 * `timeZone` or, if it is undefined, of the system's. Each call of that function uses Intl.
 */
export function createOffsetReader(timeZone) {
  // The fixed locale selects the Gregorian calendar and ASCII digits.
  const formatter = new Intl.DateTimeFormat('en-US', {
    ...(timeZone && { timeZone }),
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  return function readOffsetMinutes(epochMs) {
    const text = formatter.format(epochMs);
    const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
    // Hermes delegates to the system's formatter, which can impose the phone's own hour cycle.
    const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
    const wallClockMs = Date.UTC(year, month - 1, day, hourOfDay, minute);
    return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
  };
}

function createConverter(timeZone) {
  const readOffsetMinutes = createOffsetReader(timeZone);
  const offsetsByEpochMs = new Map();

  function getSpanStartOffset(epochMs, spanMs) {
    const startMs = Math.floor(epochMs / spanMs) * spanMs;
    if (!offsetsByEpochMs.has(startMs)) {
      offsetsByEpochMs.set(startMs, readOffsetMinutes(startMs));
    }
    return offsetsByEpochMs.get(startMs);
  }

  return function convertTimestamp(timestamp) {
    const epochMs = Date.parse(timestamp);
    const hasOneOffset = (spanMs) =>
      getSpanStartOffset(epochMs, spanMs) === getSpanStartOffset(epochMs + spanMs, spanMs);
    const spanMs = CACHED_SPANS_MS.find(hasOneOffset) ?? CLOCK_CHANGE_RESOLUTION_MS;
    return toLocalTimestamp(epochMs, getSpanStartOffset(epochMs, spanMs));
  };
}

/** Hermes accepts only the names that the system lists, and some phones list an older spelling. */
export function isKnownTimeZone(timeZone) {
  try {
    createOffsetReader(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns `localTimestamp` at the UTC offset of the IANA `timeZone`, or unchanged if the system does
 * not know that zone. Offsets are cached, so it suits a loop.
 */
export function getTimestampInZone(localTimestamp, timeZone) {
  if (!convertersByTimeZone.has(timeZone)) {
    const converter = isKnownTimeZone(timeZone) ? createConverter(timeZone) : String;
    convertersByTimeZone.set(timeZone, converter);
  }
  return convertersByTimeZone.get(timeZone)(localTimestamp);
}

/** Returns the YYYY-MM-DD part of getTimestampInZone. */
export function getDateInZone(localTimestamp, timeZone) {
  return getLocalDate(getTimestampInZone(localTimestamp, timeZone));
}
