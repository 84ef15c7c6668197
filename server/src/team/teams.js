import { randomUUID } from 'node:crypto';

import { saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { buildStarterTemplates } from '../templates/starterTemplates.js';
import { insertUser } from '../users/userRecords.js';
import { Team } from './team.entities.js';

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
