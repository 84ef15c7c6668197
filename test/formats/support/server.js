import fs from 'node:fs';

import { Client } from 'pg';

import { createClient } from '../../server/client.js';
import { createServerResources } from '../../server/serverResources.js';
import { startTestServer } from '../../server/testServer.js';
import { getFixturePath, PUBLIC_URL } from './releases.js';

async function restoreDump(databaseUrl, dumpPath) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(fs.readFileSync(dumpPath, 'utf8'));
  } finally {
    await client.end();
  }
}

/** Starts the current server on a copy of the data of `release`, which runs the migrations. */
export async function startStoredServer(release) {
  const resources = await createServerResources();
  const { DATABASE_URL, MEDIA_DIRECTORY } = resources.environment;
  await restoreDump(DATABASE_URL, getFixturePath(release, 'server/database.sql'));
  fs.cpSync(getFixturePath(release, 'server/media'), MEDIA_DIRECTORY, { recursive: true });
  return startTestServer({ PUBLIC_URL }, { resources });
}

/** Returns a client of `server` in the session of a phone's tokens. */
export async function resumeSession(server, { refreshToken }) {
  const response = await server.postRefresh(refreshToken).expect(200);
  return createClient(server.url, response.body);
}
