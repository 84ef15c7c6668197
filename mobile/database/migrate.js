import { AppError } from '../errors.js';

/**
 * Applies the SQL scripts in `migrations` that `database` has not seen, in one transaction.
 * `user_version` is the number of scripts applied.
 */
export function applyMigrations(database, migrations) {
  return database.transact(async (transaction) => {
    const { user_version: version } = await transaction.queryOne('PRAGMA user_version');
    if (version > migrations.length) {
      throw new AppError(
        'app_outdated',
        `Database version ${version} is newer than supported version ${migrations.length}`,
      );
    }
    for (let index = version; index < migrations.length; index += 1) {
      await transaction.execute(migrations[index]);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    }
  });
}
