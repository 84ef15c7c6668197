import { upsertRows } from './rows.js';

/** Returns the user's team, or null before the first pull. */
export function getTeam(database) {
  return database.queryOne('SELECT * FROM teams');
}

export function upsertTeams(database, teams) {
  return upsertRows(database, 'teams', teams);
}
