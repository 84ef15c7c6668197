import { Image } from 'expo-image';

// The picker keeps these extensions, and gives .jpeg to every format that it does not know.
const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif)$/i;
const THUMBNAIL_BOUNDS = { maxWidth: 100, maxHeight: 100 };

// From the ThumbHash format: a flag in byte 2 and, if it is set, the mean alpha in byte 5.
const HAS_ALPHA_MASK = 0x80;
const MEAN_ALPHA_MASK = 0x0f;

/**
 * Returns true if over about 3% of the image at `uri` is transparent, so rounded corners do not
 * count. No installed library returns pixels, but expo-image's ThumbHash has their mean alpha.
 */
export async function hasTransparentBackground(uri) {
  if (!ALPHA_FORMAT_PATTERN.test(uri)) {
    return false;
  }
  const thumbnail = await Image.loadAsync(uri, THUMBNAIL_BOUNDS);
  try {
    const hash = atob(await Image.generateThumbhashAsync(thumbnail));
    const hasAlpha = (hash.charCodeAt(2) & HAS_ALPHA_MASK) !== 0;
    return hasAlpha && (hash.charCodeAt(5) & MEAN_ALPHA_MASK) < MEAN_ALPHA_MASK;
  } finally {
    thumbnail.release();
  }
}
