import { Image } from 'expo-image';
import { thumbHashToAverageRGBA } from 'thumbhash';

// The picker keeps these extensions, and gives .jpeg to every format that it does not know.
const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif)$/i;
const THUMBNAIL_BOUNDS = { maxWidth: 100, maxHeight: 100 };

/** Returns `{ r, g, b, a }`, each from 0 to 1. Expo returns no pixels, but a ThumbHash has their mean. */
async function readAverageColor(uri) {
  const thumbnail = await Image.loadAsync(uri, THUMBNAIL_BOUNDS);
  try {
    const hashBase64 = await Image.generateThumbhashAsync(thumbnail);
    return thumbHashToAverageRGBA(Uint8Array.from(atob(hashBase64), (byte) => byte.charCodeAt(0)));
  } finally {
    thumbnail.release();
  }
}

/**
 * Returns true if over about 3% of the image at `uri` is transparent. The mean alpha is rounded to
 * one of 16 levels, so rounded corners do not count.
 */
export async function hasTransparentBackground(uri) {
  return ALPHA_FORMAT_PATTERN.test(uri) && (await readAverageColor(uri)).a < 1;
}
