// A logo is not evidence, so a report is built without one that the phone cannot get.
import { isFileReady, loadLogoFile } from '../sync/downloads.js';
import { getLogoPath } from './mediaFiles.js';

/** Downloads `logo`, which may be null, if the phone lacks it. A failure is logged. */
export async function downloadReportLogo(context, logo) {
  if (logo) {
    await loadLogoFile(context, logo).catch((error) =>
      context.logger.warn(`Failed to download logo ${logo.id}`, error),
    );
  }
}

/** Returns `{ logoBase64, isLogoMissing }`. `logoBase64` is null if `logo` is null or missing. */
export async function readReportLogo(context, logo) {
  const path = logo && getLogoPath(context.userId, logo.id);
  if (path && (await isFileReady(context, path))) {
    return { logoBase64: await context.fileStorage.readBase64(path), isLogoMissing: false };
  }
  return { logoBase64: null, isLogoMissing: Boolean(logo) };
}
