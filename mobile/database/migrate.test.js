import { beforeEach, expect, test } from 'vitest';

import { createTestServices } from '../../test/fakes/services.js';
import { preventDatabaseGrowth } from '../../test/storedState.js';
import { createDatabase } from './connection.js';
import { applyMigrations } from './migrate.js';

const CREATE_NOTES = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('Oil leak')";
const ADD_AUTHOR = "ALTER TABLE notes ADD COLUMN author; UPDATE notes SET author = 'Ana'";
const FIRST_STATE = { version: 1, notes: [{ text: 'Oil leak' }] };
const SECOND_STATE = { version: 2, notes: [{ text: 'Oil leak', author: 'Ana' }] };

let database;

beforeEach(async () => {
  database = createDatabase(await createTestServices().openDatabase('test.db'));
});

async function readState() {
  const { user_version: version } = await database.queryOne('PRAGMA user_version');
  return { version, notes: await database.queryAll('SELECT * FROM notes') };
}

test('applies every migration to a new database, in order', async () => {
  await applyMigrations(database, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await readState()).toEqual(SECOND_STATE);
});

test('applies only the new migrations to an older database', async () => {
  await applyMigrations(database, [CREATE_NOTES]);

  await applyMigrations(database, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await readState()).toEqual(SECOND_STATE);
});

test('writes nothing to a current database, so the app opens on a full disk', async () => {
  await applyMigrations(database, [CREATE_NOTES]);
  await database.run('PRAGMA query_only = ON');

  await applyMigrations(database, [CREATE_NOTES]);

  expect(await readState()).toEqual(FIRST_STATE);
});

test('leaves the data and the version as they were if a migration fails', async () => {
  const failingMigration = 'DELETE FROM notes; DROP TABLE missing';
  await applyMigrations(database, [CREATE_NOTES]);

  const result = applyMigrations(database, [CREATE_NOTES, ADD_AUTHOR, failingMigration]);

  await expect(result).rejects.toThrow('no such table: missing');
  expect(await readState()).toEqual(FIRST_STATE);
});

test('leaves the data and the version as they were if the disk fills up', async () => {
  const largeMigration = 'UPDATE notes SET author = zeroblob(100000)';
  await applyMigrations(database, [CREATE_NOTES]);
  await preventDatabaseGrowth({ database });

  const result = applyMigrations(database, [CREATE_NOTES, ADD_AUTHOR, largeMigration]);

  await expect(result).rejects.toThrow('database or disk is full');
  expect(await readState()).toEqual(FIRST_STATE);
});

test('refuses the database of a newer app version and leaves it as it is', async () => {
  await applyMigrations(database, [CREATE_NOTES, ADD_AUTHOR]);

  const result = applyMigrations(database, [CREATE_NOTES]);

  await expect(result).rejects.toMatchObject({ code: 'app_outdated' });
  expect(await readState()).toEqual(SECOND_STATE);
});
