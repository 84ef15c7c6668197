const MAX_SCORE = 100;
const SCORE_AXIS_STEP = 20;
// The share of the axis that stays free under the lowest score, for its label.
const AXIS_CLEARANCE = 0.2;
// In multiples of the labels' font size.
const AXIS_WIDTH = 3;
const LABEL_HEIGHT = 2;
const SCORE_LABEL_WIDTH = 2.8;
const TICK_LABEL_WIDTH = 4;
const BASELINE_ABOVE_POINT = -0.75;
const BASELINE_BELOW_POINT = 1.5;

/** The axis spans at least one step, so that a change of one percentage point is not exaggerated. */
function getAxisMinimum(lowestScore) {
  const stepCount = Math.ceil((MAX_SCORE - lowestScore) / (1 - AXIS_CLEARANCE) / SCORE_AXIS_STEP);
  return Math.max(0, MAX_SCORE - Math.max(1, stepCount) * SCORE_AXIS_STEP);
}

/** Returns all `points` if their labels fit, or else the last and, if it fits, the lowest. */
function selectLabelledPoints(points, labelWidth) {
  if (points.slice(1).every((point, index) => point.x - points[index].x >= labelWidth)) {
    return points;
  }
  const lastPoint = points.at(-1);
  const [lowestPoint] = [...points].sort((first, second) => first.score - second.score);
  return lastPoint.x - lowestPoint.x >= labelWidth ? [lowestPoint, lastPoint] : [lastPoint];
}

/**
 * A label goes under a point that is lower than its neighbours, where the line does not cross it. It
 * changes sides if the reference line at `previousY` would cross it.
 */
function layOutScoreLabels(points, { fontSize, bottom, previousY }) {
  return selectLabelledPoints(points, SCORE_LABEL_WIDTH * fontSize).map((point) => {
    const index = points.indexOf(point);
    const neighbourY = ((points[index - 1] ?? point).y + (points[index + 1] ?? point).y) / 2;
    const aboveY = point.y + BASELINE_ABOVE_POINT * fontSize;
    const belowY = point.y + BASELINE_BELOW_POINT * fontSize;
    if (point.y + fontSize > bottom) {
      return { ...point, y: aboveY };
    }
    const [preferredY, otherY] = point.y > neighbourY ? [belowY, aboveY] : [aboveY, belowY];
    const isCrossed =
      previousY !== null && previousY > preferredY - fontSize && previousY <= preferredY;
    return { ...point, y: isCrossed ? otherY : preferredY };
  });
}

/**
 * Lays out a line chart of `scores`, each from 0 to 100 or null, with a reference line at
 * `previousScore` unless that is null. A point and a tick have the `index` of their score, and
 * `step` is the distance between two indexes. A score label's `y` is its baseline.
 */
export function layOutTrend({ scores, previousScore }, { width, height, fontSize }) {
  const minScore = getAxisMinimum(
    Math.min(...[...scores, previousScore].filter((score) => score !== null)),
  );
  const left = AXIS_WIDTH * fontSize;
  const top = LABEL_HEIGHT * fontSize;
  const bottom = height - top;
  const tickWidth = TICK_LABEL_WIDTH * fontSize;
  const step = (width - left - tickWidth) / Math.max(1, scores.length - 1);
  const getX = (index) => (left + width) / 2 + (index - (scores.length - 1) / 2) * step;
  const getY = (score) => top + ((bottom - top) * (MAX_SCORE - score)) / (MAX_SCORE - minScore);
  const columns = scores.map((score, index) => ({ index, score, x: getX(index) }));
  const points = columns
    .filter(({ score }) => score !== null)
    .map((column) => ({ ...column, y: getY(column.score) }));
  const previousY = previousScore === null ? null : getY(previousScore);
  const tickInterval = Math.ceil(tickWidth / step);

  return {
    left,
    bottom,
    step,
    gridLines: [minScore, (minScore + MAX_SCORE) / 2, MAX_SCORE].map((score) => ({
      score,
      y: getY(score),
    })),
    previousY,
    points,
    scoreLabels: layOutScoreLabels(points, { fontSize, bottom, previousY }),
    ticks: columns.filter(({ index }) => (scores.length - 1 - index) % tickInterval === 0),
  };
}
