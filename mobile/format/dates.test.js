import { createI18n } from '@rondalog/domain/i18n.js';

import {
  formatDate,
  formatDateAndTime,
  formatDayHeading,
  formatDuration,
  formatMonth,
} from './dates.js';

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
  expect(formatMonth(t, '2027-01')).toBe('January 2027');
});

describe('in Spanish', () => {
  const spanish = createI18n('es');

  test.each([
    ['2027-01-06', 'ayer'],
    ['2027-01-04', '4 ene'],
    ['2026-08-07', '7 ago 2026'],
  ])('formatDate shows %s as "%s"', (date, expected) => {
    expect(formatDate(spanish.t, date, '2027-01-07')).toBe(expected);
  });

  test('formatMonth names the month and the year', () => {
    expect(formatMonth(spanish.t, '2027-01')).toBe('Enero de 2027');
  });

  test('formatDayHeading names the weekday', () => {
    expect(formatDayHeading(spanish.t, '2027-01-07T09:00:00.000-05:00')).toBe('Jue 7 ene 2027');
  });

  test('formatDuration names the unit', () => {
    expect(formatDuration(spanish.t, -12 * 60_000)).toBe('12 minutos');
  });
});
