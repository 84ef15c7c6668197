import { getAuditParentId, getFieldChanges } from '@rondalog/domain/audit.js';
import { getNextUpdatedAt } from '@rondalog/domain/time.js';

import { insertAuditEvents } from '../database/auditEvents.js';
import { upsertRecords } from '../database/records.js';
import { getSyncPosition } from '../database/syncPosition.js';
import { deleteRefusals } from '../database/syncProblems.js';
import { insertUnusedFilePaths } from '../database/unusedFiles.js';
import { deleteUploads, queuePhotoUploads } from '../database/uploads.js';
import { deleteUnusedFiles } from './mediaFiles.js';

const EARLIEST_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/**
 * Runs `callback(edit)` in one transaction. `edit` is the transaction, with the `userId` and the
 * local `timestamp` of the user's action. Files whose paths `callback` adds to
 * `edit.unusedFilePaths` are deleted only after the commit, so a rollback loses none.
 */
export async function runEdit(context, callback) {
  const { database, userId, clock, createId } = context;
  const timestamp = clock.getTimestamp();
  const unusedFilePaths = [];
  const result = await database.transact(async (transaction) => {
    const edit = { ...transaction, userId, timestamp, createId, unusedFilePaths };
    const callbackResult = await callback(edit);
    await insertUnusedFilePaths(transaction, unusedFilePaths);
    return callbackResult;
  });
  if (unusedFilePaths.length > 0) {
    await deleteUnusedFiles(context, unusedFilePaths);
  }
  return result;
}

function getAuditAction(previous, next) {
  if (previous === null) {
    return 'create';
  }
  if (next.deletedAt) {
    return 'delete';
  }
  return next.status === 'completed' ? 'complete' : 'update';
}

/**
 * Writes each `next` record of `changes` as unsent, with its AuditEvent. `previous` is the stored
 * record, or null for a new one. A record in which no audited field differs is not written.
 * The optional `reason` is kept in the AuditEvent. A change that edits no text `isBackdated`: it
 * gets the earliest `updatedAt` possible, so its stale text cannot win over another phone's edit.
 */
export async function saveRecords(edit, entityType, changes) {
  const records = [];
  const auditEvents = [];
  const correctedIds = [];
  const { clockOffsetMs } = await getSyncPosition(edit);
  for (const { previous, next, reason, isBackdated } of changes) {
    const fieldChanges = getFieldChanges(entityType, previous, next);
    if (previous !== null && Object.keys(fieldChanges).length === 0) {
      continue;
    }
    const updatedAt = isBackdated
      ? getNextUpdatedAt(previous?.updatedAt, EARLIEST_TIMESTAMP)
      : getNextUpdatedAt(previous?.updatedAt, edit.timestamp, clockOffsetMs);
    // Its upload creates a photo on the server, so only a photo's deletion is pushed.
    const syncState = entityType === 'photos' && !next.deletedAt ? 'synced' : 'local';
    records.push({ ...next, updatedAt, syncState });
    if (previous?.syncState === 'refused') {
      correctedIds.push(next.id);
    }
    if (reason) {
      fieldChanges.reason = { oldValue: null, newValue: reason };
    }
    auditEvents.push({
      id: edit.createId(),
      entityType,
      entityId: next.id,
      parentId: getAuditParentId(entityType, next),
      action: getAuditAction(previous, next),
      fieldChanges,
      userId: edit.userId,
      at: edit.timestamp,
      syncState: 'local',
    });
  }
  await upsertRecords(edit, entityType, records);
  await deleteRefusals(edit, entityType, correctedIds);
  await insertAuditEvents(edit, auditEvents);
}

export function createRecord(edit, entityType, record) {
  return saveRecords(edit, entityType, [{ previous: null, next: record }]);
}

/** Assigns `fields` to each of the stored `records`. */
export function updateRecords(edit, entityType, records, fields) {
  const changes = records.map((record) => ({ previous: record, next: { ...record, ...fields } }));
  return saveRecords(edit, entityType, changes);
}

/** Turns each of the stored `records` into a tombstone with the optional `fields`, once. */
export function deleteRecords(edit, entityType, records, fields) {
  const liveRecords = records.filter((record) => record.deletedAt === null);
  return updateRecords(edit, entityType, liveRecords, {
    ...fields,
    deletedAt: new Date(edit.timestamp).toISOString(),
  });
}

/** Creates `photo`, whose file is stored, and queues its upload. */
export async function createPhoto(edit, photo) {
  await createRecord(edit, 'photos', photo);
  await queuePhotoUploads(edit, [photo.id]);
}

/** Turns each of the stored `photos` into a tombstone and deletes its file, if it has one. */
export async function deletePhotos(edit, photos) {
  edit.unusedFilePaths.push(...photos.map((photo) => photo.localUri).filter(Boolean));
  await deleteUploads(
    edit,
    photos.map((photo) => photo.id),
  );
  await deleteRecords(edit, 'photos', photos, { localUri: null });
}
