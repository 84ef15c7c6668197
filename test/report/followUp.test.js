import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { launchChromium, printHtmlToPdf } from '../../dev/browser/chromium.js';
import { saveActionPlanFields } from '../../mobile/operations/actionPlans.js';
import { generateFollowUp } from '../../mobile/operations/generateFollowUp.js';
import { createTestContext } from '../scenarios.js';
import { buildSelection, storeFindings } from './followUps.js';
import { listDrawnImages, readPageTexts } from './pdf.js';
import { createPhotographs } from './photographs.js';

let browser;
let context;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(async () => {
  context = await createTestContext();
});

async function printFindings(findingIds) {
  await generateFollowUp(context, buildSelection(findingIds));
  return printHtmlToPdf(browser, context.printer.printJobs[0]);
}

test('draws each before and after photo once, on one page', async () => {
  const findingIds = await storeFindings(context, 5, await createPhotographs(10, 200));

  expect(await listDrawnImages(await printFindings(findingIds))).toHaveLength(10);
});

test('fits two findings with before and after photos on a page', async () => {
  const findingIds = await storeFindings(context, 3, await createPhotographs(6, 200));

  const pageTexts = await readPageTexts(await printFindings(findingIds));

  expect(pageTexts[1].match(/Finding \d · Medium/g)).toHaveLength(2);
});

test('has its title and date on every page', async () => {
  const pageTexts = await readPageTexts(await printFindings(await storeFindings(context, 5)));

  expect(pageTexts.length).toBeGreaterThan(1);
  for (const pageText of pageTexts) {
    expect(pageText).toContain('Findings follow-up report · Status as of 2027-01-07 09:00');
  }
});

test('continues a plan that is taller than a page', async () => {
  const [findingId] = await storeFindings(context, 1);
  const lines = Array.from({ length: 150 }, (_, index) => `Step ${100 + index}`);
  const fields = { correctiveAction: lines.join('\n') };
  await saveActionPlanFields(context, { findingId, fields });

  const pageTexts = await readPageTexts(await printFindings([findingId]));

  expect(pageTexts.join('\n').match(/Step \d+/g)).toEqual(lines);
});

test('has a preview that fits 320 px with long words', async () => {
  const word = 'W'.repeat(80);
  const findingIds = await storeFindings(context, 2);
  const fields = { rootCause: word, responsible: word, dueDate: '2020-01-01' };
  await saveActionPlanFields(context, { findingId: findingIds[0], fields });
  const { previewPath } = await generateFollowUp(
    context,
    buildSelection(findingIds, { scope: word }),
  );
  const page = await browser.newPage({ viewport: { width: 320, height: 640 }, isMobile: true });

  await page.goto(context.fileStorage.getUri(previewPath));

  expect(await page.locator('html').evaluate((root) => root.scrollWidth)).toBe(320);
});
