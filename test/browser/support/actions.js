// What a user does in the browser preview. `scope` is a Playwright page or locator.
import { setTimeout as delay } from 'node:timers/promises';

const DOUBLE_TAP_INTERVAL_MS = 400;
const API_URL_PATTERN = '**/api/**';

export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

/**
 * Waits first, so that the app does not ignore the click as half of a double tap. The click is
 * instant, because a control that moves between press and release receives none.
 */
async function tapControl(control) {
  await delay(DOUBLE_TAP_INTERVAL_MS);
  await control.click();
}

export function pressButton(scope, name) {
  return tapControl(getControl(scope, 'button', name));
}

export function chooseOption(scope, name) {
  return tapControl(getControl(scope, 'radio', name));
}

export async function pickOption(page, fieldLabel, optionName) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await chooseOption(page, optionName);
}

export async function openDrawerScreen(page, name) {
  await pressButton(page, 'Menu');
  await tapControl(getControl(page, 'menuitem', name));
}

export function waitUntilSynced(page) {
  return getControl(page, 'button', 'Sync status: Synced').waitFor();
}

export function enterText(scope, label, text) {
  return getControl(scope, 'textbox', label).fill(text);
}

export function getItemCard(page, itemNumber) {
  return getControl(page, 'group', `Item ${itemNumber}`);
}

export async function answerCompliant(page, itemNumbers) {
  for (const itemNumber of itemNumbers) {
    await chooseOption(getItemCard(page, itemNumber), 'Compliant');
  }
}

export async function signIn(page, backend, email) {
  await enterText(page, 'Email', email);
  await pressButton(page, 'Send code');
  await enterText(page, '6-digit code', await backend.waitForCode(email));
  await pressButton(page, 'Sign in');
  await getControl(page, 'heading', 'Home').waitFor();
}

/** Cuts the page off from the API. The printer, which a phone has built in, stays reachable. */
export function blockApi(page) {
  return page.route(API_URL_PATTERN, (route) => route.abort());
}

/** Like airplane mode: the app is told, and the API is out of reach while `isConnected` is false. */
export async function setConnected(page, isConnected) {
  await (isConnected ? page.unroute(API_URL_PATTERN) : blockApi(page));
  const eventType = isConnected ? 'online' : 'offline';
  await page.evaluate((type) => window.dispatchEvent(new Event(type)), eventType);
}

/** Adds a location from New Inspection. `label` is 'Site' or 'Zone'. */
export async function addLocation(page, label, name) {
  await pressButton(page, `Add ${label.toLowerCase()}`);
  await enterText(page, `${label} name`, name);
  await pressButton(page, 'Save');
}

/** Presses the button `buttonName` in `scope`, and gives Playwright's `files` to the file chooser. */
export async function attachPhotos(page, scope, buttonName, files) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(scope, buttonName);
  await (await pendingChooser).setFiles(files);
  await scope.getByText('Adding photos…').waitFor({ state: 'hidden' });
}

export async function drawSignature(page) {
  const pad = getControl(page, 'img', 'Signature pad').and(page.locator('[aria-busy="false"]'));
  // Scrolls the pad into view, and waits until it has stopped moving.
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  const pointCount = 60;
  for (let index = 0; index <= pointCount; index += 1) {
    const progress = index / pointCount;
    await page.mouse.move(
      x + width * (0.15 + 0.65 * progress + 0.06 * Math.sin(progress * 25)),
      y + height * (0.5 + 0.3 * (1 - progress) * Math.cos(progress * 25)),
    );
    if (index === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
}

/** Presses Share and returns Playwright's download. */
export async function shareReport(page) {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share');
  return pendingDownload;
}
