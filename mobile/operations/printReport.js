import { getPaper } from '@rondalog/domain/report/paper.js';
import { Mutex } from 'async-mutex';

import { deleteTemporaryFile, getBuildDirectory, getPreviewPath } from './mediaFiles.js';

export const PRINT_TIMEOUT_MS = 120_000;

// The phone's printer has no lock of its own, and each build holds megabytes of HTML.
export const buildMutex = new Mutex();

/** Returns the phone's `paper`, and the `cssMargin` that a layout needs for its printer. */
export function getPageSetup({ locale, printer }) {
  const paper = getPaper(locale.getRegionCode());
  return { paper, cssMargin: printer.usesCssMargins ? paper.margin : null };
}

/** A failure only wastes space, so it is logged. */
export function deleteBuild({ fileStorage, logger }, reportPath) {
  const directory = getBuildDirectory(reportPath);
  return fileStorage
    .deleteDirectory(directory)
    .catch((error) => logger.warn(`Failed to delete report directory ${directory}`, error));
}

async function printWithTimeout(printer, printJob) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () => reject(new Error(`printToFile timed out after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([printer.printToFile(printJob), timeout]);
  } finally {
    clearTimeout(timerId);
  }
}

async function writePdf(context, reportPath, printJob) {
  const uri = await printWithTimeout(context.printer, printJob);
  try {
    await context.fileStorage.importFile(uri, reportPath);
  } finally {
    await deleteTemporaryFile(context, uri);
  }
}

/**
 * Prints `printJob` (`{ html, paper }`) to `reportPath`, which is in a new directory, and stores
 * the HTML beside it. Returns `{ reportPath, previewPath }`. A failure leaves neither file.
 */
export async function writeBuild(context, reportPath, printJob) {
  const previewPath = getPreviewPath(reportPath);
  try {
    await writePdf(context, reportPath, printJob);
    await context.fileStorage.writeText(previewPath, printJob.html);
  } catch (error) {
    await deleteBuild(context, reportPath);
    throw error;
  }
  return { reportPath, previewPath };
}
