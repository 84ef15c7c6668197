import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { ARRIVAL_ORDERS, createPushTeam, listOutcomes } from '../../test/pushes.js';
import {
  buildClosure,
  buildFindingRecord,
  buildPlanRecord,
  editRecord,
  UPDATED_AT,
} from '../../test/records.js';

let team;
let finding;
let closure;

beforeEach(() => {
  team = createPushTeam();
  finding = buildFindingRecord(team.draft, { status: 'in_progress' });
  closure = buildClosure({ finding, supervisor: team.supervisor });
  team.saveRecords({ findings: [finding] });
});

function buildPlanEdit(fields, minuteCount) {
  return editRecord(buildPlanRecord(finding), fields, minuteCount);
}

function pushPlan(plan) {
  return listOutcomes(team.push(team.inspector, { actionPlans: [plan] }));
}

function getStoredPlan() {
  return team.store.actionPlans[finding.id];
}

function getStoredStatus() {
  return team.store.findings[finding.id].status;
}

test('defers a plan until its finding arrives', () => {
  expect(pushPlan(buildPlanRecord(buildFindingRecord(team.draft)))).toEqual(['deferred']);
});

test('accepts a due date in the past', () => {
  expect(pushPlan(buildPlanEdit({ dueDate: '2020-01-01' }))).toEqual(['applied']);
});

test.each([
  ['another field', { correctiveAction: 'Earlier' }, 'applied'],
  ['the same field', { rootCause: 'Earlier' }, 'conflicts outdated'],
  [
    'a namesake as responsible',
    { responsible: 'Ana', responsibleUserId: randomUUID() },
    'conflicts outdated',
  ],
])('decides an earlier edit with %s', (description, fields, expectedOutcome) => {
  pushPlan(buildPlanEdit({ rootCause: 'Later', responsible: 'Ana' }, 2));

  expect(pushPlan(buildPlanEdit(fields, 1))).toEqual([expectedOutcome]);
});

describe.each(ARRIVAL_ORDERS)('two edits that arrive %s', (description, orderPushes) => {
  function pushBothEdits(earlierFields, laterFields) {
    orderPushes([buildPlanEdit(earlierFields, 1), buildPlanEdit(laterFields, 2)]).forEach(pushPlan);
  }

  test('keep the fields that only one of them filled in', () => {
    const assignment = { responsible: 'Ana', responsibleUserId: team.colleague.id };

    pushBothEdits(assignment, { rootCause: 'No storage' });

    expect(getStoredPlan()).toMatchObject({ ...assignment, rootCause: 'No storage' });
  });

  test('let the later one empty a field', () => {
    pushBothEdits({ rootCause: 'No storage' }, { rootCause: '' });

    expect(getStoredPlan().rootCause).toBe('');
  });

  test('take responsible and responsibleUserId from the same edit', () => {
    pushBothEdits(
      { responsible: 'Ana', responsibleUserId: team.colleague.id },
      { responsible: 'Contractor' },
    );

    expect(getStoredPlan()).toMatchObject({ responsible: 'Contractor', responsibleUserId: null });
  });
});

describe('a close', () => {
  test('writes its plan over a later one', () => {
    pushPlan(buildPlanEdit({ closureNotes: 'Later notes' }, 60));

    team.push(team.supervisor, closure);

    expect(getStoredPlan()).toMatchObject(closure.actionPlans[0]);
  });

  test('ranks above a later reopen', () => {
    team.push(team.supervisor, { findings: [editRecord(finding, { reopenCount: 1 }, 60)] });

    team.push(team.supervisor, closure);

    expect(getStoredStatus()).toBe('closed');
  });

  test('that was merged with a stored plan counts as applied when it is retried', () => {
    pushPlan(buildPlanEdit({ rootCause: 'No storage' }));
    team.push(team.supervisor, closure);

    expect(listOutcomes(team.push(team.supervisor, closure))).toEqual(['applied', 'applied']);
  });

  test('is deferred with its plan while the zone is unknown', () => {
    const body = buildClosure({
      finding: { ...finding, zoneId: randomUUID() },
      supervisor: team.supervisor,
    });

    expect(listOutcomes(team.push(team.supervisor, body))).toEqual(['deferred', 'deferred']);
  });

  describe.each([
    ['by an inspector', 'inspector', {}, 'refused 403 close_forbidden'],
    ["in another's name", 'supervisor', { closedBy: randomUUID() }, 'refused 403 close_forbidden'],
    ['with blank notes', 'supervisor', { closureNotes: ' ' }, 'refused 400 closure_incomplete'],
    ['without closedAt', 'supervisor', { closedAt: null }, 'refused 400 closure_incomplete'],
  ])('%s', (description, sender, planFields, expectedOutcome) => {
    let reply;

    beforeEach(() => {
      const body = buildClosure(
        { finding, supervisor: team[sender] },
        { rootCause: 'No storage', ...planFields },
      );
      reply = team.push(team[sender], body);
    });

    test('is refused', () => {
      expect(listOutcomes(reply)).toEqual([expectedOutcome, expectedOutcome]);
    });

    test('is stored as done, with the rest of its plan', () => {
      expect(getStoredStatus()).toBe('done');
      expect(getStoredPlan()).toMatchObject({
        rootCause: 'No storage',
        closedBy: null,
        closedAt: null,
      });
    });
  });

  test.each(['findings', 'actionPlans'])('is refused if the push has only its %s', (entityType) => {
    const reply = team.push(team.supervisor, { [entityType]: closure[entityType] });

    expect(listOutcomes(reply)).toEqual(['refused 400 closure_incomplete']);
  });
});

describe('after a close', () => {
  beforeEach(() => {
    team.push(team.supervisor, closure);
  });

  test('a later plan edit is a conflict and changes nothing', () => {
    expect(pushPlan(buildPlanEdit({ closureNotes: 'Later' }, 60))).toEqual([
      'conflicts finding_closed',
    ]);
    expect(getStoredPlan()).toMatchObject(closure.actionPlans[0]);
  });

  test.each([
    [{ severity: 'low' }, 'conflicts finding_closed'],
    [{ reopenCount: 1 }, 'conflicts finding_closed'],
    [{ deletedAt: UPDATED_AT }, 'conflicts finding_closed'],
    [{ status: 'done' }, 'applied'],
  ])('the later finding edit %j gets %s and changes nothing', (changes, expectedOutcome) => {
    const reply = team.push(team.supervisor, { findings: [editRecord(finding, changes, 60)] });

    expect(listOutcomes(reply)).toEqual([expectedOutcome]);
    expect(reply.serverChanges.findings).toEqual(closure.findings);
  });
});
