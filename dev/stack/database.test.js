import { runWithDatabase } from '@rondalog/server/src/database/dataSource.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { createScratchDatabase, ensureDatabase } from './database.js';
import { findFreePort } from './ports.js';

let database;

beforeEach(async () => {
  database = await createScratchDatabase();
  return database.drop;
});

function runQuery(sql) {
  return runWithDatabase(database.url, (manager) => manager.query(sql));
}

describe('ensureDatabase', () => {
  test('creates a missing database', async () => {
    await database.drop();

    await ensureDatabase(database.url);

    expect(await runQuery('SHOW server_encoding')).toEqual([{ server_encoding: 'UTF8' }]);
  });

  test('keeps an existing database', async () => {
    await runQuery('CREATE TABLE example AS SELECT 1 AS id');

    await ensureDatabase(database.url);

    expect(await runQuery('SELECT id FROM example')).toEqual([{ id: 1 }]);
  });

  test('names DATABASE_URL and the cause when PostgreSQL is unreachable', async () => {
    const port = await findFreePort();

    await expect(ensureDatabase(`postgres://user:secret@127.0.0.1:${port}/name`)).rejects.toThrow(
      `Cannot use PostgreSQL at DATABASE_URL (127.0.0.1:${port}/name): connect ECONNREFUSED`,
    );
  });

  test('names DATABASE_URL and the user when PostgreSQL refuses the credentials', async () => {
    const url = new URL(database.url);
    url.username = 'rondalog_unknown_user';

    await expect(ensureDatabase(url.href)).rejects.toThrow(/DATABASE_URL.*rondalog_unknown_user/);
  });
});
