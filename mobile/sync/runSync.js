import { countRefusals } from '../database/syncProblems.js';
import { runEdit } from '../operations/edits.js';
import { pullChanges } from './pull.js';
import { pushChanges } from './push.js';
import { resetForRestoredServer } from './resets.js';
import { uploadNextFile } from './uploads.js';

// No upload starts after this long, so a slow one delays the next pull and push by one file at most.
const UPLOAD_TIME_SLICE_MS = 2000;

/** Returns true if uploads may still be due. */
async function uploadForTimeSlice(context, options) {
  const getNowMs = () => Date.parse(context.clock.getTimestamp());
  const deadlineMs = getNowMs() + UPLOAD_TIME_SLICE_MS;
  while (await uploadNextFile(context, options)) {
    if (getNowMs() >= deadlineMs) {
      return true;
    }
  }
  return false;
}

/** Returns true if another round is needed. */
async function runRound(context, options) {
  try {
    await pushChanges(context, options);
    const hasMoreUploads = await uploadForTimeSlice(context, options);
    const refusalCount = await countRefusals(context.database);
    await pullChanges(context, options);
    // A pull can queue refused records again.
    return hasMoreUploads || (await countRefusals(context.database)) < refusalCount;
  } catch (error) {
    if (error.code !== 'unknown_checkpoint') {
      throw error;
    }
    await runEdit(context, resetForRestoredServer);
    return true;
  }
}

/**
 * Pushes, uploads and pulls until no upload is due. Concurrent calls run one after another.
 * The optional `options.onProgress` receives `{ stage, hasChangedData? }`, where `stage` is 'push',
 * 'upload' (with `id`, `uploadType` and `fraction` during a file) or 'pull' (with `recordCount`).
 */
export function runSync(context, options) {
  return context.syncMutex.runExclusive(async () => {
    let isRoundNeeded = true;
    while (isRoundNeeded) {
      isRoundNeeded = await runRound(context, options);
    }
  });
}
