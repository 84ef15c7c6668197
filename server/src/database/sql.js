// Builds set-based SQL from an EntitySchema. In every statement, $1 is the team's id.

/**
 * Restricts a query by a secondary index to the team. IS TRUE hides the comparison from the planner,
 * which without statistics would read all of the team's rows through the primary key.
 */
export const TEAM_FILTER = '("teamId" = $1) IS TRUE';

/**
 * Returns an expression for the timestamptz of the local timestamp `timestampSql`. A cast would fail
 * on a UTC offset above 15:59, which a valid record can have.
 */
export function buildInstantSql(timestampSql) {
  return `((left(${timestampSql}, -6)::timestamp - right(${timestampSql}, 6)::interval) AT TIME ZONE 'UTC')`;
}

export function quoteNames(names) {
  return names.map((name) => `"${name}"`);
}

function listColumnNames(entity) {
  return Object.keys(entity.options.columns).filter((name) => name !== 'teamId');
}

function formatColumn(name, { type }) {
  switch (type) {
    case 'timestamptz':
      return `to_char("${name}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${name}"`;
    case 'date':
      return `to_char("${name}"::timestamp, 'YYYY-MM-DD') AS "${name}"`;
    default:
      return `"${name}"`;
  }
}

/** Returns a select list that gives `fieldNames` in the API's format. */
export function buildSelectList(entity, fieldNames) {
  return fieldNames.map((name) => formatColumn(name, entity.options.columns[name])).join(', ');
}

/**
 * Returns a SELECT of the rows whose ids are in the array $2. LIMIT keeps the subquery from being
 * flattened, so each id is one lookup in the primary key, whatever the statistics say.
 */
export function buildSelectByIds(entity, fieldNames) {
  return `
    SELECT found.* FROM unnest($2::uuid[]) AS requested (id), LATERAL (
      SELECT ${buildSelectList(entity, fieldNames)} FROM ${entity.options.tableName}
      WHERE "teamId" = $1 AND id = requested.id LIMIT 1
    ) AS found`;
}

function buildInsertClause(entity) {
  const columnList = quoteNames(listColumnNames(entity)).join(', ');
  const { tableName } = entity.options;
  return `
    INSERT INTO ${tableName} ("teamId", ${columnList})
    SELECT $1, ${columnList} FROM json_populate_recordset(NULL::${tableName}, $2)`;
}

/** Returns an INSERT of the rows in the JSON array $2 that keeps any row with the same id. */
export function buildInsert(entity) {
  return `${buildInsertClause(entity)} ON CONFLICT ("teamId", id) DO NOTHING`;
}

/** Returns an INSERT of the rows in the JSON array $2 that replaces any row with the same id. */
export function buildUpsert(entity) {
  const assignments = quoteNames(listColumnNames(entity).filter((name) => name !== 'id'))
    .map((column) => `${column} = excluded.${column}`)
    .join(', ');
  return `${buildInsertClause(entity)} ON CONFLICT ("teamId", id) DO UPDATE SET ${assignments}`;
}

/** Runs a `statement` from buildSelectByIds, and returns a Map from id to row. */
export async function findRowsById({ manager, teamId }, statement, ids) {
  const rows = ids.length === 0 ? [] : await manager.query(statement, [teamId, ids]);
  return new Map(rows.map((row) => [row.id, row]));
}
