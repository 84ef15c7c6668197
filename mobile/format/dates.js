import { addDays, getLocalDate, getLocalTime } from '@rondalog/domain/time.js';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { en: enUS, es };

function getDateOptions(t) {
  return { locale: DATE_LOCALES[t('language.code')] };
}

function formatPattern(t, date, pattern) {
  return format(parseISO(date), pattern, getDateOptions(t));
}

/** Spanish writes the names of months and weekdays in lower case, except at the start of a label. */
function capitalizeLabel(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns "4 Jan 2027" for the `date` 2027-01-04. */
export function formatFullDate(t, date) {
  return formatPattern(t, date, 'd MMM yyyy');
}

/** Returns "4 Jan" for the `date` 2027-01-04. */
export function formatDayAndMonth(t, date) {
  return formatPattern(t, date, 'd MMM');
}

/** Returns "4 Jan – 10 Jan 2027" for two inclusive YYYY-MM-DD dates, or one date if they are equal. */
export function formatDateRange(t, { fromDate, toDate }) {
  if (fromDate === toDate) {
    return formatFullDate(t, toDate);
  }
  return `${formatWithoutSharedYear(t, fromDate, toDate)} – ${formatFullDate(t, toDate)}`;
}

function formatWithoutSharedYear(t, date, otherDate) {
  const isSameYear = date.slice(0, 4) === otherDate.slice(0, 4);
  return isSameYear ? formatDayAndMonth(t, date) : formatFullDate(t, date);
}

/** Returns "today", "yesterday", "4 Jan" or "4 Jan 2026". `date` and `today` are YYYY-MM-DD. */
export function formatDate(t, date, today) {
  if (date === today) {
    return t('common.today');
  }
  if (date === addDays(today, -1)) {
    return t('common.yesterday');
  }
  return formatWithoutSharedYear(t, date, today);
}

/** Returns the formatDate text of `localTimestamp`, followed by its time. */
export function formatDateAndTime(t, localTimestamp, today) {
  return `${formatDate(t, getLocalDate(localTimestamp), today)} ${getLocalTime(localTimestamp)}`;
}

/** Returns "Thu 7 Jan 2027" for `localTimestamp`. */
export function formatDayHeading(t, localTimestamp) {
  return capitalizeLabel(formatPattern(t, getLocalDate(localTimestamp), 'EEE d MMM yyyy'));
}

/** Returns "January 2027" for the `month` 2027-01. */
export function formatMonth(t, month) {
  return capitalizeLabel(formatPattern(t, month, t('language.monthPattern')));
}

/** Returns "Jan" for the `date` 2027-01-04. */
export function formatShortMonth(t, date) {
  return capitalizeLabel(formatPattern(t, date, 'LLL'));
}

/** Returns "12 minutes" or "1 year" for `durationMs`, which may be negative. */
export function formatDuration(t, durationMs) {
  return formatDistanceStrict(0, durationMs, getDateOptions(t));
}
