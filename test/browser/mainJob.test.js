import { readFile } from 'node:fs/promises';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createJpeg } from '../images.js';
import { listDrawnImages, readPageTexts, readSignatureStrokes } from '../report/pdf.js';
import { startBackend } from '../server/backend.js';
import {
  addLocation,
  attachPhotos,
  blockApi,
  chooseOption,
  drawSignature,
  enterText,
  getItemCard,
  pressButton,
  shareReport,
  signIn,
} from './support/actions.js';
import { startWebApp } from './support/webApp.js';

const SETUP_TIMEOUT_MS = 420_000;
const TEST_TIMEOUT_MS = 240_000;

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
  await pressButton(page, /^Template/);
  await chooseOption(page, /^General area safety/);
}

async function recordFinding(page, itemNumber) {
  const buffer = await createJpeg({ width: 800, height: 600 });
  await chooseOption(getItemCard(page, itemNumber), 'Non-compliant');
  await pressButton(page, 'Record finding');
  await enterText(page, 'Description', 'Pallets block the walkway');
  await chooseOption(page, 'Medium');
  await attachPhotos(page, page, 'Camera', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await pressButton(page, 'Save finding');
}

async function answerCompliant(page, itemNumbers) {
  for (const itemNumber of itemNumbers) {
    await chooseOption(getItemCard(page, itemNumber), 'Compliant');
  }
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
    await recordFinding(page, 1);
    await answerCompliant(page, [2, 3]);
    await pressButton(page, 'Next section');
    await answerCompliant(page, [4, 5, 6]);
    await pressButton(page, 'Next section');
    await answerCompliant(page, [7, 8, 9, 10]);
    await pressButton(page, 'Review & Sign');
    await drawSignature(page);
    await pressButton(page, 'Complete');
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
