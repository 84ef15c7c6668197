import { isFindingOverdue } from '@rondalog/domain/findings.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { addFinding, createTestContext, FINDING_FIELDS, startDraft } from '../../test/scenarios.js';
import { setFindingStatus } from '../../test/storedState.js';
import { saveFindingDraftFields } from '../operations/findingDrafts.js';
import { deleteFindings } from '../operations/findings.js';
import { upsertRows } from './rows.js';
import { countTrackedFindings, listTrackedFindings } from './trackedFindings.js';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const reporter = buildUser({ role: 'inspector' });
const colleague = buildUser({ role: 'inspector' });
const supervisor = buildUser({ role: 'supervisor' });

let context;
let draft;
let target;

beforeEach(async () => {
  context = await createTestContext({ user: reporter });
  draft = await startDraft(context);
  target = await addFinding(context, draft);
});

function upsertActionPlan(fields) {
  const { findingId } = target;
  const plan = {
    id: findingId,
    findingId,
    updatedAt: '2027-01-01T00:00:00.000Z',
    syncState: 'synced',
  };
  return upsertRows(context.database, 'actionPlans', [{ ...plan, ...fields }]);
}

function listFindings(user, page = { limit: 30, offset: 0 }) {
  return listTrackedFindings(context.database, { user, today: TODAY, filter: {} }, page);
}

function countFindings(user) {
  return countTrackedFindings(context.database, user, TODAY);
}

describe.each([
  ['its reporter', reporter, colleague.id, 1],
  ['its reporter who is also responsible', reporter, reporter.id, 1],
  ['the responsible inspector', colleague, colleague.id, 1],
  ['a supervisor', supervisor, null, 1],
  ['an unrelated inspector', colleague, reporter.id, 0],
])('an overdue finding, for %s', (_, user, responsibleUserId, expectedCount) => {
  beforeEach(() => upsertActionPlan({ responsibleUserId, dueDate: YESTERDAY }));

  test(`gives a list of length ${expectedCount}`, async () => {
    expect(await listFindings(user)).toHaveLength(expectedCount);
  });

  test(`gives counts of ${expectedCount}`, async () => {
    expect(await countFindings(user)).toEqual({
      openCount: expectedCount,
      overdueCount: expectedCount,
    });
  });

  test('is neither listed nor counted once it is deleted', async () => {
    await deleteFindings(context, { findingIds: [target.findingId] });

    expect(await listFindings(user)).toEqual([]);
    expect(await countFindings(user)).toEqual({ openCount: 0, overdueCount: 0 });
  });
});

describe('listTrackedFindings', () => {
  test('gives the site, the zone and the due date', async () => {
    await upsertActionPlan({ dueDate: TODAY });

    expect(await listFindings(reporter)).toMatchObject([
      { id: target.findingId, siteName: 'Plant North', zoneName: 'Boiler Room', dueDate: TODAY },
    ]);
  });

  test('pages from the newest finding to the oldest', async () => {
    context.clock.setTime('2027-01-01T09:00:00.000+01:00');
    const older = await addFinding(context, draft);

    expect(await listFindings(reporter, { limit: 1, offset: 0 })).toMatchObject([
      { id: target.findingId },
    ]);
    expect(await listFindings(reporter, { limit: 1, offset: 1 })).toMatchObject([
      { id: older.findingId },
    ]);
  });

  test('marks only the finding that has unsaved changes', async () => {
    context.clock.advanceTime(1000);
    await addFinding(context, draft);
    await saveFindingDraftFields(context, {
      target,
      fields: { ...FINDING_FIELDS, severity: 'low' },
    });

    expect(await listFindings(reporter)).toMatchObject([{ hasDraft: false }, { hasDraft: true }]);
  });
});

describe('countTrackedFindings', () => {
  test.each([
    ['open', 1],
    ['in_progress', 1],
    ['done', 1],
    ['closed', 0],
  ])('for status %s has an openCount of %i', async (status, expected) => {
    await setFindingStatus(context, target, status);

    expect((await countFindings(reporter)).openCount).toBe(expected);
  });

  test.each([
    ['in_progress', YESTERDAY],
    ['in_progress', TODAY],
    ['in_progress', null],
    ['done', YESTERDAY],
    ['closed', YESTERDAY],
  ])('agrees with isFindingOverdue for status %s and dueDate %s', async (status, dueDate) => {
    await setFindingStatus(context, target, status);
    await upsertActionPlan({ dueDate });

    const { overdueCount } = await countFindings(reporter);

    expect(overdueCount).toBe(Number(isFindingOverdue({ status, dueDate }, TODAY)));
  });
});
