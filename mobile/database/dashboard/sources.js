// A source is the FROM and WHERE clauses of a set of rows, as `{ sql, parameters, order }`. A figure
// and the list behind it read the same source, so they cannot disagree.
import { joinConditions } from '../rows.js';

/** `table` names an index that covers `conditions`. A `siteId` of null selects all sites. */
export function buildSource({ table, conditions, siteId, order }) {
  const { sql, parameters } = joinConditions([
    ['deletedAt IS NULL'],
    siteId && ['siteId = ?', siteId],
    ...conditions,
  ]);
  return { sql: `FROM ${table} WHERE ${sql}`, parameters, order };
}

export async function countSourceRows(database, { sql, parameters }) {
  return (await database.queryOne(`SELECT count(*) AS rowCount ${sql}`, parameters)).rowCount;
}

export async function listSourceRowIds(database, { sql, parameters, order }, { limit, offset }) {
  const rows = await database.queryAll(
    `SELECT rowid AS sourceRowId ${sql} ORDER BY ${order}, rowid LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map((row) => row.sourceRowId);
}
