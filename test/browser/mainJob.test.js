import { readFile } from 'node:fs/promises';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createJpeg } from '../images.js';
import { listDrawnImages, readPageTexts, readSignatureStrokes } from '../report/pdf.js';
import { startBackend } from '../server/backend.js';
import {
  addLocation,
  answerCompliant,
  attachPhotos,
  blockApi,
  chooseOption,
  drawSignature,
  enterText,
  getControl,
  getItemCard,
  pickOption,
  pressButton,
  setConnected,
  shareReport,
  signIn,
  waitUntilSynced,
} from './support/actions.js';
import { startWebApp } from './support/webApp.js';

const SETUP_TIMEOUT_MS = 420_000;
const TEST_TIMEOUT_MS = 240_000;
const DOWNLOAD_TIMEOUT_MS = 30_000;

let backend;
let webApp;

beforeAll(async () => {
  backend = await startBackend();
  webApp = await startWebApp(backend.url);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await webApp?.close();
  await backend?.close();
});

async function fillNewInspection(page) {
  await pressButton(page, 'New inspection');
  await chooseOption(page, 'Physical');
  await addLocation(page, 'Site', 'Plant North');
  await addLocation(page, 'Zone', 'Boiler Room');
  await pickOption(page, 'Template', /^General area safety/);
}

async function takePhoto(page, scope, dimensions) {
  const buffer = await createJpeg(dimensions);
  await attachPhotos(page, scope, 'Camera', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function recordFinding(page, itemNumber) {
  await chooseOption(getItemCard(page, itemNumber), 'Non-compliant');
  await pressButton(page, 'Record finding');
  await enterText(page, 'Description', 'Pallets block the walkway');
  await chooseOption(page, 'Medium');
  await takePhoto(page, page, { width: 800, height: 600 });
  await pressButton(page, 'Save finding');
}

async function completeWithFinding(page) {
  await recordFinding(page, 1);
  await answerCompliant(page, [2, 3]);
  await pressButton(page, 'Next section');
  await answerCompliant(page, [4, 5, 6]);
  await pressButton(page, 'Next section');
  await answerCompliant(page, [7, 8, 9, 10]);
  await pressButton(page, 'Review & Sign');
  await drawSignature(page);
  await pressButton(page, 'Complete');
}

/** Returns the decoded width in pixels of each thumbnail's image. */
function listThumbnailWidths(page) {
  return getControl(page, 'button', /^Photo \d/)
    .locator('img')
    .evaluateAll((images) => images.map((image) => image.naturalWidth));
}

test(
  'an inspector signs in, inspects without the server and shares a signed PDF',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const { supervisor } = await backend.createTeam();
    const page = await webApp.openPhone();

    await signIn(page, backend, supervisor.email);
    await fillNewInspection(page);
    await blockApi(page);
    await pressButton(page, 'Start');
    await completeWithFinding(page);
    const download = await shareReport(page);

    const pdf = await readFile(await download.path());
    const pdfText = (await readPageTexts(pdf)).join(' ');
    expect(download.suggestedFilename()).toMatch(/^Plant-North-Boiler-Room-[\d-]{10}\.pdf$/);
    expect(pdfText).toContain('90%');
    expect(pdfText).toContain('Pallets block the walkway');
    expect(await listDrawnImages(pdf)).toEqual([{ width: 800, height: 600 }]);
    expect(await readSignatureStrokes(pdf)).toHaveLength(1);
  },
);

test(
  'an inspection completed offline reaches a supervisor’s phone with its photos',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const { team, supervisor } = await backend.createTeam();
    const inspector = await backend.createUser({
      teamId: team.id,
      role: 'inspector',
      displayName: 'Luis Ortega',
    });
    const inspectorPage = await webApp.openPhone();
    await signIn(inspectorPage, backend, inspector.email);
    await waitUntilSynced(inspectorPage);

    await setConnected(inspectorPage, false);
    await fillNewInspection(inspectorPage);
    await pressButton(inspectorPage, 'Start');
    await takePhoto(inspectorPage, getItemCard(inspectorPage, 1), { width: 640, height: 480 });
    await completeWithFinding(inspectorPage);
    await getControl(inspectorPage, 'button', 'Open PDF').waitFor();
    await getControl(inspectorPage, 'button', 'Sync status: Saved on phone').waitFor();
    await setConnected(inspectorPage, true);
    await waitUntilSynced(inspectorPage);

    const supervisorPage = await webApp.openPhone();
    await signIn(supervisorPage, backend, supervisor.email);
    await pressButton(supervisorPage, /^Boiler Room · Plant North.*Luis Ortega/);

    await expect
      .poll(() => listThumbnailWidths(supervisorPage), { timeout: DOWNLOAD_TIMEOUT_MS })
      .toEqual([800, 640]);
  },
);
