import { isSupervisor } from '@rondalog/domain/permissions.js';
import { isSameRecord, toRecord } from '@rondalog/domain/sync/records.js';
import { newUserSchema, userChangesSchema } from '@rondalog/domain/users.js';

import { recordUserEvent } from './audit.js';
import { revokeCredentials } from './auth.js';
import { assertFound, assertSupervisor, HttpError, parseRequest } from './errors.js';
import { createRandomId } from './random.js';
import { updatePauses } from './schedules.js';
import { findUserByEmail, writeRecords } from './teamStore.js';

export function createUser({ database, store, user, body }) {
  assertSupervisor(user);
  const fields = parseRequest(newUserSchema, body);
  if (findUserByEmail(database, fields.email)) {
    throw new HttpError(409, 'duplicate_email', `email: ${fields.email} already belongs to a user`);
  }
  const member = { ...fields, id: createRandomId(), teamId: user.teamId, active: true };
  writeRecords(store, { users: [member] });
  recordUserEvent(store, { actor: user, action: 'create', user: member, previous: null });
  return { status: 201, body: member };
}

export function updateUser({ database, store, user, id, body }) {
  assertSupervisor(user);
  const changes = parseRequest(userChangesSchema, body);
  assertFound(Object.hasOwn(store.users, id));
  const previous = toRecord('users', store.users[id]);
  const member = { ...previous, ...changes };
  const members = Object.values({ ...store.users, [id]: member });
  if (!members.some((candidate) => candidate.active && isSupervisor(candidate))) {
    throw new HttpError(409, 'last_supervisor', 'The team must keep an active supervisor');
  }
  if (!isSameRecord('users', previous, member)) {
    writeRecords(store, { users: [member] });
    updatePauses(store, [id]);
    recordUserEvent(store, { actor: user, action: 'update', user: member, previous });
  }
  if (member.active !== previous.active) {
    revokeCredentials(database, member);
  }
  return { body: member };
}

export function getLastSync({ database, store, user, id }) {
  assertSupervisor(user);
  assertFound(Object.hasOwn(store.users, id));
  return { body: { lastSyncAt: database.lastSyncTimesByUserId[id] ?? null } };
}
