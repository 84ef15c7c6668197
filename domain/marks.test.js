import { expect, test } from 'vitest';

import { extendMark, fitPhoto, isMarkDrawn, toMarkPath } from './marks.js';

// Its stroke width is 20 pixels.
const PHOTO = { width: 1200, height: 900 };

function drawMark(tool, firstPoint, ...otherPoints) {
  return otherPoints.reduce(extendMark, { tool, points: [firstPoint] });
}

test('puts the head of an arrow where the drag ends', () => {
  const mark = drawMark('arrow', [100, 500], [300, 20], [700, 500]);

  expect(toMarkPath(mark, PHOTO)).toBe('M100 500L100 500 700 500M613 450L613 450 700 500 613 550');
});

test('limits the head of a short arrow to half its length', () => {
  const mark = drawMark('arrow', [0, 100], [80, 100]);

  expect(toMarkPath(mark, PHOTO)).toBe('M0 100L0 100 80 100M45 80L45 80 80 100 45 120');
});

test('takes the drag as the diameter of a circle', () => {
  const mark = drawMark('circle', [100, 100], [400, 500]);

  expect(toMarkPath(mark, PHOTO)).toBe('M100 100A250 250 0 0 1 400 500A250 250 0 0 1 100 100Z');
});

test('keeps every point of a freehand mark', () => {
  const mark = drawMark('freehand', [1, 2], [300, 20], [5, 6]);

  expect(toMarkPath(mark, PHOTO)).toBe('M1 2L1 2 300 20 5 6');
});

test.each([
  ['a tap', false, drawMark('arrow', [100, 100])],
  ['a short accidental drag', false, drawMark('freehand', [100, 100], [120, 110])],
  [
    'a circle that was dragged back to its start',
    false,
    drawMark('circle', [9, 9], [400, 9], [9, 9]),
  ],
  ['a closed freehand loop', true, drawMark('freehand', [9, 9], [400, 9], [9, 9])],
])('isMarkDrawn for %s is %s', (description, expected, mark) => {
  expect(isMarkDrawn(mark, PHOTO)).toBe(expected);
});

test.each([
  [
    { width: 300, height: 600 },
    { width: 300, height: 225 },
  ],
  [
    { width: 800, height: 300 },
    { width: 400, height: 300 },
  ],
])('fits the photo in %o', (area, expectedSize) => {
  expect(fitPhoto(PHOTO, area)).toEqual(expectedSize);
});
