// Renders the icons and the splash image from logo.svg: node mobile/assets/renderImages.js
import path from 'node:path';

import sharp from 'sharp';

import { buildAppConfig } from '../app.config.js';

const IMAGE_SIZE = 1024;
const ICON_LOGO_SIZE = 800;
// Android launchers can mask everything outside the central 66 of 108 dp.
const ADAPTIVE_LOGO_SIZE = 560;

const assetsDirectory = import.meta.dirname;

/** Returns a transparent square image with the logo centred at `logoSize` pixels. */
async function renderLogo(logoSize) {
  const padding = (IMAGE_SIZE - logoSize) / 2;
  const png = await sharp(path.join(assetsDirectory, 'logo.svg'))
    .resize(logoSize)
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background: '#0000' })
    .toBuffer();
  return sharp(png);
}

const { primaryColor } = buildAppConfig(assetsDirectory);
const imagesByFileName = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': (await renderLogo(ICON_LOGO_SIZE)).flatten({ background: primaryColor }),
  'adaptive-icon.png': await renderLogo(ADAPTIVE_LOGO_SIZE),
  'monochrome-icon.png': (await renderLogo(ADAPTIVE_LOGO_SIZE)).linear(0, 255),
  'splash.png': await renderLogo(IMAGE_SIZE),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(assetsDirectory, fileName));
}
