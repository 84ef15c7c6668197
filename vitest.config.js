import os from 'node:os';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig } from 'vitest/config';

const serverDirectory = path.join(import.meta.dirname, 'server');

const serverDecoratorsPlugin = {
  name: 'server-decorators',
  enforce: 'pre',
  transform(source, fileName) {
    if (!path.normalize(fileName).startsWith(path.join(serverDirectory, 'src'))) {
      return null;
    }
    return transformAsync(source, { filename: fileName, cwd: serverDirectory, sourceMaps: true });
  },
};

export default defineConfig({
  plugins: [serverDecoratorsPlugin],
  test: {
    include: [
      'domain/**/*.test.js',
      'mobile/{api,database,operations,sync}/**/*.test.js',
      'server/src/**/*.test.js',
      'dev/**/*.test.js',
      'test/{browser,bundles,contract,formats,report,sync}/**/*.test.js',
    ],
    setupFiles: ['test/setupVitest.js'],
    // Many tests wait for PostgreSQL, Chromium or a timer, so two cores have work for three workers.
    maxWorkers: Math.max(os.availableParallelism() - 1, 3),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
