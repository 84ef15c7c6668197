import { randomUUID } from 'node:crypto';

import { ConflictException } from '@nestjs/common';

import { saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { buildStarterTemplates } from '../templates/starterTemplates.js';
import { Team, USER_EMAIL_CONSTRAINT } from './team.entities.js';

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

/**
 * Creates a team, its first supervisor (`email`, `displayName`) and the starter templates in
 * `language`, in one transaction. Returns `{ team, supervisor, templates }`.
 */
export function createTeam(manager, { name, language, timeZone, email, displayName }) {
  const createdAt = new Date();
  const team = { id: randomUUID(), name, language, timeZone, createdAt };
  const templates = buildStarterTemplates(language, createdAt.toISOString());

  return manager.transaction(async (transaction) => {
    await transaction.insert(Team, {
      ...team,
      latestCursorTimestamp: createdAt,
      // The write below replaces it with a logged one.
      latestCheckpointId: randomUUID(),
    });
    return runTeamWrite(transaction, { teamId: team.id }, async (teamWrite) => {
      await saveRecords(teamWrite, 'teams', [team]);
      const supervisor = await insertUser(teamWrite, { email, displayName, role: 'supervisor' });
      await saveRecords(teamWrite, 'templates', templates);
      return { team, supervisor, templates };
    });
  });
}
