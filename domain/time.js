// A local timestamp is ISO 8601 with milliseconds and the UTC offset that the phone had at that
// instant: 2027-01-07T09:20:00.000+01:00. Formatting slices the string, so the result depends on
// neither the current time zone nor the locale.
import { DAY_MS, MINUTE_MS } from './units.js';

/** Returns the local timestamp of `epochMs` at `utcOffsetMinutes` (positive east of UTC). */
export function toLocalTimestamp(epochMs, utcOffsetMinutes) {
  const wallClockTime = new Date(epochMs + utcOffsetMinutes * MINUTE_MS);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return wallClockTime.toISOString().replace('Z', `${sign}${hours}:${minutes}`);
}

/** Returns the YYYY-MM-DD part of `localTimestamp`. */
export function getLocalDate(localTimestamp) {
  return localTimestamp.slice(0, 10);
}

/** Returns the HH:mm part of `localTimestamp`. */
export function getLocalTime(localTimestamp) {
  return localTimestamp.slice(11, 16);
}

/** Returns the ±HH:mm part of `localTimestamp`. */
export function getUtcOffset(localTimestamp) {
  return localTimestamp.slice(-6);
}

/** Returns the UTC offset of `localTimestamp` in minutes, positive east of UTC. */
export function getUtcOffsetMinutes(localTimestamp) {
  const wallClockMs = Date.parse(`${localTimestamp.slice(0, -6)}Z`);
  return (wallClockMs - Date.parse(localTimestamp)) / MINUTE_MS;
}

/** Returns `localTimestamp` as YYYY-MM-DD HH:mm. */
export function formatTimestamp(localTimestamp) {
  return `${getLocalDate(localTimestamp)} ${getLocalTime(localTimestamp)}`;
}

/** Returns the date `dayCount` days after `date`; both dates are YYYY-MM-DD. */
export function addDays(date, dayCount) {
  return getLocalDate(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

/** Returns the number of days from `startDate` to `endDate`; both are YYYY-MM-DD. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** A comparator that sorts YYYY-MM-DD dates in ascending order. */
export function compareDates(firstDate, secondDate) {
  return Number(firstDate > secondDate) - Number(firstDate < secondDate);
}

/**
 * Returns the UTC `updatedAt` of an edit made at `timestamp`, on a phone whose clock is
 * `clockOffsetMs` behind the server's. It is later than `previousUpdatedAt` (undefined for a new
 * record) even if the clock has moved backwards.
 */
export function getNextUpdatedAt(previousUpdatedAt, timestamp, clockOffsetMs = 0) {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(Date.parse(timestamp) + clockOffsetMs, earliestMs)).toISOString();
}
