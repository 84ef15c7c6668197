import { getSetting, setSetting } from './settings.js';

const SETTING_KEY = 'syncPosition';

const MAX_ROUND_TRIP_MS = 20_000;

const INITIAL_POSITION = {
  // The `nextCursor` of the last stored page, and the role whose view the pulled pages are.
  cursor: null,
  role: null,
  checkpointId: null,
  // The server's PUBLIC_URL at the last pull. A phone has no template before its first pull.
  publicUrl: null,
  // The server's clock minus the phone's.
  clockOffsetMs: 0,
  // True from a sync that could not reach the server until one that does.
  isServerUnreachable: false,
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

/** Stores the checkpoint and the clock offset of the reply to a request made at `sentAt`. */
export function storeReplyPosition(edit, { checkpointId, serverTime, sentAt }) {
  const nowMs = Date.parse(edit.timestamp);
  // A reply that was delayed by a suspension of the app would give a wrong `clockOffsetMs`.
  const isRoundTripShort = Math.abs(nowMs - Date.parse(sentAt)) <= MAX_ROUND_TRIP_MS;
  const clockOffsetMs = Date.parse(serverTime) - nowMs;
  return updateSyncPosition(edit, { checkpointId, ...(isRoundTripShort && { clockOffsetMs }) });
}

export function restartPull(transaction) {
  return updateSyncPosition(transaction, { cursor: null });
}
