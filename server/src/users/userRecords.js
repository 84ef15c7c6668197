import { randomUUID } from 'node:crypto';

import { ConflictException } from '@nestjs/common';

import { saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { USER_EMAIL_CONSTRAINT } from '../team/team.entities.js';

/** Inserts or replaces `user`. Throws a 409 if another user has its address. */
export async function saveUser(teamWrite, user) {
  try {
    await saveRecords(teamWrite, 'users', [user]);
  } catch (error) {
    if (error.constraint === USER_EMAIL_CONSTRAINT) {
      throw new ConflictException(`email: ${user.email} already belongs to a user`, {
        errorCode: 'duplicate_email',
      });
    }
    throw error;
  }
}

/** Inserts and returns an active user. `email` and `displayName` are already normalized. */
export async function insertUser(teamWrite, { email, displayName, role }) {
  const { teamId } = teamWrite;
  const user = { id: randomUUID(), teamId, email, displayName, role, active: true };
  await saveUser(teamWrite, user);
  return user;
}

/** As insertUser, in a write of its own. */
export function createUser(manager, { teamId, ...fields }) {
  return runTeamWrite(manager, { teamId }, (teamWrite) => insertUser(teamWrite, fields));
}
