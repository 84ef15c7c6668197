// A stroke is an array of [x, y] integer points in a fixed coordinate space, so a signature has the
// same shape on every pad size and in the report.

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 240;
export const SIGNATURE_STROKE_WIDTH = 4;

const MIN_STROKE_EXTENT = 24;

function clampCoordinate(coordinate, maximum) {
  return Math.min(Math.max(Math.round(coordinate), 0), maximum);
}

/**
 * Converts a touch at `x`, `y` on a pad that is `padWidth` wide to a signature point.
 * Returns null if the result is not finite, because NaN in an SVG path crashes Android.
 */
export function toSignaturePoint({ x, y }, padWidth) {
  const scale = SIGNATURE_WIDTH / padWidth;
  if (!Number.isFinite(x * scale) || !Number.isFinite(y * scale)) {
    return null;
  }
  return [
    clampCoordinate(x * scale, SIGNATURE_WIDTH),
    clampCoordinate(y * scale, SIGNATURE_HEIGHT),
  ];
}

function isLine(stroke) {
  const [startX, startY] = stroke[0];
  return stroke.some(([x, y]) => Math.hypot(x - startX, y - startY) >= MIN_STROKE_EXTENT);
}

/** Returns true if at least one of `strokes` is a line; dots alone are accidental touches. */
export function isSignatureDrawn(strokes) {
  return strokes.some(isLine);
}

/** Returns SVG path data. Each stroke repeats its first point, so a single point draws a dot. */
export function toSvgPath(strokes) {
  return strokes
    .map((stroke) => `M${stroke[0].join(' ')}L${stroke.map((point) => point.join(' ')).join(' ')}`)
    .join('');
}
