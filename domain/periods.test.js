import { describe, expect, test } from 'vitest';

import { getPeriodDates, listMonths, listReportingPeriods } from './periods.js';

describe('getPeriodDates on 2027-01-07', () => {
  test.each([
    ['today', '2027-01-07', '2027-01-07'],
    ['last7Days', '2027-01-01', '2027-01-07'],
    ['last30Days', '2026-12-09', '2027-01-07'],
    ['last90Days', '2026-10-10', '2027-01-07'],
    ['last12Months', '2026-02-01', '2027-01-07'],
    ['2026', '2026-01-01', '2026-12-31'],
    ['2026-Q1', '2026-01-01', '2026-03-31'],
    ['2026-Q4', '2026-10-01', '2026-12-31'],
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

describe('listReportingPeriods', () => {
  test('lists the recent periods, then each year with its quarters and months', () => {
    expect(listReportingPeriods('2027-01-07', '2026-11-30')).toEqual([
      ...['last7Days', 'last30Days', 'last90Days', 'last12Months'],
      ...['2027', '2027-Q1', '2027-01'],
      ...['2026', '2026-Q4', '2026-12', '2026-11'],
    ]);
  });
});
