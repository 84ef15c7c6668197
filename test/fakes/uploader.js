import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import axios from 'axios';

import { createUploadForm } from '../../dev/uploadForm.js';

const PROGRESS_INTERVAL_MS = 1000;

/** Waits for `delayMs`, reporting progress unless `isStalled`; rejects if the request is aborted. */
async function simulateTransfer({ signal, onUploadProgress }, { delayMs, isStalled }) {
  for (let elapsedMs = 0; elapsedMs < delayMs; elapsedMs += PROGRESS_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
    if (signal.aborted) {
      throw new Error('The upload was aborted');
    }
    if (!isStalled) {
      onUploadProgress({ loaded: elapsedMs, total: delayMs, progress: elapsedMs / delayMs });
    }
  }
}

/**
 * Returns an uploader that succeeds by default. It fails while `isFailing` is true, and takes
 * `delayMs` for each file, with no progress while `isStalled` is true.
 */
export function createFakeUploader() {
  const uploader = {
    isFailing: false,
    delayMs: 0,
    isStalled: false,
    attempts: [],
    async uploadFile(axiosConfig, { fields, file }) {
      uploader.attempts.push(fields);
      const content = fs.readFileSync(fileURLToPath(file.uri));
      const formData = createUploadForm(fields, { ...file, content });

      await simulateTransfer(axiosConfig, uploader);
      if (uploader.isFailing) {
        throw new Error('Network Error');
      }
      return axios.request({ ...axiosConfig, data: formData });
    },
  };
  return uploader;
}
