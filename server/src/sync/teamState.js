import { ConflictException } from '@nestjs/common';

const SELECT_TEAM_STATE = `
  SELECT "latestCursorTimestamp", "latestCheckpointId",
    EXISTS (SELECT FROM checkpoints WHERE "teamId" = $1 AND id = $2) AS "isCheckpointKnown"
  FROM teams WHERE id = $1`;

async function queryTeamState(manager, statement, { teamId, checkpointId }) {
  const [{ isCheckpointKnown, ...state }] = await manager.query(statement, [teamId, checkpointId]);
  if (checkpointId && !isCheckpointKnown) {
    throw new ConflictException(
      'checkpointId: is unknown; the database may have been restored from a backup',
      { errorCode: 'unknown_checkpoint' },
    );
  }
  return state;
}

/**
 * Returns the team's `{ latestCursorTimestamp, latestCheckpointId }`. Throws a 409 if the optional
 * `checkpointId` is not one of the team's.
 */
export function getTeamState(manager, { teamId, checkpointId }) {
  return queryTeamState(manager, SELECT_TEAM_STATE, { teamId, checkpointId });
}

/** As getTeamState, and locks the team row until `transaction` ends. */
export function lockTeamState(transaction, { teamId, checkpointId }) {
  const statement = `${SELECT_TEAM_STATE} FOR NO KEY UPDATE`;
  return queryTeamState(transaction, statement, { teamId, checkpointId });
}
