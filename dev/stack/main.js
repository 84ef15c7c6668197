// `npm run dev`: the database, the SMTP sink, the server, the browser's preview server and Expo.
import path from 'node:path';

import { toServerBackend } from '../apiClient.js';
import { startPreviewServer } from '../browser/previewServer.js';
import { isDemoTeamEmpty, seedDatabase } from '../seed/seedDatabase.js';
import { seedDemoTeam } from '../seed/seedDemoTeam.js';
import { seedReports } from '../seed/seedReports.js';
import { buildServerEnvironment, startApiServer } from './apiServer.js';
import { ensureDatabase } from './database.js';
import { DATA_DIRECTORY } from './directories.js';
import { startExpo } from './expo.js';
import { formatInstructions, formatMailNotice } from './instructions.js';
import { assertPortFree } from './ports.js';
import { runStack } from './runStack.js';
import { loadSettings } from './settings.js';
import { startSmtpSink } from './smtpSink.js';

const PORT_VARIABLES = ['PORT', 'DEV_PREVIEW_PORT', 'DEV_EXPO_PORT'];

function suggestFakeApi(error) {
  const suggestion = 'To run the app without PostgreSQL, use `npm run dev:fake`.';
  throw new Error(`${error.message}\n${suggestion}`, { cause: error });
}

async function addDemoData(backend, signal) {
  console.log("Adding the demo team's inspections. Their PDFs follow in the background.");
  const seededTeam = await seedDemoTeam(backend);
  // Not awaited, because only an audit pack needs the PDFs.
  seedReports(seededTeam, signal).catch((error) =>
    console.warn(`The demo team's PDFs are incomplete: ${error.message}`),
  );
}

await runStack(async (services, signal) => {
  const settings = loadSettings();
  for (const variableName of PORT_VARIABLES) {
    await assertPortFree(settings[variableName], variableName);
  }
  console.log('Preparing the database and starting the server.');
  await ensureDatabase(settings.DATABASE_URL).catch(suggestFakeApi);
  const logins = await seedDatabase(settings.DATABASE_URL);

  const smtpSink = await startSmtpSink();
  services.push(smtpSink);

  const serverEnvironment = buildServerEnvironment({
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: smtpSink.url,
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
    port: settings.PORT,
    // All interfaces, because a phone connects over the local network.
    host: '0.0.0.0',
  });
  serverEnvironment.PASSKEY_ORIGIN = `http://localhost:${settings.DEV_EXPO_PORT}`;
  const apiServer = await startApiServer(serverEnvironment, { signal });
  services.push(apiServer);

  if (await isDemoTeamEmpty(settings.DATABASE_URL)) {
    const backend = toServerBackend({ url: apiServer.url, waitForCode: smtpSink.waitForCode });
    await addDemoData(backend, signal);
  }
  // After the seed, whose own sign-in codes are of no use to the developer.
  smtpSink.subscribe((message) => console.log(formatMailNotice(message)));

  services.push(
    await startPreviewServer({ port: settings.DEV_PREVIEW_PORT, apiUrl: apiServer.url }),
  );

  const expo = await startExpo(settings, signal);
  services.push(expo);

  console.log(formatInstructions(settings, logins));
  await Promise.race([apiServer.waitForExit(), expo.waitForExit()]);
});
