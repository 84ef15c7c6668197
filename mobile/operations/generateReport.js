// Each build has a directory of its own, with the PDF and its preview. The inspection's
// `reportPath` changes only when both are written, so a failure never costs the earlier report.
import { getReportFileName } from '@rondalog/domain/fileNames.js';
import { renderReportLayout } from '@rondalog/domain/report/layout.js';
import { listPhotoReferences } from '@rondalog/domain/report/numbering.js';
import { getVerificationUrl } from '@rondalog/domain/report/verificationLink.js';
import { listSignedPhotos } from '@rondalog/domain/signedContent.js';

import { getInspection, setStoredReport } from '../database/inspections.js';
import { getSignedContent } from '../database/signedContents.js';
import { getSyncPosition } from '../database/syncPosition.js';
import { queueFileUpload } from '../database/uploads.js';
import { getVoid } from '../database/voids.js';
import { AppError } from '../errors.js';
import { loadSignedContent, tryDownloadLogo } from '../sync/downloads.js';
import { getPreviewPath, getReportDirectory } from './mediaFiles.js';
import { buildMutex, deleteBuild, getPageSetup, writeBuild } from './printReport.js';
import { buildReportHtml } from './reportHtml.js';
import { hasLogoFile, readReportLogo } from './reportLogo.js';
import { assertPhotosStored, downloadReportPhotos } from './reportPhotos.js';

/** Only the inspector's first build is uploaded: later ones show the same signed content. */
async function recordReport(transaction, { userId, inspectionId, contentHash, build, voidedAt }) {
  const inspection = await getInspection(transaction, inspectionId);
  if (inspection?.contentHash !== contentHash) {
    throw new Error(`A sync replaced the content of inspection ${inspectionId} during the build`);
  }
  await setStoredReport(transaction, inspectionId, { ...build, voidedAt });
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
  const { publicUrl } = await getSyncPosition(database);
  const voidRecord = await getVoid(database, inspectionId);
  const layoutHtml = renderReportLayout(content, {
    contentHash,
    cssMargin,
    logoBase64,
    verificationUrl: publicUrl && getVerificationUrl(publicUrl, { inspectionId, contentHash }),
    voidRecord,
  });
  const html = await buildReportHtml(context, {
    layoutHtml,
    photos: listSignedPhotos(content),
    onProgress,
  });

  const voidedAt = voidRecord?.voidedAt ?? null;
  const fileName = getReportFileName(content, { isVoided: voidedAt !== null });
  const reportPath = `${getReportDirectory(userId, createId())}/${fileName}`;
  const build = { ...(await writeBuild(context, reportPath, { html, paper })), isLogoMissing };
  try {
    await database.transact((transaction) =>
      recordReport(transaction, { userId, inspectionId, contentHash, build, voidedAt }),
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
  await tryDownloadLogo(context, content.team.logo);
  return generateReport(context, { inspectionId, onProgress });
}

/** Returns true if `inspection` has a PDF, and no void has come, changed or gone since its build. */
async function hasCurrentReport(database, inspection) {
  if (!inspection?.reportPath) {
    return false;
  }
  const voidRecord = await getVoid(database, inspection.id);
  return inspection.reportVoidedAt === (voidRecord?.voidedAt ?? null);
}

/** Throws if a sync has outdated the stored report, which an open screen learns only later. */
export async function assertReportCurrent({ database }, { inspectionId }) {
  const inspection = await getInspection(database, inspectionId);
  if (!(await hasCurrentReport(database, inspection))) {
    throw new AppError('report_outdated', `The report of inspection ${inspectionId} is outdated`);
  }
}

async function hasSignedLogoFile(context, inspectionId) {
  const { team } = await getSignedContent(context.database, inspectionId);
  return hasLogoFile(context, team.logo);
}

/**
 * Returns the result of the latest generateReport, or null if it is outdated, lacks a file, or lacks
 * a logo that has since been downloaded.
 */
export async function findStoredReport(context, { inspectionId }) {
  const { database, fileStorage } = context;
  const inspection = await getInspection(database, inspectionId);
  if (!(await hasCurrentReport(database, inspection))) {
    return null;
  }
  const { reportPath } = inspection;
  const previewPath = getPreviewPath(reportPath);
  const hasBothFiles =
    (await fileStorage.hasFile(reportPath)) && (await fileStorage.hasFile(previewPath));
  const isLogoMissing = inspection.isReportLogoMissing === 1;
  if (isLogoMissing && (await hasSignedLogoFile(context, inspectionId))) {
    return null;
  }
  return hasBothFiles ? { reportPath, previewPath, isLogoMissing } : null;
}
