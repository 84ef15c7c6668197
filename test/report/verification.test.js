// A recipient's path: the printed PDF, its QR code, and the real server's page in Chromium.
import decodeQrCode from 'jsqr';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { launchChromium, printHtmlToPdf } from '../../dev/browser/chromium.js';
import { findFreePort } from '../../dev/stack/ports.js';
import { generateReport } from '../../mobile/operations/generateReport.js';
import { voidInspection } from '../../mobile/operations/voids.js';
import { disposeTestServices } from '../fakes/cleanup.js';
import { addFinding, addPhotos, answerItems, getAnswerOwner, signDraft } from '../scenarios.js';
import { startTeamDraft, syncPhones } from '../sync/support/phones.js';
import { startRealServer } from '../sync/support/realServer.js';
import { createSyncTeam } from '../sync/support/team.js';
import { listLinkUrls, renderPages } from './pdf.js';

// That of a fax, and below that of any office printer or scanner.
const SCAN_DPI = 100;
const SCREEN_WIDTH = 320;

let browser;
let server;
let phone;
let draft;
let pdf;
let scannedUrl;

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

beforeAll(async () => {
  const port = await findFreePort();
  // Phones reach the same server at 127.0.0.1.
  server = await startRealServer({ PUBLIC_URL: `http://localhost:${port}` }, { port });
  return server.close;
});

beforeEach(async () => {
  const team = await createSyncTeam(server);
  phone = await team.addPhone(team.supervisor);
  phone.printer.printToFile = async (printJob) =>
    phone.disk.writeTemporaryFile(await printHtmlToPdf(browser, printJob), 'pdf');
  draft = await startTeamDraft(phone);
  await answerItems(phone, draft);
  await addPhotos(phone, getAnswerOwner(draft));
  await addFinding(phone, draft, { description: 'Guard missing' });
  await signDraft(phone, draft);
  pdf = phone.disk.readDocument((await generateReport(phone, draft)).reportPath);
  const { data, width, height } = (await renderPages(pdf, SCAN_DPI)).at(-1);
  scannedUrl = decodeQrCode(data, width, height).data;
  return disposeTestServices;
});

async function openScannedUrl() {
  const page = await browser.newPage({
    viewport: { width: SCREEN_WIDTH, height: 640 },
    isMobile: true,
  });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(scannedUrl);
  const text = await page.locator('body').innerText();
  const width = await page.locator('html').evaluate((root) => root.scrollWidth);
  await page.close();
  return { text, width, requestedUrls };
}

test('the QR code and the link have one address, under PUBLIC_URL', async () => {
  expect(scannedUrl).toMatch(/^http:\/\/localhost:/);
  expect(new Set(await listLinkUrls(pdf))).toEqual(new Set([scannedUrl]));
});

describe('the address in the QR code', () => {
  test('says before a sync that the report may not have synced', async () => {
    expect((await openScannedUrl()).text).toContain('may not have synced yet');
  });

  test('shows the signed report on a small phone after a sync, with one request', async () => {
    await syncPhones(phone);

    expect(await openScannedUrl()).toEqual({
      text: expect.stringMatching(/is on record.*Guard missing.*Signed by\s+Ana Ruiz/s),
      width: SCREEN_WIDTH,
      requestedUrls: [scannedUrl],
    });
  });

  test('tells the holder of an unmarked PDF about a later void', async () => {
    await voidInspection(phone, { ...draft, reason: 'Wrong zone' });
    await syncPhones(phone);

    expect((await openScannedUrl()).text).toMatch(/^This report is void/);
  });
});
