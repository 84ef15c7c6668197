import os from 'node:os';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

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

// Without timings from an earlier run, Vitest starts the largest files first. These are small and
// slow, so one worker would run them after the others had finished.
const SLOW_FILE_PATTERN = /\/(mainJob|simulation|scenarios|pdf|contract\/api|pool)\.test\.js$/;

class SlowFilesFirstSequencer extends BaseSequencer {
  async sort(files) {
    const sortedFiles = await super.sort(files);
    const isSlow = ({ moduleId }) => SLOW_FILE_PATTERN.test(moduleId);
    return [...sortedFiles.filter(isSlow), ...sortedFiles.filter((file) => !isSlow(file))];
  }
}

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
    // Importing Nest, TypeORM and SQLite again for each file takes as long as most files' tests.
    // Files therefore share their modules, and cannot use vi.mock.
    isolate: false,
    sequence: { sequencer: SlowFilesFirstSequencer },
    // Many tests wait for PostgreSQL, Chromium or a timer, so two cores have work for three workers.
    maxWorkers: Math.max(os.availableParallelism() - 1, 3),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
