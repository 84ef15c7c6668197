// Today is 2027-01-07 in Europe/Madrid, so the default period starts on 2026-12-09.
import { computeScore } from '@rondalog/domain/answers.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { readDashboard, readDashboardList } from '../../test/dashboard.js';
import {
  createDashboardContext,
  storeInspection,
  storeRecord,
  storeVoid,
} from '../../test/dashboardRecords.js';
import { buildScheduleRecord } from '../../test/records.js';
import { reviseTemplate } from '../../test/scenarios.js';

let context;
let template;

beforeEach(async () => {
  context = await createDashboardContext();
  template = context.template;
});

function storeFailure(...itemIndexes) {
  return storeInspection(context, {
    noncompliantItemIds: itemIndexes.map((index) => template.items[index].id),
  });
}

describe('the score', () => {
  const readScores = async (view) => (await readDashboard(context, view)).scores;

  test('weighs each answer equally', async () => {
    await storeInspection(context, { compliantCount: 0, noncompliantCount: 1 });
    await storeInspection(context, { compliantCount: 9, noncompliantCount: 0 });

    expect(computeScore((await readScores()).current)).toBe(90);
  });

  test.each([
    ['2026-12-08T17:00:00.000-06:00', 1],
    ['2026-12-09T07:59:59.999+09:00', 0],
  ])("dates %s in the team's zone, and counts %i", async (completedAt, expectedCount) => {
    await storeInspection(context, { completedAt });

    expect((await readScores()).current.inspectionCount).toBe(expectedCount);
  });

  test('omits a voided inspection', async () => {
    await storeVoid(context, await storeInspection(context));

    expect((await readScores()).current.inspectionCount).toBe(0);
  });

  test('counts an inspection that is dated later in the current month', async () => {
    await storeInspection(context, { completedAt: '2027-01-20T10:00:00.000+01:00' });

    expect((await readScores({ period: '2027-01' })).current.inspectionCount).toBe(1);
  });
});

describe('failed items', () => {
  async function listFailedItems() {
    const { failedItems } = await readDashboard(context);
    return failedItems.map(({ text, failureCount }) => `${text}: ${failureCount}`);
  }

  test('start with the most frequent', async () => {
    await storeFailure(0, 1);
    await storeFailure(1);

    expect(await listFailedItems()).toEqual(['Item 2: 2', 'Item 1: 1']);
  });

  test('omit those of a voided inspection', async () => {
    await storeVoid(context, await storeFailure(0));

    expect(await listFailedItems()).toEqual([]);
  });

  test('have the current text of a reworded item', async () => {
    await storeFailure(0);

    await reviseTemplate(context, template, { itemTexts: { [template.items[0].id]: 'Exits' } });

    expect(await listFailedItems()).toEqual(['Exits: 1']);
  });

  test('keep the text of a removed item', async () => {
    await storeFailure(0);

    await reviseTemplate(context, template, { deletedItemIds: [template.items[0].id] });

    expect(await listFailedItems()).toEqual(['Item 1: 1']);
  });
});

describe('rounds', () => {
  const storeSchedule = (interval, firstDueDate) =>
    storeRecord(
      context,
      'schedules',
      buildScheduleRecord(context.subject, { interval, firstDueDate }),
    );

  test('are counted by state', async () => {
    await storeSchedule('daily', '2027-01-03');
    await storeInspection(context);

    expect((await readDashboard(context)).roundCounts).toEqual({ done: 1, missed: 3, due: 1 });
  });

  test.each([
    ['early, before', 'yearly', '2026-01-01', '2025-12-02T00:10:00.000+01:00'],
    ['late, after', 'yearly', '2026-01-31', '2026-12-31T23:50:00.000+01:00'],
    ['late, after', 'weekly', '2026-01-31', '2026-02-04T23:50:00.000+01:00'],
  ])(
    'count one done %s the period, if %s',
    async (_description, interval, dueDate, completedAt) => {
      await storeSchedule(interval, dueDate);
      await storeInspection(context, { completedAt });
      // The latest inspection's date is read separately.
      await storeInspection(context);

      expect((await readDashboard(context, { period: '2026-01' })).roundCounts.done).toBe(1);
    },
  );

  test('are listed once each over several pages, the latest first', async () => {
    await storeSchedule('daily', '2026-10-29');
    const filter = { listType: 'rounds', state: 'missed' };

    const rounds = await readDashboardList(context, filter, { period: 'last12Months' });

    const dueDates = rounds.map(({ dueDate }) => dueDate);
    expect(dueDates).toHaveLength(70);
    expect(dueDates).toEqual([...new Set(dueDates)].sort().reverse());
  });

  test('are listed with the inspection that completed them', async () => {
    await storeSchedule('weekly', '2027-01-04');
    const { id } = await storeInspection(context);

    const rounds = await readDashboardList(context, { listType: 'rounds', state: 'done' });

    expect(rounds).toMatchObject([{ dueDate: '2027-01-04', inspectionId: id }]);
  });
});
