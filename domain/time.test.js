import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  addDays,
  formatTimestamp,
  getLocalDate,
  getNextUpdatedAt,
  getUtcOffset,
  toLocalTimestamp,
} from './time.js';

afterEach(() => vi.unstubAllEnvs());

describe('toLocalTimestamp', () => {
  test.each([
    [0, '2027-01-07T08:20:05.123+00:00'],
    [60, '2027-01-07T09:20:05.123+01:00'],
    [345, '2027-01-07T14:05:05.123+05:45'],
    [-210, '2027-01-07T04:50:05.123-03:30'],
  ])('at an offset of %i minutes is %s', (utcOffsetMinutes, expected) => {
    const epochMs = Date.parse('2027-01-07T08:20:05.123Z');

    expect(toLocalTimestamp(epochMs, utcOffsetMinutes)).toBe(expected);
  });
});

describe('getLocalDate', () => {
  test.each([
    ['23:30 in Los Angeles', '2027-01-08T07:30:00Z', -480, '2027-01-07'],
    ['00:30 in Auckland', '2027-01-06T11:30:00Z', 780, '2027-01-07'],
    ['23:59 before the skipped midnight in Santiago', '2027-09-05T03:59:00Z', -240, '2027-09-04'],
    ['01:00 after the skipped midnight in Santiago', '2027-09-05T04:00:00Z', -180, '2027-09-05'],
  ])('is the date on the phone at %s', (_, utcTime, utcOffsetMinutes, expected) => {
    expect(getLocalDate(toLocalTimestamp(Date.parse(utcTime), utcOffsetMinutes))).toBe(expected);
  });
});

test('formatTimestamp gives the stored time after the phone moves to another time zone', () => {
  vi.stubEnv('TZ', 'America/New_York');

  expect(formatTimestamp('2027-01-07T09:20:59.999+01:00')).toBe('2027-01-07 09:20');
});

test('getUtcOffset gives the stored offset', () => {
  expect(getUtcOffset('2027-01-07T04:50:00.000-03:30')).toBe('-03:30');
});

describe('addDays', () => {
  test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('moves %s by %i to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('does not skip the day that has no midnight in Santiago', () => {
    vi.stubEnv('TZ', 'America/Santiago');

    expect(addDays('2027-09-06', -1)).toBe('2027-09-05');
  });
});

describe('getNextUpdatedAt', () => {
  const timestamp = '2027-01-07T09:00:00.000+01:00';

  test('is the UTC time for a new record', () => {
    expect(getNextUpdatedAt(undefined, timestamp)).toBe('2027-01-07T08:00:00.000Z');
  });

  test('is the UTC time if that is after the previous edit', () => {
    expect(getNextUpdatedAt('2027-01-07T07:00:00.000Z', timestamp)).toBe(
      '2027-01-07T08:00:00.000Z',
    );
  });

  test('is 1 ms after an edit in the same millisecond', () => {
    expect(getNextUpdatedAt('2027-01-07T08:00:00.000Z', timestamp)).toBe(
      '2027-01-07T08:00:00.001Z',
    );
  });

  test('is 1 ms after the previous edit if the clock has moved backwards', () => {
    expect(getNextUpdatedAt('2028-01-01T00:00:00.000Z', timestamp)).toBe(
      '2028-01-01T00:00:00.001Z',
    );
  });
});
