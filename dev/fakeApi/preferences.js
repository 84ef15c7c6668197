import { DEFAULT_PREFERENCES, preferenceChangesSchema } from '@rondalog/domain/preferences.js';

import { parseRequest } from './errors.js';

export function getPreferences({ database, user }) {
  return { body: { ...DEFAULT_PREFERENCES, ...database.preferencesByUserId[user.id] } };
}

export function updatePreferences({ database, user, body }) {
  const changes = parseRequest(preferenceChangesSchema, body);
  database.preferencesByUserId[user.id] = { ...database.preferencesByUserId[user.id], ...changes };
  return getPreferences({ database, user });
}
