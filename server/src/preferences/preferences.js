import { DEFAULT_PREFERENCES, preferencesSchema } from '@rondalog/domain/preferences.js';

import { Team } from '../team/team.entities.js';
import { UserPreferences } from './preferences.entities.js';

export async function getPreferences(manager, { teamId, id: userId }) {
  const row = await manager.findOneBy(UserPreferences, { teamId, userId });
  return row ? preferencesSchema.parse(row) : DEFAULT_PREFERENCES;
}

/** Stores the fields that `changes` has, and keeps the others. */
export async function updatePreferences(manager, { teamId, id: userId }, changes) {
  await manager.upsert(UserPreferences, { ...changes, teamId, userId }, ['teamId', 'userId']);
}

/** Returns the language of the mail to `user`: the last that their phone sent, or the team's. */
export async function getUserLanguage(manager, user) {
  const { language } = await getPreferences(manager, user);
  return language ?? (await manager.findOneByOrFail(Team, { id: user.teamId })).language;
}
