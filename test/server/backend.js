import { startApiServer } from '../../dev/stack/apiServer.js';
import { runWithDatabase } from '../../server/src/database/dataSource.js';
import { createTeam } from '../../server/src/team/teams.js';
import { createUser } from '../../server/src/users/userRecords.js';
import { buildTeamFields, buildUser } from './builders.js';
import { createServerResources } from './serverResources.js';

/**
 * Starts the real server in its own process, on a scratch database and an SMTP sink, for tests and
 * scripts that drive a client. Returns:
 * - `url`: the base URL of the API
 * - `databaseUrl` and `mediaDirectory`: where the server keeps its data
 * - `createTeam(overrides)`: resolves to `{ team, supervisor, templates }`
 * - `createUser({ teamId, role, email, displayName })`: resolves to the user; only `teamId` is required
 * - `waitForCode(email)`: resolves to the next sign-in code mailed to `email`
 * - `close()`: stops the server and removes its data
 */
export async function startBackend() {
  const resources = await createServerResources();
  const apiServer = await startApiServer(resources.environment).catch(async (error) => {
    await resources.close();
    throw error;
  });

  return {
    url: apiServer.url,
    databaseUrl: resources.database.url,
    mediaDirectory: resources.environment.MEDIA_DIRECTORY,
    createTeam: (overrides) =>
      runWithDatabase(resources.database.url, (manager) =>
        createTeam(manager, buildTeamFields(overrides)),
      ),
    createUser: (overrides) =>
      runWithDatabase(resources.database.url, (manager) =>
        createUser(manager, buildUser(overrides)),
      ),
    waitForCode: resources.smtpSink.waitForCode,
    async close() {
      await apiServer.close();
      await resources.close();
    },
  };
}
