// A signature's strokes are in a fixed coordinate space, so it has the same shape on every pad size
// and in the report.
import { isLine, toStrokePoint } from './strokes.js';

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 240;
export const SIGNATURE_STROKE_WIDTH = 4;

const MIN_STROKE_EXTENT = 24;

/** As toStrokePoint, for a `touch` on a pad that is `padWidth` wide. */
export function toSignaturePoint(touch, padWidth) {
  return toStrokePoint(touch, padWidth, { width: SIGNATURE_WIDTH, height: SIGNATURE_HEIGHT });
}

/** Returns true if at least one of `strokes` is a line; dots alone are accidental touches. */
export function isSignatureDrawn(strokes) {
  return strokes.some((stroke) => isLine(stroke, MIN_STROKE_EXTENT));
}
