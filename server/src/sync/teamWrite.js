import { randomUUID } from 'node:crypto';

import { lockTeamState } from './teamState.js';

const UPDATE_TEAM_STATE = `
  WITH inserted AS (INSERT INTO checkpoints ("teamId", id, "createdAt") VALUES ($1, $2, $4))
  UPDATE teams SET "latestCheckpointId" = $2, "latestCursorTimestamp" = $3 WHERE id = $1`;

/**
 * Returns the result of `write(teamWrite)`, run in a transaction with the team row locked. The
 * optional `checkpointId` is the last one that the client received. `teamWrite` has:
 * - `manager`: the transaction, and `teamId`;
 * - `getNextCursor()`: returns the `cursorTimestamp` for a synced row that is being written;
 * - `newCheckpointId`: the checkpoint that this write logs.
 *
 * The lock makes cursor order equal to commit order. Without it, a pull could advance past a row
 * whose transaction commits later, and that phone would never receive the row.
 */
export function runTeamWrite(manager, { teamId, checkpointId }, write) {
  return manager.transaction(async (transaction) => {
    let { latestCursorTimestamp } = await lockTeamState(transaction, { teamId, checkpointId });
    const nowMs = Date.now();
    const newCheckpointId = randomUUID();

    function getNextCursor() {
      latestCursorTimestamp = new Date(Math.max(nowMs, latestCursorTimestamp.getTime() + 1));
      return latestCursorTimestamp;
    }

    const result = await write({ manager: transaction, teamId, getNextCursor, newCheckpointId });
    await transaction.query(UPDATE_TEAM_STATE, [
      teamId,
      newCheckpointId,
      latestCursorTimestamp,
      new Date(nowMs),
    ]);
    return result;
  });
}
