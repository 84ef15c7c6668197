import { describe, expect, test } from 'vitest';

import { getPreviousRange, splitTrendRange } from './dateRanges.js';

function listTrendParts(fromDate, toDate) {
  return splitTrendRange({ fromDate, toDate }).ranges.map((range) =>
    Object.values(range).join('/'),
  );
}

describe('splitTrendRange', () => {
  test('splits a short range into days', () => {
    expect(listTrendParts('2028-02-29', '2028-03-01')).toEqual([
      '2028-02-29/2028-02-29',
      '2028-03-01/2028-03-01',
    ]);
  });

  test('adds the two remaining days of 30 to the oldest week', () => {
    expect(listTrendParts('2027-01-01', '2027-01-30')).toEqual([
      '2027-01-01/2027-01-09',
      '2027-01-10/2027-01-16',
      '2027-01-17/2027-01-23',
      '2027-01-24/2027-01-30',
    ]);
  });

  test('splits more than a quarter into months, the last of which ends with the range', () => {
    expect(listTrendParts('2028-01-01', '2028-04-10')).toEqual([
      '2028-01-01/2028-01-31',
      '2028-02-01/2028-02-29',
      '2028-03-01/2028-03-31',
      '2028-04-01/2028-04-10',
    ]);
  });
});

test('getPreviousRange gives as many days, directly before', () => {
  expect(getPreviousRange({ fromDate: '2027-01-01', toDate: '2027-01-07' })).toEqual({
    fromDate: '2026-12-25',
    toDate: '2026-12-31',
  });
});
