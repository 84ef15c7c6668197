import { createRequire } from 'node:module';

import { DEV_DIRECTORY } from './directories.js';
import { startNodeProcess } from './nodeProcess.js';
import { LOOPBACK_HOST } from './ports.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo start` in dev/ on this terminal, so its QR code and keyboard commands work. */
export function startExpo({ PORT, DEV_PREVIEW_PORT, DEV_EXPO_PORT }, signal, environment) {
  return startNodeProcess({
    name: 'Expo',
    args: [EXPO_CLI_PATH, 'start', '--port', String(DEV_EXPO_PORT)],
    cwd: DEV_DIRECTORY,
    environment: {
      // The project has no TypeScript, and Expo's check for it fails on Node 20.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(PORT),
      EXPO_PUBLIC_DEV_PREVIEW_PORT: String(DEV_PREVIEW_PORT),
      ...environment,
    },
    readyUrl: `http://${LOOPBACK_HOST}:${DEV_EXPO_PORT}/status`,
    signal,
  });
}
