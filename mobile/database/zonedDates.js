// SQL for calendar dates in a time zone. `secondsSql` is an expression in epoch seconds.
import { addDays } from '@rondalog/domain/time.js';
import { getDayStartMs, listUtcOffsets } from '@rondalog/domain/utcOffsets.js';

const SECONDS_PER_DAY = 86_400;

/** Returns the epoch seconds at which `date` starts and the next date starts, in `timeZone`. */
export function getDayBounds(date, timeZone) {
  return {
    startSeconds: getDayStartMs(date, timeZone) / 1000,
    endSeconds: getDayStartMs(addDays(date, 1), timeZone) / 1000,
  };
}

/**
 * Returns the conditions (see joinConditions) that put `secondsSql` from `fromDate` to `toDate`
 * inclusive, in `timeZone`. A null date is an open end.
 */
export function listDateConditions(secondsSql, { fromDate, toDate, timeZone }) {
  return [
    fromDate && [`${secondsSql} >= ?`, getDayBounds(fromDate, timeZone).startSeconds],
    toDate && [`${secondsSql} < ?`, getDayBounds(toDate, timeZone).endSeconds],
  ];
}

/**
 * Returns an expression for the date of `secondsSql` in `timeZone`, in days since 1970-01-01. An
 * instant before `fromDate` or after `toDate` gets the UTC offset of that date.
 */
export function buildDayNumberSql(secondsSql, { fromDate, toDate, timeZone }) {
  const offsets = listUtcOffsets(
    timeZone,
    Date.parse(addDays(fromDate, -1)),
    Date.parse(addDays(toDate, 2)),
  );
  const branches = offsets
    .map(
      ({ startMs, offsetMs }) => `WHEN ${secondsSql} >= ${startMs / 1000} THEN ${offsetMs / 1000}`,
    )
    .reverse();
  const offsetSql = `CASE ${branches.join(' ')} ELSE ${offsets[0].offsetMs / 1000} END`;
  return `(${secondsSql} + ${offsetSql}) / ${SECONDS_PER_DAY}`;
}
