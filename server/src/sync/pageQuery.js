// A page is one statement, so all tables and the checkpoint are read from one snapshot.
import { MAX_RECORDS_PER_REQUEST } from '@rondalog/domain/limits.js';
import { FIELD_NAMES } from '@rondalog/domain/sync/records.js';

import { buildSelectList } from '../database/sql.js';
import { Team } from '../team/team.entities.js';
import { SYNCED_ENTITIES } from './syncedTables.js';

export const MAX_PAGE_BYTES = 1_000_000;

const PULLED_TABLES = Object.entries({ teams: Team, ...SYNCED_ENTITIES }).map(
  ([entityType, entity]) => ({ entityType, entity, teamColumn: entity === Team ? 'id' : 'teamId' }),
);

function buildOwnInspectionCondition(columnName) {
  return `
    (SELECT "inspectorId" FROM inspections WHERE "teamId" = $1 AND id = changed."${columnName}") = $3`;
}

// The rows that the inspector $3 may see. The team sees every row of the other tables.
const INSPECTOR_CONDITIONS = {
  inspections: '"inspectorId" = $3',
  voids: buildOwnInspectionCondition('id'),
  answers: buildOwnInspectionCondition('inspectionId'),
  photos: `"ownerType" <> 'answer' OR ${buildOwnInspectionCondition('inspectionId')}`,
};

function buildChangesClause({ entity, teamColumn }) {
  return `
    FROM ${entity.options.tableName} AS changed
    WHERE "${teamColumn}" = $1 AND "cursorTimestamp" > $2`;
}

// The subquery hides the limit from the planner, which then reads the cursor index in order. Given a
// constant above its row estimate, it would read and sort all of the team's later rows.
function buildSizeSelect(table) {
  return `(
    SELECT "cursorTimestamp", ${table.entity === Team ? 0 : '"recordByteCount"'} AS "byteCount"
    ${buildChangesClause(table)}
    ORDER BY "cursorTimestamp" LIMIT (SELECT ${MAX_RECORDS_PER_REQUEST}))`;
}

function buildRecordsSelect(table) {
  const { entityType, entity } = table;
  return `(
    SELECT coalesce(json_agg(record), '[]') FROM (
      SELECT ${buildSelectList(entity, FIELD_NAMES[entityType])}
      ${buildChangesClause(table)} AND "cursorTimestamp" <= page."nextCursor"
        AND ($3::uuid IS NULL OR ${INSPECTOR_CONDITIONS[entityType] ?? 'TRUE'})
      ORDER BY "cursorTimestamp"
    ) AS record
  ) AS "${entityType}"`;
}

/**
 * Selects the page of team $1 after the cursor $2, as the inspector $3 may see it, or whole if $3 is
 * null. Its one row has `nextCursor`, `hasMore`, `checkpointId` and an array per entity type. Hidden
 * rows count towards the page's limits, so its cost is bounded and the cursor passes them.
 */
export const SELECT_PAGE = `
  WITH candidates AS (
    ${PULLED_TABLES.map(buildSizeSelect).join(' UNION ALL ')}
    ORDER BY "cursorTimestamp" LIMIT ${MAX_RECORDS_PER_REQUEST}
  ), totals AS (
    SELECT "cursorTimestamp", row_number() OVER running AS "rowCount",
      sum("byteCount") OVER running AS "byteCount"
    FROM candidates WINDOW running AS (ORDER BY "cursorTimestamp" ROWS UNBOUNDED PRECEDING)
  ), page AS (
    SELECT max("cursorTimestamp") AS "nextCursor" FROM totals
    WHERE "rowCount" = 1 OR "byteCount" <= ${MAX_PAGE_BYTES}
  )
  SELECT coalesce(page."nextCursor", "latestCursorTimestamp") AS "nextCursor",
    coalesce(page."nextCursor" < "latestCursorTimestamp", FALSE) AS "hasMore",
    "latestCheckpointId" AS "checkpointId",
    ${PULLED_TABLES.map(buildRecordsSelect).join(', ')}
  FROM teams, page WHERE teams.id = $1`;
