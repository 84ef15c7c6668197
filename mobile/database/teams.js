import { upsertRows } from './rows.js';

/** Returns the user's team, or null before the first pull. */
export function getTeam(database) {
  return database.queryOne('SELECT * FROM teams');
}

/** Returns undefined before the first pull. */
export async function getTeamTimeZone(database) {
  return (await getTeam(database))?.timeZone;
}

export function upsertTeams(database, teams) {
  return upsertRows(database, 'teams', teams);
}

/** Returns the ids of the team's logo and of those that the phone's signed contents name. */
export async function listLogoIds(database) {
  const rows = await database.queryAll(
    `SELECT logoId FROM teams
     UNION SELECT signedContent ->> '$.team.logo.id' FROM signedContents`,
  );
  return rows.map((row) => row.logoId).filter(Boolean);
}
