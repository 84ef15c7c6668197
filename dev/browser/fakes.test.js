// Runs the fakes in Chromium. Vite bundles them on their own, without the app.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { build } from 'vite';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { launchChromium } from './chromium.js';
import { startPreviewServer } from './previewServer.js';

const MODULE_NAMES = [
  'fileStorage',
  'imageResizer',
  'networkStatus',
  'photoPicker',
  'printer',
  'sharing',
  'tokenStorage',
  'uploader',
];

let staticDirectory;
let previewServer;
let browser;
let page;
let fakes;

async function bundleFakes(outDir) {
  const entry = MODULE_NAMES.map((name) => path.join(import.meta.dirname, `${name}.js`));
  const lib = { entry, formats: ['es'] };
  await build({ configFile: false, logLevel: 'error', build: { lib, outDir } });
  await fs.writeFile(path.join(outDir, 'index.html'), '<!doctype html><body></body>');
}

/** Loads or reloads the page, and sets `fakes` to a handle on the services in it. */
async function loadPage() {
  await page.goto(previewServer.url);
  // A string, because Vitest rewrites import() in functions.
  const modules = await page.evaluateHandle(
    `Promise.all([${MODULE_NAMES.map((name) => `import('/${name}.js')`)}])`,
  );
  fakes = await modules.evaluateHandle(async (loadedModules) => {
    const exports = Object.assign({}, ...loadedModules);
    const { fileStorage, getFileName } = await exports.openFileStorage();
    const printer = exports.createPrinter(window.location.origin);
    return { ...exports, fileStorage, printer, sharing: exports.createSharing(getFileName) };
  });
}

/** Calls a fake in the page. `methodPath` is `service.method`. */
function callFake(methodPath, ...parameters) {
  return fakes.evaluate(
    (services, [serviceName, methodName, values]) => services[serviceName][methodName](...values),
    [...methodPath.split('.'), parameters],
  );
}

async function buildPhotoFile({ width = 80, height = 60, orientation = 1, exifTags = {} } = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'orange' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD2: exifTags })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

function pickPhotoFiles(files, maxCount = 10) {
  page.once('filechooser', (fileChooser) => fileChooser.setFiles(files));
  return callFake('photoPicker.pickPhotos', maxCount);
}

beforeAll(async () => {
  staticDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'rondalog-fakes-'));
  await bundleFakes(staticDirectory);
  previewServer = await startPreviewServer({ port: 0, staticDirectory });
  browser = await launchChromium();
});

afterAll(async () => {
  await browser.close();
  await previewServer.close();
  await fs.rm(staticDirectory, { recursive: true });
});

beforeEach(async () => {
  page = await browser.newPage({ timezoneId: 'Europe/Madrid' });
  // Interception starts asynchronously with the first listener, so it is turned on in advance.
  page.on('filechooser', () => {});
  await loadPage();
});

afterEach(() => page.close());

describe('fileStorage', () => {
  beforeEach(() => callFake('fileStorage.writeText', 'reports/1/report.html', 'abc'));

  test('keeps the content of a file across a reload', async () => {
    await loadPage();

    expect(await callFake('fileStorage.hashFile', 'reports/1/report.html')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('keeps a deletion across a reload', async () => {
    await callFake('fileStorage.deleteFile', 'reports/1/report.html');

    await loadPage();

    expect(await callFake('fileStorage.hasFile', 'reports/1/report.html')).toBe(false);
  });

  test('deletes a directory but not a sibling with the same prefix', async () => {
    await callFake('fileStorage.writeText', 'reports/10/report.html', 'def');

    await callFake('fileStorage.deleteDirectory', 'reports/1');

    expect(await callFake('fileStorage.hasFile', 'reports/1/report.html')).toBe(false);
    expect(await callFake('fileStorage.hasFile', 'reports/10/report.html')).toBe(true);
  });

  test('rejects an existing path', async () => {
    const secondWrite = callFake('fileStorage.writeText', 'reports/1/report.html', 'def');

    await expect(secondWrite).rejects.toThrow('already exists');
  });

  test('stores bytes', async () => {
    await callFake('fileStorage.writeBytes', 'copy.pdf', new TextEncoder().encode('abc'));

    expect(await callFake('fileStorage.hashFile', 'copy.pdf')).toBe(
      await callFake('fileStorage.hashFile', 'reports/1/report.html'),
    );
  });

  test('rejects an empty source', async () => {
    await expect(callFake('fileStorage.importFile', 'data:,', 'a.jpg')).rejects.toThrow('empty');
  });
});

describe('tokenStorage', () => {
  const TOKENS = { userId: 'user-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

  beforeEach(() => callFake('tokenStorage.writeTokens', TOKENS));

  test('keeps the tokens across a reload', async () => {
    await loadPage();

    expect(await callFake('tokenStorage.readTokens')).toEqual(TOKENS);
  });

  test('reads null after deletion', async () => {
    await callFake('tokenStorage.deleteTokens');

    expect(await callFake('tokenStorage.readTokens')).toBeNull();
  });
});

test('networkStatus starts connected and follows the events of the browser', async () => {
  const states = await fakes.evaluate(({ createNetworkStatus }) => {
    const receivedStates = [];
    createNetworkStatus().subscribe((isConnected) => receivedStates.push(isConnected));
    window.dispatchEvent(new Event('offline'));
    window.dispatchEvent(new Event('online'));
    return receivedStates;
  });

  expect(states).toEqual([true, false, true]);
});

describe('photoPicker', () => {
  test.each([
    [{}, null],
    [{ DateTimeOriginal: '2026:07:15 10:30:05' }, '2026-07-15T10:30:05.000+02:00'],
    [
      { DateTimeOriginal: '2026:07:15 10:30:05', OffsetTimeOriginal: '-05:00' },
      '2026-07-15T10:30:05.000-05:00',
    ],
  ])('reads the EXIF tags %j as %j', async (exifTags, expectedTakenAt) => {
    const result = await pickPhotoFiles([await buildPhotoFile({ exifTags })]);

    expect(result).toMatchObject({ status: 'picked', images: [{ takenAt: expectedTakenAt }] });
  });

  test('gives at most maxCount photos', async () => {
    const file = await buildPhotoFile();

    const { images } = await pickPhotoFiles([file, file, file], 2);

    expect(images).toHaveLength(2);
  });

  test('reports an empty choice as cancelled', async () => {
    expect(await pickPhotoFiles([])).toEqual({ status: 'cancelled', images: [] });
  });
});

describe('imageResizer', () => {
  const OPTIONS = { maxEdge: 1600, quality: 0.8 };

  test('turns a 4000×3000 photo with EXIF orientation 6 upright at 1200×1600', async () => {
    const file = await buildPhotoFile({ width: 4000, height: 3000, orientation: 6 });
    const { images } = await pickPhotoFiles([file]);

    const { base64 } = await callFake('imageResizer.resizeToBase64', images[0].uri, OPTIONS);

    const metadata = await sharp(Buffer.from(base64, 'base64')).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  });

  test('does not enlarge an 800×600 photo', async () => {
    const { images } = await pickPhotoFiles([await buildPhotoFile({ width: 800, height: 600 })]);

    const result = await callFake('imageResizer.resizeToFile', images[0].uri, OPTIONS);

    expect(result).toMatchObject({ width: 800, height: 600 });
  });
});

describe('printer and sharing', () => {
  const A4_PAPER = { width: 595, height: 842, margin: 36 };

  test('a printed PDF is downloaded under its stored name', async () => {
    const pdfPath = 'reports/1/Plant-North-2027-01-07.pdf';
    const pdfUri = await callFake('printer.printToFile', { html: '<p>Łódź</p>', paper: A4_PAPER });
    await callFake('fileStorage.importFile', pdfUri, pdfPath);
    const pendingDownload = page.waitForEvent('download');

    await callFake('sharing.shareFile', await callFake('fileStorage.getUri', pdfPath));

    const download = await pendingDownload;
    expect(download.suggestedFilename()).toBe('Plant-North-2027-01-07.pdf');
    expect(await fs.readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  });

  test('the printer rejects with the reason that the server gives', async () => {
    const printing = callFake('printer.printToFile', { html: '', paper: A4_PAPER });

    await expect(printing).rejects.toThrow('status 400: Expected a text/html body');
  });
});

test('uploader sends the fields, then the content of the file', async () => {
  await page.route('**/photos', (route) => route.fulfill({ body: route.request().postData() }));
  const file = { uri: 'data:,evidence', name: 'photo.jpg', type: 'image/jpeg' };

  const requestBody = await fakes.evaluate(
    async ({ uploader }, upload) =>
      (await uploader.uploadFile({ method: 'post', url: '/photos' }, upload)).data,
    { fields: { ownerType: 'finding' }, file },
  );

  expect(requestBody).toMatch(
    /name="ownerType"\s+finding.*name="file"; filename="photo.jpg"\s+Content-Type: image\/jpeg\s+evidence/s,
  );
});
