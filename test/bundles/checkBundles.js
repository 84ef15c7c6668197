// Exports the Android and iOS release bundles, and fails if either contains unshipped code.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

import { listUnshippedSources } from './bundleSources.js';

const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MEGABYTE = 1_000_000;

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const mobileDirectory = path.join(import.meta.dirname, '../../mobile');
// The Hermes compiler's only Linux binary is for x64.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(outputDirectory) {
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

function formatTotalSize(filePaths) {
  const byteCount = filePaths.reduce((total, filePath) => total + fs.statSync(filePath).size, 0);
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkBundle(outputDirectory, platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  const assetPaths = assets.map((asset) => path.join(outputDirectory, asset.path));
  const { sources } = readJson(`${bundlePath}.map`);

  const bundleFormat = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${formatTotalSize([bundlePath])} of ${bundleFormat} from ${sources.length} ` +
      `sources, ${formatTotalSize(assetPaths)} of assets`,
  );
  for (const sourcePath of listUnshippedSources(sources)) {
    console.error(`${platform}: the bundle contains ${sourcePath}, which must not ship.`);
    process.exitCode = 1;
  }
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rondalog-bundles-'));
try {
  console.log('Exporting the Android and iOS bundles…');
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
}
