import { exec } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { ROOT_DIRECTORY } from '../../dev/stack/directories.js';
import { listFilePaths } from '../../test/server/uploads.js';
import { dependencies } from '../package.json';

const PACKAGE_IMPORT_PATTERN = /(?:from|import) '(?!\.|node:)((?:@[^/]+\/)?[^/']+)/g;

test('the server imports only its production dependencies', async () => {
  const filePaths = await listFilePaths(import.meta.dirname);
  const sourcePaths = filePaths.filter((filePath) => !filePath.endsWith('.test.js'));
  const sources = await Promise.all(sourcePaths.map((filePath) => readFile(filePath, 'utf8')));

  const names = Array.from(sources.join().matchAll(PACKAGE_IMPORT_PATTERN), ([, name]) => name);

  expect(names).toContain('@nestjs/core');
  expect(names.filter((name) => !(name in dependencies))).toEqual([]);
});

test('its production dependencies include neither Expo, React nor Babel', async () => {
  const command = 'npm ls --workspace server --omit dev --all --parseable';

  const { stdout } = await promisify(exec)(command, { cwd: ROOT_DIRECTORY });

  expect(stdout).toContain('typeorm');
  expect(stdout).not.toMatch(/node_modules.@?(expo|react|babel)\b/);
});
