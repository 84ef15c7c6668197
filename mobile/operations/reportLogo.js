// A logo is not evidence, so a report is built without one that the phone cannot get.
import { isFileReady } from '../sync/downloads.js';
import { getLogoPath } from './mediaFiles.js';

export function hasLogoFile(context, logo) {
  return isFileReady(context, getLogoPath(context.userId, logo.id));
}

/** Returns `{ logoBase64, isLogoMissing }`. `logoBase64` is null if `logo` is null or missing. */
export async function readReportLogo(context, logo) {
  if (logo && (await hasLogoFile(context, logo))) {
    const logoBase64 = await context.fileStorage.readBase64(getLogoPath(context.userId, logo.id));
    return { logoBase64, isLogoMissing: false };
  }
  return { logoBase64: null, isLogoMissing: Boolean(logo) };
}
