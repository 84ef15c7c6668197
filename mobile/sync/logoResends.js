// A restored server can lack a logo that a signed report names. Each phone that holds it resends it.
import { postLogo } from '../api/team.js';
import { getSetting, setSetting } from '../database/settings.js';
import { listLogoIds } from '../database/teams.js';
import { getLogoPath } from '../operations/mediaFiles.js';

const QUEUED_IDS_SETTING = 'queuedLogoIds';

export async function queueLogoResends(database) {
  await setSetting(database, QUEUED_IDS_SETTING, await listLogoIds(database));
}

/** Returns false if a later attempt may succeed. No evidence depends on it, so errors are logged. */
async function tryResendLogo(context, logoId) {
  const { fileStorage, userId, logger } = context;
  const path = getLogoPath(userId, logoId);
  try {
    if (await fileStorage.hasFile(path)) {
      await postLogo(context, fileStorage.getUri(path));
    }
    return true;
  } catch (error) {
    // The server takes from an inspector only a logo that a completion names.
    if (error.code === 'supervisor_required') {
      return true;
    }
    logger.warn(`Failed to resend logo ${logoId}`, error);
    return false;
  }
}

/** Call it after the completions have been pushed. */
export async function resendQueuedLogos(context) {
  const logoIds = (await getSetting(context.database, QUEUED_IDS_SETTING)) ?? [];
  const remainingIds = new Set(logoIds);
  for (const logoId of logoIds) {
    if (await tryResendLogo(context, logoId)) {
      remainingIds.delete(logoId);
      await setSetting(context.database, QUEUED_IDS_SETTING, [...remainingIds]);
    }
  }
}
