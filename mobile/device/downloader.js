import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createFile } from './fileStorage.js';
import { logger } from './logger.js';

const KEEP_AWAKE_TAG = 'download';
// The native error has no field for the status. Only Android's message has the colon.
const STATUS_PATTERN = /response has status:? (\d{3})/;

function logScreenLockError(error) {
  logger.warn('Failed to change the screen lock', error);
}

export const downloader = {
  /**
   * The body of an error status is not available. The library's idle timeout is 10 seconds on
   * Android and 60 on iOS.
   */
  async downloadFile(path, { url, headers, signal, onProgress }) {
    const options = { headers, signal, onProgress: ({ bytesWritten }) => onProgress(bytesWritten) };
    // iOS suspends the app, and so ends the download, when the screen locks.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logScreenLockError);
    try {
      await createFile(path, (file) => File.downloadFileAsync(url, file, options));
      return { status: 200 };
    } catch (error) {
      const [, status] = error.message.match(STATUS_PATTERN) ?? [];
      if (!status) {
        throw error;
      }
      return { status: Number(status) };
    } finally {
      await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logScreenLockError);
    }
  },
};
