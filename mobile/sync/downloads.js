// A pull brings neither signed content nor files. These functions fetch them when needed.
import { SIGNED_CONTENT_FORMAT_VERSION } from '@rondalog/domain/signedContent.js';
import { contentResponseSchema } from '@rondalog/domain/sync/messages.js';

import { bytesSchema } from '../api/sendRequest.js';
import { getInspection } from '../database/inspections.js';
import { getPhoto, setPhotoLocalUri } from '../database/photos.js';
import {
  getSignedContent,
  getSignedContentText,
  insertSignedContent,
} from '../database/signedContents.js';
import { insertUnusedFilePaths, listUnusedFilePaths } from '../database/unusedFiles.js';
import { AppError } from '../errors.js';
import {
  deleteUnusedFiles,
  getLogoPath,
  getPhotoPath,
  markFileUsed,
} from '../operations/mediaFiles.js';

export async function downloadSignedContent({ api, database, hashText }, inspectionId) {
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
