import { getFileId } from '@rondalog/domain/inspections.js';
import { renderReportLayout } from '@rondalog/domain/report/layout.js';
import { getPaper } from '@rondalog/domain/report/paper.js';
import { embedPhotos } from '@rondalog/domain/report/photoRows.js';
import { getVerificationUrl } from '@rondalog/domain/report/verificationLink.js';

import { readBody } from '../apiClient.js';
import { launchChromium, printHtmlToPdf } from '../browser/chromium.js';

const PAPER = getPaper(null);

function renderLayout({ id: inspectionId, signedContent, contentHash }, publicUrl) {
  return renderReportLayout(JSON.parse(signedContent), {
    contentHash,
    cssMargin: PAPER.margin,
    verificationUrl: getVerificationUrl(publicUrl, { inspectionId, contentHash }),
  });
}

/**
 * Prints the PDF of each of the signed `inspections`, and uploads it with its inspector's client.
 * Rejects once the optional `signal` is aborted.
 */
export async function seedReports({ clients, publicUrl, inspections, photos }, signal) {
  const base64ByPhotoId = new Map(photos.map(({ id, bytes }) => [id, bytes.toString('base64')]));
  const browser = await launchChromium();
  try {
    for (const inspection of inspections) {
      signal?.throwIfAborted();
      const html = embedPhotos(renderLayout(inspection, publicUrl), base64ByPhotoId);
      const pdf = await printHtmlToPdf(browser, { html, paper: PAPER });
      const client = clients.find(({ user }) => user.id === inspection.inspectorId);
      const fields = {
        id: getFileId(inspection, 'report'),
        inspectionId: inspection.id,
        fileType: 'report',
      };
      await readBody(client.upload('/files', fields, pdf));
    }
  } finally {
    await browser.close();
  }
}
