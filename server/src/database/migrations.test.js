import { beforeEach, expect, test } from 'vitest';

import { createScratchDatabase } from '../../../dev/stack/database.js';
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
