import { chromium } from 'playwright-core';
import which from 'which';

const POINTS_PER_INCH = 72;
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// These flags stop the requests that Chromium makes on its own.
const LAUNCH_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findExecutablePath() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). ` +
        'Add it to PATH, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
    );
  }
  return executablePath;
}

/** Returns a headless Playwright browser. The executable is CHROMIUM_PATH, or is found on PATH. */
export async function launchChromium() {
  return chromium.launch({
    executablePath: findExecutablePath(),
    args: LAUNCH_FLAGS,
    // Playwright's signal handlers would exit the process before the caller has shut down.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

/**
 * Returns `html` as a PDF Buffer, printed with JavaScript and the network off. `paper` is
 * `{ width, height }` in points; `html` sets the margins in an `@page` rule.
 */
export async function printHtmlToPdf(browser, { html, paper }) {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${paper.width / POINTS_PER_INCH}in`,
      height: `${paper.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
}
