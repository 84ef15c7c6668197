import path from 'node:path';

import babelParser from '@babel/eslint-parser';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'];
const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks', 'context', 'styles'];
const UI_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', '@tanstack/*'];

/** Forbids shipped `files` to import from the named `directories` and `packages`. */
function restrictImports(files, directories, packages = []) {
  const directoryNames = [...directories, ...UNSHIPPED_DIRECTORIES].join('|');
  const message = 'Imports point one way: see docs/architecture.md.';
  const patterns = [{ regex: `^((\\.\\.?/)+|@rondalog/)(${directoryNames})(/|$)`, message }];
  if (packages.length > 0) {
    patterns.push({ group: packages, message });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'mobile/android/', 'mobile/ios/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['server/**', 'test/**', 'bench/**', 'dev/**', '**/*.config.{js,cjs}', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/**/*.js'],
    languageOptions: {
      parser: babelParser,
      parserOptions: { babelOptions: { cwd: path.join(import.meta.dirname, 'server') } },
    },
  },
  {
    // Vitest files import their test functions; Jest files use its globals.
    files: ['mobile/**/*.test.js', 'test/app/**', 'bench/phone/screens/**'],
    languageOptions: { globals: globals.jest },
  },
  restrictImports(
    ['domain/**/*.js'],
    ['mobile', 'server'],
    [...UI_PACKAGES, '@nestjs/*', 'node:*'],
  ),
  restrictImports(['server/src/**/*.js'], ['mobile'], UI_PACKAGES),
  restrictImports(['mobile/**/*.js'], ['server', 'device']),
  restrictImports(['mobile/index.js'], ['server']),
  restrictImports(['mobile/device/**/*.js'], ['server', 'screens', 'hooks', 'operations']),
  restrictImports(
    ['mobile/{screens,navigation}/**/*.js'],
    ['server', 'device', 'operations', 'sync', 'database', 'api'],
  ),
  restrictImports(
    ['mobile/components/**/*.js'],
    ['server', 'device', 'screens', 'operations', 'sync', 'database', 'api'],
  ),
  restrictImports(['mobile/hooks/**/*.js'], ['server', 'device', 'screens', 'components']),
  restrictImports(
    ['mobile/{operations,sync}/**/*.js'],
    ['server', 'device', ...UI_DIRECTORIES],
    UI_PACKAGES,
  ),
  restrictImports(
    ['mobile/{database,api}/**/*.js'],
    ['server', 'device', 'operations', 'sync', ...UI_DIRECTORIES],
    UI_PACKAGES,
  ),
  {
    files: ['domain/**/*.js', 'mobile/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has no crypto.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes has no Array.fromAsync.' },
        { property: 'groupBy', message: 'Node 20 has no Object.groupBy or Map.groupBy.' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: 'Hermes has no other Intl class.',
        },
      ],
    },
  },
]);
