import { enterText, openDrawerScreen, pressButton } from '../../test/browser/support/actions.js';
import { captureScreen } from './images.js';

const DRAWER_ENTRIES = [
  'Dashboard',
  'Exports',
  'Team',
  'Sites',
  'Schedules',
  'Findings',
  'Templates',
];
const PASTED_CHECKLIST = `Cold store check
Doors:
1. Door seals are intact
2. The inside release works
Floor:
3. There is no ice on the floor
4. Drains are clear`;

/** Resolves to the PNGs of a supervisor's screens, by name. `page` shows Home. */
export async function captureSupervisorScreens(page) {
  const screenshots = { supervisorHome: await captureScreen(page) };
  for (const entryName of DRAWER_ENTRIES) {
    await openDrawerScreen(page, entryName);
    screenshots[entryName.toLowerCase()] = await captureScreen(page);
  }

  await openDrawerScreen(page, 'Findings');
  await page
    .getByRole('button', { name: /days? overdue/ })
    .first()
    .click();
  screenshots.actionPlan = await captureScreen(page);
  await pressButton(page, 'History');
  await page.getByText('Finding recorded').waitFor();
  screenshots.history = await captureScreen(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openDrawerScreen(page, 'Templates');
  await pressButton(page, 'Import');
  await enterText(page, 'Lines or cells', PASTED_CHECKLIST);
  await pressButton(page, 'Preview pasted text');
  screenshots.importPreview = await captureScreen(page);
  await pressButton(page, 'Open in editor');
  await page.getByText('Template name').waitFor();
  screenshots.templateEditor = await captureScreen(page);
  return screenshots;
}
