// Team changes are never queued: the server decides each, and the phone stores its reply.
import { isSameRecord } from '@rondalog/domain/sync/records.js';

import { fetchLastSync, patchUser, postUser } from '../api/users.js';
import { getUser, listUsers, upsertUsers } from '../database/users.js';
import { AppError } from '../errors.js';

/** Throws an error that names the member who has `email`, if the phone knows one. */
async function assertEmailUnused(database, email) {
  const owner = (await listUsers(database)).find((user) => user.email === email);
  if (owner) {
    const code = owner.active ? 'duplicate_member' : 'duplicate_inactive_member';
    const details = { name: owner.displayName };
    throw new AppError(code, `email belongs to user ${owner.id}`, { details });
  }
}

/** `fields` is `{ email, displayName, role }`. Returns the new user. */
export async function addMember(context, fields) {
  await assertEmailUnused(context.database, fields.email);
  const user = await postUser(context, fields);
  await upsertUsers(context.database, [user]);
  return user;
}

/** `changes` has any of `displayName`, `role` and `active`. */
export async function updateMember(context, { userId, changes }) {
  const previousUser = await getUser(context.database, userId);
  const user = await patchUser(context, userId, changes);
  await context.database.transact(async (transaction) => {
    // A row that was pulled meanwhile may be newer than this reply, and would not be pulled again.
    const storedUser = await getUser(transaction, userId);
    if (storedUser && isSameRecord('users', storedUser, previousUser)) {
      await upsertUsers(transaction, [user]);
    }
  });
}

/** Returns the time of the last sync of `userId` in this phone's time zone, or null. */
export async function loadLastSyncTimestamp(context, userId) {
  const { lastSyncAt } = await fetchLastSync(context, userId);
  return lastSyncAt && context.clock.toLocalTimestamp(Date.parse(lastSyncAt));
}
