import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { ARRIVAL_ORDERS, createPushTeam, listOutcomes } from '../../test/pushes.js';
import {
  buildCompletionRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildTombstone,
  editRecord,
} from '../../test/records.js';

let team;
let finding;

beforeEach(() => {
  team = createPushTeam();
  finding = buildFindingRecord(team.draft);
  team.saveRecords({ findings: [finding] });
});

function pushFinding(record, user = team.inspector) {
  return listOutcomes(team.push(user, { findings: [record] }));
}

function getStoredFinding() {
  return team.store.findings[finding.id];
}

test('accepts a finding whose inspection has not arrived', () => {
  expect(pushFinding(buildFindingRecord(buildDraftRecord(team)))).toEqual(['applied']);
});

test('defers a finding until its zone arrives', () => {
  expect(pushFinding(buildFindingRecord(team.draft, { zoneId: randomUUID() }))).toEqual([
    'deferred',
  ]);
});

test('lets any member edit the text', () => {
  expect(pushFinding(editRecord(finding, { severity: 'low' }), team.colleague)).toEqual([
    'applied',
  ]);
});

test.each(['reporterId', 'inspectionId'])('refuses a change of %s', (fieldName) => {
  expect(pushFinding(editRecord(finding, { [fieldName]: randomUUID() }))).toEqual([
    'refused 400 invalid_record',
  ]);
});

test('reports superseded text as a conflict', () => {
  expect(pushFinding(editRecord(finding, { severity: 'low' }, -1))).toEqual(['conflicts outdated']);
});

test('reports no conflict for a status that the finding has passed', () => {
  pushFinding(editRecord(finding, { status: 'done' }, 2));

  expect(pushFinding(editRecord(finding, { status: 'in_progress' }, 1))).toEqual(['applied']);
});

describe.each(ARRIVAL_ORDERS)('two edits that arrive %s', (description, orderPushes) => {
  function pushBothEdits(...records) {
    orderPushes(records).forEach((record) => pushFinding(record, team.supervisor));
  }

  test('give the later text and the higher status', () => {
    pushBothEdits(
      editRecord(finding, { status: 'done' }, 1),
      editRecord(finding, { severity: 'low' }, 2),
    );

    expect(getStoredFinding()).toMatchObject({ status: 'done', severity: 'low' });
  });

  test('rank a reopen above a later done that did not know of it', () => {
    pushBothEdits(
      editRecord(finding, { status: 'in_progress', reopenCount: 1 }, 1),
      editRecord(finding, { status: 'done' }, 2),
    );

    expect(getStoredFinding()).toMatchObject({ status: 'in_progress', reopenCount: 1 });
  });

  test('keep a started finding that was deleted later', () => {
    pushBothEdits(editRecord(finding, { status: 'in_progress' }, 1), buildTombstone(finding, 2));

    expect(getStoredFinding()).toMatchObject({ status: 'in_progress', deletedAt: null });
  });

  test('keep a signed finding that was deleted later', () => {
    orderPushes([
      { inspections: [buildCompletionRecord(team.draft, { findings: [finding] })] },
      { findings: [buildTombstone(finding, 60)] },
    ]).forEach((body) => team.push(team.inspector, body));

    expect(getStoredFinding().deletedAt).toBeNull();
  });
});

describe('a deletion', () => {
  test.each([
    ['inspector', 'applied'],
    ['supervisor', 'applied'],
    ['colleague', 'refused 403 not_reporter'],
  ])('by the %s is %s', (sender, expectedOutcome) => {
    expect(pushFinding(buildTombstone(finding), team[sender])).toEqual([expectedOutcome]);
  });

  test('of a started finding is a conflict', () => {
    pushFinding(editRecord(finding, { status: 'in_progress' }, 1));

    expect(pushFinding(buildTombstone(finding, 2))).toEqual(['conflicts finding_protected']);
  });

  test('is undone by a second completion that names the finding', () => {
    team.push(team.inspector, {
      inspections: [buildCompletionRecord(team.draft)],
      findings: [buildTombstone(finding)],
    });

    team.push(team.inspector, {
      inspections: [buildCompletionRecord(team.draft, { findings: [finding] })],
    });

    expect(getStoredFinding().deletedAt).toBeNull();
  });

  test('is not undone by a refused completion', () => {
    pushFinding(buildTombstone(finding));

    team.push(team.colleague, {
      inspections: [buildCompletionRecord(team.draft, { findings: [finding] })],
    });

    expect(getStoredFinding().deletedAt).not.toBeNull();
  });
});

describe("an inspector's reopen", () => {
  let outcomes;

  beforeEach(() => {
    pushFinding(editRecord(finding, { status: 'done' }, 1));
    outcomes = pushFinding(
      editRecord(finding, { status: 'in_progress', reopenCount: 1, severity: 'low' }, 2),
    );
  });

  test('is refused', () => {
    expect(outcomes).toEqual(['refused 403 reopen_forbidden']);
  });

  test('stores its text but not its status', () => {
    expect(getStoredFinding()).toMatchObject({ status: 'done', reopenCount: 0, severity: 'low' });
  });
});
