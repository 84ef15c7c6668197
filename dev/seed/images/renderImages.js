import { createHash } from 'node:crypto';

import { PHOTO_JPEG_QUALITY } from '@rondalog/domain/limits.js';
import {
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_WIDTH,
} from '@rondalog/domain/signature.js';
import { toSvgPath } from '@rondalog/domain/strokes.js';
import sharp from 'sharp';

import { drawHall, drawLine } from './shapes.js';

async function renderPhoto(parts, camera) {
  const { data: bytes, info } = await sharp(Buffer.from(drawHall(parts, camera)))
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer({ resolveWithObject: true });
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { bytes, sha256, width: info.width, height: info.height };
}

async function renderScene({ setting, hazard, remedy }) {
  return {
    answer: await renderPhoto([setting, hazard], { zoom: 1, tiltDegrees: 1.5 }),
    finding: await renderPhoto([setting, hazard], { zoom: 1.18, tiltDegrees: -2 }),
    closure: await renderPhoto([setting, remedy], { zoom: 1.1, tiltDegrees: 0.7 }),
  };
}

/**
 * Resolves to a Map from each of `hazards` to its JPEGs by the photo's ownerType. Each is
 * `{ bytes, sha256, width, height }`.
 */
export async function renderHazardPhotos(hazards) {
  const entries = hazards.map(async (hazard) => [hazard, await renderScene(hazard.scene)]);
  return new Map(await Promise.all(entries));
}

/** Resolves to a PNG. */
export function renderSignature(strokes) {
  const path = drawLine(toSvgPath(strokes), 'black', SIGNATURE_STROKE_WIDTH);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIGNATURE_WIDTH}" height="${SIGNATURE_HEIGHT}">${path}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
}
