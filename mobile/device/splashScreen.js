import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { logger } from './logger.js';

/** Keeps the splash screen visible until `hide()`. Must be called before the first render. */
export function createSplashScreen() {
  preventAutoHideAsync().catch((error) => logger.warn('preventAutoHideAsync failed', error));
  return { hide };
}
