// A refused row stays on the phone until the user corrects, retries or discards it, or until the
// server holds a copy that already includes it.
import { mergeRecords } from '@rondalog/domain/sync/merge.js';
import { isSameRecord } from '@rondalog/domain/sync/records.js';

import { hasUnsentDependents } from '../database/locations.js';
import { restartPull } from '../database/syncPosition.js';
import { deleteAllProblems, deleteRefusals, getSyncProblem } from '../database/syncProblems.js';
import { replaceSyncState, setSyncState } from '../database/syncStates.js';
import { AppError } from '../errors.js';
import { runEdit } from '../operations/edits.js';
import { dropDiscardedRecord } from './dropRecords.js';
import { storeServerRecords } from './storeServerRecords.js';

/** Returns true if the server would keep `serverRecord` unchanged even if it accepted `record`. */
export function isSuperseded({ entityType, record }, serverRecord) {
  return isSameRecord(entityType, mergeRecords(entityType, serverRecord, record), serverRecord);
}

export async function requeueRefusedRecords(transaction) {
  await replaceSyncState(transaction, 'refused', 'local');
  await deleteAllProblems(transaction, 'refusal');
}

/** Queues the record of each of `problems` (`{ entityType, entityId }`) that is still refused. */
export function retryRefusedRecords(context, problems) {
  return runEdit(context, async (edit) => {
    for (const { entityType, entityId } of problems) {
      if (await getSyncProblem(edit, { entityType, entityId, problemType: 'refusal' })) {
        await setSyncState(edit, entityType, [entityId], 'local');
        await deleteRefusals(edit, entityType, [entityId]);
      }
    }
  });
}

async function discardRefusal(edit, entityType, id) {
  const refusal = await getSyncProblem(edit, { entityType, entityId: id, problemType: 'refusal' });
  if (!refusal) {
    return;
  }
  if (refusal.serverRecord) {
    await storeServerRecords(edit, entityType, [refusal.serverRecord]);
    await deleteRefusals(edit, entityType, [id]);
  } else if (await hasUnsentDependents(edit, entityType, id)) {
    throw new AppError('discard_blocked', `Unsent records reference ${entityType} record ${id}`);
  } else {
    await dropDiscardedRecord(edit, entityType, id);
  }
}

/**
 * Replaces a refused record with the server's copy, or drops it if there is none. A finding's
 * refused plan goes with it. The pull restarts, because it skipped the record while it was unsent.
 */
export function discardRefusedRecord(context, { entityType, entityId }) {
  return runEdit(context, async (edit) => {
    await discardRefusal(edit, entityType, entityId);
    if (entityType === 'findings') {
      await discardRefusal(edit, 'actionPlans', entityId);
    }
    await restartPull(edit);
  });
}
