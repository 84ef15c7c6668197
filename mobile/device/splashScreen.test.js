import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createSplashScreen } from './splashScreen.js';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));

afterEach(() => jest.clearAllMocks());

test('keeps the splash screen visible from its creation', () => {
  createSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createSplashScreen().hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
