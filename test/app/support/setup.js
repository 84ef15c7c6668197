import { cleanupAsync, configure } from '@testing-library/react-native';

import { disposeTestServices } from '../../fakes/services.js';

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

configure({ asyncUtilTimeout: 10_000 });

afterEach(async () => {
  await cleanupAsync();
  disposeTestServices();
});
