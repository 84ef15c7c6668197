import sharp from 'sharp';

function createImage(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

/** Returns a JPEG of random noise, so no two are equal. `orientation` is the EXIF value, 1 to 8. */
export function createJpeg({ width = 64, height = 48, orientation = 1 } = {}) {
  return createImage(width, height).withMetadata({ orientation }).jpeg().toBuffer();
}

export function createPng({ width = 60, height = 24 } = {}) {
  return createImage(width, height).png().toBuffer();
}
