import { expect, test } from 'vitest';

import { buildPageRule } from './pageRule.js';

test('sets the margin in points', () => {
  expect(buildPageRule(42, 'Report')).toContain('margin: 42pt;');
});

test('escapes footer text that would end the string or the style element', () => {
  expect(buildPageRule(42, '"</style>')).toContain('content: "\\22 \\3c /style>";');
});
