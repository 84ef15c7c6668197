import { createHash } from 'node:crypto';

import sharp from 'sharp';

const TEXTURE_EDGE = 2000;
// A photograph has detail at every scale, so its JPEG stays large when it is reduced.
const NOISE_LAYERS = [
  { edge: 8, sigma: 50 },
  { edge: 40, sigma: 25 },
  { edge: 160, sigma: 20 },
  { edge: 640, sigma: 14 },
];
const RAW_FORMAT = { width: TEXTURE_EDGE, height: TEXTURE_EDGE, channels: 3 };
const CONTRAST_FACTORS = [1, 0.5, 1.3, 0.8, 0.3, 1.6, 0.9];
// The standard deviation of uniformly distributed bytes.
const BYTE_SIGMA = 74;

async function createNoiseLayer({ edge, sigma }, seed) {
  const size = { width: edge, height: edge, channels: 3 };
  const outputLength = edge * edge * size.channels;
  const noise = createHash('shake256', { outputLength }).update(`${seed}/${edge}`).digest();
  const contrast = sigma / BYTE_SIGMA;
  const pixels = await sharp(noise, { raw: size })
    .linear(contrast, 128 * (1 - contrast))
    .raw()
    .toBuffer();
  return sharp(pixels, { raw: size }).resize(TEXTURE_EDGE).raw().toBuffer();
}

async function createTexture(seed) {
  const [baseLayer, ...otherLayers] = await Promise.all(
    NOISE_LAYERS.map((layer) => createNoiseLayer(layer, seed)),
  );
  return sharp(baseLayer, { raw: RAW_FORMAT })
    .composite(otherLayers.map((input) => ({ input, raw: RAW_FORMAT, blend: 'overlay' })))
    .removeAlpha()
    .raw()
    .toBuffer();
}

/**
 * Returns `photoCount` (at most 400) distinct `{ jpeg, width, height }` that compress as photographs
 * do, some much better than others. Every third is a portrait. Their pixels depend only on `seed`.
 */
export async function createPhotographs(photoCount, longEdge, seed = 1) {
  const texture = await createTexture(seed);
  const shortEdge = longEdge * 0.75;

  async function createPhotograph(index) {
    const [width, height] = index % 3 === 2 ? [shortEdge, longEdge] : [longEdge, shortEdge];
    const contrast = CONTRAST_FACTORS[index % CONTRAST_FACTORS.length];
    const jpeg = await sharp(texture, { raw: RAW_FORMAT })
      .extract({ left: index, top: index, width, height })
      .linear(contrast, 128 * (1 - contrast))
      .jpeg({ quality: 80 })
      .toBuffer();
    return { jpeg, width, height };
  }

  return Promise.all(Array.from({ length: photoCount }, (_, index) => createPhotograph(index)));
}
