import { groupRecordsBy } from '@rondalog/domain/collections.js';

import { storeReplyPosition } from '../database/syncPosition.js';
import { deleteRefusals } from '../database/syncProblems.js';
import { getUpdateTimes, setSyncState } from '../database/syncStates.js';
import { dropRows } from './dropRecords.js';
import { recordConflict, recordProblem } from './problems.js';
import { isSuperseded } from './refusals.js';
import { storeServerRecords } from './storeServerRecords.js';

function indexById(entityType, replyEntries) {
  const matchingEntries = replyEntries.filter((entry) => entry.entityType === entityType);
  return new Map(matchingEntries.map((entry) => [entry.id, entry]));
}

/** A row that was edited while its earlier value was in flight stays queued. */
async function filterUnchangedEntries(edit, entityType, entries) {
  if (entityType === 'auditEvents') {
    return entries;
  }
  const ids = entries.map(({ record }) => record.id);
  const updateTimes = await getUpdateTimes(edit, entityType, ids);
  return entries.filter(({ record }) => updateTimes.get(record.id) === record.updatedAt);
}

async function storeConflict(edit, entry, { errorCode }, serverRecord) {
  await recordConflict(edit, entry, { errorCode, serverRecord });
  if (serverRecord) {
    await storeServerRecords(edit, entry.entityType, [serverRecord]);
  } else {
    await dropRows(edit, entry.entityType, [entry.record]);
  }
}

async function storeRefusal(edit, entry, refusal, serverRecord = null) {
  if (serverRecord && isSuperseded(entry, serverRecord)) {
    await storeConflict(edit, entry, refusal, serverRecord);
    return;
  }
  await setSyncState(edit, entry.entityType, [entry.record.id], 'refused');
  const { errorCode, message: serverMessage } = refusal;
  await recordProblem(edit, entry, {
    problemType: 'refusal',
    errorCode,
    serverMessage,
    serverRecord,
  });
}

/**
 * Stores the outcome that `reply` gives to each of the sent `entries`. An entry that is deferred, or
 * that `reply` does not mention, stays queued.
 */
export async function storeOutcomes(edit, entries, reply) {
  // AuditEvents come last, so that a conflict still finds its record's events unsent.
  for (const [entityType, sentEntries] of groupRecordsBy(entries, 'entityType')) {
    const applied = indexById(entityType, reply.applied);
    const conflicts = indexById(entityType, reply.conflicts);
    const refused = indexById(entityType, reply.refused);
    const serverRecords = new Map(reply.serverChanges[entityType]?.map((copy) => [copy.id, copy]));
    const syncedIds = [];
    for (const entry of await filterUnchangedEntries(edit, entityType, sentEntries)) {
      const { id } = entry.record;
      // A refused finding or plan is sent again with the other, and gets a new decision.
      if (entry.syncState === 'refused' && (applied.has(id) || conflicts.has(id))) {
        await deleteRefusals(edit, entityType, [id]);
      }
      if (applied.has(id)) {
        syncedIds.push(id);
      } else if (conflicts.has(id)) {
        await storeConflict(edit, entry, conflicts.get(id), serverRecords.get(id));
      } else if (refused.has(id)) {
        await storeRefusal(edit, entry, refused.get(id), serverRecords.get(id));
      }
    }
    await setSyncState(edit, entityType, syncedIds, 'synced');
    const mergedRecords = syncedIds.flatMap((id) => serverRecords.get(id) ?? []);
    await storeServerRecords(edit, entityType, mergedRecords);
  }
}

export async function storePushReply(edit, entries, reply) {
  await storeOutcomes(edit, entries, reply);
  await storeReplyPosition(edit, reply);
}
