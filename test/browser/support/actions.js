// What a user does in the browser preview. `scope` is a Playwright page or locator.

// Held for long enough that the app never takes two clicks for a double tap.
const DELIBERATE_TAP = { delay: 400 };

const API_URL_PATTERN = '**/api/**';

export function getControl(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export function pressButton(scope, name) {
  return getControl(scope, 'button', name).click(DELIBERATE_TAP);
}

export function chooseOption(scope, name) {
  return getControl(scope, 'radio', name).click(DELIBERATE_TAP);
}

export function enterText(scope, label, text) {
  return getControl(scope, 'textbox', label).fill(text);
}

export function getItemCard(page, itemNumber) {
  return getControl(page, 'group', `Item ${itemNumber}`);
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

async function drawStroke(page) {
  const { x, y, width, height } = await getControl(page, 'img', 'Signature pad').boundingBox();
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

/** A browser reports the pad's size after showing it, and the pad ignores touches until then. */
export async function drawSignature(page) {
  const path = getControl(page, 'img', 'Signature pad').locator('path');
  for (let attemptIndex = 0; attemptIndex < 3 && (await path.count()) === 0; attemptIndex += 1) {
    await drawStroke(page);
  }
}

/** Presses Share and returns Playwright's download. */
export async function shareReport(page) {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Share');
  return pendingDownload;
}
