// Today is 2027-01-07 in Europe/Madrid, so the default period starts on 2026-12-09.
import { computeMeanDays } from '@rondalog/domain/dashboard/figures.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { readDashboard, readDashboardList } from '../../test/dashboard.js';
import {
  createDashboardContext,
  storeFinding,
  storeInspection,
  storeRecord,
  storeVoid,
} from '../../test/dashboardRecords.js';
import { buildPlanRecord, UPDATED_AT } from '../../test/records.js';
import { upsertUsers } from '../database/users.js';

let context;

beforeEach(async () => {
  context = await createDashboardContext();
});

/** Returns the row of `sectionName` for the builder's severity. */
async function readSeverityRow(sectionName, view) {
  const rows = (await readDashboard(context, view))[sectionName];
  return rows.find(({ severity }) => severity === 'medium');
}

describe('unclosed findings', () => {
  test.each([
    ['2027-02-01T10:00:00.000+01:00', [1, 0, 0, 0]],
    ['2026-12-30T23:00:00.000+00:00', [1, 0, 0, 0]],
    ['2026-12-30T23:59:59.999+01:00', [0, 1, 0, 0]],
    ['2026-10-09T00:00:00.000+02:00', [0, 0, 1, 0]],
    ['2026-10-08T23:59:00.000+02:00', [0, 0, 0, 1]],
  ])('put one from %s in the age bands %j', async (createdAt, expectedCounts) => {
    await storeFinding(context, { createdAt });

    const { bands } = await readSeverityRow('unclosed');

    expect(bands.map(({ findingCount }) => findingCount)).toEqual(expectedCounts);
  });

  test('include one of a voided inspection', async () => {
    const { id } = await storeVoid(context, await storeInspection(context));
    await storeFinding(context, { inspectionId: id });

    expect((await readSeverityRow('unclosed')).findingCount).toBe(1);
  });

  test('omit a deleted one', async () => {
    await storeFinding(context, { deletedAt: UPDATED_AT });

    expect((await readSeverityRow('unclosed')).findingCount).toBe(0);
  });
});

describe('the time to close', () => {
  test.each([
    ['over midnight', '2027-01-04T23:50:00.000+01:00', '2027-01-05T00:10:00.000+01:00', 1],
    ['over a clock change', '2026-10-01T00:30:00.000+02:00', '2026-12-31T23:30:00.000+01:00', 91],
    ['with a wrong clock', '2028-01-04T10:00:00.000+01:00', '2027-01-05T10:00:00.000+01:00', 0],
  ])('is in calendar days %s', async (_description, createdAt, closedAt, expectedDays) => {
    await storeFinding(context, { status: 'closed', createdAt }, { closedAt });

    expect(computeMeanDays(await readSeverityRow('closed'))).toBe(expectedDays);
  });

  test('omits a reopened finding whose plan still has a close time', async () => {
    await storeFinding(
      context,
      { status: 'in_progress' },
      { closedAt: '2027-01-05T10:00:00.000+01:00' },
    );

    expect((await readSeverityRow('closed')).findingCount).toBe(0);
  });
});

describe('overdue plans', () => {
  const storeOverduePlan = (fields) =>
    storeFinding(context, {}, { dueDate: '2027-01-06', ...fields });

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

    await storeRecord(context, 'actionPlans', buildPlanRecord(finding, fields));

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
