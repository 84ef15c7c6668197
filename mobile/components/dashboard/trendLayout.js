const MAX_SCORE = 100;
const SCORE_AXIS_STEP = 20;
// In multiples of the labels' font size.
const AXIS_WIDTH = 3;
const LABEL_HEIGHT = 2;
const SCORE_LABEL_WIDTH = 2.8;
const TICK_LABEL_WIDTH = 4;

/** The axis spans at least one step, so that a change of a point does not look like a collapse. */
function getAxisMinimum(lowestScore) {
  return Math.max(0, Math.floor((lowestScore - 1) / SCORE_AXIS_STEP) * SCORE_AXIS_STEP);
}

/**
 * Lays out a line chart of `scores`, each from 0 to 100 or null. Returns the plot's `left` edge, the
 * `gridLines` as `{ score, y }`, and `{ x, y, score, hasScoreLabel, hasTickLabel }` for each score.
 * Where not all labels fit, the lowest and the last score keep theirs, and every n-th tick.
 */
export function layOutTrend(scores, { width, height, fontSize }) {
  const presentScores = scores.filter((score) => score !== null);
  const lowestScore = Math.min(...presentScores);
  const minScore = getAxisMinimum(lowestScore);
  const left = AXIS_WIDTH * fontSize;
  const top = LABEL_HEIGHT * fontSize;
  const margin = (TICK_LABEL_WIDTH * fontSize) / 2;
  const lineWidth = width - left - 2 * margin;
  const step = lineWidth / Math.max(1, scores.length - 1);
  const firstX = left + margin + (scores.length === 1 ? lineWidth / 2 : 0);
  const getY = (score) => top + ((height - 2 * top) * (MAX_SCORE - score)) / (MAX_SCORE - minScore);

  const lastIndex = scores.lastIndexOf(presentScores.at(-1));
  const lowestIndex = scores.lastIndexOf(lowestScore);
  const scoreInterval = Math.ceil((SCORE_LABEL_WIDTH * fontSize) / step);
  const tickInterval = Math.ceil((TICK_LABEL_WIDTH * fontSize) / step);
  const hasScoreLabel = (index) =>
    scoreInterval === 1 ||
    index === lastIndex ||
    (index === lowestIndex && lastIndex - index >= scoreInterval);

  return {
    left,
    gridLines: [minScore, (minScore + MAX_SCORE) / 2, MAX_SCORE].map((score) => ({
      score,
      y: getY(score),
    })),
    points: scores.map((score, index) => ({
      x: firstX + index * step,
      y: score === null ? null : getY(score),
      score,
      hasScoreLabel: score !== null && hasScoreLabel(index),
      hasTickLabel: (scores.length - 1 - index) % tickInterval === 0,
    })),
  };
}
