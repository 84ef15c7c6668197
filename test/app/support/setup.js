import { assertNoConsoleMessages, recordConsoleMessages } from './console.js';

// The mocks that these native libraries ship.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real i18next, except that every instance reports a missing key or variable as an error.
jest.mock('i18next', () => {
  const i18next = jest.requireActual('i18next');
  const strictOptions = {
    saveMissing: true,
    saveMissingPlurals: false,
    missingKeyHandler: (_languages, _namespace, key) =>
      console.error(`Translation key ${key} is missing`),
    missingInterpolationHandler: (text, [placeholder]) =>
      console.error(`Translation "${text}" has no value for ${placeholder}`),
  };
  return { ...i18next, createInstance: () => i18next.createInstance(strictOptions) };
});

recordConsoleMessages();
afterEach(assertNoConsoleMessages);
// The last test's components unmount after the hook above.
afterAll(assertNoConsoleMessages);
