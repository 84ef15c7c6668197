// Paths are relative to the document directory. Each user has a directory of their own.
// A file and its record cannot be written atomically. So a path is listed in `unusedFiles` for as
// long as no record references it, and the next start deletes what a killed process left there.
import {
  deleteUnusedFilePath,
  insertUnusedFilePaths,
  listUnusedFilePaths,
} from '../database/unusedFiles.js';

export function getPhotoPath(userId, photoId) {
  return `users/${userId}/photos/${photoId}.jpg`;
}

export function getSignaturePath(userId, fileId) {
  return `users/${userId}/signatures/${fileId}.png`;
}

export function getLogoPath(userId, logoId) {
  return `users/${userId}/logos/${logoId}.png`;
}

export function getReportDirectory(userId, buildId) {
  return `users/${userId}/reports/${buildId}`;
}

export function getBuildDirectory(reportPath) {
  return reportPath.slice(0, reportPath.lastIndexOf('/'));
}

export function getPreviewPath(reportPath) {
  return `${getBuildDirectory(reportPath)}/preview.html`;
}

/** Returns the paths of the inspection's signature image, PDF and preview, as far as it has them. */
export function listInspectionFilePaths({ signaturePath, reportPath }) {
  return [signaturePath, reportPath, reportPath && getPreviewPath(reportPath)].filter(Boolean);
}

/** A failure only wastes space, so it is logged. */
export function deleteTemporaryFile({ fileStorage, logger }, uri) {
  return fileStorage
    .deleteTemporaryFile(uri)
    .catch((error) => logger.warn(`Failed to delete temporary file ${uri}`, error));
}

/** Moves the temporary file `sourceUri` to `path`, where it is unused until markFileUsed. */
export async function importUnusedFile(context, sourceUri, path) {
  try {
    await insertUnusedFilePaths(context.database, [path]);
    await context.fileStorage.importFile(sourceUri, path);
  } catch (error) {
    await deleteTemporaryFile(context, sourceUri);
    throw error;
  }
}

/** Call it in the `transaction` that writes the record of `path`. */
export async function markFileUsed(transaction, path) {
  if (!(await listUnusedFilePaths(transaction)).includes(path)) {
    throw new Error(`File ${path} was deleted before its record was written`);
  }
  await deleteUnusedFilePath(transaction, path);
}

/**
 * Deletes those of `paths` that are unused; without `paths`, every unused file. A failure only
 * wastes space until the next start, so it is logged.
 */
export async function deleteUnusedFiles({ database, fileStorage, logger }, paths) {
  try {
    await database.transact(async (transaction) => {
      for (const path of await listUnusedFilePaths(transaction)) {
        if (paths === undefined || paths.includes(path)) {
          await fileStorage.deleteFile(path);
          await deleteUnusedFilePath(transaction, path);
        }
      }
    });
  } catch (error) {
    logger.warn('Failed to delete unused files', error);
  }
}
