// `npm run screenshots`: rewrites docs/images from the exported web build and the demo team, on a
// scratch database.
import { signIn, waitUntilSynced } from '../../test/browser/support/actions.js';
import { startWebApp } from '../../test/browser/support/webApp.js';
import { startBackend } from '../../test/server/backend.js';
import { toServerBackend } from '../apiClient.js';
import { seedDatabase } from '../seed/seedDatabase.js';
import { seedDemoTeam } from '../seed/seedDemoTeam.js';
import { DEMO_TEAM, SEED_TEAM_SETTINGS } from '../seed/teams.js';
import { runStack } from '../stack/runStack.js';
import { writeStrip } from './images.js';
import { captureInspectorScreens } from './inspectorScreens.js';
import { captureSupervisorScreens } from './supervisorScreens.js';

const SCREEN_NAMES_BY_FILE_NAME = {
  'overview.png': ['home', 'checklist', 'findings', 'dashboard', 'report'],
  'inspect.png': ['home', 'newInspection', 'checklist'],
  'findings.png': ['findingEditor', 'markup', 'stillOpen'],
  'sign.png': ['review', 'representative', 'report'],
  'plans.png': ['findings', 'actionPlan', 'history'],
  'sync.png': ['unsentInspection', 'queuedWork', 'synced'],
  'setup.png': ['team', 'sites', 'schedules'],
  'templates.png': ['templates', 'importPreview', 'templateEditor'],
  'supervise.png': ['supervisorHome', 'dashboard', 'exports'],
};

await runStack(async (services, signal) => {
  console.log('Seeding the demo team and exporting the app.');
  const backend = await startBackend();
  services.push(backend);
  await seedDatabase(backend.databaseUrl);
  await seedDemoTeam(toServerBackend(backend));
  const webApp = await startWebApp(backend.url);
  services.push(webApp);

  async function openSignedInPhone({ email }) {
    signal.throwIfAborted();
    console.log(`Capturing the screens of ${email}.`);
    const page = await webApp.openPhone({
      deviceScaleFactor: 1.5,
      timezoneId: SEED_TEAM_SETTINGS.timeZone,
    });
    await signIn(page, backend, email);
    await waitUntilSynced(page);
    return page;
  }

  const screenshots = {
    ...(await captureSupervisorScreens(await openSignedInPhone(DEMO_TEAM.supervisor))),
    ...(await captureInspectorScreens(await openSignedInPhone(DEMO_TEAM.inspectors[0]))),
  };
  for (const [fileName, screenNames] of Object.entries(SCREEN_NAMES_BY_FILE_NAME)) {
    await writeStrip(
      fileName,
      screenNames.map((screenName) => screenshots[screenName]),
    );
  }
});
