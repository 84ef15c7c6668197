import { addDays, getLocalDate, getLocalTime } from '@rondalog/domain/time.js';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

/** Returns "4 Jan 2027" for the `date` 2027-01-04. */
export function formatFullDate(date) {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Returns "today", "yesterday", "4 Jan" or "4 Jan 2026". `date` and `today` are YYYY-MM-DD. */
export function formatDate(t, date, today) {
  if (date === today) {
    return t('common.today');
  }
  if (date === addDays(today, -1)) {
    return t('common.yesterday');
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? format(parseISO(date), 'd MMM') : formatFullDate(date);
}

/** Returns the formatDate text of `localTimestamp`, followed by its time. */
export function formatDateAndTime(t, localTimestamp, today) {
  return `${formatDate(t, getLocalDate(localTimestamp), today)} ${getLocalTime(localTimestamp)}`;
}

/** Returns "January 2027" for the `month` 2027-01. */
export function formatMonth(month) {
  return format(parseISO(month), 'LLLL yyyy');
}

/** Returns "12 minutes" or "1 year" for `durationMs`, which may be negative. */
export function formatDuration(durationMs) {
  return formatDistanceStrict(0, durationMs);
}
