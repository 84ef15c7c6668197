import { createHash, randomUUID } from 'node:crypto';

import { createDownloader } from '../../dev/browser/downloader.js';
import { createPng } from '../images.js';
import { addCleanupCallbacks } from './cleanup.js';
import { createFakeClock } from './clock.js';
import { createFakeDisk } from './disk.js';
import { createFakeDocumentPicker } from './documentPicker.js';
import { createFakeFileStorage } from './fileStorage.js';
import { createFakeImageResizer } from './imageResizer.js';
import { createFakeNetworkStatus } from './networkStatus.js';
import { createFakePasskeys } from './passkeys.js';
import { createFakePhotoPicker } from './photoPicker.js';
import { createFakePrinter } from './printer.js';
import { createSqliteOpener } from './sqlite.js';
import { createFakeUploader } from './uploader.js';

function createFakeTokenStorage() {
  let storedTokens = null;
  return {
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
    async deleteTokens() {
      storedTokens = null;
    },
  };
}

function createFakeLanguageStorage() {
  let storedSetting = null;
  return {
    readSetting: () => storedSetting,
    writeSetting(setting) {
      storedSetting = setting;
    },
  };
}

function createFakeSharing() {
  const sharedFiles = [];
  const openedUris = [];
  return {
    sharedFiles,
    openedUris,
    async shareFile(uri, options) {
      sharedFiles.push({ uri, ...options });
    },
    async openFile(uri) {
      openedUris.push(uri);
    },
  };
}

function createFakeLogger() {
  const warnings = [];
  return { warnings, warn: (message, error) => warnings.push({ message, error }) };
}

/**
 * Returns the services of one simulated phone (see docs/architecture.md), plus its `disk`.
 * `httpAdapter` answers its requests while `networkStatus.isConnected` is true.
 */
export function createTestServices({ apiUrl = 'https://api.test', httpAdapter } = {}) {
  const disk = createFakeDisk();
  const { openDatabase, closeDatabases } = createSqliteOpener(disk);
  const networkStatus = createFakeNetworkStatus();
  const fileStorage = createFakeFileStorage(disk);
  addCleanupCallbacks(closeDatabases, disk.delete);

  async function sendIfConnected(config) {
    if (!httpAdapter || !networkStatus.isConnected) {
      throw new Error('Network Error');
    }
    return httpAdapter(config);
  }

  return {
    disk,
    apiUrl,
    appVersion: '0.0.0',
    httpAdapter: sendIfConnected,
    uploader: createFakeUploader(),
    downloader: createDownloader(fileStorage, sendIfConnected),
    openDatabase,
    tokenStorage: createFakeTokenStorage(),
    languageStorage: createFakeLanguageStorage(),
    fileStorage,
    photoPicker: createFakePhotoPicker(disk),
    documentPicker: createFakeDocumentPicker(disk),
    imageResizer: createFakeImageResizer(disk),
    captureView: async (_viewRef, size) => disk.writeTemporaryFile(await createPng(size), 'png'),
    printer: createFakePrinter(disk),
    sharing: createFakeSharing(),
    passkeys: createFakePasskeys(),
    networkStatus,
    clock: createFakeClock(),
    locale: { getLanguageCodes: () => ['en'], getRegionCode: () => 'ES' },
    createId: () => randomUUID(),
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    haptics: { signalSelection: async () => {} },
    splashScreen: { hide: () => {} },
    logger: createFakeLogger(),
    // Host components, so that tests can read their props.
    ReportPreview: 'ReportPreview',
    DatePicker: 'DatePicker',
  };
}
