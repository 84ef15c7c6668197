// A stroke is an array of [x, y] integer points, drawn with a finger in a signature or on a photo.

function clampCoordinate(coordinate, maximum) {
  return Math.min(Math.max(Math.round(coordinate), 0), maximum);
}

/**
 * Converts a touch at `x`, `y` on a view that is `viewWidth` wide to a point in a space of `width`
 * by `height`. Returns null if the result is not finite, because NaN in an SVG path crashes Android.
 */
export function toStrokePoint({ x, y }, viewWidth, { width, height }) {
  const scale = width / viewWidth;
  if (!Number.isFinite(x * scale) || !Number.isFinite(y * scale)) {
    return null;
  }
  return [clampCoordinate(x * scale, width), clampCoordinate(y * scale, height)];
}

/** Returns true if `stroke` reaches at least `minExtent` from its first point. */
export function isLine(stroke, minExtent) {
  const [startX, startY] = stroke[0];
  return stroke.some(([x, y]) => Math.hypot(x - startX, y - startY) >= minExtent);
}

/** Returns SVG path data. Each stroke repeats its first point, so a single point draws a dot. */
export function toSvgPath(strokes) {
  return strokes
    .map((stroke) => `M${stroke[0].join(' ')}L${stroke.map((point) => point.join(' ')).join(' ')}`)
    .join('');
}
