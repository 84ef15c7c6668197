import { beforeEach, describe, expect, test } from 'vitest';

import { buildTemplate } from '../../test/builders.js';
import { createPushTeam, listOutcomes } from '../../test/pushes.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildPhotoRecord,
  buildSiteRecord,
  buildTombstone,
  editRecord,
} from '../../test/records.js';

let team;

beforeEach(() => {
  team = createPushTeam();
});

test.each([
  ['has no record', {}, 200],
  ['has only forbidden records', { templates: [buildTemplate()] }, 403],
  ['has only invalid records', { sites: [{}] }, 200],
  [
    'has a forbidden and a valid record',
    { templates: [buildTemplate()], sites: [buildSiteRecord()] },
    200,
  ],
])('gives the status of a push that %s', (description, body, expectedStatusCode) => {
  expect(team.push(team.inspector, body).statusCode).toBe(expectedStatusCode);
});

test('returns no copy of a record that was stored as sent', () => {
  expect(team.push(team.inspector, { sites: [buildSiteRecord()] }).serverChanges.sites).toEqual([]);
});

test.each([
  ['supervisor', 3],
  ['colleague', 0],
])(
  'returns to a %s %i copies of a refused inspection, answer and photo',
  (sender, expectedCount) => {
    const answer = buildAnswerRecord(team.draft);
    const photo = buildPhotoRecord(answer);
    team.saveRecords({ answers: [answer], photos: [photo] });

    const { serverChanges } = team.push(team[sender], {
      inspections: [editRecord(team.draft, {})],
      answers: [editRecord(answer, {})],
      photos: [buildTombstone(photo)],
    });

    expect(Object.values(serverChanges).flat()).toHaveLength(expectedCount);
  },
);

describe('an AuditEvent', () => {
  test('is credited to the sender and gets the time of receipt', () => {
    const auditEvent = buildAuditEventRecord('sites', team.site);

    const reply = team.push(team.inspector, {
      auditEvents: [{ ...auditEvent, userId: team.supervisor.id }],
    });

    expect(listOutcomes(reply)).toEqual(['applied']);
    expect(team.store.auditEvents[auditEvent.id]).toMatchObject({
      userId: team.inspector.id,
      receivedAt: expect.any(String),
    });
  });

  test('needs no stored entity', () => {
    const reply = team.push(team.inspector, {
      auditEvents: [buildAuditEventRecord('sites', buildSiteRecord())],
    });

    expect(listOutcomes(reply)).toEqual(['applied']);
  });

  test('is replaced neither in the same push nor in a later one', () => {
    const auditEvent = buildAuditEventRecord('sites', team.site);
    const replacement = { ...auditEvent, action: 'delete' };

    team.push(team.inspector, { auditEvents: [auditEvent, replacement] });
    team.push(team.inspector, { auditEvents: [replacement] });

    expect(Object.values(team.store.auditEvents)).toMatchObject([auditEvent]);
  });

  test('of a refused answer has the inspection as its parent', () => {
    team.push(team.colleague, { answers: [buildAnswerRecord(team.draft)] });

    expect(Object.values(team.store.auditEvents)).toMatchObject([
      { action: 'refuse', parentId: team.draft.id },
    ]);
  });

  test('of an invalid edit has the parent of the stored record', () => {
    const answer = buildAnswerRecord(team.draft);
    team.saveRecords({ answers: [answer] });

    team.push(team.inspector, { answers: [{ ...answer, value: 'invalid' }] });

    expect(Object.values(team.store.auditEvents)).toMatchObject([
      { action: 'refuse', parentId: team.draft.id },
    ]);
  });

  test('records a refusal once, however often it is retried', () => {
    const template = buildTemplate();

    team.push(team.inspector, { templates: [template] });
    team.push(team.inspector, { templates: [template] });

    expect(Object.values(team.store.auditEvents)).toMatchObject([
      {
        action: 'refuse',
        entityId: template.id,
        fieldChanges: { errorCode: { newValue: 'supervisor_required' } },
      },
    ]);
  });
});
