// Reads the server's log from standard input.
import { createInterface } from 'node:readline';

import { parseDatabaseUrl } from '../config/config.js';
import { runWithDatabase } from '../database/dataSource.js';
import { readLoggedChanges, replayUserChanges } from '../users/operatorChanges.js';
import { runCommand } from './command.js';

await runCommand(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const changes = await readLoggedChanges(createInterface({ input: process.stdin }));
  const skippedChanges = await runWithDatabase(databaseUrl, (manager) =>
    replayUserChanges(manager, changes),
  );
  for (const { user } of skippedChanges) {
    console.log(`Skipped ${user.email}: the database has no team ${user.teamId}.`);
  }
  console.log(
    `Repeated ${changes.length - skippedChanges.length} of ${changes.length} user changes.`,
  );
});
