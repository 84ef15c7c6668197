// ES-module packages that Jest must transform, in addition to those that jest-expo lists.
const ESM_PACKAGES = ['@noble', 'uuid'];

async function createProject(platform) {
  const { default: preset } = await import(`jest-expo/${platform}/jest-preset.js`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/test/app'],
    testMatch: ['**/*.test.js'],
    // Vitest runs the modules that do not use React Native.
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/mobile/(api|database|operations|sync)/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

export default {
  projects: [await createProject('ios'), await createProject('android')],
  testTimeout: 60_000,
};
