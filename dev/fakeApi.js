import { createHttpAdapter } from './fakeApi/httpAdapter.js';
import { handleRequest } from './fakeApi/router.js';
import { addTeamRecords } from './fakeApi/teamStore.js';

const DEFAULT_DELAY_MS = 4000;

function createEmptyDatabase() {
  return {
    teamStores: {},
    sessions: [],
    signInCodes: [],
    passkeys: [],
    sessionIdsByChallenge: {},
    lastSyncTimesByUserId: {},
    preferencesByUserId: {},
  };
}

async function readBlobPart(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/**
 * Returns the API in memory, behind an axios `httpAdapter` that resolves for every HTTP status.
 * A test assigns to its `switches`. A backup is one string, without the uploaded bytes.
 * The options adapt it to a platform:
 * - `readFilePart(part)`: resolves to the Uint8Array of a FormData's file part;
 * - `fileStore`: holds uploaded bytes by SHA-256, with a Map's `get` and `set`, which may be async;
 * - `onWrite()`: is awaited before the reply to each request other than a GET.
 */
export function createFakeApi({
  readFilePart = readBlobPart,
  fileStore = new Map(),
  onWrite,
} = {}) {
  const switches = { slow: false, offline: false, refusing: false, delayMs: DEFAULT_DELAY_MS };
  // Plain JSON, so that a backup is one string.
  let database = createEmptyDatabase();

  async function sendRequest(request) {
    const response = await handleRequest(request, { database, fileStore, switches });
    if (request.method !== 'GET') {
      await onWrite?.();
    }
    return response;
  }

  return {
    switches,
    httpAdapter: createHttpAdapter({ sendRequest, switches, readFilePart }),
    addTeam: (records) => addTeamRecords(database, records),
    getSignInCode: (email) => database.signInCodes.findLast((entry) => entry.email === email)?.code,
    getPendingSignInCode() {
      const latest = database.signInCodes.at(-1);
      return latest?.remainingAttemptCount > 0 ? latest : null;
    },
    expireAccessTokens: () =>
      database.sessions.forEach((session) => session.accessTokens.splice(0)),
    expireRefreshTokens: () =>
      database.sessions.forEach((session) => session.refreshTokens.splice(0)),
    createBackup: () => JSON.stringify(database),
    restoreBackup(backup) {
      database = { ...createEmptyDatabase(), ...JSON.parse(backup) };
    },
  };
}
