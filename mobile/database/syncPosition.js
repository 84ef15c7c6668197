import { getSetting, setSetting } from './settings.js';

const SETTING_KEY = 'syncPosition';

const INITIAL_POSITION = {
  // The `nextCursor` of the last stored page, and the role whose view the pulled pages are.
  cursor: null,
  role: null,
  // False from an empty cursor until the last page is stored.
  isPullComplete: false,
  checkpointId: null,
  // The server's clock minus the phone's.
  clockOffsetMs: 0,
  // A local timestamp.
  lastSyncAt: null,
};

/** Returns the phone's position in the server's history, with the keys of INITIAL_POSITION. */
export async function getSyncPosition(database) {
  return { ...INITIAL_POSITION, ...(await getSetting(database, SETTING_KEY)) };
}

export async function updateSyncPosition(transaction, changes) {
  await setSetting(transaction, SETTING_KEY, {
    ...(await getSyncPosition(transaction)),
    ...changes,
  });
}

/** Stores the checkpoint and the clock offset of a `reply` that `edit` is storing. */
export function storeReplyPosition(edit, { checkpointId, serverTime }) {
  const clockOffsetMs = Date.parse(serverTime) - Date.parse(edit.timestamp);
  return updateSyncPosition(edit, { checkpointId, clockOffsetMs });
}

export function restartPull(transaction) {
  return updateSyncPosition(transaction, { cursor: null, isPullComplete: false });
}
