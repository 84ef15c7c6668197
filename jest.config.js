import os from 'node:os';
import path from 'node:path';

// ES-module packages that Jest must transform, in addition to those that jest-expo lists.
const ESM_PACKAGES = ['@noble', 'thumbhash', 'uuid'];
const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

function createTransform(preset) {
  const [babelJestPath, { caller }] = preset.transform[SOURCE_FILE_PATTERN];
  const babelOptions = {
    configFile: path.join(import.meta.dirname, 'test/app/support/babel.config.cjs'),
    // Metro passes the same engine. Without it, classes and async functions are compiled to ES5.
    caller: { ...caller, engine: 'hermes' },
  };
  return { [SOURCE_FILE_PATTERN]: [babelJestPath, babelOptions] };
}

async function createProject(platform, ignoredDirectory) {
  const { default: preset } = await import(`jest-expo/${platform}/jest-preset.js`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/test/app'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: [
      '/node_modules/',
      // Vitest runs the modules that do not use React Native.
      '<rootDir>/mobile/(api|database|operations|sync)/',
      `<rootDir>/${ignoredDirectory}/`,
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String', 'WeakMap'],
    transform: createTransform(preset),
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

export default {
  // Only mobile/device has platform branches, so the two largest directories run under one preset.
  projects: [
    await createProject('ios', 'test/app/screens'),
    await createProject('android', 'test/app/sync'),
  ],
  // Jest's default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: Math.max(os.availableParallelism() - 1, 2),
  testTimeout: 60_000,
  // On a busy machine, a worker takes longer than the default 500 ms to release its heap.
  workerGracefulExitTimeout: 10_000,
};
