import { describe, expect, test } from 'vitest';

import { countRoundStates, getScheduleStatus, listRounds } from './rounds.js';

// Due on the Fridays 1, 8, 15 and 22 January. A window runs from Wednesday to Tuesday.
const WEEKLY = {
  interval: 'weekly',
  firstDueDate: '2027-01-01',
  pauses: [],
  pauseReason: null,
  lastCompletedDate: null,
};

describe('getScheduleStatus', () => {
  function getStatus(today, overrides) {
    return getScheduleStatus({ ...WEEKLY, ...overrides }, today);
  }

  test.each([
    ['2026-12-29', 'upcoming'],
    ['2026-12-30', 'due'],
    ['2027-01-01', 'due'],
    ['2027-01-02', 'overdue'],
    ['2027-01-05', 'overdue'],
  ])('on %s the first round is %s', (today, state) => {
    expect(getStatus(today)).toEqual({ state, dueDate: '2027-01-01', missedDueDate: null });
  });

  test.each([
    ['an early', '2027-01-06'],
    ['a late', '2027-01-12'],
  ])('%s inspection completes the round and does not move the next', (_timing, date) => {
    expect(getStatus(date, { lastCompletedDate: date })).toMatchObject({
      state: 'upcoming',
      dueDate: '2027-01-15',
    });
  });

  test('an inspection before the window counts for the previous round', () => {
    expect(getStatus('2027-01-08', { lastCompletedDate: '2027-01-05' })).toEqual({
      state: 'due',
      dueDate: '2027-01-08',
      missedDueDate: null,
    });
  });

  test('names the previous round if it was missed', () => {
    expect(getStatus('2027-01-06').missedDueDate).toBe('2027-01-01');
  });

  test('does not name a previous round that ended in a pause', () => {
    const pauses = [{ fromDate: '2027-01-01', toDate: '2027-01-06' }];

    expect(getStatus('2027-01-06', { pauses }).missedDueDate).toBeNull();
  });

  test('has no due date while paused', () => {
    expect(getStatus('2027-01-08', { pauseReason: 'zoneArchived' })).toMatchObject({
      state: 'paused',
      dueDate: null,
    });
  });
});

describe('listRounds', () => {
  const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31', today: '2027-01-23' };

  function listStates(options, overrides) {
    const schedule = { ...WEEKLY, ...overrides };
    return listRounds(schedule, { ...JANUARY, completionDates: [], ...options }).map(
      ({ dueDate, state }) => `${dueDate.slice(8)} ${state}`,
    );
  }

  test('gives each round its state, until the one that is open today', () => {
    expect(listStates({ completionDates: ['2026-12-31', '2027-01-19'] })).toEqual([
      '01 done',
      '08 missed',
      '15 done',
      '22 due',
    ]);
  });

  test('counts two inspections in one window for one round, on the first date', () => {
    const completionDates = ['2027-01-02', '2027-01-05'];

    const rounds = listRounds(WEEKLY, { ...JANUARY, completionDates });

    expect(rounds.map((round) => round.completionDate)).toEqual(['2027-01-02', null, null, null]);
  });

  test('selects rounds by their due date', () => {
    expect(listStates({ fromDate: '2027-01-02', toDate: '2027-01-14' })).toEqual(['08 missed']);
  });

  test('has no round before the first due date', () => {
    expect(listStates({}, { firstDueDate: '2027-01-23' })).toEqual(['23 due']);
  });

  test('ignores an inspection that is dated after today', () => {
    expect(listStates({ completionDates: ['2027-01-25'] }).at(-1)).toBe('22 due');
  });

  test('omits the rounds since the start of an open pause', () => {
    const pauses = [{ fromDate: '2027-01-15', toDate: null }];

    expect(listStates({}, { pauses, pauseReason: 'zoneArchived' })).toEqual([
      '01 missed',
      '08 missed',
    ]);
  });

  test('a round that fell due in a pause is not missed just after it', () => {
    const pauses = [{ fromDate: '2027-01-01', toDate: '2027-01-17' }];

    expect(listStates({}, { pauses })).toEqual(['22 due']);
  });

  test('a pause does not excuse a round with a week of its window left', () => {
    const pauses = [{ fromDate: '2027-01-01', toDate: '2027-01-17' }];

    expect(listStates({ today: '2027-01-25' }, { interval: 'monthly', pauses })).toEqual([
      '01 missed',
    ]);
  });

  test('a pause does not excuse a round that was already overdue', () => {
    const pauses = [{ fromDate: '2027-01-02', toDate: '2027-01-23' }];

    expect(listStates({}, { pauses })).toEqual(['01 missed', '22 due']);
  });

  test('omits the rounds that ended in an earlier pause', () => {
    const pauses = [{ fromDate: '2027-01-08', toDate: '2027-01-23' }];

    expect(listStates({}, { pauses })).toEqual(['01 missed', '22 due']);
  });
});

describe('countRoundStates', () => {
  const options = {
    completionDates: ['2027-01-07', '2027-01-08'],
    fromDate: '2027-01-01',
    toDate: '2027-01-31',
    today: '2027-01-23',
  };

  test('counts each round once, and no excused one', () => {
    const pauses = [{ fromDate: '2027-01-08', toDate: '2027-01-23' }];

    expect(countRoundStates({ ...WEEKLY, pauses }, options)).toEqual({
      done: 1,
      missed: 1,
      due: 1,
    });
  });

  test('counts nothing in a period that has not begun', () => {
    const march = { fromDate: '2027-03-01', toDate: '2027-03-31' };

    expect(countRoundStates(WEEKLY, { ...options, ...march })).toEqual({
      done: 0,
      missed: 0,
      due: 0,
    });
  });
});
