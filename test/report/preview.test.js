import { afterAll, beforeAll, expect, test } from 'vitest';

import { launchChromium } from '../../dev/browser/chromium.js';
import { generateReport } from '../../mobile/operations/generateReport.js';
import { buildAnsweredItem, buildFinding, buildPhoto, SIGNATURE_STROKES } from '../builders.js';
import { createTestContext } from '../scenarios.js';
import { storeCompletedInspection } from './inspections.js';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function openPreview(contentOverrides, width = 390) {
  const context = await createTestContext();
  const inspection = await storeCompletedInspection(context, contentOverrides);
  const { previewPath } = await generateReport(context, inspection);
  const page = await browser.newPage({
    viewport: { width, height: 640 },
    isMobile: true,
    javaScriptEnabled: false,
  });
  await page.goto(context.fileStorage.getUri(previewPath));
  return page;
}

test.each([320, 390])('fits a screen %i px wide with a long word in every field', async (width) => {
  const name = 'W'.repeat(80);
  const photos = Array.from({ length: 10 }, () => buildPhoto({ captureSource: 'gallery' }));
  const item = buildAnsweredItem({ section: name, text: name, comment: name, photos });
  const contentOverrides = {
    team: { name },
    site: { name },
    zone: { name },
    template: { name, version: 1 },
    inspector: { displayName: name },
    equipmentId: name,
    remarks: name,
    items: [item],
    findings: [buildFinding({ itemId: item.id, description: name, immediateAction: name })],
    signature: { signerName: name, strokes: SIGNATURE_STROKES },
  };

  const page = await openPreview(contentOverrides, width);

  expect(await page.locator('html').evaluate((root) => root.scrollWidth)).toBe(width);
});

test('shows photos', async () => {
  const page = await openPreview({ items: [buildAnsweredItem({ photos: [buildPhoto()] })] });

  const photo = page.getByRole('img', { name: 'Item 1, photo 1/1' });

  expect(await photo.evaluate((image) => image.naturalWidth)).toBe(64);
});

test('puts the full stop of a right-to-left sentence at its left end', async () => {
  const comment = 'مخرج الطوارئ مغلق.';
  const page = await openPreview({ items: [buildAnsweredItem({ comment })] });

  const { sentenceLeft, fullStopLeft } = await page.getByText(comment).evaluate((paragraph) => {
    const range = paragraph.ownerDocument.createRange();
    range.selectNodeContents(paragraph);
    const { left } = range.getBoundingClientRect();
    range.setStart(paragraph.firstChild, paragraph.textContent.length - 1);
    return { sentenceLeft: left, fullStopLeft: range.getBoundingClientRect().left };
  });

  expect(fullStopLeft).toBe(sentenceLeft);
});
