import { describe, expect, test } from 'vitest';

import { addDays } from '../time.js';
import { findRoundIndex, getRoundDates, SCHEDULE_INTERVALS } from './calendar.js';

test.each([
  ['daily', '2028-02-28', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['weekdays', '2027-01-07', ['2027-01-07', '2027-01-08', '2027-01-11']],
  ['weekdays', '2027-01-09', ['2027-01-11', '2027-01-12']],
  ['weekdays', '2027-01-10', ['2027-01-11', '2027-01-12']],
  ['weekly', '2027-03-21', ['2027-03-21', '2027-03-28', '2027-04-04']],
  ['monthly', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', '2027-12-30', ['2027-12-30', '2028-01-30', '2028-02-29', '2028-03-30']],
  ['quarterly', '2027-08-31', ['2027-08-31', '2027-11-30', '2028-02-29', '2028-05-31']],
  ['yearly', '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
])('%s from %s is due on %j', (interval, firstDueDate, expectedDates) => {
  const dueDates = expectedDates.map(
    (_, roundIndex) => getRoundDates({ interval, firstDueDate }, roundIndex).dueDate,
  );

  expect(dueDates).toEqual(expectedDates);
});

test.each([
  ['daily', '2027-01-15', '2027-01-15'],
  ['weekdays', '2027-01-15', '2027-01-17'],
  ['weekly', '2027-01-13', '2027-01-19'],
  ['monthly', '2027-01-08', '2027-02-07'],
  ['quarterly', '2027-01-01', '2027-03-31'],
  ['yearly', '2026-12-16', '2027-12-15'],
])('a %s round on Friday 15 January has the window %s to %s', (interval, firstDate, lastDate) => {
  const round = getRoundDates({ interval, firstDueDate: '2027-01-15' }, 0);

  expect(round).toMatchObject({ firstDate, lastDate });
});

describe.each(SCHEDULE_INTERVALS)('findRoundIndex for %s', (interval) => {
  test('finds each round at both ends of its window', () => {
    const roundIndexes = Array.from({ length: 60 }, (_, index) => index);
    for (let dayCount = 0; dayCount < 7; dayCount += 1) {
      const calendar = { interval, firstDueDate: addDays('2027-01-28', dayCount) };

      const foundIndexes = roundIndexes
        .map((roundIndex) => getRoundDates(calendar, roundIndex))
        .map(({ firstDate, lastDate }) =>
          [firstDate, lastDate].map((date) => findRoundIndex(calendar, date)),
        );

      expect(foundIndexes).toEqual(roundIndexes.map((index) => [index, index]));
    }
  });

  test('is -1 before the first window', () => {
    expect(findRoundIndex({ interval, firstDueDate: '2027-01-15' }, '2020-01-01')).toBe(-1);
  });
});
