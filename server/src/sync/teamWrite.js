import { Team } from '../team/team.entities.js';

/**
 * Returns the result of `write(transaction, getNextCursor)`, run with the team row locked. `write`
 * sets `cursorTimestamp: getNextCursor()` on each synced row that it inserts or updates.
 *
 * The lock makes cursor order equal to commit order. Without it, a pull could advance past a row
 * whose transaction commits later, and that phone would never receive the row.
 */
export function runTeamWrite(manager, teamId, write) {
  return manager.transaction(async (transaction) => {
    const team = await transaction.findOneOrFail(Team, {
      where: { id: teamId },
      lock: { mode: 'for_no_key_update' },
    });
    let { latestCursorTimestamp } = team;
    const nowMs = Date.now();

    function getNextCursor() {
      latestCursorTimestamp = new Date(Math.max(nowMs, latestCursorTimestamp.getTime() + 1));
      return latestCursorTimestamp;
    }

    const result = await write(transaction, getNextCursor);
    await transaction.update(Team, { id: teamId }, { latestCursorTimestamp });
    return result;
  });
}

/** Inserts `records` into the synced table of `entity`, each with its own cursor. */
export function insertTeamRows(manager, entity, teamId, records) {
  return runTeamWrite(manager, teamId, async (transaction, getNextCursor) => {
    const rows = records.map((record) => ({ ...record, teamId, cursorTimestamp: getNextCursor() }));
    await transaction.insert(entity, rows);
  });
}
