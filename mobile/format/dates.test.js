import { createI18n } from '@rondalog/domain/i18n.js';

import { formatDate, formatDateAndTime, formatMonth } from './dates.js';

const { t } = createI18n('en');

test.each([
  ['2027-01-07', '2027-01-07', 'today'],
  ['2027-01-06', '2027-01-07', 'yesterday'],
  ['2026-12-31', '2027-01-01', 'yesterday'],
  ['2027-01-04', '2027-01-07', '4 Jan'],
  ['2027-01-08', '2027-01-07', '8 Jan'],
  ['2026-01-07', '2027-01-07', '7 Jan 2026'],
])('formatDate shows %s on %s as "%s"', (date, today, expected) => {
  expect(formatDate(t, date, today)).toBe(expected);
});

test.each([
  ['2027-01-07T23:30:00.000-08:00', 'today 23:30'],
  ['2027-01-07T00:30:00.000+13:00', 'today 00:30'],
])('formatDateAndTime shows %s in its own offset', (localTimestamp, expected) => {
  expect(formatDateAndTime(t, localTimestamp, '2027-01-07')).toBe(expected);
});

test('formatMonth names the month and the year', () => {
  expect(formatMonth('2027-01')).toBe('January 2027');
});
