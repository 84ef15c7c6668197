// `npm run dev:fake`: Expo, and the preview server for the browser's printer. The API runs in the app.
import path from 'node:path';

import { startPreviewServer } from '../browser/previewServer.js';
import { seedFakeApi } from '../seed/seedFakeApi.js';
import { DATA_DIRECTORY } from './directories.js';
import { startExpo } from './expo.js';
import { formatFakeApiInstructions } from './instructions.js';
import { assertPortFree } from './ports.js';
import { runStack } from './runStack.js';
import { loadSettings } from './settings.js';

const SEED_DIRECTORY = path.join(DATA_DIRECTORY, 'fake-api');

await runStack(async (services, signal) => {
  const settings = loadSettings();
  for (const variableName of ['DEV_PREVIEW_PORT', 'DEV_EXPO_PORT']) {
    await assertPortFree(settings[variableName], variableName);
  }
  const logins = await seedFakeApi(SEED_DIRECTORY);
  services.push(await startPreviewServer({ port: settings.DEV_PREVIEW_PORT }));

  const expo = await startExpo(settings, signal, {
    EXPO_PUBLIC_DEV_FAKE_API: '1',
    EXPO_PUBLIC_FOLDER: SEED_DIRECTORY,
  });
  services.push(expo);

  console.log(formatFakeApiInstructions(settings, logins));
  await expo.waitForExit();
});
