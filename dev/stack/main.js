// `npm run dev`: the database, the SMTP sink, the server, the browser's preview server and Expo.
import path from 'node:path';

import { startPreviewServer } from '../browser/previewServer.js';
import { seedDatabase } from '../seed/seedDatabase.js';
import { buildServerEnvironment, startApiServer } from './apiServer.js';
import { ensureDatabase } from './database.js';
import { DEV_DIRECTORY } from './directories.js';
import { startExpo } from './expo.js';
import { formatInstructions, formatMailNotice } from './instructions.js';
import { assertPortFree } from './ports.js';
import { loadSettings } from './settings.js';
import { startSmtpSink } from './smtpSink.js';

const PORT_VARIABLES = ['PORT', 'DEV_PREVIEW_PORT', 'DEV_EXPO_PORT'];
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Starts each service and adds it to `services`, then waits until the server or Expo exits.
 * Aborting `signal` stops both.
 */
async function runStack(services, signal) {
  const settings = loadSettings();
  for (const variableName of PORT_VARIABLES) {
    await assertPortFree(settings[variableName], variableName);
  }
  await ensureDatabase(settings.DATABASE_URL);
  const logins = await seedDatabase(settings.DATABASE_URL);

  const smtpSink = await startSmtpSink({
    onMessage: (message) => console.log(formatMailNotice(message)),
  });
  services.push(smtpSink);

  const serverEnvironment = buildServerEnvironment({
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: smtpSink.url,
    mediaDirectory: path.join(DEV_DIRECTORY, '.data', 'media'),
    port: settings.PORT,
    // All interfaces, because a phone connects over the local network.
    host: '0.0.0.0',
  });
  const apiServer = await startApiServer(serverEnvironment, { signal });
  services.push(apiServer);

  services.push(
    await startPreviewServer({ port: settings.DEV_PREVIEW_PORT, apiUrl: apiServer.url }),
  );

  const expo = await startExpo(settings, signal);
  services.push(expo);

  console.log(formatInstructions(settings, logins));
  await Promise.race([apiServer.waitForExit(), expo.waitForExit()]);
}

async function main() {
  const stopController = new AbortController();
  for (const signalName of STOP_SIGNALS) {
    process.on(signalName, () => stopController.abort());
  }
  const services = [];
  try {
    await runStack(services, stopController.signal);
  } catch (error) {
    // After a stop signal, the exit of a child process is the expected result.
    if (!stopController.signal.aborted) {
      console.error(error.message);
      process.exitCode = 1;
    }
  }
  await Promise.all(services.map((service) => service.close()));
}

await main();
