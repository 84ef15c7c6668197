import { MigrationExecutor } from 'typeorm';

// The two-key form, whose locks are distinct from those that the sign-in limits take.
const LOCK_MIGRATIONS = 'SELECT pg_advisory_xact_lock(1, 1)';

async function assertNoUnknownMigration(executor, knownMigrations) {
  const unknownNames = (await executor.getExecutedMigrations())
    .map(({ name }) => name)
    .filter((name) => !knownMigrations.some((migration) => migration.name === name));
  if (unknownNames.length > 0) {
    throw new Error(
      `a newer release of Rondalog has migrated this database (${unknownNames.join(', ')}). ` +
        'Nothing was changed. Run that release, or restore a backup from before the upgrade.',
    );
  }
}

/**
 * Applies the pending migrations in one transaction. A concurrent call waits, and then finds none.
 * Throws if the database has a migration that `dataSource` does not list.
 */
export function migrateDatabase(dataSource) {
  return dataSource.transaction(async ({ queryRunner }) => {
    await queryRunner.query(LOCK_MIGRATIONS);
    const executor = new MigrationExecutor(dataSource, queryRunner);
    await assertNoUnknownMigration(executor, dataSource.migrations);
    await executor.executePendingMigrations();
  });
}
