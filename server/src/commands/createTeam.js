// `npm run team:create` runs this file without a build, so it imports no module with decorators.
import { parseDatabaseUrl } from '../config/config.js';
import { runWithDatabase } from '../database/dataSource.js';
import { createTeam } from '../team/teams.js';
import { parseCreateTeamOptions } from './createTeamOptions.js';

async function main() {
  const options = parseCreateTeamOptions(process.argv.slice(2));
  const databaseUrl = parseDatabaseUrl(process.env);
  const { team, supervisor, templates } = await runWithDatabase(databaseUrl, (manager) =>
    createTeam(manager, options),
  );
  console.log(`Created team "${team.name}" with ${templates.length} starter templates.`);
  console.log(`Id: ${team.id}, language: ${team.language}, time zone: ${team.timeZone}`);
  console.log(`Supervisor "${supervisor.displayName}" can now sign in as ${supervisor.email}.`);
}

try {
  await main();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
