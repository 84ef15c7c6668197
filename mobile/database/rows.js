import { splitIntoChunks } from '@rondalog/domain/collections.js';

/** Follows a column name, and takes one parameter: a JSON array of any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

// Keeps the widest table far below SQLite's limit of 32,766 parameters in one statement.
const MAX_ROWS_PER_STATEMENT = 500;

/** Returns `{ sql, parameters }` for all of `conditions`, each `[sql, ...parameters]` or falsy. */
export function joinConditions(conditions) {
  const presentConditions = conditions.filter(Boolean);
  return {
    sql: presentConditions.map(([sql]) => sql).join(' AND '),
    parameters: presentConditions.flatMap(([, ...parameters]) => parameters),
  };
}

/**
 * Inserts `rows` into `tableName`, or updates them if their primary key exists. The first row's
 * keys are the column names; other columns keep their values.
 */
export async function upsertRows(database, tableName, rows) {
  if (rows.length === 0) {
    return;
  }
  const columnNames = Object.keys(rows[0]);
  const columnList = columnNames.map((name) => `"${name}"`).join(', ');
  const assignments = columnNames.map((name) => `"${name}" = excluded."${name}"`).join(', ');
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;

  for (const batch of splitIntoChunks(rows, MAX_ROWS_PER_STATEMENT)) {
    await database.run(
      `INSERT INTO ${tableName} (${columnList})
       VALUES ${batch.map(() => rowPlaceholder).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => columnNames.map((name) => row[name])),
    );
  }
}

/** Deletes the rows of `tableName` whose `columnName` is one of `values`. */
export async function deleteRows(database, tableName, columnName, values) {
  if (values.length > 0) {
    await database.run(`DELETE FROM ${tableName} WHERE ${columnName} ${IN_JSON_ARRAY}`, [
      JSON.stringify(values),
    ]);
  }
}

/** Returns a Map from each of `ids` that `tableName` has to its row, tombstones included. */
export async function getRowsById(database, tableName, ids) {
  const rows = await database.queryAll(`SELECT * FROM ${tableName} WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(Array.from(new Set(ids))),
  ]);
  return new Map(rows.map((row) => [row.id, row]));
}
