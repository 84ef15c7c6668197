import { MAX_REPORT_HTML_BYTES } from '@rondalog/domain/limits.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { launchChromium, printHtmlToPdf } from '../../dev/browser/chromium.js';
import { upsertVoids } from '../../mobile/database/voids.js';
import { generateReport } from '../../mobile/operations/generateReport.js';
import { buildAnsweredItem, buildFinding, buildPhoto } from '../builders.js';
import { buildVoidRecord } from '../records.js';
import { createTestContext } from '../scenarios.js';
import { listEmbeddedJpegs } from './html.js';
import { storeCompletedInspection, storeInspectionWithPhotographs } from './inspections.js';
import {
  listDrawnImages,
  readPageTexts,
  readPaperSize,
  readSignatureStrokes,
  renderPages,
} from './pdf.js';
import { createPhotographs } from './photographs.js';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Returns the context of an offline phone that prints with Chromium. */
async function createPrintingContext(regionCode = 'ES') {
  const context = await createTestContext();
  context.networkStatus.setConnected(false);
  context.locale.getRegionCode = () => regionCode;
  context.printer.printToFile = async (printJob) =>
    context.disk.writeTemporaryFile(await printHtmlToPdf(browser, printJob), 'pdf');
  return context;
}

async function printContent(contentOverrides, regionCode) {
  const context = await createPrintingContext(regionCode);
  const inspection = await storeCompletedInspection(context, contentOverrides);
  const { reportPath } = await generateReport(context, inspection);
  return context.disk.readDocument(reportPath);
}

async function printContentToText(contentOverrides) {
  return (await readPageTexts(await printContent(contentOverrides))).join('\n');
}

test.each([
  ['ES', 'A4', [210, 297]],
  ['US', 'Letter', [216, 279]],
])('a phone in %s prints on %s paper', async (regionCode, _paperName, expectedSize) => {
  expect(await readPaperSize(await printContent({}, regionCode))).toEqual(expectedSize);
});

test('draws every stroke of the signature, dots included', async () => {
  const line = [
    [60, 160],
    [140, 60],
    [220, 170],
  ];
  const dot = [[300, 40]];
  const underline = [
    [10, 230],
    [590, 220],
  ];
  const strokes = [line, dot, underline];

  const pdf = await printContent({ signature: { signerName: 'Ana Ruiz', strokes } });

  expect(await readSignatureStrokes(pdf)).toEqual(strokes);
});

describe('a voided report', () => {
  let pdf;

  beforeAll(async () => {
    const context = await createPrintingContext();
    const items = Array.from({ length: 45 }, (_, order) => buildAnsweredItem({ order }));
    const { inspectionId } = await storeCompletedInspection(context, { items, language: 'es' });
    const voidRecord = buildVoidRecord({ id: inspectionId }, { id: context.userId });
    await upsertVoids(context.database, [{ ...voidRecord, syncState: 'synced' }]);
    pdf = context.disk.readDocument((await generateReport(context, { inspectionId })).reportPath);
  });

  function getRedPixelShare({ data }) {
    const redValues = data.filter((red, index) => index % 4 === 0 && red > data[index + 1] + 20);
    return redValues.length / (data.length / 4);
  }

  test("says so in each page's footer, in the report's language", async () => {
    const expectedText = expect.stringContaining('ANULADO · Informe');

    expect(await readPageTexts(pdf)).toEqual([expectedText, expectedText, expectedText]);
  });

  test('has a red watermark on each page', async () => {
    const redPixelShares = (await renderPages(pdf, 36)).map(getRedPixelShare);

    expect(Math.min(...redPixelShares)).toBeGreaterThan(0.005);
  });
});

describe("users' text", () => {
  test('prints a site name with accents and a slash unchanged', async () => {
    const text = await printContentToText({ site: { name: 'Almacén Nº 2 / Łódź' } });

    expect(text).toContain('Site Almacén Nº 2 / Łódź');
  });

  test('prints both lines of a comment whose 500th character is an emoji', async () => {
    const secondLine = `${'x'.repeat(478)}🙂`;
    const item = buildAnsweredItem({ comment: `gap < 5 mm & "loose"\n${secondLine}` });

    const text = await printContentToText({ items: [item] });

    expect(text).toContain('\ngap < 5 mm & "loose"\nx');
    expect(text.replace(/\s/g, '')).toContain(secondLine);
  });

  test.each(['=SUM(A1)', '<b>bold</b> &amp; <!-- hidden'])(
    'prints %s as text',
    async (description) => {
      const text = await printContentToText({ findings: [buildFinding({ description })] });

      expect(text).toContain(description);
    },
  );

  test('wraps a 200-character word', async () => {
    const word = 'W'.repeat(200);

    const text = await printContentToText({ items: [buildAnsweredItem({ text: word })] });

    expect(text).not.toContain(word);
    expect(text.replaceAll('\n', '')).toContain(word);
  });

  test('continues 2,000 characters of remarks on the next pages', async () => {
    const lines = Array.from({ length: 125 }, (_, index) => `Remark line ${100 + index}`);

    const pageTexts = await readPageTexts(await printContent({ remarks: `${lines.join('\n')}.` }));

    expect(pageTexts[0]).toContain(lines[0]);
    expect(pageTexts.join('\n').match(/Remark line \d+/g)).toEqual(lines);
  });
});

describe('page breaks', () => {
  const indexes = Array.from({ length: 60 }, (_, index) => index);
  let pageTexts;

  // Blocks of many heights put page ends at every position within a block.
  const buildLines = (index, lastLine) => `${'line\n'.repeat(index % 7)}${lastLine}`;
  const buildPhotos = (index) => (index % 5 === 0 ? [buildPhoto()] : []);

  function findPageIndex(text) {
    const pageIndex = pageTexts.findIndex((pageText) => pageText.includes(text));
    expect(pageIndex, text).not.toBe(-1);
    return pageIndex;
  }

  const listPageIndexes = (getText) => indexes.map((index) => findPageIndex(getText(index)));

  beforeAll(async () => {
    const items = indexes.map((index) =>
      buildAnsweredItem({
        order: index,
        section: `Section ${index}.`,
        text: `Item start ${index}.`,
        comment: buildLines(index, `Item end ${index}.`),
        photos: buildPhotos(index),
      }),
    );
    const findings = indexes.map((index) =>
      buildFinding({
        immediateAction: buildLines(index, `Finding end ${index}.`),
        photos: buildPhotos(index),
      }),
    );
    pageTexts = await readPageTexts(await printContent({ items, findings }));
  });

  test('keeps each checklist row on one page', () => {
    expect(listPageIndexes((index) => `Item end ${index}.`)).toEqual(
      listPageIndexes((index) => `Item start ${index}.`),
    );
  });

  test('keeps each section heading with its first row', () => {
    expect(listPageIndexes((index) => `Section ${index}.`)).toEqual(
      listPageIndexes((index) => `Item start ${index}.`),
    );
  });

  test("keeps each finding's heading with its text", () => {
    expect(listPageIndexes((index) => `F${index + 1} · Medium`)).toEqual(
      listPageIndexes((index) => `Finding end ${index}.`),
    );
  });

  test('prints the report number and the page number on each page', () => {
    expect(pageTexts.length).toBeGreaterThan(10);
    pageTexts.forEach((pageText, index) => {
      expect(pageText).toContain('Report no. 20270107-4F9A2C');
      expect(pageText).toContain(`${index + 1} / ${pageTexts.length}`);
    });
  });
});

test('keeps headings with a first row that is taller than a page', async () => {
  const item = buildAnsweredItem({ comment: `${'a\n'.repeat(100)}b` });

  const pageTexts = await readPageTexts(await printContent({ items: [item] }));

  expect(pageTexts).toContainEqual(expect.stringMatching(/Checklist.*Section A.*Item 1/s));
});

describe('300 photos, offline', () => {
  let html;
  let pdf;

  beforeAll(async () => {
    const context = await createPrintingContext();
    const photographs = await createPhotographs(300, 640);
    const inspection = await storeInspectionWithPhotographs(context, photographs);
    const { reportPath, previewPath } = await generateReport(context, inspection);
    html = context.disk.readDocument(previewPath).toString();
    pdf = context.disk.readDocument(reportPath);
  });

  test('stores every photo whole', () => {
    const storedJpegs = listEmbeddedJpegs(html).filter((jpeg) => pdf.includes(jpeg, 'base64'));

    expect(new Set(storedJpegs).size).toBe(300);
  });

  test('draws each photo on exactly one page', async () => {
    expect(await listDrawnImages(pdf)).toHaveLength(300);
  });

  test('fills the HTML size limit without exceeding it', () => {
    expect(Buffer.byteLength(html)).toBeLessThanOrEqual(MAX_REPORT_HTML_BYTES);
    expect(Buffer.byteLength(html)).toBeGreaterThan(MAX_REPORT_HTML_BYTES * 0.95);
  });

  test('loads no file and no network source', () => {
    expect(html.match(/file:|url\(|<(?!a )[^>]*href=|src="(?!data:)/)?.[0]).toBeUndefined();
  });

  test('gives a PDF that is smaller than the HTML limit', () => {
    expect(pdf.length).toBeLessThan(MAX_REPORT_HTML_BYTES);
  });
});
