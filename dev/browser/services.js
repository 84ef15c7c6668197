import { createDeviceServices } from '@rondalog/mobile/device/services.js';
import { captureRef } from 'react-native-view-shot';

import { DatePicker } from './DatePicker.js';
import { documentPicker } from './documentPicker.js';
import { createDownloader } from './downloader.js';
import { openFileStorage } from './fileStorage.js';
import { imageResizer } from './imageResizer.js';
import { languageStorage } from './languageStorage.js';
import { createNetworkStatus } from './networkStatus.js';
import { createPasskeys } from './passkeys.js';
import { photoPicker } from './photoPicker.js';
import { createPrinter } from './printer.js';
import { ReportPreview } from './ReportPreview.js';
import { createSharing } from './sharing.js';
import { tokenStorage } from './tokenStorage.js';
import { uploader } from './uploader.js';

const DEFAULT_PREVIEW_PORT = 3001;

/** Under `expo start` the preview server has its own port; an export is served by it. */
function getPreviewServerUrl() {
  const port = process.env.EXPO_PUBLIC_DEV_PREVIEW_PORT;
  if (!port && !__DEV__) {
    return window.location.origin;
  }
  return `http://127.0.0.1:${port ?? DEFAULT_PREVIEW_PORT}`;
}

/** Returns the device's services, with a fake in place of each one that a browser lacks. */
export async function createBrowserServices() {
  const previewServerUrl = getPreviewServerUrl();
  const { fileStorage, getFileName } = await openFileStorage();

  return {
    ...createDeviceServices(),
    apiUrl: `${previewServerUrl}/api`,
    uploader,
    downloader: createDownloader(fileStorage, 'xhr'),
    tokenStorage,
    languageStorage,
    fileStorage,
    photoPicker,
    documentPicker,
    imageResizer,
    captureView: (viewRef, pixelSize) =>
      captureRef(viewRef, { format: 'png', result: 'data-uri', ...pixelSize }),
    printer: createPrinter(previewServerUrl),
    sharing: createSharing(getFileName),
    passkeys: createPasskeys(),
    networkStatus: createNetworkStatus(),
    ReportPreview,
    DatePicker,
  };
}
