// A pull brings neither signed content nor files. These functions fetch them when needed.
import { getTeamLogo } from '@rondalog/domain/logos.js';
import { SIGNED_CONTENT_FORMAT_VERSION } from '@rondalog/domain/signedContent.js';
import { contentResponseSchema } from '@rondalog/domain/sync/messages.js';

import { bytesSchema } from '../api/sendRequest.js';
import { getInspection } from '../database/inspections.js';
import { getPhoto, setPhotoLocalUri } from '../database/photos.js';
import { listPhotoIdsToPrefetch, prunePrefetchCandidates } from '../database/prefetchCandidates.js';
import {
  getSignedContent,
  getSignedContentText,
  insertSignedContent,
  listLatestIdsWithoutContent,
} from '../database/signedContents.js';
import { getTeam } from '../database/teams.js';
import { insertUnusedFilePaths, listUnusedFilePaths } from '../database/unusedFiles.js';
import { AppError } from '../errors.js';
import {
  deleteUnusedFiles,
  getLogoPath,
  getPhotoPath,
  markFileUsed,
} from '../operations/mediaFiles.js';

const PREFETCHED_CONTENT_COUNT = 50;
const UNAVAILABLE_FILE_CODES = ['not_found', 'photo_not_uploaded', 'unexpected_response'];

async function downloadSignedContent({ api, database, hashText }, inspectionId) {
  const url = `/inspections/${inspectionId}/content`;
  const { signedContent } = await api.send({
    method: 'GET',
    url,
    responseSchema: contentResponseSchema,
  });
  const contentHash = await hashText(signedContent);
  await database.transact(async (transaction) => {
    const inspection = await getInspection(transaction, inspectionId);
    if (contentHash !== inspection?.contentHash) {
      throw new AppError('unexpected_response', `GET ${url} does not match contentHash`);
    }
    if ((await getSignedContentText(transaction, inspectionId)) === null) {
      await insertSignedContent(transaction, inspectionId, signedContent);
    }
  });
  return JSON.parse(signedContent);
}

/** Returns the parsed signed content of a completed inspection, downloading it the first time. */
export async function loadSignedContent(context, inspectionId) {
  const content =
    (await getSignedContent(context.database, inspectionId)) ??
    (await downloadSignedContent(context, inspectionId));
  if (content.formatVersion > SIGNED_CONTENT_FORMAT_VERSION) {
    throw new AppError('app_outdated', `Signed content has formatVersion ${content.formatVersion}`);
  }
  return content;
}

/**
 * Stores the file at `url` under `path` if it matches `sha256`. The optional `saveRecord` runs in the
 * transaction that marks the file as used.
 */
async function downloadFile(context, { url, sha256, path, saveRecord }) {
  const { api, database, fileStorage } = context;
  const bytes = await api.send({
    method: 'GET',
    url,
    responseType: 'arraybuffer',
    responseSchema: bytesSchema,
  });
  await insertUnusedFilePaths(database, [path]);
  try {
    await fileStorage.writeBytes(path, bytes);
    if ((await fileStorage.hashFile(path)) !== sha256) {
      throw new AppError('unexpected_response', `GET ${url} does not match sha256`);
    }
    await database.transact(async (transaction) => {
      await saveRecord?.(transaction);
      await markFileUsed(transaction, path);
    });
  } catch (error) {
    await deleteUnusedFiles(context, [path]);
    throw error;
  }
}

async function downloadPhoto(context, photoId, path) {
  const photo = await getPhoto(context.database, photoId);
  if (!photo?.remotePath) {
    throw new AppError('photo_not_uploaded', `Photo ${photoId} has not reached the server`);
  }

  async function saveRecord(transaction) {
    if (!(await getPhoto(transaction, photoId))) {
      throw new AppError('not_found', `Photo ${photoId} was dropped during its download`);
    }
    await setPhotoLocalUri(transaction, photoId, path);
  }

  await downloadFile(context, { url: photo.remotePath, sha256: photo.sha256, path, saveRecord });
}

/** A file that is listed as unused is still being verified, or is about to be deleted. */
export async function isFileReady({ database, fileStorage }, path) {
  return (await fileStorage.hasFile(path)) && !(await listUnusedFilePaths(database)).includes(path);
}

/** Returns `path`, after running `startDownload()` if the phone does not have that file. */
async function loadFile(context, path, startDownload) {
  if (!(await isFileReady(context, path))) {
    await context.downloadMutex.runExclusive(async () => {
      if (!(await isFileReady(context, path))) {
        await deleteUnusedFiles(context, [path]);
        await startDownload();
      }
    });
  }
  return path;
}

/** Returns the path of the photo's file, downloading it if the phone does not have it. */
export function loadPhotoFile(context, photoId) {
  const path = getPhotoPath(context.userId, photoId);
  return loadFile(context, path, () => downloadPhoto(context, photoId, path));
}

/** As loadPhotoFile, for the current or an earlier logo of the team. */
export function loadLogoFile(context, { id, sha256 }) {
  const path = getLogoPath(context.userId, id);
  return loadFile(context, path, () =>
    downloadFile(context, { url: `/logos/${id}`, sha256, path }),
  );
}

/** Downloads `logo`, which may be null, if the phone lacks it. A failure is logged. */
export async function tryDownloadLogo(context, logo) {
  if (logo) {
    await loadLogoFile(context, logo).catch((error) =>
      context.logger.warn(`Failed to download logo ${logo.id}`, error),
    );
  }
}

export async function prefetchTeamLogo(context) {
  const team = await getTeam(context.database);
  await tryDownloadLogo(context, team && getTeamLogo(team));
}

/** One missing or damaged file must not stop the others; a failing network stops them all. */
function skipUnavailableFile({ logger }, error) {
  // The server answers 500 for a file that is missing on its disk.
  if (!UNAVAILABLE_FILE_CODES.includes(error.code) && error.details?.statusCode !== 500) {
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
