// A mark is `{ tool, color, points }`. Each point is `[x, y]` in the pixels of its `photo`, which has
// `width` and `height`, so a mark is the same on the screen and in the saved copy.
import { isLine, toSvgPath } from './strokes.js';

export const MARK_TOOLS = ['arrow', 'circle', 'freehand'];

// Of the photo's longer edge: still visible in a thumbnail and in a report's row of five photos.
const STROKE_WIDTH_RATIO = 1 / 60;
// In stroke widths:
const ARROWHEAD_LENGTH = 5;
const MIN_MARK_EXTENT = 2;
const ARROWHEAD_ANGLE = Math.PI / 6;

export function getStrokeWidth({ width, height }) {
  return Math.max(width, height) * STROKE_WIDTH_RATIO;
}

/** Returns the largest `{ width, height }` with the aspect ratio of `photo` that fits in `area`. */
export function fitPhoto(photo, area) {
  const scale = Math.min(area.width / photo.width, area.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** An arrow and a circle keep only their first and their latest point. */
export function extendMark(mark, point) {
  const keptPoints = mark.tool === 'freehand' ? mark.points : [mark.points[0]];
  return { ...mark, points: [...keptPoints, point] };
}

/** Returns false for a `mark` so short that it is an accidental touch. */
export function isMarkDrawn({ points }, photo) {
  return isLine(points, MIN_MARK_EXTENT * getStrokeWidth(photo));
}

function toArrowPath([tail, tip], strokeWidth) {
  const [deltaX, deltaY] = [tail[0] - tip[0], tail[1] - tip[1]];
  const shaftAngle = Math.atan2(deltaY, deltaX);
  const headLength = Math.min(ARROWHEAD_LENGTH * strokeWidth, Math.hypot(deltaX, deltaY) / 2);
  const getHeadEnd = (angle) => [
    Math.round(tip[0] + headLength * Math.cos(shaftAngle + angle)),
    Math.round(tip[1] + headLength * Math.sin(shaftAngle + angle)),
  ];
  return toSvgPath([
    [tail, tip],
    [getHeadEnd(ARROWHEAD_ANGLE), tip, getHeadEnd(-ARROWHEAD_ANGLE)],
  ]);
}

/** Two half circles, whose diameter runs from `start` to `end`. */
function toCirclePath([start, end]) {
  // SVG enlarges a radius that is too small to exactly half the distance.
  const radius = Math.floor(Math.hypot(end[0] - start[0], end[1] - start[1]) / 2);
  const getArcTo = (point) => `A${radius} ${radius} 0 0 1 ${point.join(' ')}`;
  return `M${start.join(' ')}${getArcTo(end)}${getArcTo(start)}Z`;
}

/** Returns the SVG path data of a `mark` for which isMarkDrawn is true. */
export function toMarkPath({ tool, points }, photo) {
  switch (tool) {
    case 'arrow':
      return toArrowPath(points, getStrokeWidth(photo));
    case 'circle':
      return toCirclePath(points);
    default:
      return toSvgPath([points]);
  }
}
