import { describe, expect, test } from 'vitest';

import { buildFinding } from '../test/builders.js';
import {
  findingFieldsSchema,
  isFindingOverdue,
  isLastSeenOpen,
  sortFindingsBySeverity,
} from './findings.js';

function getFieldErrors(fields) {
  const issues = findingFieldsSchema.safeParse(buildFinding(fields)).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

describe('findingFieldsSchema', () => {
  test.each([5, 500])('accepts a description of %i characters', (length) => {
    expect(getFieldErrors({ description: 'a'.repeat(length) })).toEqual({});
  });

  test.each([
    [4, 'validation.tooShort'],
    [501, 'validation.tooLong'],
  ])('rejects a description of %i characters', (length, expected) => {
    expect(getFieldErrors({ description: 'a'.repeat(length) })).toEqual({ description: expected });
  });

  test('does not count the outer spaces of a description', () => {
    expect(getFieldErrors({ description: ' Leak ' })).toEqual({
      description: 'validation.tooShort',
    });
  });

  test('keeps a description that looks like a formula', () => {
    const finding = buildFinding({ description: '=SUM(A1)' });

    expect(findingFieldsSchema.parse(finding).description).toBe('=SUM(A1)');
  });

  test.each([null, 'urgent'])('rejects the severity %s', (severity) => {
    expect(getFieldErrors({ severity })).toEqual({ severity: 'validation.severityRequired' });
  });

  test.each(['low', 'medium'])('accepts a %s finding with no immediate action', (severity) => {
    expect(getFieldErrors({ severity, immediateAction: '' })).toEqual({});
  });

  test.each(['high', 'critical'])('rejects a %s finding with no immediate action', (severity) => {
    expect(getFieldErrors({ severity, immediateAction: '' })).toEqual({
      immediateAction: `validation.immediateActionRequired.${severity}`,
    });
  });

  test.each([
    ['whitespace', ' \n '],
    ['a zero-width space', '\u200B'],
  ])('does not take %s for an immediate action', (_, immediateAction) => {
    expect(getFieldErrors({ severity: 'critical', immediateAction })).toHaveProperty(
      'immediateAction',
    );
  });

  test('accepts an immediate action of 500 characters', () => {
    expect(getFieldErrors({ severity: 'critical', immediateAction: 'a'.repeat(500) })).toEqual({});
  });

  test('rejects an immediate action of 501 characters', () => {
    expect(getFieldErrors({ immediateAction: 'a'.repeat(501) })).toEqual({
      immediateAction: 'validation.tooLong',
    });
  });

  test('reports a short description and a missing immediate action together', () => {
    const errors = getFieldErrors({ description: '', severity: 'high', immediateAction: '' });

    expect(Object.keys(errors)).toEqual(['description', 'immediateAction']);
  });
});

describe('isFindingOverdue', () => {
  test.each([
    ['open', true],
    ['in_progress', true],
    ['done', false],
    ['closed', false],
  ])('for status %s on the day after the due date is %s', (status, expected) => {
    const finding = buildFinding({ status, dueDate: '2027-01-07' });

    expect(isFindingOverdue(finding, '2027-01-08')).toBe(expected);
  });

  test('is false on the due date', () => {
    expect(isFindingOverdue(buildFinding({ dueDate: '2027-01-07' }), '2027-01-07')).toBe(false);
  });

  test('is false with no due date', () => {
    expect(isFindingOverdue(buildFinding({ dueDate: null }), '2027-01-07')).toBe(false);
  });
});

describe('sortFindingsBySeverity', () => {
  test('puts the most severe first', () => {
    const findings = ['medium', 'critical', 'low', 'high'].map((severity) =>
      buildFinding({ severity }),
    );

    const severities = sortFindingsBySeverity(findings).map((finding) => finding.severity);

    expect(severities).toEqual(['critical', 'high', 'medium', 'low']);
  });

  test('puts the oldest first within a severity, also across a clock change', () => {
    const earlier = buildFinding({ createdAt: '2027-10-31T02:50:00.000+02:00' });
    const later = buildFinding({ createdAt: '2027-10-31T02:10:00.000+01:00' });

    expect(sortFindingsBySeverity([later, earlier])).toEqual([earlier, later]);
  });

  test('does not reorder its argument', () => {
    const findings = [buildFinding({ severity: 'low' }), buildFinding({ severity: 'high' })];

    sortFindingsBySeverity(findings);

    expect(findings[0].severity).toBe('low');
  });
});

test.each([
  [null, null, false],
  ['2027-01-07T09:00:00.000+01:00', null, true],
  ['2027-01-07T09:00:00.000+01:00', '2027-01-07T07:30:00.000+00:00', true],
  ['2027-01-07T09:00:00.000+01:00', '2027-01-07T08:30:00.000+00:00', false],
])(
  'isLastSeenOpen for lastSeenOpenAt %s and closedAt %s is %s',
  (lastSeenOpenAt, closedAt, expected) => {
    expect(isLastSeenOpen({ lastSeenOpenAt, closedAt })).toBe(expected);
  },
);
