// Android can end the process while its camera or gallery is open. A pick is therefore stored as
// `{ id, owner, captureSource, launchedAt, recoveryCount }` from the launch until its result is
// attached, so the next start can attach it. On a full disk it becomes
// `{ id, owner, failedImages, recoveryCount }`.
import { deleteSetting, getSetting, setSetting } from './settings.js';

const PENDING_PICKS_SETTING = 'pendingPhotoPicks';

/** Returns the picks in the order in which they were stored. */
export async function listPendingPicks(database) {
  return (await getSetting(database, PENDING_PICKS_SETTING)) ?? [];
}

function setPendingPicks(transaction, picks) {
  return picks.length === 0
    ? deleteSetting(transaction, PENDING_PICKS_SETTING)
    : setSetting(transaction, PENDING_PICKS_SETTING, picks);
}

async function listOtherPicks(database, pickId) {
  return (await listPendingPicks(database)).filter(({ id }) => id !== pickId);
}

export async function upsertPendingPick(transaction, pick) {
  await setPendingPicks(transaction, [...(await listOtherPicks(transaction, pick.id)), pick]);
}

export async function deletePendingPick(transaction, pickId) {
  await setPendingPicks(transaction, await listOtherPicks(transaction, pickId));
}

/**
 * Deletes the picks that do not list their images. Those are recovered from the picker's cache, which
 * after a later pick, by this user or another, also holds that pick's images.
 */
export async function deletePicksWithoutImages(transaction) {
  const picks = await listPendingPicks(transaction);
  const picksWithImages = picks.filter((pick) => pick.failedImages);
  if (picksWithImages.length < picks.length) {
    await setPendingPicks(transaction, picksWithImages);
  }
}
