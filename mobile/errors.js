// On Android, react-native-view-shot reports a failed write only as a failure to encode.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|out of space|enough space|failed to encode snapshot/i;

/** An error whose `code` selects the user's message in the `errors` translations. */
export class AppError extends Error {
  constructor(code, message, { cause, details = {} } = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.cause = cause;
    this.details = details;
  }
}

/** Returns true if `error` or one of its causes is SQLite's or the file system's full-disk error. */
export function isStorageFullError(error) {
  if (!error) {
    return false;
  }
  return STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause);
}
