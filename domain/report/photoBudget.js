// A print copy is the reduced JPEG of a photo that a report embeds: `{ base64, width, height }`.
// The copies share the bytes that the text leaves. A copy's size is known only after encoding, so
// each is planned from the earlier ones, and most photos are encoded once. Byte counts are base64.
import { MAX_REPORT_HTML_BYTES } from '../limits.js';
import { countUtf8Bytes } from '../utf8.js';

// At least 300 dpi at the widest that a photo is printed.
export const MAX_PRINT_EDGE_PIXELS = 1200;
export const PRINT_JPEG_QUALITY = 0.65;

const INITIAL_BYTES_PER_PIXEL = 0.2;
// The weight of the latest copy in the moving average of `bytesPerPixel`.
const SMOOTHING_FACTOR = 0.1;
// A copy may exceed an even share of the bytes, but must leave a minimum for each later copy.
const MAX_SHARE_FACTOR = 2.5;
const MIN_SHARE_FACTOR = 0.6;
// A smaller JPEG has more bytes per pixel, so a retry aims below the proportional edge.
const RETRY_EDGE_FACTOR = 0.9;

/** Returns the budget of `photoCount` photos in `layoutHtml`, the report without photo data. */
export function createPhotoBudget(layoutHtml, photoCount) {
  const remainingBytes = MAX_REPORT_HTML_BYTES - countUtf8Bytes(layoutHtml);
  if (remainingBytes < 0) {
    throw new RangeError(`layoutHtml exceeds ${MAX_REPORT_HTML_BYTES} bytes`);
  }
  return {
    remainingBytes,
    remainingPhotoCount: photoCount,
    reservedBytesPerPhoto: (remainingBytes / photoCount) * MIN_SHARE_FACTOR,
    bytesPerPixel: INITIAL_BYTES_PER_PIXEL,
  };
}

function getShareBytes({ remainingBytes, remainingPhotoCount }) {
  return remainingBytes / remainingPhotoCount;
}

function getBytesPerPixel({ base64, width, height }) {
  return base64.length / (width * height);
}

/** Returns the long edge at which an image of this shape has `byteCount` bytes. */
function estimateEdge({ width, height }, byteCount, bytesPerPixel) {
  const scale = Math.sqrt(byteCount / (width * height * bytesPerPixel));
  return Math.max(width, height) * scale;
}

/** Returns the long edge, in pixels, for the first attempt at a copy of `photo`. */
export function getInitialEdge(budget, photo) {
  const edge = estimateEdge(photo, getShareBytes(budget), budget.bytesPerPixel);
  return Math.min(Math.floor(edge), MAX_PRINT_EDGE_PIXELS);
}

export function isCopyWithinBudget(budget, printCopy) {
  const reservedBytes = budget.reservedBytesPerPhoto * (budget.remainingPhotoCount - 1);
  const maxBytes = Math.min(
    getShareBytes(budget) * MAX_SHARE_FACTOR,
    budget.remainingBytes - reservedBytes,
  );
  return printCopy.base64.length <= maxBytes;
}

/** Returns a long edge below that of `oversizedCopy`; throws if there is none. */
export function getReducedEdge(budget, oversizedCopy) {
  const shareBytes = getShareBytes(budget);
  const edge = Math.floor(
    estimateEdge(oversizedCopy, shareBytes, getBytesPerPixel(oversizedCopy)) * RETRY_EDGE_FACTOR,
  );
  if (edge < 1) {
    throw new RangeError(`No print copy fits in ${Math.floor(shareBytes)} bytes`);
  }
  return edge;
}

/** Returns the budget that remains after `printCopy`. */
export function deductCopy(budget, printCopy) {
  return {
    ...budget,
    remainingBytes: budget.remainingBytes - printCopy.base64.length,
    remainingPhotoCount: budget.remainingPhotoCount - 1,
    bytesPerPixel:
      budget.bytesPerPixel * (1 - SMOOTHING_FACTOR) +
      getBytesPerPixel(printCopy) * SMOOTHING_FACTOR,
  };
}
