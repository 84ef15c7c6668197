import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { listTranslations, removePluralSuffix } from '../../test/translations.js';
import { DEFAULT_LANGUAGE } from '../i18n.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SOURCE_DIRECTORIES = ['domain', 'mobile', 'server/src'];
const GENERATED_DIRECTORY_PATTERN = /^(\..*|node_modules|dist|android|ios)$/;

const keys = Array.from(listTranslations(DEFAULT_LANGUAGE).keys(), removePluralSuffix);
const namespaces = Array.from(new Set(keys.map((key) => key.split('.')[0]))).join('|');

// The literal argument of t(), or any other literal that starts with a namespace.
const KEY_PATTERN = new RegExp(
  String.raw`(?<=\bt\(\s*')[^']+|(?<=')(?:${namespaces})(?:\.\w+)+(?=')`,
  'g',
);
// The fixed start of a template literal, such as `terms.severity.`.
const KEY_PREFIX_PATTERN = /(?<=\bt\(\s*\[?`)[\w.]+/g;

function listSourcePaths(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name);
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORY_PATTERN.test(entry.name) ? [] : listSourcePaths(path);
    }
    return path.endsWith('.js') && !path.endsWith('.test.js') ? [path] : [];
  });
}

const sourceCode = SOURCE_DIRECTORIES.flatMap((name) => listSourcePaths(join(ROOT_DIRECTORY, name)))
  // Column names in SQL, such as `findings.id`, look like keys.
  .filter((path) => !path.startsWith(join(ROOT_DIRECTORY, 'mobile/database')))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

test('every literal translation key in the source code exists', () => {
  const usedKeys = sourceCode.match(KEY_PATTERN);

  expect(usedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every computed translation key in the source code has an existing prefix', () => {
  const prefixes = sourceCode.match(KEY_PREFIX_PATTERN);

  expect(prefixes.filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
});
