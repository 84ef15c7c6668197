import { expect, test } from 'vitest';

import { HOUR_MS } from './units.js';
import { getDayStartMs, listUtcOffsets } from './utcOffsets.js';

test.each([
  ['an ordinary day', 'Europe/Madrid', '2027-01-07', '2027-01-07T00:00+01:00'],
  ['the day of a clock change', 'Europe/Madrid', '2026-03-29', '2026-03-29T00:00+01:00'],
  ['the day after a clock change', 'Europe/Madrid', '2026-03-30', '2026-03-30T00:00+02:00'],
  ['a day without a midnight', 'America/Santiago', '2023-09-03', '2023-09-03T01:00-03:00'],
  ['the day after a repeated 23:00', 'America/Santiago', '2023-04-02', '2023-04-02T00:00-04:00'],
  ['a day with two midnights', 'America/Havana', '2023-11-05', '2023-11-05T00:00-04:00'],
  ['a day at a quarter-hour offset', 'Asia/Kathmandu', '2027-01-07', '2027-01-07T00:00+05:45'],
])('getDayStartMs finds the start of %s', (_description, timeZone, date, expectedTimestamp) => {
  expect(getDayStartMs(date, timeZone)).toBe(Date.parse(expectedTimestamp));
});

test("getDayStartMs uses the system's zone for an unknown one", () => {
  expect(getDayStartMs('2027-01-07', 'Europe/Unknown')).toBe(new Date(2027, 0, 7).getTime());
});

test('listUtcOffsets gives the instant of each clock change', () => {
  const offsets = listUtcOffsets(
    'Europe/Madrid',
    Date.parse('2026-01-01'),
    Date.parse('2026-12-31'),
  );

  expect(offsets).toMatchObject([
    { offsetMs: HOUR_MS },
    { offsetMs: 2 * HOUR_MS, startMs: Date.parse('2026-03-29T01:00Z') },
    { offsetMs: HOUR_MS, startMs: Date.parse('2026-10-25T01:00Z') },
  ]);
});
