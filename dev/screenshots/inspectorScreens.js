// Each function starts on the screen on which the previous one ends, and resolves to PNGs by name.
import {
  answerCompliant,
  attachPhotos,
  chooseOption,
  drawSignature,
  enterText,
  getControl,
  getItemCard,
  openDrawerScreen,
  pickOption,
  pressButton,
  setConnected,
} from '../../test/browser/support/actions.js';
import { HAZARDS } from '../seed/hazards.js';
import { renderHazardPhotos } from '../seed/images/renderImages.js';
import { captureScreen } from './images.js';

const HAZARD = HAZARDS.oilLeak;
const HAZARD_ITEM_NUMBER = 2;

/** Chooses a zone without seeded findings, so that the prompts are the same on any date. */
async function fillNewInspection(page) {
  await pressButton(page, 'New inspection');
  await pickOption(page, 'Site', 'Riverside Mill');
  await pickOption(page, 'Zone', 'Melt Shop');
  await pickOption(page, 'Template', /^General area safety/);
}

async function drawArrow(page) {
  await getControl(page, 'radio', 'Arrow').hover();
  await page.mouse.move(50, 400);
  await page.mouse.down();
  await page.mouse.move(165, 468, { steps: 10 });
  await page.mouse.up();
}

async function captureStart(page) {
  const home = await captureScreen(page);
  await setConnected(page, false);
  await fillNewInspection(page);
  const newInspection = await captureScreen(page);
  await pressButton(page, 'Start');
  return { home, newInspection };
}

async function captureFinding(page) {
  const { bytes: buffer } = (await renderHazardPhotos([HAZARD])).get(HAZARD).finding;
  await answerCompliant(page, [1]);
  await chooseOption(getItemCard(page, HAZARD_ITEM_NUMBER), 'Non-compliant');
  await pressButton(page, 'Record finding');
  await enterText(page, 'Description', HAZARD.description);
  await chooseOption(page, 'High');
  await enterText(page, /^Immediate action/, HAZARD.immediateAction);
  await attachPhotos(page, page, 'Camera', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  const findingEditor = await captureScreen(page);

  await pressButton(page, 'Photo 1 of 1');
  await pressButton(page, 'Mark up');
  await drawArrow(page);
  const markup = await captureScreen(page);
  await pressButton(page, 'Save');
  await getControl(page, 'button', 'Remove marks').waitFor();
  await pressButton(page, 'Close');

  await pressButton(page, 'Save finding');
  await getItemCard(page, HAZARD_ITEM_NUMBER).getByText(HAZARD.description).waitFor();
  return { findingEditor, markup, checklist: await captureScreen(page) };
}

async function captureSigning(page) {
  await answerCompliant(page, [3]);
  await pressButton(page, 'Next section');
  await answerCompliant(page, [4, 5, 6]);
  await pressButton(page, 'Next section');
  await answerCompliant(page, [7, 8, 9, 10]);
  await pressButton(page, 'Review & Sign');
  await drawSignature(page);
  const review = await captureScreen(page);

  await pressButton(page, /^Add the area representative/);
  await enterText(page, 'Representative’s name', 'Eva Ruiz');
  await enterText(page, 'Job title or role', 'Shift leader');
  await pressButton(page, 'Next');
  const representative = await captureScreen(page);
  await drawSignature(page);
  await pressButton(page, 'Save signature');

  await pressButton(page, 'Complete');
  await getControl(page, 'button', 'Open PDF').waitFor();
  return { review, representative, report: await captureScreen(page) };
}

async function captureSync(page) {
  await pressButton(page, 'Back');
  await openDrawerScreen(page, 'Inspections');
  const unsentInspection = await captureScreen(page);
  await pressButton(page, /^Sync status/);
  const queuedWork = await captureScreen(page);
  await setConnected(page, true);
  await page.getByText('Everything is synced').waitFor();
  return { unsentInspection, queuedWork, synced: await captureScreen(page) };
}

async function captureEarlierFinding(page) {
  await openDrawerScreen(page, 'Home');
  await fillNewInspection(page);
  await pressButton(page, 'Start');
  await chooseOption(getItemCard(page, HAZARD_ITEM_NUMBER), 'Non-compliant');
  await getControl(page, 'button', 'New finding').waitFor();
  return { stillOpen: await captureScreen(page) };
}

export async function captureInspectorScreens(page) {
  return {
    ...(await captureStart(page)),
    ...(await captureFinding(page)),
    ...(await captureSigning(page)),
    ...(await captureSync(page)),
    ...(await captureEarlierFinding(page)),
  };
}
