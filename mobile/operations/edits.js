import { getAuditParentId, getFieldChanges } from '@rondalog/domain/audit.js';
import { getNextUpdatedAt } from '@rondalog/domain/time.js';

import { upsertAnswers } from '../database/answers.js';
import { insertAuditEvents } from '../database/auditEvents.js';
import { upsertFindings } from '../database/findings.js';
import { upsertInspections } from '../database/inspections.js';
import { upsertSites, upsertZones } from '../database/locations.js';
import { upsertPhotos } from '../database/photos.js';
import { insertUnusedFilePaths } from '../database/unusedFiles.js';
import { deleteUnusedFiles } from './mediaFiles.js';

const UPSERT_FUNCTIONS = {
  sites: upsertSites,
  zones: upsertZones,
  inspections: upsertInspections,
  answers: upsertAnswers,
  findings: upsertFindings,
  photos: upsertPhotos,
};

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
 */
export async function saveRecords(edit, entityType, changes) {
  const records = [];
  const auditEvents = [];
  for (const { previous, next } of changes) {
    const fieldChanges = getFieldChanges(entityType, previous, next);
    if (previous !== null && Object.keys(fieldChanges).length === 0) {
      continue;
    }
    const updatedAt = getNextUpdatedAt(previous?.updatedAt, edit.timestamp);
    records.push({ ...next, updatedAt, syncState: 'local' });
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
  await UPSERT_FUNCTIONS[entityType](edit, records);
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

/** Turns each of the stored `records` into a tombstone, unless it already is one. */
export function deleteRecords(edit, entityType, records) {
  const liveRecords = records.filter((record) => record.deletedAt === null);
  return updateRecords(edit, entityType, liveRecords, {
    deletedAt: new Date(edit.timestamp).toISOString(),
  });
}

/** Turns each of the stored `photos` into a tombstone and deletes its file, if it has one. */
export function deletePhotos(edit, photos) {
  edit.unusedFilePaths.push(...photos.map((photo) => photo.localUri).filter(Boolean));
  return deleteRecords(edit, 'photos', photos);
}
