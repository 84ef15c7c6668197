import { localTimestampField } from '@rondalog/domain/sync/fields.js';

import { resolveWallClockTime } from './clock.js';

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
// A camera whose clock was never set writes zeros, or counts from the Unix epoch.
const UNIX_EPOCH_YEAR = 1970;

/**
 * Returns the local timestamp for the EXIF values `dateTimeOriginal` (YYYY:MM:DD HH:mm:ss) and
 * `offsetTimeOriginal` (±HH:mm), or null if the first is missing, malformed or zero. Without a
 * valid offset, which Android never gives, the time is wall-clock time in the phone's time zone.
 */
export function parseExifTimestamp(dateTimeOriginal, offsetTimeOriginal) {
  const match = EXIF_TIME_PATTERN.exec(dateTimeOriginal);
  if (match === null) {
    return null;
  }
  const [, year, month, day, time] = match;
  const wallClockTime = `${year}-${month}-${day}T${time}`;
  // The server's own check: it would refuse a signed inspection whose photo has an invalid time.
  const isValid = localTimestampField.safeParse(`${wallClockTime}Z`).success;
  if (!isValid || Number(year) <= UNIX_EPOCH_YEAR) {
    return null;
  }
  return UTC_OFFSET_PATTERN.test(offsetTimeOriginal)
    ? `${wallClockTime}.000${offsetTimeOriginal}`
    : resolveWallClockTime(wallClockTime);
}
