import { isStorageFullError } from '../errors.js';
import { formatError } from './errors.js';

const EXPORT_ERROR_CODES = [
  'export_too_large',
  'export_unknown_site',
  'too_many_exports',
  'not_found',
  'download_interrupted',
];

/** Returns "85 KB", "2.4 MB", "240 MB" or "1.2 GB", with the language's decimal separator. */
export function formatByteCount(t, byteCount) {
  const units = [
    ['GB', 1e9],
    ['MB', 1e6],
  ];
  const [symbol, unitBytes] = units.find(([, bytes]) => byteCount >= bytes) ?? ['KB', 1e3];
  const size = byteCount / unitBytes;
  return t('exports.fileSize', { size: Number(size.toFixed(size < 10 ? 1 : 0)), symbol });
}

export function formatExportError(t, error) {
  if (error.code === 'export_storage_low') {
    return t('exports.storageLow', { size: formatByteCount(t, error.details.missingByteCount) });
  }
  const hasOwnMessage = EXPORT_ERROR_CODES.includes(error.code) && !isStorageFullError(error);
  return hasOwnMessage ? t(`exports.error.${error.code}`) : formatError(t, error);
}
