import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { launchChromium } from '../../../dev/browser/chromium.js';
import { startPreviewServer } from '../../../dev/browser/previewServer.js';
import { DEV_DIRECTORY } from '../../../dev/stack/directories.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
// Playwright's default of 30 s leaves little margin for a first load or a PDF on a busy machine.
const ACTION_TIMEOUT_MS = 90_000;
const PHONE_PROFILE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Madrid',
};

function exportWebApp(outputDirectory) {
  return promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/**
 * Exports the development app for the web and serves it against the server at `apiUrl`.
 * `openPhone(options)` returns a page in a new browser profile; `options` are Playwright's.
 */
export async function startWebApp(apiUrl) {
  const staticDirectory = await mkdtemp(path.join(tmpdir(), 'rondalog-web-'));
  await exportWebApp(staticDirectory);
  const previewServer = await startPreviewServer({ port: 0, apiUrl, staticDirectory });
  const browser = await launchChromium();

  return {
    async openPhone(options) {
      const page = await browser.newPage({ ...PHONE_PROFILE, ...options });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      // The first listener turns interception on asynchronously, which a click could overtake.
      page.on('filechooser', () => {});
      await page.goto(previewServer.url);
      return page;
    },
    async close() {
      await browser.close();
      await previewServer.close();
      await rm(staticDirectory, { recursive: true });
    },
  };
}
