import { randomUUID } from 'node:crypto';

import { waitForStatements } from '../database/pipeline.js';
import { assertCheckpointKnown, IS_CHECKPOINT_KNOWN } from './checkpoints.js';

// Locks the team row, logs the checkpoint $3, and makes the next cursor no earlier than the time $4.
// The checkpoint gets that cursor's time, which unlike $4 follows commit order.
const START_WRITE = `
  WITH team AS (
    UPDATE teams SET "latestCheckpointId" = $3,
      "latestCursorTimestamp" = greatest("latestCursorTimestamp", $4::timestamptz - interval '1 ms')
    WHERE id = $1 RETURNING "latestCursorTimestamp"
  )
  INSERT INTO checkpoints ("teamId", id, "createdAt")
  SELECT $1, $3, "latestCursorTimestamp" + interval '1 ms' FROM team
  RETURNING ${IS_CHECKPOINT_KNOWN}`;

/**
 * Returns the result of `write(teamWrite, stored)`, run in a transaction with the team row locked.
 * `teamWrite` has the transaction as `manager`, `teamId`, the UTC timestamp `receivedAt`, and
 * `newCheckpointId`, which this write logs. The options besides `teamId` are optional:
 * - `checkpointId` is the last one that the client received;
 * - `readStored(teamWrite)` returns `stored` and may only query. Its statements are sent at once
 *   and wait in PostgreSQL behind the lock, which is then held for one round trip less.
 *
 * The lock makes cursor order equal to commit order. Without it, a pull could advance past a row
 * whose transaction commits later, and that phone would never receive the row.
 */
export function runTeamWrite(manager, { teamId, checkpointId, readStored }, write) {
  return manager.transaction(async (transaction) => {
    const receivedAt = new Date().toISOString();
    const newCheckpointId = randomUUID();
    const teamWrite = { manager: transaction, teamId, receivedAt, newCheckpointId };
    const [[row], stored] = await waitForStatements([
      transaction.query(START_WRITE, [teamId, checkpointId, newCheckpointId, receivedAt]),
      readStored?.(teamWrite),
    ]);
    assertCheckpointKnown(row);
    return write(teamWrite, stored);
  });
}
