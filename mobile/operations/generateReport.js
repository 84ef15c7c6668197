// Each build has a directory of its own, with the PDF and its preview. The inspection's
// `reportPath` changes only when both are written, so a failure never costs the earlier report.
import { getReportFileName } from '@rondalog/domain/report/fileName.js';
import { getPaper } from '@rondalog/domain/report/paper.js';
import { Mutex } from 'async-mutex';

import { getInspection, setReportPath } from '../database/inspections.js';
import { getSignedContent } from '../database/signedContents.js';
import { queueFileUpload } from '../database/uploads.js';
import { getBuildDirectory, getPreviewPath, getReportDirectory } from './mediaFiles.js';
import { buildReportHtml } from './reportHtml.js';

export const PRINT_TIMEOUT_MS = 120_000;

// The phone's printer has no lock of its own, and each build holds megabytes of HTML.
const buildMutex = new Mutex();

/** A failure only wastes space, so it is logged. */
function deleteBuild({ fileStorage, logger }, reportPath) {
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

async function writePdf({ printer, fileStorage, logger }, reportPath, printJob) {
  const uri = await printWithTimeout(printer, printJob);
  try {
    await fileStorage.importFile(uri, reportPath);
  } finally {
    await fileStorage
      .deleteTemporaryFile(uri)
      .catch((error) => logger.warn(`Failed to delete temporary file ${uri}`, error));
  }
}

/** Only the inspector's first build is uploaded: later ones show the same signed content. */
async function recordReport(transaction, { userId, inspectionId, contentHash, reportPath }) {
  const inspection = await getInspection(transaction, inspectionId);
  if (inspection?.contentHash !== contentHash) {
    throw new Error(`A sync replaced the content of inspection ${inspectionId} during the build`);
  }
  await setReportPath(transaction, inspectionId, reportPath);
  if (inspection.reportPath === null && inspection.inspectorId === userId) {
    await queueFileUpload(transaction, inspection, 'report');
  }
}

async function replaceReport(context, { inspectionId, onProgress }) {
  const { database, fileStorage, printer, locale, userId, createId } = context;
  const content = await getSignedContent(database, inspectionId);
  if (!content) {
    throw new Error(`Inspection ${inspectionId} has no signed content`);
  }
  const { contentHash, reportPath: previousPath } = await getInspection(database, inspectionId);
  const paper = getPaper(locale.getRegionCode());
  const cssMargin = printer.usesCssMargins ? paper.margin : null;
  const html = await buildReportHtml(context, { content, contentHash, cssMargin, onProgress });

  const reportPath = `${getReportDirectory(userId, createId())}/${getReportFileName(content)}`;
  const previewPath = getPreviewPath(reportPath);
  try {
    await writePdf(context, reportPath, { html, paper });
    await fileStorage.writeText(previewPath, html);
    await database.transact((transaction) =>
      recordReport(transaction, { userId, inspectionId, contentHash, reportPath }),
    );
  } catch (error) {
    await deleteBuild(context, reportPath);
    throw error;
  }
  if (previousPath) {
    await deleteBuild(context, previousPath);
  }
  return { reportPath, previewPath };
}

/**
 * Builds the PDF and the preview HTML of a completed inspection from its signed content, and
 * returns `{ reportPath, previewPath }`. The optional `onProgress` receives
 * `{ processedPhotoCount, photoCount }` at the start and after each photo; printing follows.
 */
export function generateReport(context, { inspectionId, onProgress }) {
  return buildMutex.runExclusive(() => replaceReport(context, { inspectionId, onProgress }));
}

/** Returns `{ reportPath, previewPath }` of the latest build, or null unless both files exist. */
export async function findStoredReport({ database, fileStorage }, { inspectionId }) {
  const inspection = await getInspection(database, inspectionId);
  if (!inspection?.reportPath) {
    return null;
  }
  const { reportPath } = inspection;
  const previewPath = getPreviewPath(reportPath);
  const hasBothFiles =
    (await fileStorage.hasFile(reportPath)) && (await fileStorage.hasFile(previewPath));
  return hasBothFiles ? { reportPath, previewPath } : null;
}
