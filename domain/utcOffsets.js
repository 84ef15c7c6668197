// A time zone's UTC offsets as plain numbers. They are cached, because each call to Intl is slow.
import { DAY_MS, MINUTE_MS } from './units.js';

// Clocks change on a quarter hour, and never twice in 14 days.
const CLOCK_CHANGE_RESOLUTION_MS = 15 * MINUTE_MS;
const MIN_CLOCK_CHANGE_GAP_MS = 14 * DAY_MS;

const cachesByTimeZone = new Map();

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

function createCache(timeZone) {
  const offsetsByEpochMs = new Map();
  try {
    return { isKnown: true, readOffsetMinutes: createOffsetReader(timeZone), offsetsByEpochMs };
  } catch {
    // Intl reports an unknown `timeZone` only by throwing.
    return { isKnown: false, readOffsetMinutes: createOffsetReader(), offsetsByEpochMs };
  }
}

function getCache(timeZone) {
  if (!cachesByTimeZone.has(timeZone)) {
    cachesByTimeZone.set(timeZone, createCache(timeZone));
  }
  return cachesByTimeZone.get(timeZone);
}

/** Hermes accepts only the names that the system lists, and some phones list an older spelling. */
export function isKnownTimeZone(timeZone) {
  return getCache(timeZone).isKnown;
}

function getOffsetMs(timeZone, epochMs) {
  const { readOffsetMinutes, offsetsByEpochMs } = getCache(timeZone);
  if (!offsetsByEpochMs.has(epochMs)) {
    offsetsByEpochMs.set(epochMs, readOffsetMinutes(epochMs) * MINUTE_MS);
  }
  return offsetsByEpochMs.get(epochMs);
}

function roundDown(value, step) {
  return Math.floor(value / step) * step;
}

/** Returns the instant of the one clock change between `beforeMs` and `afterMs`, by bisection. */
function findClockChange(timeZone, beforeMs, afterMs) {
  const middleMs = roundDown((beforeMs + afterMs) / 2, CLOCK_CHANGE_RESOLUTION_MS);
  if (middleMs === beforeMs) {
    return afterMs;
  }
  return getOffsetMs(timeZone, middleMs) === getOffsetMs(timeZone, beforeMs)
    ? findClockChange(timeZone, middleMs, afterMs)
    : findClockChange(timeZone, beforeMs, middleMs);
}

/**
 * Returns `{ startMs, offsetMs }` for each UTC offset that the IANA `timeZone` has from `fromMs` to
 * `toMs`, oldest first. A zone that the system does not know counts as the system's own.
 */
export function listUtcOffsets(timeZone, fromMs, toMs) {
  const firstMs = roundDown(fromMs, MIN_CLOCK_CHANGE_GAP_MS);
  const offsets = [{ startMs: firstMs, offsetMs: getOffsetMs(timeZone, firstMs) }];
  for (let beforeMs = firstMs; beforeMs < toMs; beforeMs += MIN_CLOCK_CHANGE_GAP_MS) {
    const afterMs = beforeMs + MIN_CLOCK_CHANGE_GAP_MS;
    const offsetMs = getOffsetMs(timeZone, afterMs);
    if (offsetMs !== offsets.at(-1).offsetMs) {
      offsets.push({ startMs: findClockChange(timeZone, beforeMs, afterMs), offsetMs });
    }
  }
  return offsets;
}

/** Returns the UTC offset of `timeZone` at `epochMs`. Its cache grows with the period, not with the calls. */
export function getUtcOffsetMs(timeZone, epochMs) {
  const offsets = listUtcOffsets(timeZone, epochMs, epochMs);
  return offsets.findLast(({ startMs }) => startMs <= epochMs).offsetMs;
}

/** Returns the first instant of the YYYY-MM-DD `date` in `timeZone`, in epoch milliseconds. */
export function getDayStartMs(date, timeZone) {
  const utcMidnightMs = Date.parse(date);
  const offsets = listUtcOffsets(timeZone, utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS);
  // Where a clock change skips midnight, the day starts with the new offset.
  return offsets
    .map(({ startMs, offsetMs }) => Math.max(startMs, utcMidnightMs - offsetMs))
    .find((dayStartMs, index) => dayStartMs < (offsets[index + 1]?.startMs ?? Infinity));
}
