import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { buildTemplate } from '../../test/builders.js';
import { ARRIVAL_ORDERS, createPushTeam, listOutcomes } from '../../test/pushes.js';
import { buildScheduleRecord, buildTombstone, editRecord } from '../../test/records.js';
import { MAX_PAUSES_PER_SCHEDULE } from '../schedules/pauses.js';
import { addDays } from '../time.js';

const PAUSE = { fromDate: '2027-01-07', toDate: '2027-06-01' };

let team;
let schedule;

function pushSchedule(record, user = team.supervisor) {
  return listOutcomes(team.push(user, { schedules: [record] }));
}

beforeEach(() => {
  team = createPushTeam();
  team.saveRecords({ templates: [buildTemplate({ id: team.draft.templateId })] });
  schedule = buildScheduleRecord(team.draft);
  pushSchedule(schedule);
});

test('defers a schedule whose zone has not arrived', () => {
  expect(pushSchedule(editRecord(schedule, { zoneId: randomUUID() }))).toEqual(['deferred']);
});

test.each([{ interval: 'hourly' }, { firstDueDate: '2027-02-29' }, { pauses: [{}] }])(
  'refuses %j',
  (changes) => {
    expect(pushSchedule(editRecord(schedule, changes))).toEqual(['refused 400 invalid_record']);
  },
);

test('refuses a deletion by its inspector', () => {
  expect(pushSchedule(buildTombstone(schedule), team.inspector)).toEqual([
    'refused 403 supervisor_required',
  ]);
});

test('an earlier edit is a conflict', () => {
  expect(pushSchedule(editRecord(schedule, { interval: 'daily' }, -1))).toEqual([
    'conflicts outdated',
  ]);
});

test('two deletions do not conflict', () => {
  pushSchedule(buildTombstone(schedule, 2));

  expect(pushSchedule(buildTombstone(schedule, 1))).toEqual(['applied']);
});

test.each(ARRIVAL_ORDERS)(
  'keeps a pause and a later edit that arrive %s',
  (description, orderPushes) => {
    const records = [
      editRecord(schedule, { pauses: [PAUSE] }, 1),
      editRecord(schedule, { inspectorId: team.colleague.id }, 2),
    ];

    orderPushes(records).forEach((record) => pushSchedule(record));

    expect(team.store.schedules[schedule.id]).toMatchObject({
      pauses: [PAUSE],
      inspectorId: team.colleague.id,
    });
  },
);

test('a stale copy of an open pause does not reopen it', () => {
  pushSchedule(editRecord(schedule, { pauses: [PAUSE] }, 1));

  pushSchedule(editRecord(schedule, { pauses: [{ ...PAUSE, toDate: null }] }, 2));

  expect(team.store.schedules[schedule.id].pauses).toEqual([PAUSE]);
});

test('drops the oldest pause past the limit', () => {
  const pauses = Array.from({ length: MAX_PAUSES_PER_SCHEDULE }, (_, index) => ({
    fromDate: addDays(PAUSE.toDate, index),
    toDate: addDays(PAUSE.toDate, index + 1),
  }));
  pushSchedule(editRecord(schedule, { pauses: [PAUSE] }, 1));

  pushSchedule(editRecord(schedule, { pauses }, 2));

  expect(team.store.schedules[schedule.id].pauses).toEqual(pauses);
});
