// On Android the receiving app reads a shared file after the share sheet has closed. So an export
// stays on the phone until the next one of its `kind` ('templates' or 'periods') or the next start.

function getExportDirectory(userId, kind) {
  return ['users', userId, 'exports', kind].filter(Boolean).join('/');
}

/** Without a `kind`, deletes all. A failure only wastes space, so it is logged. */
export function deleteExports({ fileStorage, logger, userId }, kind) {
  return fileStorage
    .deleteDirectory(getExportDirectory(userId, kind))
    .catch((error) => logger.warn('Failed to delete exported files', error));
}

export function createExportPath({ userId, createId }, kind, fileName) {
  return `${getExportDirectory(userId, kind)}/${createId()}/${fileName}`;
}
