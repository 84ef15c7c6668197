import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { createScratchDatabase } from '../../../dev/stack/database.js';
import { buildTeamFields } from '../../../test/server/builders.js';
import { sendConcurrently } from '../../../test/server/requests.js';
import { createTeam } from '../team/teams.js';
import { getDataSourceOptions, openDataSource, runWithDatabase } from './dataSource.js';

let dataSource;

beforeEach(async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  dataSource = await openDataSource(getDataSourceOptions(database.url));
  return () => dataSource.destroy();
});

/** Opens the database as a later release would, which has a migration for each of `statements`. */
async function migrateWith(statements) {
  const newMigrations = statements.map(
    (statement, index) =>
      class {
        name = `Later${9_000_000_000_000 + index}`;
        up = (queryRunner) => queryRunner.query(statement);
      },
  );
  const options = getDataSourceOptions(dataSource.options.url);
  const migrations = [...options.migrations, ...newMigrations];
  await (await openDataSource({ ...options, migrations })).destroy();
}

test('a failed migration also undoes those before it in the same upgrade', async () => {
  await createTeam(dataSource.manager, buildTeamFields({ name: 'Acme Steel' }));
  // TypeORM prints the failure.
  vi.spyOn(console, 'log').mockImplementationOnce(() => {});

  await expect(migrateWith(["UPDATE teams SET name = 'Changed'", 'SELECT 1 / 0'])).rejects.toThrow(
    'SQLSTATE 22012', // division_by_zero
  );

  expect(await dataSource.query('SELECT name FROM teams')).toEqual([{ name: 'Acme Steel' }]);
  await expect(migrateWith([])).resolves.toBeUndefined();
});

test('refuses a database that a newer release has migrated', async () => {
  await migrateWith(['SELECT 1']);

  await expect(migrateWith([])).rejects.toThrow(
    'a newer release of Rondalog has migrated this database (Later9000000000000)',
  );
});

test('processes that start together apply each migration once', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const countMigrations = async (manager) => (await manager.query('TABLE migrations')).length;

  const counts = await sendConcurrently(4, () => runWithDatabase(database.url, countMigrations));

  expect(counts).toEqual(Array(4).fill(dataSource.migrations.length));
});

test('the migrations create the schema that the entities declare', async () => {
  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('reverting every migration leaves only the migrations table', async () => {
  for (let index = 0; index < dataSource.migrations.length; index += 1) {
    await dataSource.undoLastMigration();
  }

  const tables = await dataSource.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  expect(tables).toEqual([{ tablename: 'migrations' }]);
});
