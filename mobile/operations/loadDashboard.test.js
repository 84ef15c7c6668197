// Today is 2027-01-07 in Europe/Madrid, so the default period starts on 2026-12-09.
import { computeScore } from '@rondalog/domain/answers.js';
import { computeMeanDays } from '@rondalog/domain/dashboard/figures.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildItems, buildTeam, buildUser } from '../../test/builders.js';
import { readDashboard, readDashboardList } from '../../test/dashboard.js';
import {
  buildCompletionRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildPlanRecord,
  buildScheduleRecord,
  buildVoidRecord,
  UPDATED_AT,
} from '../../test/records.js';
import {
  addSiteWithZone,
  addTemplate,
  createTestContext,
  reviseTemplate,
} from '../../test/scenarios.js';
import { upsertRecords } from '../database/records.js';
import { upsertUsers } from '../database/users.js';

let context;
let template;
let subject;

beforeEach(async () => {
  const team = buildTeam();
  const user = buildUser({ teamId: team.id, role: 'supervisor', displayName: 'Ana Ruiz' });
  context = await createTestContext({ team, user });
  template = await addTemplate(context, { items: buildItems([2]) });
  subject = { ...(await addSiteWithZone(context)), templateId: template.id, inspectorId: user.id };
});

async function storeRecord(entityType, record) {
  await upsertRecords(context.database, entityType, [{ ...record, syncState: 'synced' }]);
  return record;
}

function buildDraft() {
  const zone = { id: subject.zoneId, siteId: subject.siteId };
  return buildDraftRecord({ zone, inspector: { id: context.userId } }, subject);
}

function storeInspection(fields) {
  const { signedContent, ...inspection } = buildCompletionRecord(buildDraft());
  const completedAt = '2027-01-05T10:00:00.000+01:00';
  return storeRecord('inspections', { ...inspection, completedAt, ...fields });
}

function storeFailure(...itemIndexes) {
  return storeInspection({
    noncompliantItemIds: itemIndexes.map((index) => template.items[index].id),
  });
}

function storeVoid(inspection) {
  return storeRecord('voids', buildVoidRecord(inspection, { id: context.userId }));
}

async function storeFinding(fields, planFields) {
  const finding = await storeRecord('findings', buildFindingRecord(buildDraft(), fields));
  await storeRecord('actionPlans', buildPlanRecord(finding, planFields));
  return finding;
}

/** Returns the row of `sectionName` for the builder's severity. */
async function readSeverityRow(sectionName, view) {
  const rows = (await readDashboard(context, view))[sectionName];
  return rows.find(({ severity }) => severity === 'medium');
}

describe('the score', () => {
  const readScores = async (view) => (await readDashboard(context, view)).scores;

  test('weighs each answer equally', async () => {
    await storeInspection({ compliantCount: 0, noncompliantCount: 1 });
    await storeInspection({ compliantCount: 9, noncompliantCount: 0 });

    expect(computeScore((await readScores()).current)).toBe(90);
  });

  test.each([
    ['2026-12-08T17:00:00.000-06:00', 1],
    ['2026-12-09T07:59:59.999+09:00', 0],
  ])("dates %s in the team's zone, and counts %i", async (completedAt, expectedCount) => {
    await storeInspection({ completedAt });

    expect((await readScores()).current.inspectionCount).toBe(expectedCount);
  });

  test('omits a voided inspection', async () => {
    await storeVoid(await storeInspection());

    expect((await readScores()).current.inspectionCount).toBe(0);
  });

  test('counts an inspection that is dated later in the current month', async () => {
    await storeInspection({ completedAt: '2027-01-20T10:00:00.000+01:00' });

    expect((await readScores({ period: '2027-01' })).current.inspectionCount).toBe(1);
  });
});

describe('unclosed findings', () => {
  test.each([
    ['2027-02-01T10:00:00.000+01:00', [1, 0, 0, 0]],
    ['2026-12-30T23:00:00.000+00:00', [1, 0, 0, 0]],
    ['2026-12-30T23:59:59.999+01:00', [0, 1, 0, 0]],
    ['2026-10-09T00:00:00.000+02:00', [0, 0, 1, 0]],
    ['2026-10-08T23:59:00.000+02:00', [0, 0, 0, 1]],
  ])('put one from %s in the age bands %j', async (createdAt, expectedCounts) => {
    await storeFinding({ createdAt });

    const { bands } = await readSeverityRow('unclosed');

    expect(bands.map(({ findingCount }) => findingCount)).toEqual(expectedCounts);
  });

  test('include one of a voided inspection', async () => {
    const { id } = await storeVoid(await storeInspection());
    await storeFinding({ inspectionId: id });

    expect((await readSeverityRow('unclosed')).findingCount).toBe(1);
  });

  test('omit a deleted one', async () => {
    await storeFinding({ deletedAt: UPDATED_AT });

    expect((await readSeverityRow('unclosed')).findingCount).toBe(0);
  });
});

describe('the time to close', () => {
  test.each([
    ['over midnight', '2027-01-04T23:50:00.000+01:00', '2027-01-05T00:10:00.000+01:00', 1],
    ['over a clock change', '2026-10-01T00:30:00.000+02:00', '2026-12-31T23:30:00.000+01:00', 91],
    ['with a wrong clock', '2028-01-04T10:00:00.000+01:00', '2027-01-05T10:00:00.000+01:00', 0],
  ])('is in calendar days %s', async (_description, createdAt, closedAt, expectedDays) => {
    await storeFinding({ status: 'closed', createdAt }, { closedAt });

    expect(computeMeanDays(await readSeverityRow('closed'))).toBe(expectedDays);
  });

  test('omits a reopened finding whose plan still has a close time', async () => {
    await storeFinding({ status: 'in_progress' }, { closedAt: '2027-01-05T10:00:00.000+01:00' });

    expect((await readSeverityRow('closed')).findingCount).toBe(0);
  });
});

describe('overdue plans', () => {
  const storeOverduePlan = (fields) => storeFinding({}, { dueDate: '2027-01-06', ...fields });

  async function listPeople() {
    const { overduePeople } = await readDashboard(context);
    return overduePeople.map(({ name, planCount }) => [name, planCount]);
  }

  test('omit one that is due today', async () => {
    await storeOverduePlan({ dueDate: '2027-01-07' });

    expect(await listPeople()).toEqual([]);
  });

  test('merge the spellings of a name under the most frequent one', async () => {
    for (const responsible of ['ÁNGEL  PAZ', 'Ángel Paz', ' angel\u00A0paz', 'Ángel Paz']) {
      await storeOverduePlan({ responsible });
    }

    expect(await listPeople()).toEqual([['Ángel Paz', 4]]);
  });

  test("use a member's current name", async () => {
    await storeOverduePlan({ responsible: 'Ana Soto', responsibleUserId: context.userId });

    expect(await listPeople()).toEqual([['Ana Ruiz', 1]]);
  });

  test('keep two members with one name apart', async () => {
    const colleague = buildUser({ displayName: 'Ana Ruiz' });
    await upsertUsers(context.database, [colleague]);
    await storeOverduePlan({ responsibleUserId: context.userId });
    await storeOverduePlan({ responsibleUserId: colleague.id });

    expect(await listPeople()).toHaveLength(2);
  });

  test('merge those with no name and with a cleared name', async () => {
    await storeOverduePlan({ responsible: null });
    await storeOverduePlan({ responsible: '' });

    expect(await listPeople()).toEqual([['', 2]]);
  });

  test('follow a change of the typed name', async () => {
    const finding = await storeOverduePlan({ responsible: 'Stores' });
    const fields = { dueDate: '2027-01-06', responsible: 'Maintenance' };

    await storeRecord('actionPlans', buildPlanRecord(finding, fields));

    expect(await listPeople()).toEqual([['Maintenance', 1]]);
  });

  test("list a member's own with those that have the member's name typed", async () => {
    await storeOverduePlan({ responsibleUserId: context.userId });
    await storeOverduePlan({ responsible: 'ana ruiz' });
    await storeOverduePlan({ responsible: 'Stores' });
    const [person] = (await readDashboard(context)).overduePeople;

    const rows = await readDashboardList(context, { listType: 'overdue', person });

    expect(rows.map(({ responsible }) => responsible)).toEqual(['Ana Ruiz', 'ana ruiz']);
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
    await storeVoid(await storeFailure(0));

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
    storeRecord('schedules', buildScheduleRecord(subject, { interval, firstDueDate }));

  test('are counted by state', async () => {
    await storeSchedule('daily', '2027-01-03');
    await storeInspection();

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
      await storeInspection({ completedAt });
      // The latest inspection's date is read separately.
      await storeInspection();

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
    const { id } = await storeInspection();

    const rounds = await readDashboardList(context, { listType: 'rounds', state: 'done' });

    expect(rounds).toMatchObject([{ dueDate: '2027-01-04', inspectionId: id }]);
  });
});
