import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../../dev/stack/directories.js';

const COMMAND_TIMEOUT_MS = 300_000;
const LINKED_PATHS = [
  'node_modules',
  'server/node_modules',
  'server/package.json',
  'server/memory.env',
];

export function runCommand(file, args, cwd) {
  return promisify(execFile)(file, args, { cwd, timeout: COMMAND_TIMEOUT_MS });
}

/**
 * Builds the server into `releaseDirectory`, the equivalent of /opt/rondalog. The checkout's own
 * build and .env are neither read nor changed.
 */
export async function buildRelease(releaseDirectory) {
  const outputDirectory = path.join(releaseDirectory, 'server', 'dist');
  await runCommand('npm', ['run', 'build', '--', '--out-dir', outputDirectory], SERVER_DIRECTORY);
  for (const linkedPath of LINKED_PATHS) {
    await fs.symlink(
      path.join(ROOT_DIRECTORY, linkedPath),
      path.join(releaseDirectory, linkedPath),
    );
  }
}

export function writeSettings(releaseDirectory, settings) {
  const lines = Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`);
  return fs.writeFile(path.join(releaseDirectory, '.env'), lines.join(''));
}
