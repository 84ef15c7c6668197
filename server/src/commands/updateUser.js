import { Logger } from '@nestjs/common';

import { parseDatabaseUrl } from '../config/config.js';
import { runWithDatabase } from '../database/dataSource.js';
import { createLogger } from '../logging/logger.js';
import { updateUserByEmail } from '../users/operatorChanges.js';
import { runCommand } from './command.js';
import { parseUpdateUserOptions } from './updateUserOptions.js';

await runCommand(async () => {
  const options = parseUpdateUserOptions(process.argv.slice(2));
  // The change is printed as the server would log it, for `user:replay`.
  Logger.overrideLogger(createLogger({ LOG_LEVEL: 'warn', LOG_FORMAT: 'json' }));
  const { displayName, email, role, active } = await runWithDatabase(
    parseDatabaseUrl(process.env),
    (manager) => updateUserByEmail(manager, options),
  );
  console.log(`Updated "${displayName}": ${email}, ${role}, ${active ? 'active' : 'deactivated'}.`);
});
