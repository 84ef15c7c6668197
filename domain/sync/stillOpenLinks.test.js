import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildUser } from '../../test/builders.js';
import {
  buildAnswerRecord,
  buildCompletionRecord,
  buildDraftRecord,
  buildSiteRecord,
  buildZoneRecord,
  LOCAL_TIMESTAMP,
} from '../../test/records.js';
import { parsePush } from './parsePush.js';

const DRAFT = buildDraftRecord({
  zone: buildZoneRecord(buildSiteRecord()),
  inspector: buildUser(),
});

/** Parses a completion whose first item is noncompliant, with a link for each of `linkOverrides`. */
function parseLinks(linkOverrides) {
  const { items } = JSON.parse(buildCompletionRecord(DRAFT).signedContent);
  items[0].answer.value = 'noncompliant';
  const stillOpenFindings = linkOverrides.map((overrides) => ({
    id: randomUUID(),
    itemId: items[0].id,
    description: 'Oil leak',
    severity: 'low',
    status: 'open',
    createdAt: LOCAL_TIMESTAMP,
    ...overrides,
  }));
  return parsePush({ inspections: [buildCompletionRecord(DRAFT, { items, stillOpenFindings })] });
}

test('accepts a signed link on a noncompliant item', () => {
  expect(parseLinks([{}]).refused).toEqual([]);
});

test.each([
  ['a link on a compliant item', [{ itemId: DRAFT.items[1].id }]],
  ['a link on an unknown item', [{ itemId: randomUUID() }]],
  ['two links on one item', [{}, {}]],
  ['a link to a closed finding', [{ status: 'closed' }]],
])('refuses a completion with %s', (_, linkOverrides) => {
  expect(parseLinks(linkOverrides).refused).toMatchObject([{ errorCode: 'invalid_record' }]);
});

test('refuses a compliant answer with a link', () => {
  const answer = buildAnswerRecord(DRAFT, { value: 'compliant', stillOpenFindingId: randomUUID() });

  expect(parsePush({ answers: [answer] }).refused).toMatchObject([{ errorCode: 'invalid_record' }]);
});
