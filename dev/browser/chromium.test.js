import { once } from 'node:events';
import http from 'node:http';

import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { launchChromium, printHtmlToPdf } from './chromium.js';

const LETTER_PAPER = { width: 612, height: 792 };

describe('launchChromium', () => {
  afterEach(() => vi.unstubAllEnvs());

  test('names the setting if no Chromium is on PATH', async () => {
    vi.stubEnv('CHROMIUM_PATH', undefined);
    vi.stubEnv('PATH', import.meta.dirname);

    await expect(launchChromium()).rejects.toThrow('set CHROMIUM_PATH');
  });

  test('names a CHROMIUM_PATH that does not exist', async () => {
    vi.stubEnv('CHROMIUM_PATH', '/missing/chromium');

    await expect(launchChromium()).rejects.toThrow('tried /missing/chromium');
  });
});

describe('printHtmlToPdf', () => {
  let browser;

  async function printToPdfSource(html, paper = LETTER_PAPER) {
    return (await printHtmlToPdf(browser, { html, paper })).toString('latin1');
  }

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  test('uses the paper size in points', async () => {
    const pdfSource = await printToPdfSource('<p>Report</p>', { width: 360, height: 720 });

    expect(pdfSource).toContain('/MediaBox [0 0 360 720]');
  });

  test('runs no script', async () => {
    const html = '<title>Static</title><script>document.title = "Scripted"</script>';

    expect(await printToPdfSource(html)).toContain('/Title (Static)');
  });

  test('loads nothing from the network', async () => {
    const handleRequest = vi.fn((request, response) => response.end());
    const imageServer = http.createServer(handleRequest).listen(0, '127.0.0.1');
    onTestFinished(() => imageServer.close());
    await once(imageServer, 'listening');

    await printToPdfSource(`<img src="http://127.0.0.1:${imageServer.address().port}/photo.jpg">`);

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
