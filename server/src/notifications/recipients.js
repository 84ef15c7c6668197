import { getPreferences } from '../preferences/preferences.js';
import { Team, User } from '../team/team.entities.js';

/**
 * Returns `{ user, team, language }`, or null if the team has no active user `userId` or their
 * preference `preferenceName` is false.
 */
export async function findRecipient(manager, { teamId, userId }, preferenceName) {
  const user = await manager.findOneBy(User, { teamId, id: userId, active: true });
  const preferences = await getPreferences(manager, { teamId, id: userId });
  if (!user || !preferences[preferenceName]) {
    return null;
  }
  const team = await manager.findOneByOrFail(Team, { id: teamId });
  return { user, team, language: preferences.language ?? team.language };
}
