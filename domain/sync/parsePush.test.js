import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  buildAnsweredItem,
  buildRepresentativeSignature,
  buildItems,
  buildTemplate,
  buildUser,
} from '../../test/builders.js';
import {
  buildAnswerRecord,
  buildAuditEventRecord,
  buildCompletionRecord,
  buildDraftRecord,
  buildFindingRecord,
  buildPhotoRecord,
  buildPlanRecord,
  buildSiteRecord,
  buildTombstone,
  buildZoneRecord,
} from '../../test/records.js';
import { hashSignedContent } from '../signedContent.js';
import { parsePush } from './parsePush.js';

const site = buildSiteRecord();
const draft = buildDraftRecord({ zone: buildZoneRecord(site), inspector: buildUser() });
const finding = buildFindingRecord(draft);
const completion = buildCompletionRecord(draft);

const VALID_RECORDS = {
  sites: site,
  templates: buildTemplate(),
  inspections: draft,
  answers: buildAnswerRecord(draft),
  findings: finding,
  actionPlans: buildPlanRecord(finding),
  photos: buildTombstone(buildPhotoRecord(finding)),
  auditEvents: buildAuditEventRecord('sites', site),
};

const UNRELATED_LOGO = { id: randomUUID(), sha256: 'a'.repeat(64) };

function parseRecord(entityType, record) {
  const { records, refused } = parsePush({ [entityType]: [record] });
  return { record: records[entityType][0], refusal: refused[0] };
}

function parseSignedText(signedContent) {
  return parseRecord('inspections', {
    ...completion,
    signedContent,
    contentHash: hashSignedContent(signedContent),
  });
}

function parseChangedContent(changes) {
  return parseSignedText(JSON.stringify({ ...JSON.parse(completion.signedContent), ...changes }));
}

test.each(Object.entries(VALID_RECORDS))('returns valid %s unchanged', (entityType, record) => {
  expect(parseRecord(entityType, record).record).toEqual(record);
});

test('refuses an invalid record alone, with its reason', () => {
  const blankSite = buildSiteRecord({ name: ' ' });

  const { records, refused } = parsePush({ sites: [blankSite, site] });

  expect(records.sites).toEqual([site]);
  expect(refused).toEqual([
    {
      entityType: 'sites',
      id: blankSite.id,
      statusCode: 400,
      errorCode: 'invalid_record',
      message: 'name: must not be blank',
    },
  ]);
});

test.each([null, 5, 'site'])('refuses the record %j with a null id', (input) => {
  expect(parseRecord('sites', input).refusal).toMatchObject({ id: null, statusCode: 400 });
});

test("drops the phone's own fields and teamId", () => {
  expect(
    parseRecord('sites', { ...site, syncState: 'local', teamId: randomUUID() }).record,
  ).toEqual(site);
});

test('gives ids and timestamps their canonical form', () => {
  const input = {
    ...finding,
    id: finding.id.toUpperCase(),
    updatedAt: '2027-01-07T09:00:00+01:00',
    createdAt: '2027-01-07T09:00:00+01:00',
  };

  expect(parseRecord('findings', input).record).toEqual(finding);
});

test('counts a length in code points', () => {
  expect(parseRecord('sites', { ...site, name: '🧯'.repeat(80) }).refusal).toBeUndefined();
});

test.each([
  ['sites', 'name', 'is too long', 'a'.repeat(81)],
  ['sites', 'name', 'has a NUL', 'a\u0000'],
  ['sites', 'name', 'has a lone surrogate', 'a\ud800'],
  ['sites', 'id', 'is a path', '../other'],
  ['sites', 'updatedAt', 'has no offset', '2027-01-07T09:00:00'],
  ['sites', 'updatedAt', 'is in the year 3000 in UTC', '2999-12-31T23:00:00-05:00'],
  ['templates', 'items', 'is empty', []],
  ['templates', 'items', 'has 1,001 entries', buildItems([1001])],
  ['templates', 'items', 'repeats an id', [draft.items[0], draft.items[0]]],
  ['inspections', 'items', 'is null in a draft', null],
  ['answers', 'id', 'is not derived from its item', randomUUID()],
  ['answers', 'answeredAt', 'is null beside a value', null],
  ['findings', 'description', 'has 4 characters', 'Leak'],
  ['actionPlans', 'id', 'differs from findingId', randomUUID()],
  ['actionPlans', 'dueDate', 'does not exist', '2027-02-29'],
  ['photos', 'deletedAt', 'is null', null],
  ['auditEvents', 'fieldChanges', 'has 101 fields', { ...Array(101).fill({}) }],
])('refuses one of %s whose %s %s', (entityType, fieldName, description, value) => {
  const { refusal } = parseRecord(entityType, { ...VALID_RECORDS[entityType], [fieldName]: value });

  expect(refusal.message).toMatch(new RegExp(`^${fieldName}: `));
});

test('refuses a critical finding without an immediate action', () => {
  expect(parseRecord('findings', { ...finding, severity: 'critical' }).refusal.message).toMatch(
    /^immediateAction: /,
  );
});

describe('a completion', () => {
  test('keeps its signed content byte for byte', () => {
    const signedContent = JSON.stringify(JSON.parse(completion.signedContent), null, 2);

    expect(parseSignedText(signedContent).record.signedContent).toBe(signedContent);
  });

  test('takes its fields from the signed content', () => {
    const { record } = parseRecord('inspections', {
      ...completion,
      compliantCount: 9,
      signerName: 'Other',
    });

    expect(record).toMatchObject({ compliantCount: 2, signerName: 'Ana Ruiz' });
  });

  test.each([
    ['contentHash', '0'.repeat(64)],
    ['signedContent', undefined],
  ])('is refused if its %s is %s', (fieldName, value) => {
    const { refusal } = parseRecord('inspections', { ...completion, [fieldName]: value });

    expect(refusal.message).toMatch(new RegExp(`^${fieldName}: `));
  });

  test.each([
    ['is not JSON', '{'],
    ['is null', 'null'],
    [
      'hides a lone surrogate in a repeated key',
      completion.signedContent.replace('{', '{"remarks":"\ud800",'),
    ],
  ])('is refused if its content %s', (description, signedContent) => {
    expect(parseSignedText(signedContent).refusal.message).toMatch(/^signedContent: /);
  });

  test.each([
    ['must name this inspection', { inspectionId: randomUUID() }],
    ['and its inspector', { inspector: { id: randomUUID(), displayName: 'Other' } }],
    ['has an unanswered required item', { items: [buildAnsweredItem({ value: null })] }],
    [
      'lacks a required photo',
      { items: [buildAnsweredItem({ value: 'noncompliant', photoRequired: true })] },
    ],
    ['strokes: must contain a line', { signature: { signerName: 'Ana', strokes: [[[1, 1]]] } }],
    ['strokes.0: must have a point', { signature: { signerName: 'Ana', strokes: [[]] } }],
    [
      'team: must have a logo whose id derives from its sha256',
      { team: { id: randomUUID(), name: 'Acme', logo: UNRELATED_LOGO } },
    ],
    ['team.id', { team: { id: 'acme', name: 'Acme', logo: UNRELATED_LOGO } }],
    ['findings.0.id', { findings: [{}, {}] }],
    ['has a missing or unknown field', { remarks: undefined }],
    ['formatVersion', { formatVersion: { valueOf: 0, toString: 0 } }],
  ])('is refused with the reason "%s"', (expectedReason, changes) => {
    expect(parseChangedContent(changes).refusal.message).toContain(expectedReason);
  });

  test('is accepted with a representative’s signature', () => {
    const representativeSignature = buildRepresentativeSignature();

    expect(parseChangedContent({ representativeSignature }).refusal).toBeUndefined();
  });

  test.each([
    ['signerName: must not be blank', { signerName: '  ' }],
    ['role: must not be blank', { role: '' }],
    ['role: must not exceed 80', { role: 'x'.repeat(81) }],
    ['statement: must not be blank', { statement: '' }],
    ['strokes: must contain a line', { strokes: [[[1, 1]]] }],
    ['signedAt', { signedAt: 'yesterday' }],
  ])('is refused with the reason "representativeSignature.%s"', (expectedReason, overrides) => {
    const representativeSignature = buildRepresentativeSignature(overrides);

    expect(parseChangedContent({ representativeSignature }).refusal.message).toContain(
      `representativeSignature.${expectedReason}`,
    );
  });

  test('from a newer app has its own errorCode', () => {
    expect(parseChangedContent({ formatVersion: 2 }).refusal.errorCode).toBe('unsupported_format');
  });
});
