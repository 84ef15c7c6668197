import { createI18n } from '@rondalog/domain/i18n.js';

import { formatFindingAge, formatFindingCount } from './findings.js';

const { t } = createI18n('en');

test.each([
  ['2027-01-06T23:59:00.000+01:00', '1 day old'],
  ['2027-01-07T00:00:00.000+01:00', 'Recorded today'],
  ['2027-01-08T00:00:00.000+09:00', 'Recorded today'],
])('on 7 January, the age of a finding from %s is "%s"', (createdAt, expectedText) => {
  expect(formatFindingAge(t, { createdAt }, '2027-01-07')).toBe(expectedText);
});

test('an inspection with only a noncompliant answer has "no new findings"', () => {
  expect(formatFindingCount(t, { findingCount: 0, noncompliantCount: 1 })).toBe('no new findings');
});
