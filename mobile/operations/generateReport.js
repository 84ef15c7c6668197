// Each build has a directory of its own, with the PDF and its preview. The inspection's
// `reportPath` changes only when both are written, so a failure never costs the earlier report.
import { getReportFileName } from '@rondalog/domain/report/fileName.js';
import { renderReportLayout } from '@rondalog/domain/report/layout.js';
import { listPhotoReferences } from '@rondalog/domain/report/numbering.js';
import { listSignedPhotos } from '@rondalog/domain/signedContent.js';

import { getInspection, setStoredReport } from '../database/inspections.js';
import { getSignedContent } from '../database/signedContents.js';
import { queueFileUpload } from '../database/uploads.js';
import { loadSignedContent } from '../sync/downloads.js';
import { getPreviewPath, getReportDirectory } from './mediaFiles.js';
import { buildMutex, deleteBuild, getPageSetup, writeBuild } from './printReport.js';
import { buildReportHtml } from './reportHtml.js';
import { downloadReportLogo, readReportLogo } from './reportLogo.js';
import { assertPhotosStored, downloadReportPhotos } from './reportPhotos.js';

/** Only the inspector's first build is uploaded: later ones show the same signed content. */
async function recordReport(transaction, { userId, inspectionId, contentHash, build }) {
  const inspection = await getInspection(transaction, inspectionId);
  if (inspection?.contentHash !== contentHash) {
    throw new Error(`A sync replaced the content of inspection ${inspectionId} during the build`);
  }
  await setStoredReport(transaction, inspectionId, build);
  if (inspection.reportPath === null && inspection.inspectorId === userId) {
    await queueFileUpload(transaction, inspection, 'report');
  }
}

async function replaceReport(context, { inspectionId, onProgress }) {
  const { database, userId, createId } = context;
  const content = await getSignedContent(database, inspectionId);
  if (!content) {
    throw new Error(`Inspection ${inspectionId} has no signed content`);
  }
  const { contentHash, reportPath: previousPath } = await getInspection(database, inspectionId);
  await assertPhotosStored(context, listPhotoReferences(content));
  const { paper, cssMargin } = getPageSetup(context);
  const { logoBase64, isLogoMissing } = await readReportLogo(context, content.team.logo);
  const html = await buildReportHtml(context, {
    layoutHtml: renderReportLayout(content, { contentHash, cssMargin, logoBase64 }),
    photos: listSignedPhotos(content),
    onProgress,
  });

  const reportPath = `${getReportDirectory(userId, createId())}/${getReportFileName(content)}`;
  const build = { ...(await writeBuild(context, reportPath, { html, paper })), isLogoMissing };
  try {
    await database.transact((transaction) =>
      recordReport(transaction, { userId, inspectionId, contentHash, build }),
    );
  } catch (error) {
    await deleteBuild(context, reportPath);
    throw error;
  }
  if (previousPath) {
    await deleteBuild(context, previousPath);
  }
  return build;
}

/**
 * Builds the PDF and the preview HTML of a completed inspection from its signed content, and
 * returns `{ reportPath, previewPath, isLogoMissing }`. The optional `onProgress` receives
 * `{ processedPhotoCount, photoCount }` at the start and after each photo; printing follows.
 */
export function generateReport(context, { inspectionId, onProgress }) {
  return buildMutex.runExclusive(() => replaceReport(context, { inspectionId, onProgress }));
}

/**
 * As generateReport, but first downloads the signed content, photos and logo that the phone lacks.
 * `onProgress` also receives the progress of downloadReportPhotos.
 */
export async function downloadAndGenerateReport(context, { inspectionId, onProgress }) {
  const content = await loadSignedContent(context, inspectionId);
  await downloadReportPhotos(context, listPhotoReferences(content), onProgress);
  await downloadReportLogo(context, content.team.logo);
  return generateReport(context, { inspectionId, onProgress });
}

/** Returns the result of the latest generateReport, or null unless both files exist. */
export async function findStoredReport({ database, fileStorage }, { inspectionId }) {
  const inspection = await getInspection(database, inspectionId);
  if (!inspection?.reportPath) {
    return null;
  }
  const { reportPath } = inspection;
  const previewPath = getPreviewPath(reportPath);
  const hasBothFiles =
    (await fileStorage.hasFile(reportPath)) && (await fileStorage.hasFile(previewPath));
  const isLogoMissing = inspection.isReportLogoMissing === 1;
  return hasBothFiles ? { reportPath, previewPath, isLogoMissing } : null;
}
