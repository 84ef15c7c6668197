import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

import { BYTES_PER_MEGABYTE } from '@rondalog/domain/units.js';

export const MAX_BUNDLE_MEGABYTES = 6;

const PLATFORMS = ['android', 'ios'];

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const mobileDirectory = path.join(import.meta.dirname, '../../mobile');
// The Hermes compiler's only Linux binary is for x64.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function runExport(outputDirectory) {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [expoCliPath, 'export', ...exportArguments], {
    cwd: mobileDirectory,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://rondalog.invalid',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function sumMegabytes(filePaths) {
  const byteCount = filePaths.reduce((total, filePath) => total + fs.statSync(filePath).size, 0);
  return byteCount / BYTES_PER_MEGABYTE;
}

/** The source map of a bundle without bytecode has one section for each module. */
function listSources({ sources, sections }) {
  return sources ?? sections.flatMap((section) => section.map.sources);
}

function readBundle(outputDirectory, platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  return {
    platform,
    format: canCompileBytecode ? 'Hermes bytecode' : 'JavaScript',
    bundleMegabytes: sumMegabytes([bundlePath]),
    assetMegabytes: sumMegabytes(assets.map((asset) => path.join(outputDirectory, asset.path))),
    sources: listSources(readJson(`${bundlePath}.map`)),
  };
}

/**
 * Exports the Android and iOS release bundles to a temporary directory, and returns
 * `{ platform, format, bundleMegabytes, assetMegabytes, sources }` for each.
 */
export function exportBundles() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rondalog-bundles-'));
  try {
    runExport(outputDirectory);
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}
