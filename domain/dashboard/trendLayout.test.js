import { expect, test } from 'vitest';

import { layOutTrend } from './trendLayout.js';

const SIZE = { width: 270, height: 180, fontSize: 12 };

function layOutScores(scores, previousScore = null) {
  return layOutTrend({ scores, previousScore }, SIZE);
}

test.each([
  [[100, 100], 80],
  [[99, 90], 80],
  [[81, 90], 60],
  [[0, 100], 0],
])('starts the axis for %j at %i', (scores, expectedScore) => {
  expect(layOutScores(scores).gridLines[0].score).toBe(expectedScore);
});

test('extends the axis to the previous score', () => {
  const { previousY, bottom } = layOutScores([95], 40);

  expect(previousY).toBeLessThan(bottom);
});

test('centres a single point', () => {
  const { points, left } = layOutScores([95]);

  expect(points[0].x).toBe((left + SIZE.width) / 2);
});

test('has a point for a score of 0, and none for a missing score', () => {
  expect(layOutScores([0, null, 50]).points.map(({ index }) => index)).toEqual([0, 2]);
});

test('labels only the lowest and the last of scores that are close together', () => {
  const { scoreLabels } = layOutScores([90, 70, ...Array(10).fill(90), 95]);

  expect(scoreLabels.map(({ score }) => score)).toEqual([70, 95]);
});

test('puts the label of a local minimum under its point', () => {
  const { points, scoreLabels } = layOutScores([95, 85, 95]);

  expect(scoreLabels.map(({ y }, index) => y > points[index].y)).toEqual([false, true, false]);
});

test('moves a label that the reference line would cross to the other side of its point', () => {
  const { points, scoreLabels } = layOutScores([93], 95);

  expect(scoreLabels[0].y).toBeGreaterThan(points[0].y);
});
