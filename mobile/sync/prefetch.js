// Downloads what the user is likely to open without a network.
import { getTeamLogo } from '@rondalog/domain/logos.js';

import { listPhotoIdsToPrefetch, prunePrefetchCandidates } from '../database/prefetchCandidates.js';
import { listLatestIdsWithoutContent } from '../database/signedContents.js';
import { getTeam } from '../database/teams.js';
import { downloadSignedContent, loadPhotoFile, tryDownloadLogo } from './downloads.js';

const PREFETCHED_CONTENT_COUNT = 50;
const UNAVAILABLE_FILE_CODES = ['not_found', 'photo_not_uploaded', 'unexpected_response'];

export async function prefetchTeamLogo(context) {
  const team = await getTeam(context.database);
  await tryDownloadLogo(context, team && getTeamLogo(team));
}

function isFileUnavailable({ code, details }) {
  return (
    UNAVAILABLE_FILE_CODES.includes(code) ||
    details?.statusCode === 500 ||
    // The 503 for a file that the server cannot read from its disk.
    details?.serverErrorCode === 'media_unavailable'
  );
}

/** One missing or damaged file must not stop the others; a failing network stops them all. */
function skipUnavailableFile({ logger }, error) {
  if (!isFileUnavailable(error)) {
    throw error;
  }
  logger.warn('Skipped a prefetch', error);
}

/**
 * Downloads the team's logo, the latest signed contents, and the photos of the user's drafts and
 * unclosed findings.
 */
export async function prefetchFiles(context) {
  const { database, userId } = context;
  const handleError = (error) => skipUnavailableFile(context, error);
  await prefetchTeamLogo(context);
  for (const id of await listLatestIdsWithoutContent(database, PREFETCHED_CONTENT_COUNT)) {
    await downloadSignedContent(context, id).catch(handleError);
  }
  await prunePrefetchCandidates(database, userId);
  for (const id of await listPhotoIdsToPrefetch(database, userId)) {
    await loadPhotoFile(context, id).catch(handleError);
  }
}
