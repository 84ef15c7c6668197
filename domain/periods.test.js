import { describe, expect, test } from 'vitest';

import { getPeriodDates, listMonths } from './periods.js';

describe('getPeriodDates on 2027-01-07', () => {
  test.each([
    ['today', '2027-01-07', '2027-01-07'],
    ['last7Days', '2027-01-01', '2027-01-07'],
    ['last30Days', '2026-12-09', '2027-01-07'],
    ['2026-12', '2026-12-01', '2026-12-31'],
    ['2026-02', '2026-02-01', '2026-02-28'],
    ['2024-02', '2024-02-01', '2024-02-29'],
  ])('%s runs from %s to %s', (period, fromDate, toDate) => {
    expect(getPeriodDates(period, '2027-01-07')).toEqual({ fromDate, toDate });
  });
});

describe('listMonths', () => {
  test('goes back across a year to the month of oldestDate', () => {
    expect(listMonths('2027-01-07', '2026-11-30')).toEqual(['2027-01', '2026-12', '2026-11']);
  });

  test('gives one month if oldestDate is in the current one', () => {
    expect(listMonths('2027-01-07', '2027-01-01')).toEqual(['2027-01']);
  });
});
