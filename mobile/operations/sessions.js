import { Mutex } from 'async-mutex';

import { verifySignInCode } from '../api/auth.js';
import { createApiClient } from '../api/client.js';
import { openUserDatabase } from '../database/connection.js';
import { deletePicksWithoutImages } from '../database/pendingPicks.js';
import { getUser, upsertUsers } from '../database/users.js';
import { deleteExports } from './exportFiles.js';
import { deleteUnusedFiles } from './mediaFiles.js';
import { authenticateWithPasskey } from './passkeys.js';

/** Returns the `database` of `userId`, and a mutex for each kind of work that must not overlap. */
export async function openUserStorage(services, userId) {
  const database = await openUserDatabase(services, userId);
  await deleteUnusedFiles({ ...services, database });
  await deleteExports({ ...services, userId });
  return {
    database,
    pickerMutex: new Mutex(),
    attachmentMutex: new Mutex(),
    syncMutex: new Mutex(),
    downloadMutex: new Mutex(),
  };
}

/**
 * Returns the functions that open and end sessions. A session is the `context` that every
 * operation takes: `services` with the signed-in user's `userId`, `api` and storage.
 */
export function createSessionManager(services) {
  // A database stays open after its session ends, so a photo that is being saved still completes.
  const storageByUserId = new Map();
  // Two concurrent opens would put one connection behind two transaction queues.
  const openMutex = new Mutex();

  async function openSession(tokens) {
    const { userId } = tokens;
    await openMutex.runExclusive(async () => {
      if (!storageByUserId.has(userId)) {
        storageByUserId.set(userId, await openUserStorage(services, userId));
      }
    });
    const api = createApiClient(services, tokens);
    return { ...services, ...storageByUserId.get(userId), userId, api };
  }

  /** Returns the cached session without using the network, or null if there is none. */
  async function restoreSession() {
    const tokens = await services.tokenStorage.readTokens();
    if (!tokens) {
      return null;
    }
    const session = await openSession(tokens);
    // The iOS keychain keeps tokens through a reinstall, which deletes the database.
    if (!(await getUser(session.database, session.userId))) {
      await endSession(session);
      return null;
    }
    return session;
  }

  async function storeSession({ accessToken, refreshToken, user }) {
    const tokens = { userId: user.id, accessToken, refreshToken };
    const session = await openSession(tokens);
    await upsertUsers(session.database, [{ ...user, active: true }]);
    await session.database.transact(deletePicksWithoutImages);
    await services.tokenStorage.writeTokens(tokens);
    return session;
  }

  async function startSession({ email, code }) {
    return storeSession(await verifySignInCode(services, { email, code }));
  }

  async function startPasskeySession() {
    return storeSession(await authenticateWithPasskey(services));
  }

  /** Signs out without waiting for the network. The user's database and files stay. */
  async function endSession(session) {
    session.api
      .close()
      .catch((error) => services.logger.warn('Failed to revoke the refresh token', error));
    await services.tokenStorage.deleteTokens();
  }

  return { restoreSession, startSession, startPasskeySession, endSession };
}
