// Paths are relative to the document directory. Each user has a directory of their own.

export function getPhotoPath(userId, photoId) {
  return `users/${userId}/photos/${photoId}.jpg`;
}

export function getSignaturePath(userId, fileId) {
  return `users/${userId}/signatures/${fileId}.png`;
}

export function getReportDirectory(userId, buildId) {
  return `users/${userId}/reports/${buildId}`;
}

/** Deletes files that no row references. A failure only wastes space, so it is logged. */
export async function deleteUnusedFiles({ fileStorage, logger }, paths) {
  for (const path of paths) {
    try {
      await fileStorage.deleteFile(path);
    } catch (error) {
      logger.warn(`Failed to delete unused file ${path}`, error);
    }
  }
}
