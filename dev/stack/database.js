import { randomBytes } from 'node:crypto';

import {
  CONNECTION_TIMEOUT_MS,
  createDatabaseError,
} from '@rondalog/server/src/database/dataSource.js';
import { Client, escapeIdentifier } from 'pg';

import { loadSettings } from './settings.js';

const MAINTENANCE_DATABASE_NAME = 'postgres';

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` on the server of `databaseUrl`. The database that the URL names need not exist. */
async function queryServer(databaseUrl, sql, parameters) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, parameters);
  } catch (error) {
    throw new Error(
      `${createDatabaseError(databaseUrl, error).message}\n` +
        'PostgreSQL must be running, and DATABASE_URL (in the environment or in .env) must name a ' +
        'user who can create databases. See .env.example.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl, databaseName) {
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl) {
  const { database: databaseName } = new Client({ connectionString: databaseUrl });
  const { rowCount } = await queryServer(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await createDatabase(databaseUrl, databaseName);
  }
}

/**
 * Creates an empty database with a random name on the server that DATABASE_URL names.
 * Returns `{ url, drop() }`; `drop` also closes the database's open connections.
 */
export async function createScratchDatabase() {
  const { DATABASE_URL } = loadSettings();
  const databaseName = `rondalog_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(DATABASE_URL, databaseName);
  return {
    url: replaceDatabaseName(DATABASE_URL, databaseName),
    async drop() {
      await queryServer(DATABASE_URL, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    },
  };
}
