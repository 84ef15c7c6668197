import { expect, test } from 'vitest';

import { toSvgPath } from './strokes.js';

test('toSvgPath starts a new subpath for each stroke', () => {
  const stroke = [
    [100, 50],
    [110, 50],
  ];

  expect(toSvgPath([stroke, stroke])).toBe('M100 50L100 50 110 50M100 50L100 50 110 50');
});

test('toSvgPath draws a single point as a line of zero length', () => {
  expect(toSvgPath([[[5, 6]]])).toBe('M5 6L5 6');
});
