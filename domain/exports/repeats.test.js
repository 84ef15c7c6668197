import { expect, test } from 'vitest';

import { findRepeatedId } from './repeats.js';

test('of two findings closed at one instant, a repeat names the lower id, as the phone does', () => {
  const finding = { id: 'c', createdAt: '2027-01-07T12:00:00.000+01:00' };
  const closedFindings = [
    { id: 'b', closedAt: '2027-01-05T12:00:00.000+01:00' },
    { id: 'a', closedAt: '2027-01-05T05:00:00.000-06:00' },
  ];

  expect(findRepeatedId(finding, closedFindings)).toBe('a');
});
