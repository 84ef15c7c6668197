import { EDITABLE_ENTITY_TYPES, isSameRecord } from '@rondalog/domain/sync/records.js';

import { fetchPage } from '../api/pullPages.js';
import { listUnsentRecords } from '../database/records.js';
import {
  getSyncPosition,
  storeReplyPosition,
  updateSyncPosition,
} from '../database/syncPosition.js';
import { deleteRefusals, getSyncProblem } from '../database/syncProblems.js';
import { setSyncState } from '../database/syncStates.js';
import { upsertTeams } from '../database/teams.js';
import { upsertUsers } from '../database/users.js';
import { runEdit } from '../operations/edits.js';
import { dropOrphans } from './dropRecords.js';
import { isSuperseded } from './refusals.js';
import { resetForRole } from './resets.js';
import { storeServerRecords } from './storeServerRecords.js';

const SETUP_ENTITY_TYPES = ['teams', 'users', 'sites', 'zones', 'templates'];

/**
 * Returns true if `serverRecord` replaces the refused `entry`. If the server's copy has changed
 * since the refusal without replacing it, the entry is queued for a new decision.
 */
async function reconsiderRefusal(edit, entry, serverRecord) {
  const { entityType } = entry;
  const { id } = serverRecord;
  if (isSuperseded(entry, serverRecord)) {
    await deleteRefusals(edit, entityType, [id]);
    return true;
  }
  const refusal = await getSyncProblem(edit, { entityType, entityId: id, problemType: 'refusal' });
  if (!refusal?.serverRecord || !isSameRecord(entityType, refusal.serverRecord, serverRecord)) {
    await deleteRefusals(edit, entityType, [id]);
    await setSyncState(edit, entityType, [id], 'local');
  }
  return false;
}

/** Stores the `records` whose local rows have no unsent change. */
async function storeUneditedRecords(edit, entityType, records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const entry of await listUnsentRecords(edit, entityType, [...recordsById.keys()])) {
    const { id } = entry.record;
    const isReplaced =
      entry.syncState === 'refused' && (await reconsiderRefusal(edit, entry, recordsById.get(id)));
    if (!isReplaced) {
      recordsById.delete(id);
    }
  }
  await storeServerRecords(edit, entityType, [...recordsById.values()]);
}

/** Stores the `page` that follows the cursor `since`. Returns true if the pull is complete. */
async function storePage(edit, page, since) {
  const { serverChanges, nextCursor, hasMore, role, publicUrl } = page;
  const position = await getSyncPosition(edit);
  // The user can restart the pull while a page is in flight.
  if (position.cursor !== since) {
    return false;
  }
  if (position.role !== null && position.role !== role) {
    await resetForRole(edit, role);
    return false;
  }
  await upsertTeams(edit, serverChanges.teams);
  await upsertUsers(edit, serverChanges.users);
  for (const entityType of EDITABLE_ENTITY_TYPES) {
    if (serverChanges[entityType].length > 0) {
      await storeUneditedRecords(edit, entityType, serverChanges[entityType]);
    }
  }
  if (!hasMore) {
    await dropOrphans(edit);
  }
  await storeReplyPosition(edit, page);
  await updateSyncPosition(edit, {
    cursor: nextCursor,
    role,
    publicUrl,
    ...(!hasMore && { lastSyncAt: edit.timestamp }),
  });
  return !hasMore;
}

/**
 * Returns true if the open screen should reload after `page`. Screens show a first pull's history
 * only at its end, so until then only the records with which an inspection starts count.
 */
function hasVisibleChanges({ serverChanges, hasMore }, isFirstPull) {
  const entityTypes = isFirstPull && hasMore ? SETUP_ENTITY_TYPES : Object.keys(serverChanges);
  return entityTypes.some((entityType) => serverChanges[entityType].length > 0);
}

/** Stores the server's changes, each page with its cursor. Returns the number of records. */
export async function pullChanges(context, { onProgress } = {}) {
  let recordCount = 0;
  let isComplete = false;
  while (!isComplete) {
    const { cursor: since, checkpointId, lastSyncAt } = await getSyncPosition(context.database);
    const sentAt = context.clock.getTimestamp();
    const page = await fetchPage(context.api, { since, checkpointId });
    isComplete = await runEdit(context, (edit) => storePage(edit, { ...page, sentAt }, since));
    recordCount += Object.values(page.serverChanges).flat().length;
    const hasChangedData = hasVisibleChanges(page, lastSyncAt === null);
    onProgress?.({ stage: 'pull', recordCount, hasChangedData });
  }
  return recordCount;
}
