import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../stack/directories.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs', 'images');
const TRANSITION_MS = 1000;
const GAP_PIXELS = 18;
const BACKGROUND_COLOR = '#DCE3EE';

/** Resolves to a PNG of `page` once its transitions have ended and it shows no spinner. */
export async function captureScreen(page) {
  await delay(TRANSITION_MS);
  const spinners = page.getByRole('progressbar').filter({ has: page.locator('circle') });
  await spinners.first().waitFor({ state: 'hidden' });
  // A browser outlines the focused control, which a phone does not.
  await page.evaluate(() => document.activeElement.blur());
  await delay(TRANSITION_MS);
  return page.screenshot();
}

/** Writes the equally sized PNG `screenshots` side by side to docs/images/`fileName`. */
export async function writeStrip(fileName, screenshots) {
  const { width, height } = await sharp(screenshots[0]).metadata();
  const columnWidth = width + GAP_PIXELS;
  const canvas = {
    width: screenshots.length * columnWidth + GAP_PIXELS,
    height: height + 2 * GAP_PIXELS,
    channels: 3,
    background: BACKGROUND_COLOR,
  };
  const layers = screenshots.map((input, index) => ({
    input,
    left: GAP_PIXELS + index * columnWidth,
    top: GAP_PIXELS,
  }));
  await sharp({ create: canvas })
    .composite(layers)
    .png({ palette: true, compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
