// A time zone as plain numbers, for SQLite, which knows no zones.
import {
  CLOCK_CHANGE_RESOLUTION_MS,
  createOffsetReader,
  isKnownTimeZone,
  MIN_CLOCK_CHANGE_GAP_MS,
} from './timeZones.js';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const cachesByTimeZone = new Map();

function getOffsetMs(timeZone, epochMs) {
  if (!cachesByTimeZone.has(timeZone)) {
    const readOffsetMinutes = createOffsetReader(isKnownTimeZone(timeZone) ? timeZone : undefined);
    cachesByTimeZone.set(timeZone, { readOffsetMinutes, offsetsByEpochMs: new Map() });
  }
  const { readOffsetMinutes, offsetsByEpochMs } = cachesByTimeZone.get(timeZone);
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

/** Returns the first instant of the YYYY-MM-DD `date` in `timeZone`, in epoch milliseconds. */
export function getDayStartMs(date, timeZone) {
  const utcMidnightMs = Date.parse(date);
  const offsets = listUtcOffsets(timeZone, utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS);
  // Where a clock change skips midnight, the day starts with the new offset.
  return offsets
    .map(({ startMs, offsetMs }) => Math.max(startMs, utcMidnightMs - offsetMs))
    .find((dayStartMs, index) => dayStartMs < (offsets[index + 1]?.startMs ?? Infinity));
}
