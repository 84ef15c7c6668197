import { AppError, isStorageFullError } from '../errors.js';

/** Returns the user's message for `error`. An unexpected error gets a general one. */
export function formatError(t, error) {
  if (error.code === 'photos_not_saved') {
    const hasKnownCause = error.cause instanceof AppError || isStorageFullError(error);
    const reason = hasKnownCause ? formatError(t, error.cause) : t('errors.photoUnreadable');
    return t('errors.photos_not_saved', { count: error.details.count, reason });
  }
  if (isStorageFullError(error)) {
    return t('errors.storageFull');
  }
  if (error instanceof AppError) {
    return t([`errors.${error.code}`, 'errors.unexpected'], error.details);
  }
  return t('errors.unexpected');
}

/** Returns why a download failed with `error`. Being offline explains every network error. */
export function formatDownloadError(t, error, isConnected) {
  const isOffline = !isConnected && error.code === 'network_unreachable';
  return isOffline ? t('errors.downloadOffline') : formatError(t, error);
}
