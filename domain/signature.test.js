import { describe, expect, test } from 'vitest';

import { isSignatureDrawn, toSignaturePoint } from './signature.js';

function buildLine(length) {
  return [
    [100, 50],
    [100 + length, 50],
  ];
}

describe('toSignaturePoint', () => {
  test.each([300, 600, 900])('gives the same point on a pad that is %i wide', (padWidth) => {
    expect(toSignaturePoint({ x: padWidth / 2, y: padWidth / 10 }, padWidth)).toEqual([300, 60]);
  });

  test('rounds to integers', () => {
    expect(toSignaturePoint({ x: 10.4, y: 10.6 }, 600)).toEqual([10, 11]);
  });

  test.each([
    [{ x: -20, y: -20 }, [0, 0]],
    [{ x: 601, y: 241 }, [600, 240]],
  ])('moves the outside touch %j to the edge', (touch, expected) => {
    expect(toSignaturePoint(touch, 600)).toEqual(expected);
  });

  test('is null before the pad has a width', () => {
    expect(toSignaturePoint({ x: 10, y: 10 }, 0)).toBeNull();
  });

  test('is null for a coordinate that is NaN', () => {
    expect(toSignaturePoint({ x: 10, y: NaN }, 600)).toBeNull();
  });
});

describe('isSignatureDrawn', () => {
  test('is false with no strokes', () => {
    expect(isSignatureDrawn([])).toBe(false);
  });

  test('is false for dots, however far apart', () => {
    expect(isSignatureDrawn([[[10, 10]], [[500, 200]]])).toBe(false);
  });

  test.each([
    [23, false],
    [24, true],
  ])('for a line of length %i is %s', (length, expected) => {
    expect(isSignatureDrawn([buildLine(length)])).toBe(expected);
  });

  test('is true for a stroke that ends where it began', () => {
    expect(isSignatureDrawn([[...buildLine(80), [100, 50]]])).toBe(true);
  });
});
