import { DAY_MS } from '@rondalog/domain/units.js';

/**
 * For a deleted photo and for an orphaned file. Counted from the first purge that sees that state,
 * because a record's deletedAt is on a phone's clock.
 */
export const UNUSED_FILE_RETENTION_MS = 30 * DAY_MS;

/** How long a file outlasts the purge of its photo, and so how long a backup may take. */
export const PURGED_PHOTO_RETENTION_MS = 7 * DAY_MS;

/** Counted from the last write. An upload that stalls is closed within minutes. */
export const TEMPORARY_FILE_RETENTION_MS = DAY_MS;

/**
 * Counted from the write that superseded the checkpoint. A phone whose checkpoint is gone takes the
 * database for a restored one, and resends all that it holds.
 */
export const CHECKPOINT_RETENTION_MS = 365 * DAY_MS;
