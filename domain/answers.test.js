import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildAnsweredItem } from '../test/builders.js';
import {
  applyAnswerValue,
  commentSchema,
  computeScore,
  countAnswers,
  EMPTY_ANSWER,
  getAnswerId,
} from './answers.js';

const FIRST_TIMESTAMP = '2027-01-07T09:14:00.000+01:00';
const SECOND_TIMESTAMP = '2027-01-07T09:20:00.000+01:00';

describe('getAnswerId', () => {
  test('is the UUIDv5 of itemId in the namespace inspectionId', () => {
    const dnsNamespace = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';

    expect(getAnswerId(dnsNamespace, 'www.example.com')).toBe(
      '2ed6657d-e927-568b-95e1-2665a8aea6a2',
    );
  });

  test('differs between two inspections of one item', () => {
    const itemId = randomUUID();

    expect(getAnswerId(randomUUID(), itemId)).not.toBe(getAnswerId(randomUUID(), itemId));
  });
});

describe('applyAnswerValue', () => {
  const answer = { value: 'compliant', comment: 'Checked twice', answeredAt: FIRST_TIMESTAMP };

  test('sets answeredAt for the first value', () => {
    expect(applyAnswerValue(EMPTY_ANSWER, 'na', FIRST_TIMESTAMP)).toMatchObject({
      value: 'na',
      answeredAt: FIRST_TIMESTAMP,
    });
  });

  test('updates answeredAt for a changed value', () => {
    expect(applyAnswerValue(answer, 'na', SECOND_TIMESTAMP).answeredAt).toBe(SECOND_TIMESTAMP);
  });

  test('keeps answeredAt when the same value is chosen again', () => {
    expect(applyAnswerValue(answer, 'compliant', SECOND_TIMESTAMP)).toEqual(answer);
  });

  test('clears the value and answeredAt, but not the comment', () => {
    expect(applyAnswerValue(answer, null, SECOND_TIMESTAMP)).toEqual({
      value: null,
      comment: 'Checked twice',
      answeredAt: null,
      stillOpenFindingId: null,
    });
  });
});

describe('commentSchema', () => {
  test('accepts an empty comment', () => {
    expect(commentSchema.parse('')).toBe('');
  });

  test('keeps two lines of markup characters with an emoji as the 500th character', () => {
    const comment = `${'gap < 5 mm\n& "loose"'.padEnd(499, '.')}🔥`;

    expect(commentSchema.parse(comment)).toBe(comment);
  });

  test('rejects 501 characters', () => {
    expect(() => commentSchema.parse('a'.repeat(501))).toThrow('validation.tooLong');
  });
});

test('countAnswers counts each value and leaves unanswered items out of answeredCount', () => {
  const values = ['compliant', 'compliant', 'compliant', 'noncompliant', 'na', 'na', null];

  expect(countAnswers(values.map((value) => buildAnsweredItem({ value })))).toEqual({
    itemCount: 7,
    answeredCount: 6,
    compliantCount: 3,
    noncompliantCount: 1,
    notApplicableCount: 2,
  });
});

describe('computeScore', () => {
  test.each([
    [10, 0, 100],
    [0, 4, 0],
    [2, 1, 67],
    [1, 2, 33],
  ])(
    'scores %i compliant and %i non-compliant as %i',
    (compliantCount, noncompliantCount, expected) => {
      expect(computeScore({ compliantCount, noncompliantCount })).toBe(expected);
    },
  );

  test('never rounds up to 100', () => {
    expect(computeScore({ compliantCount: 999, noncompliantCount: 1 })).toBe(99);
  });

  test('is null when no answer is scored', () => {
    expect(computeScore({ compliantCount: 0, noncompliantCount: 0 })).toBeNull();
  });
});
