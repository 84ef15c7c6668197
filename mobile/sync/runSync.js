import { getNowMs } from '../clock.js';
import { listQueuedConflictEventIds } from '../database/auditEvents.js';
import { getSyncPosition, updateSyncPosition } from '../database/syncPosition.js';
import { countRefusals } from '../database/syncProblems.js';
import { runEdit } from '../operations/edits.js';
import { prefetchTeamLogo } from './prefetch.js';
import { resendQueuedLogos } from './logoResends.js';
import { pullChanges } from './pull.js';
import { isRequestRejected, pushChanges } from './push.js';
import { resetForRestoredServer } from './resets.js';
import { retryUploads, uploadNextFile } from './uploads.js';

// No upload starts after this long, so a slow one delays the next pull and push by one file at most.
const UPLOAD_TIME_SLICE_MS = 2000;

/** Returns true if uploads may still be due. */
async function uploadForTimeSlice(context, options) {
  const deadlineMs = getNowMs(context) + UPLOAD_TIME_SLICE_MS;
  while (await uploadNextFile(context, options)) {
    if (getNowMs(context) >= deadlineMs) {
      return true;
    }
  }
  return false;
}

/** Returns false if a push request was rejected, which must not stop the uploads and the pull. */
async function tryPush(context, options) {
  try {
    await pushChanges(context, options);
    return true;
  } catch (error) {
    if (!isRequestRejected(error)) {
      throw error;
    }
    return false;
  }
}

/** Sends all but the records whose content a proxy or the server rejects, then throws their error. */
async function pushWithBisection(context, options) {
  const rejections = [];
  await pushChanges(context, { ...options, rejections });
  if (rejections.length > 0) {
    throw rejections[0];
  }
}

function setServerUnreachable({ database }, isServerUnreachable) {
  return database.transact((transaction) =>
    updateSyncPosition(transaction, { isServerUnreachable }),
  );
}

/** Resets the upload backoff if the server is reachable again, and returns true if so. */
async function handleReconnection(context) {
  const { isServerUnreachable } = await getSyncPosition(context.database);
  if (isServerUnreachable) {
    await retryUploads(context);
    await setServerUnreachable(context, false);
  }
  return isServerUnreachable;
}

/** Returns true if another round is needed. */
async function runRound(context, options) {
  const earlierConflictEventIds = await listQueuedConflictEventIds(context.database);
  const isPushed = await tryPush(context, options);
  const hasMoreUploads = await uploadForTimeSlice(context, options);
  const refusalCount = await countRefusals(context.database);
  await pullChanges(context, options);
  // The pull has shown that the server works, so the cause is in the batch.
  if (!isPushed) {
    await pushWithBisection(context, options);
  }
  const hasRequeuedRecords = (await countRefusals(context.database)) < refusalCount;
  const conflictEventIds = await listQueuedConflictEventIds(context.database);
  const hasNewConflicts = conflictEventIds.some((id) => !earlierConflictEventIds.includes(id));
  return (
    (await handleReconnection(context)) || hasMoreUploads || hasRequeuedRecords || hasNewConflicts
  );
}

/** Returns true if another round can follow `error`; otherwise throws it. */
async function recoverFromError(context, error) {
  if (error.code === 'unknown_checkpoint') {
    await runEdit(context, resetForRestoredServer);
    return true;
  }
  if (['network_unreachable', 'request_timeout'].includes(error.code)) {
    await setServerUnreachable(context, true);
  }
  throw error;
}

function runRoundWithRecovery(context, options) {
  return runRound(context, options).catch((error) => recoverFromError(context, error));
}

/**
 * Pushes, uploads and pulls until no upload is due. Concurrent calls run one after another.
 * The optional `options.onProgress` receives `{ stage, hasChangedData? }`, where `stage` is 'push',
 * 'upload' (with `id`, `uploadType` and `fraction` during a file) or 'pull' (with `recordCount`).
 */
export function runSync(context, options) {
  return context.syncMutex.runExclusive(async () => {
    let isRoundNeeded = await runRoundWithRecovery(context, options);
    // Reports name a logo as soon as it is pulled, and the uploads can outlast the connection.
    await prefetchTeamLogo(context);
    while (isRoundNeeded) {
      isRoundNeeded = await runRoundWithRecovery(context, options);
    }
    await resendQueuedLogos(context);
  });
}
