import {
  FINDING_STATUSES,
  isFindingOverdue,
  NOT_CLOSED,
  SEVERITIES,
} from '@rondalog/domain/findings.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import { addFinding, createTestContext, PLAN_FIELDS, startDraft } from '../../test/scenarios.js';
import { setFindingStatus } from '../../test/storedState.js';
import { saveActionPlanFields } from '../operations/actionPlans.js';
import { loadActionPlan } from '../operations/loadActionPlan.js';
import { getFinding, upsertFindings } from './findings.js';
import { listFollowUpFindings } from './followUps.js';
import { listTrackedFindings } from './trackedFindings.js';
import { upsertUsers } from './users.js';

const TODAY = '2027-01-07';

let context;
let draft;

beforeEach(async () => {
  context = await createTestContext();
  draft = await startDraft(context);
});

function buildSelection(filter, role = 'inspector') {
  return { user: { id: context.userId, role }, today: TODAY, filter };
}

function listFindings(filter, page = { limit: 100, offset: 0 }) {
  return listTrackedFindings(context.database, buildSelection(filter), page);
}

test.each([
  ['the description, without its accent', 'VALVULA', 1],
  ['the immediate action', 'isolated', 1],
  ['the plan', 'extend', 1],
  ['the responsible person', 'wojcik', 1],
  ['the site, the zone and the description together', 'north boiler leaks', 1],
  ['the description and the plan together', 'leaks extend', 1],
  ['a bracket as text', '[3]', 1],
  ['no wildcard', 'le*s', 0],
  ['nothing if one word is absent', 'leaks turbine', 0],
])('a search matches %s', async (_name, searchQuery, expectedCount) => {
  const target = await addFinding(context, draft, {
    description: 'Válvula [3] leaks',
    immediateAction: 'Isolated it',
  });
  await saveActionPlanFields(context, {
    ...target,
    fields: { ...PLAN_FIELDS, responsible: 'Wójcik' },
  });

  expect(await listFindings({ searchQuery })).toHaveLength(expectedCount);
});

describe('a renamed responsible member', () => {
  let findingId;

  beforeEach(async () => {
    const member = buildUser({ displayName: 'Eva Nowak' });
    ({ findingId } = await addFinding(context, draft));
    const fields = { responsible: member.displayName, responsibleUserId: member.id };
    await saveActionPlanFields(context, { findingId, fields });
    await upsertUsers(context.database, [{ ...member, displayName: 'Eva Wójcik' }]);
  });

  test('has the current name in the tracker', async () => {
    expect(await listFindings({})).toMatchObject([{ responsible: 'Eva Wójcik' }]);
  });

  test('has the current name in the plan', async () => {
    const { texts } = await loadActionPlan(context.database, context.userId, findingId);

    expect(texts.responsible).toBe('Eva Wójcik');
  });

  test('has the current name in the follow-up report', async () => {
    expect(await listFollowUpFindings(context.database, [findingId])).toMatchObject([
      { responsible: 'Eva Wójcik' },
    ]);
  });

  test('is found by the current name', async () => {
    expect(await listFindings({ searchQuery: 'wojcik pallets' })).toHaveLength(1);
  });

  test('is not found by the previous name', async () => {
    expect(await listFindings({ searchQuery: 'nowak' })).toEqual([]);
  });
});

describe('with every status, severity and kind of date', () => {
  const isOverdue = (finding) => isFindingOverdue(finding, TODAY);

  beforeEach(async () => {
    for (const status of FINDING_STATUSES) {
      for (const severity of SEVERITIES) {
        for (const dueDate of [null, '2027-01-01', '2027-01-06', TODAY]) {
          const target = await addFinding(context, draft, {
            severity,
            immediateAction: 'Fenced off',
          });
          await saveActionPlanFields(context, {
            ...target,
            fields: dueDate ? { ...PLAN_FIELDS, dueDate } : {},
          });
          await setFindingStatus(context, target, status);
          context.clock.advanceTime(1000);
        }
      }
    }
  });

  test('the overdue come first, and each half is ordered by severity', async () => {
    const ranks = (await listFindings({})).map(
      (finding) => `${Number(isOverdue(finding))}${SEVERITIES.indexOf(finding.severity)}`,
    );

    expect(ranks).toEqual([...ranks].sort().reverse());
  });

  test('the longest overdue of a severity comes first', async () => {
    const findings = await listFindings({ status: 'open', severity: 'low', isOverdue: true });

    expect(findings.map(({ dueDate }) => dueDate)).toEqual(['2027-01-01', '2027-01-06']);
  });

  test('no done finding is overdue', async () => {
    expect(await listFindings({ status: 'done', isOverdue: true })).toEqual([]);
  });

  test('a supervisor gets the same list as the reporter', async () => {
    const page = { limit: 100, offset: 0 };

    const findings = await listTrackedFindings(
      context.database,
      buildSelection({}, 'supervisor'),
      page,
    );

    expect(findings).toEqual(await listFindings({}));
  });

  test('consecutive pages make up the whole list', async () => {
    const pages = [];
    for (let offset = 0; offset < 64; offset += 7) {
      pages.push(await listFindings({}, { limit: 7, offset }));
    }

    expect(pages.flat()).toEqual(await listFindings({}));
  });

  test.each([
    [{}, 64],
    [{ status: NOT_CLOSED }, 48],
    [{ status: NOT_CLOSED, isOverdue: true }, 16],
    [{ status: 'done' }, 16],
    [{ status: 'open', severity: 'high', searchQuery: 'pallets' }, 4],
  ])('the summary of %j agrees with its %i rows', async (filter, findingCount) => {
    const findings = await listFindings(filter);

    expect(findings).toHaveLength(findingCount);
    expect(findings[0].summary).toEqual({
      findingCount,
      overdueCount: findings.filter(isOverdue).length,
      unplannedCount: findings.filter(({ needsPlan }) => needsPlan).length,
    });
  });
});

// Up to 1,000 matches are looked up by rowid, and more are scanned again.
test.each([1000, 1001])(
  'pages hold each of %i simultaneous findings once',
  async (findingCount) => {
    const finding = await getFinding(
      context.database,
      (await addFinding(context, draft)).findingId,
    );
    const copies = Array.from({ length: findingCount - 1 }, (_, index) => ({
      ...finding,
      id: context.createId(),
      status: FINDING_STATUSES[index % FINDING_STATUSES.length],
    }));
    await upsertFindings(context.database, copies);

    const rows = [];
    for (let offset = 0; offset < findingCount; offset += 300) {
      rows.push(...(await listFindings({}, { limit: 300, offset })));
    }

    const expectedIds = [finding, ...copies].map(({ id }) => id);
    expect(rows.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  },
);
