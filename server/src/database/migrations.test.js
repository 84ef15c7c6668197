import { beforeEach, expect, test } from 'vitest';

import { createScratchDatabase } from '../../../dev/stack/database.js';
import { buildTeamFields } from '../../../test/server/builders.js';
import { readPage } from '../sync/pull.js';
import { createTeam } from '../team/teams.js';
import { getDataSourceOptions, openDataSource } from './dataSource.js';

let dataSource;

beforeEach(async ({ onTestFinished }) => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  dataSource = await openDataSource(getDataSourceOptions(database.url));
  return () => dataSource.destroy();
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

test('a team from the first schema keeps its records and gets a known checkpoint', async () => {
  const { manager } = dataSource;
  const { supervisor, templates } = await createTeam(manager, buildTeamFields());
  for (let index = 1; index < dataSource.migrations.length; index += 1) {
    await dataSource.undoLastMigration();
  }

  await dataSource.runMigrations();

  const since = new Date(0);
  const { checkpointId } = await readPage(manager, supervisor, { since });
  const page = await readPage(manager, supervisor, { since, checkpointId });
  expect(page.serverChanges).toMatchObject({ users: [supervisor], templates });
});
