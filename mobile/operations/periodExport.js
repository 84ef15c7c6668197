import { ARCHIVE_TAIL_BYTES, parseArchiveEnd } from '@rondalog/domain/exports/archiveEnd.js';
import { EXPORT_TYPES } from '@rondalog/domain/exports/messages.js';
import { getExportFileName } from '@rondalog/domain/fileNames.js';

import { downloadExport, fetchExportSummary } from '../api/exports.js';
import { hasUnsentWork } from '../database/syncStates.js';
import { AppError } from '../errors.js';
import { createExportPath, deleteExports } from './exportFiles.js';

// An export must not take the space that the next inspection's photos need.
const RESERVED_BYTES = 100_000_000;

/** Settles as `promise` does, unless `signal` aborts first. The work behind `promise` continues. */
function waitUnlessAborted(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('signal aborted the export'));
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject);
  });
}

async function assertFreeSpace({ fileStorage }, byteCount) {
  const missingByteCount = byteCount + RESERVED_BYTES - (await fileStorage.getFreeByteCount());
  if (missingByteCount > 0) {
    throw new AppError('export_storage_low', `The export needs ${missingByteCount} more bytes`, {
      details: { missingByteCount },
    });
  }
}

/** Returns `{ byteCount, missingFileCount }`, or deletes an incomplete file and throws. */
async function verifyFile(context, exportType, filePath) {
  const { tailBytes, byteCount } = await context.fileStorage.readTail(filePath, ARCHIVE_TAIL_BYTES);
  const archiveEnd = parseArchiveEnd(exportType, tailBytes);
  if (!archiveEnd) {
    await deleteExports(context, 'periods');
    throw new AppError('download_interrupted', `${filePath} does not end as a ZIP archive does`);
  }
  return { byteCount, ...archiveEnd };
}

async function buildExport(context, selection, { syncPhone, signal, onProgress }) {
  const { exportType, query, siteName, allowsUnsentWork } = selection;
  onProgress({ stage: 'syncing' });
  // With allowsUnsentWork, the user has just seen the result of a sync.
  if (!allowsUnsentWork) {
    await waitUnlessAborted(syncPhone(), signal);
  }
  const isWorkUnsent = await hasUnsentWork(context.database);
  if (isWorkUnsent && !allowsUnsentWork) {
    throw new AppError('export_unsent_work', 'Records or files are unsent after a sync');
  }

  onProgress({ stage: 'preparing' });
  const summary = await waitUnlessAborted(fetchExportSummary(context, exportType, query), signal);
  const { isEmpty, estimatedByteCount, ...counts } = summary;
  if (isEmpty) {
    throw new AppError('export_empty', `No record from ${query.fromDate} to ${query.toDate}`);
  }
  await deleteExports(context, 'periods');
  await assertFreeSpace(context, estimatedByteCount);

  const fileName = getExportFileName({ exportType, siteName, ...query });
  const filePath = createExportPath(context, 'periods', fileName);
  await downloadExport(context, exportType, query, {
    filePath,
    signal,
    onProgress: (byteCount) => onProgress({ stage: 'downloading', byteCount, estimatedByteCount }),
  });
  const fileCounts = await verifyFile(context, exportType, filePath);
  return { exportType, fileName, filePath, hasUnsentWork: isWorkUnsent, ...counts, ...fileCounts };
}

/**
 * Syncs with `options.syncPhone()`, then downloads the export of `selection`, which is
 * `{ exportType, query, siteName?, allowsUnsentWork? }`. `options.onProgress` receives `{ stage }`,
 * with `byteCount` and `estimatedByteCount` while downloading. Returns null if `options.signal`
 * aborts, and otherwise `{ exportType, fileName, filePath, byteCount, inspectionCount, findingCount,
 * missingFileCount, hasUnsentWork }` of a complete file.
 */
export async function createExport(context, selection, options) {
  try {
    return await buildExport(context, selection, options);
  } catch (error) {
    if (options.signal.aborted) {
      return null;
    }
    throw error;
  }
}

/** Takes a result of createExport. */
export function shareExport({ sharing, fileStorage }, { exportType, fileName, filePath }) {
  const { mimeType } = EXPORT_TYPES[exportType];
  return sharing.shareFile(fileStorage.getUri(filePath), { mimeType, title: fileName });
}
