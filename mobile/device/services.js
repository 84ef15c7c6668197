import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';

import { captureView } from './captureView.js';
import { clock } from './clock.js';
import { openDatabase } from './database.js';
import { DatePicker } from './DatePicker.js';
import { documentPicker } from './documentPicker.js';
import { downloader } from './downloader.js';
import { fileStorage } from './fileStorage.js';
import { hashText } from './hashText.js';
import { imageResizer } from './imageResizer.js';
import { languageStorage } from './languageStorage.js';
import { locale } from './locale.js';
import { logger } from './logger.js';
import { createNetworkStatus } from './networkStatus.js';
import { createPasskeys } from './passkeys.js';
import { photoPicker } from './photoPicker.js';
import { printer } from './printer.js';
import { ReportPreview } from './ReportPreview.js';
import { createSharing } from './sharing.js';
import { createSplashScreen } from './splashScreen.js';
import { tokenStorage } from './tokenStorage.js';
import { uploader } from './uploader.js';

/** Returns the phone's services for App. Call it once, before the first render. */
export function createDeviceServices() {
  return {
    apiUrl: Constants.expoConfig.extra?.apiUrl,
    appVersion: Constants.expoConfig.version,
    // Expo's fetch rejects the `{ uri, name, type }` parts of a multipart upload. XMLHttpRequest
    // passes an `arraybuffer` response to JavaScript whole, as base64, so large files use `downloader`.
    httpAdapter: 'xhr',
    uploader,
    downloader,
    openDatabase,
    tokenStorage,
    languageStorage,
    fileStorage,
    photoPicker,
    documentPicker,
    imageResizer,
    captureView,
    printer,
    sharing: createSharing(),
    passkeys: createPasskeys(),
    networkStatus: createNetworkStatus(),
    clock,
    locale,
    createId: randomUUID,
    hashText,
    haptics: { signalSelection: selectionAsync },
    splashScreen: createSplashScreen(),
    logger,
    ReportPreview,
    DatePicker,
  };
}
