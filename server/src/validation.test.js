import { expect, test } from 'vitest';

import { formatIssue } from './validation.js';

test('names a nested field by its path', () => {
  const issue = { path: ['items', 2, 'text'], message: 'validation.required' };

  expect(formatIssue(issue)).toBe('items.2.text: must not be blank');
});

test('does not show a translation key that has no technical message', () => {
  const issue = { path: ['severity'], message: 'validation.unlisted' };

  expect(formatIssue(issue)).toBe('severity: is invalid');
});
