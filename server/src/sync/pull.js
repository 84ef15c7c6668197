import { MAX_RECORDS_PER_PAGE } from '@rondalog/domain/limits.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';

import { assertCheckpointKnown, IS_CHECKPOINT_KNOWN } from './checkpoints.js';

const MAX_PAGE_BYTES = 1_000_000;

const SELECT_TEAM_STATE = `
  SELECT "latestCursorTimestamp", "latestCheckpointId", ${IS_CHECKPOINT_KNOWN}
  FROM teams WHERE id = $1`;

// The records of the team $1 after the cursor $2 that fit in a page. The subquery hides the limit from
// the planner, which, given a constant above its row estimate, would sort all of the later rows.
const SELECT_PAGE_RECORDS = `
  SELECT * FROM (
    SELECT *, sum(octet_length("recordJson")) OVER running AS "totalByteCount" FROM (
      SELECT * FROM synced_records WHERE "teamId" = $1 AND "cursorTimestamp" > $2
      ORDER BY "cursorTimestamp" LIMIT (SELECT ${MAX_RECORDS_PER_PAGE})
    ) AS candidates WINDOW running AS (ORDER BY "cursorTimestamp" ROWS UNBOUNDED PRECEDING)
  ) AS totals WHERE "totalByteCount" <= greatest(${MAX_PAGE_BYTES}, octet_length("recordJson"))`;

// $3 is the id of an inspector, or null for a supervisor.
const IS_VISIBLE = '($3::uuid IS NULL OR "inspectorId" IS NULL OR "inspectorId" = $3)';

const RECORD_LISTS = PULLED_ENTITY_TYPES.map(
  (type) => `
    string_agg("recordJson", ',') FILTER (WHERE "entityType" = '${type}' AND ${IS_VISIBLE}) AS "${type}"`,
);

// One statement, so the records and the checkpoint are read from one snapshot. Hidden records count
// towards the page's limits, so its cost is bounded and the cursor passes them.
const SELECT_PAGE = `
  SELECT page.*, "latestCursorTimestamp", "latestCheckpointId",
    "lastCursor" < (SELECT max("cursorTimestamp") FROM synced_records WHERE "teamId" = $1) IS TRUE
      AS "hasMore"
  FROM teams, (
    SELECT max("cursorTimestamp") AS "lastCursor", ${RECORD_LISTS.join(', ')}
    FROM (${SELECT_PAGE_RECORDS}) AS records
  ) AS page
  WHERE teams.id = $1`;

/** Returns the JSON text of `serverChanges` from `row`, which may lack any entity type. */
function formatServerChanges(row) {
  const members = PULLED_ENTITY_TYPES.map((type) => `"${type}":[${row[type] ?? ''}]`);
  return `{${members.join(',')}}`;
}

/**
 * Returns `{ serverChangesJson, nextCursor, hasMore, checkpointId }`: the first page of the records
 * that `user` may see and that were written after the Date `since`.
 */
export async function readPage(manager, user, { since, checkpointId }) {
  const { teamId } = user;
  const [state] = await manager.query(SELECT_TEAM_STATE, [teamId, checkpointId]);
  assertCheckpointKnown(state);
  if (since >= state.latestCursorTimestamp) {
    return {
      serverChangesJson: formatServerChanges({}),
      nextCursor: since,
      hasMore: false,
      checkpointId: state.latestCheckpointId,
    };
  }
  const inspectorId = isSupervisor(user) ? null : user.id;
  const [page] = await manager.query(SELECT_PAGE, [teamId, since, inspectorId]);
  return {
    serverChangesJson: formatServerChanges(page),
    nextCursor: page.hasMore ? page.lastCursor : page.latestCursorTimestamp,
    hasMore: page.hasMore,
    checkpointId: page.latestCheckpointId,
  };
}
