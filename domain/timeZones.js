import { getLocalDate, toLocalTimestamp } from './time.js';
import { MINUTE_MS } from './units.js';
import { getUtcOffsetMs, isKnownTimeZone } from './utcOffsets.js';

/**
 * Returns `localTimestamp` at the UTC offset of the IANA `timeZone`, or unchanged if the system does
 * not know that zone. Offsets are cached, so it suits a loop.
 */
export function getTimestampInZone(localTimestamp, timeZone) {
  if (!isKnownTimeZone(timeZone)) {
    return localTimestamp;
  }
  const epochMs = Date.parse(localTimestamp);
  return toLocalTimestamp(epochMs, getUtcOffsetMs(timeZone, epochMs) / MINUTE_MS);
}

/** Returns the YYYY-MM-DD part of getTimestampInZone. */
export function getDateInZone(localTimestamp, timeZone) {
  return getLocalDate(getTimestampInZone(localTimestamp, timeZone));
}
