import { afterEach, expect, test, vi } from 'vitest';

import { toLocalTimestamp } from './time.js';
import { getDateInZone } from './timeZones.js';

function listTimestamps(count, stepMinutes) {
  return Array.from({ length: count }, (_, index) =>
    toLocalTimestamp(Date.UTC(2027, 0, 1, 0, index * stepMinutes), 0),
  );
}

afterEach(() => vi.restoreAllMocks());

test.each([
  ['Europe/Madrid', '2027-01-07T17:59:59.999-05:00', '2027-01-07'],
  ['Europe/Madrid', '2027-01-07T18:00:00.000-05:00', '2027-01-08'],
  ['Asia/Kathmandu', '2027-01-07T18:15:00.000+00:00', '2027-01-08'],
])('gives the date in %s at %s', (timeZone, timestamp, expectedDate) => {
  expect(getDateInZone(timestamp, timeZone)).toBe(expectedDate);
});

test.each([
  ['before midnight is skipped', '2027-09-05T03:59:59.999+00:00', '2027-09-04'],
  ['after midnight is skipped', '2027-09-05T04:00:00.000+00:00', '2027-09-05'],
  ['in the repeated hour before midnight', '2027-04-04T03:00:00.000+00:00', '2027-04-03'],
])('gives the date in Santiago %s', (_description, timestamp, expectedDate) => {
  expect(getDateInZone(timestamp, 'America/Santiago')).toBe(expectedDate);
});

test.each(['America/Havana', 'Africa/Casablanca', 'Australia/Lord_Howe'])(
  'agrees with Intl through a year in %s',
  (timeZone) => {
    const timestamps = listTimestamps(4000, 131);
    const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });

    expect(timestamps.map((timestamp) => getDateInZone(timestamp, timeZone))).toEqual(
      timestamps.map((timestamp) => format(Date.parse(timestamp))),
    );
  },
);

test('uses Intl for under 3% of the 10,000 timestamps of a year', () => {
  const formatGetter = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');

  listTimestamps(10_000, 52).forEach((timestamp) => getDateInZone(timestamp, 'Europe/Lisbon'));

  expect(formatGetter).toHaveBeenCalled();
  expect(formatGetter.mock.calls.length).toBeLessThan(300);
});

test("gives the timestamp's own date in a zone that the system does not know", () => {
  expect(getDateInZone('2027-01-08T00:30:00.000+05:30', 'Asia/Renamed')).toBe('2027-01-08');
});
