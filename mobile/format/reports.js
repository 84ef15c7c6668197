import { AppError, isStorageFullError } from '../errors.js';
import { formatDownloadError } from './errors.js';

/** Returns why a build failed with `error` or why its photos are missing, or null if unknown. */
export function formatBuildCause(t, error, isConnected) {
  const cause = error.code === 'photos_missing' ? error.cause : error;
  const isExpected = cause instanceof AppError || isStorageFullError(cause);
  return isExpected ? formatDownloadError(t, cause, isConnected) : null;
}
