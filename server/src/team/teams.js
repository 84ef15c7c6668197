import { randomUUID } from 'node:crypto';

import { insertTeamRows } from '../sync/teamWrite.js';
import { buildStarterTemplates } from '../templates/starterTemplates.js';
import { Template } from '../templates/template.entities.js';
import { Team, User, USER_EMAIL_CONSTRAINT } from './team.entities.js';

/** Creates and returns an active user. `email` and `displayName` are already normalized. */
export async function createUser(manager, { teamId, email, displayName, role }) {
  const user = { id: randomUUID(), teamId, email, displayName, role, active: true };
  try {
    await insertTeamRows(manager, User, teamId, [user]);
  } catch (error) {
    if (error.constraint === USER_EMAIL_CONSTRAINT) {
      throw new Error(`email: ${email} already belongs to a user`, { cause: error });
    }
    throw error;
  }
  return user;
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
      cursorTimestamp: createdAt,
      latestCursorTimestamp: createdAt,
    });
    const supervisor = await createUser(transaction, {
      teamId: team.id,
      email,
      displayName,
      role: 'supervisor',
    });
    await insertTeamRows(transaction, Template, team.id, templates);
    return { team, supervisor, templates };
  });
}
