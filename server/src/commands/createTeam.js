import { parseDatabaseUrl } from '../config/config.js';
import { runWithDatabase } from '../database/dataSource.js';
import { createTeam } from '../team/teams.js';
import { runCommand } from './command.js';
import { parseCreateTeamOptions } from './createTeamOptions.js';

await runCommand(async () => {
  const options = parseCreateTeamOptions(process.argv.slice(2));
  const databaseUrl = parseDatabaseUrl(process.env);
  const { team, supervisor, templates } = await runWithDatabase(databaseUrl, (manager) =>
    createTeam(manager, options),
  );
  console.log(`Created team "${team.name}" with ${templates.length} starter templates.`);
  console.log(`Id: ${team.id}, language: ${team.language}, time zone: ${team.timeZone}`);
  console.log(`Supervisor "${supervisor.displayName}" can now sign in as ${supervisor.email}.`);
});
