// An `entry` is a local record as listUnsentRecords returns it.
import { getAuditParentId, getFieldChanges } from '@rondalog/domain/audit.js';

import { insertAuditEvents, listEditedFieldNames } from '../database/auditEvents.js';
import { getFinding } from '../database/findings.js';
import { listPhotosByColumn } from '../database/photos.js';
import { getSyncProblem, saveSyncProblem } from '../database/syncProblems.js';

const HISTORY_ENTITY_TYPES = [
  'inspections',
  'voids',
  'answers',
  'findings',
  'actionPlans',
  'photos',
];

/** Returns the `title` and `inspectionId` that name a record, even after its row is deleted. */
async function describeRecord(database, entityType, record) {
  if (entityType === 'inspections') {
    return { title: record.templateName, inspectionId: record.id };
  }
  if (entityType === 'voids') {
    return { title: record.reason, inspectionId: record.id };
  }
  const findingId = record.findingId ?? record.ownerId;
  const subject = (findingId && (await getFinding(database, findingId))) ?? record;
  return {
    title: subject.name ?? subject.itemTextSnapshot ?? subject.description ?? '',
    inspectionId: subject.inspectionId ?? null,
  };
}

/** `problem` has `problemType` and `errorCode`, and may override the defaults below. */
export async function recordProblem(edit, { entityType, record }, problem) {
  await saveSyncProblem(edit, {
    entityType,
    entityId: record.id,
    ...(await describeRecord(edit, entityType, record)),
    serverMessage: null,
    serverRecord: null,
    lostValues: {},
    at: edit.timestamp,
    ...problem,
  });
}

/** The lost edit's own AuditEvent cannot change, so a second event tells the team of the loss. */
function insertConflictEvent(edit, { entityType, record }, differences) {
  const fieldChanges = differences.map(([fieldName, { localValue, serverValue }]) => [
    fieldName,
    { oldValue: localValue, newValue: serverValue },
  ]);
  return insertAuditEvents(edit, [
    {
      id: edit.createId(),
      entityType,
      entityId: record.id,
      parentId: getAuditParentId(entityType, record),
      action: 'conflict',
      fieldChanges: Object.fromEntries(fieldChanges),
      userId: edit.userId,
      at: edit.timestamp,
      syncState: 'local',
    },
  ]);
}

/**
 * Records which of the user's edits to `entry` are missing from `serverRecord` (undefined if the
 * server has none). If they lost nothing, there is nothing to tell them.
 */
export async function recordConflict(edit, entry, { errorCode, serverRecord }) {
  const { entityType, syncState, record } = entry;
  if (syncState === 'resend' && errorCode !== 'second_completion') {
    return;
  }
  // The list is empty if the AuditEvents were pushed while the record was deferred or refused.
  const editedFieldNames = await listEditedFieldNames(edit, entityType, record.id);
  const differences = Object.entries(getFieldChanges(entityType, serverRecord, record))
    .filter(([fieldName, { newValue }]) =>
      editedFieldNames.length === 0 ? Boolean(newValue) : editedFieldNames.includes(fieldName),
    )
    .map(([fieldName, { oldValue, newValue }]) => [
      fieldName,
      { localValue: newValue, serverValue: oldValue },
    ]);
  if (differences.length > 0) {
    // Text that recordLateText has saved is newer than the record's.
    const earlier = await getSyncProblem(edit, {
      entityType,
      entityId: record.id,
      problemType: 'conflict',
    });
    const lateTexts = !serverRecord && earlier?.errorCode === errorCode ? earlier.lostValues : {};
    const lostValues = { ...Object.fromEntries(differences), ...lateTexts };
    await recordProblem(edit, entry, { problemType: 'conflict', errorCode, lostValues });
    if (HISTORY_ENTITY_TYPES.includes(entityType)) {
      await insertConflictEvent(edit, entry, differences);
    }
  }
}

/** Records a conflict for each marked copy that is unsent here, and in the server's `deletedIds`. */
export async function recordDiscardedMarkup(edit, deletedIds) {
  for (const record of await listPhotosByColumn(edit, 'id', deletedIds)) {
    if (record.originalPhotoId && !record.deletedAt && record.uploadState !== 'uploaded') {
      const problem = { problemType: 'conflict', errorCode: 'markup_discarded' };
      await recordProblem(edit, { entityType: 'photos', record }, problem);
    }
  }
}
