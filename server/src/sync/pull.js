import { MAX_PAGE_BYTES, MAX_RECORDS_PER_PAGE } from '@rondalog/domain/limits.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';

import { assertCheckpointKnown, IS_CHECKPOINT_KNOWN } from './checkpoints.js';

// Whole pages would be large objects, which are slow for both PostgreSQL and V8 to allocate and free.
const CHUNK_BYTES = 100_000;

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

// One statement, so the records and the checkpoint are read from one snapshot. Each row is a chunk of
// one type's records. Hidden records count towards the page's limits, so its cost is bounded and the
// cursor passes them.
const SELECT_PAGE = `
  SELECT "entityType", "recordsJson", "latestCheckpointId",
    "latestCursorTimestamp", max("lastCursor") OVER () AS "pageEndCursor",
    (SELECT max("cursorTimestamp") FROM synced_records WHERE "teamId" = $1) AS "lastRecordCursor"
  FROM teams LEFT JOIN (
    SELECT "entityType", max("cursorTimestamp") AS "lastCursor",
      string_agg("recordJson", ',' ORDER BY "cursorTimestamp")
        FILTER (WHERE ${IS_VISIBLE}) AS "recordsJson"
    FROM (${SELECT_PAGE_RECORDS}) AS records
    GROUP BY "totalByteCount" / ${CHUNK_BYTES}, "entityType"
  ) AS chunks ON TRUE
  WHERE teams.id = $1 ORDER BY "lastCursor"`;

/**
 * Returns `{ chunks, nextCursor, hasMore, checkpointId }`: the first page of the records that `user` may
 * see and that were written after the Date `since`. A chunk is `{ entityType, recordsJson }`, with
 * commas between its records.
 */
export async function readPage(manager, user, { since, checkpointId }) {
  const { teamId } = user;
  const [state] = await manager.query(SELECT_TEAM_STATE, [teamId, checkpointId]);
  assertCheckpointKnown(state);
  if (since >= state.latestCursorTimestamp) {
    return {
      chunks: [],
      nextCursor: since,
      hasMore: false,
      checkpointId: state.latestCheckpointId,
    };
  }
  const inspectorId = isSupervisor(user) ? null : user.id;
  const rows = await manager.query(SELECT_PAGE, [teamId, since, inspectorId]);
  const [{ pageEndCursor, lastRecordCursor, latestCursorTimestamp, latestCheckpointId }] = rows;
  const hasMore = pageEndCursor !== null && pageEndCursor < lastRecordCursor;
  return {
    chunks: rows.filter(({ recordsJson }) => recordsJson !== null),
    nextCursor: hasMore ? pageEndCursor : latestCursorTimestamp,
    hasMore,
    checkpointId: latestCheckpointId,
  };
}
