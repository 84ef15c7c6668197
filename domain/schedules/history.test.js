import { expect, test } from 'vitest';

import { addDateRanges } from './history.js';
import { listRounds } from './rounds.js';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31', today: '2027-01-23' };

/** Due on the Fridays 1, 8, 15 and 22 January. A window runs from Wednesday to Tuesday. */
function buildSchedule(id, deletionDate = null, overrides = {}) {
  return {
    id,
    interval: 'weekly',
    firstDueDate: '2027-01-01',
    pauses: [],
    deletedAt: deletionDate && `${deletionDate}T12:00:00.000Z`,
    ...overrides,
  };
}

function listStates(schedules, completionDates = []) {
  return addDateRanges(schedules, 'Europe/Madrid').flatMap((schedule) =>
    listRounds(schedule, { ...JANUARY, completionDates }).map(
      ({ dueDate, state }) => `${schedule.id} ${dueDate.slice(8)} ${state}`,
    ),
  );
}

test('a deleted schedule keeps the rounds that were due before that day', () => {
  expect(listStates([buildSchedule('a', '2027-01-15')], ['2027-01-08'])).toEqual([
    'a 01 missed',
    'a 08 done',
  ]);
});

test('a round that is overdue at the deletion is missed', () => {
  expect(listStates([buildSchedule('a', '2027-01-23')]).at(-1)).toBe('a 22 missed');
});

test("a deletion is dated in the team's time zone", () => {
  const schedule = buildSchedule('a', null, { deletedAt: '2027-01-01T23:30:00.000Z' });

  expect(listStates([schedule])).toEqual(['a 01 missed']);
});

test('a pause that was open at the deletion still excuses its rounds', () => {
  const pauses = [{ fromDate: '2027-01-06', toDate: null }];

  expect(listStates([buildSchedule('a', '2027-01-23', { pauses })])).toEqual(['a 01 missed']);
});

test('a successor takes over the overdue round, and no earlier one', () => {
  expect(listStates([buildSchedule('a', '2027-01-16'), buildSchedule('b')])).toEqual([
    'a 01 missed',
    'a 08 missed',
    'b 15 missed',
    'b 22 due',
  ]);
});

test('two deleted copies count each round once', () => {
  expect(listStates([buildSchedule('b', '2027-01-14'), buildSchedule('a', '2027-01-07')])).toEqual([
    'b 08 missed',
    'a 01 missed',
  ]);
});
