import { expect, test } from 'vitest';

import { createPushTeam } from '../../test/pushes.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildFindingRecord,
  buildPhotoRecord,
} from '../../test/records.js';
import { canSeeAuditEvent } from './visibility.js';

const team = createPushTeam();
const { draft } = team;
const finding = buildFindingRecord(draft);
const answer = buildAnswerRecord(draft);
const answerPhotoEvent = buildAuditEventRecord('photos', buildPhotoRecord(answer), {
  parentId: draft.id,
});

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns who sees an `auditEvent` that the inspector sent. */
function listViewers(auditEvent, { inspections = [draft], findings = [finding] } = {}) {
  const owners = { inspections: indexById(inspections), findings: indexById(findings) };
  return ['inspector', 'supervisor', 'colleague'].filter((name) =>
    canSeeAuditEvent(team[name], { ...auditEvent, userId: team.inspector.id }, owners),
  );
}

test.each([
  ['an inspection', buildAuditEventRecord('inspections', draft)],
  ['an answer', buildAuditEventRecord('answers', answer, { parentId: draft.id })],
  ["an answer's photo", answerPhotoEvent],
])('hides the events of %s from a colleague', (description, auditEvent) => {
  expect(listViewers(auditEvent)).toEqual(['inspector', 'supervisor']);
});

test.each([
  ['a site', buildAuditEventRecord('sites', team.site)],
  ['a finding', buildAuditEventRecord('findings', finding)],
  [
    "a finding's photo",
    buildAuditEventRecord('photos', buildPhotoRecord(finding), { parentId: finding.id }),
  ],
])('shows the events of %s to the team', (description, auditEvent) => {
  expect(listViewers(auditEvent)).toEqual(['inspector', 'supervisor', 'colleague']);
});

test('hides from a colleague an event whose inspection has not arrived', () => {
  expect(listViewers(answerPhotoEvent, { inspections: [] })).toEqual(['inspector', 'supervisor']);
});

test("hides a photo's events from a colleague who gave a finding its inspection's id", () => {
  const findings = [{ ...finding, id: draft.id }];

  expect(listViewers(answerPhotoEvent, { findings })).toEqual(['inspector', 'supervisor']);
});
