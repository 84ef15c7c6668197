import { FINDING_STATUSES, isFindingOverdue, SEVERITIES } from '@rondalog/domain/findings.js';
import { hasSameSubject } from '@rondalog/domain/schedules/fields.js';
import { listRounds } from '@rondalog/domain/schedules/rounds.js';
import { parsePush } from '@rondalog/domain/sync/parsePush.js';
import { mapEntityTypes, PUSHED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';
import { buildStarterTemplates } from '@rondalog/server/src/templates/starterTemplates.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildTeam, buildUser } from '../../test/builders.js';
import { buildDemoHistory } from './demoHistory.js';
import { HAZARDS } from './hazards.js';

const IMAGE = { sha256: '0'.repeat(64), width: 4, height: 3 };
const OPTIONS = {
  team: buildTeam(),
  users: [buildUser({ role: 'supervisor' }), buildUser(), buildUser()],
  templates: buildStarterTemplates('en'),
  images: new Map(
    Object.values(HAZARDS).map((hazard) => [
      hazard,
      { answer: IMAGE, finding: IMAGE, closure: IMAGE },
    ]),
  ),
};

function buildRecords(now) {
  const history = buildDemoHistory({ ...OPTIONS, nowMs: Date.parse(now) });
  return mapEntityTypes(PUSHED_ENTITY_TYPES, (entityType) =>
    Array.from(history[entityType].values(), ({ record }) => record),
  );
}

function listSignedContents({ inspections }) {
  return inspections.flatMap(({ signedContent }) =>
    signedContent ? JSON.parse(signedContent) : [],
  );
}

function collectValues(records, fieldName) {
  return new Set(records.map((record) => record[fieldName]));
}

test('gives the same inspections for the same time', () => {
  expect(buildRecords('2027-01-08T12:00Z').inspections).toEqual(
    buildRecords('2027-01-08T12:00Z').inspections,
  );
});

describe.each(['2027-01-04T00:05Z', '2027-03-31T12:00Z', '2028-02-27T23:50Z'])('at %s', (now) => {
  let records;

  beforeAll(() => {
    records = buildRecords(now);
  });

  test('every record is valid in a push', () => {
    expect(parsePush({ ...records, photos: [] }).refused).toEqual([]);
  });

  test("the inspections complete over 70% of the schedules' rounds", () => {
    const today = now.slice(0, 10);
    const rounds = records.schedules.flatMap((schedule) => {
      const completionDates = records.inspections
        .filter((inspection) => inspection.completedAt && hasSameSubject(schedule, inspection))
        .map(({ completedAt }) => completedAt.slice(0, 10));
      return listRounds(schedule, {
        completionDates,
        fromDate: schedule.firstDueDate,
        toDate: today,
        today,
      });
    });

    const doneCount = rounds.filter(({ state }) => state === 'done').length;

    expect(doneCount / rounds.length).toBeGreaterThan(0.7);
  });

  test('some signed reports have a still-open finding', () => {
    expect(listSignedContents(records).flatMap((content) => content.stillOpenFindings)).not.toEqual(
      [],
    );
  });

  test('some signed findings are repeats and some are not', () => {
    const findings = listSignedContents(records).flatMap((content) => content.findings);

    expect(new Set(findings.map(({ repeatOf }) => repeatOf !== null))).toEqual(
      new Set([true, false]),
    );
  });

  test('no zone has two unclosed findings for one hazard', () => {
    const hazardKeys = records.findings
      .filter(({ status }) => status !== 'closed')
      .map(({ zoneId, description }) => `${zoneId}/${description}`);

    expect(hazardKeys).toEqual([...new Set(hazardKeys)]);
  });

  test('nothing has happened in the future', () => {
    expect(records.auditEvents.filter(({ at }) => Date.parse(at) > Date.parse(now))).toEqual([]);
  });

  test.each([
    ['status', FINDING_STATUSES],
    ['severity', SEVERITIES],
    ['description', collectValues(Object.values(HAZARDS), 'description')],
  ])('the findings have every %s', (fieldName, expectedValues) => {
    expect(collectValues(records.findings, fieldName)).toEqual(new Set(expectedValues));
  });

  test('some started findings are overdue and some are not', () => {
    const overdueStates = records.findings
      .filter(({ status }) => status === 'in_progress')
      .map((finding) => ({
        ...records.actionPlans.find(({ id }) => id === finding.id),
        ...finding,
      }))
      .map((finding) => isFindingOverdue(finding, now.slice(0, 10)));

    expect(new Set(overdueStates)).toEqual(new Set([true, false]));
  });
});
