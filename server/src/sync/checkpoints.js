import { buildSelectByIds, findRowsById } from '../database/sql.js';
import { RefusalException } from '../http/exceptions.js';
import { Checkpoint } from './checkpoint.entities.js';

const SELECT_CHECKPOINTS = buildSelectByIds(Checkpoint, ['id']);

/** A select list entry: true if the checkpoint $2 is null or is one of the team $1. */
export const IS_CHECKPOINT_KNOWN = `
  $2::uuid IS NULL OR EXISTS (SELECT FROM checkpoints WHERE "teamId" = $1 AND id = $2)
    AS "isCheckpointKnown"`;

export const UNKNOWN_CHECKPOINT_REFUSAL = {
  statusCode: 409,
  errorCode: 'unknown_checkpoint',
  message: 'checkpointId: is unknown; the database may have been restored from a backup',
};

/** Throws a 409 unless the `row` of a statement with IS_CHECKPOINT_KNOWN has true there. */
export function assertCheckpointKnown(row) {
  if (!row.isCheckpointKnown) {
    throw new RefusalException(UNKNOWN_CHECKPOINT_REFUSAL);
  }
}

/** Returns a Map by id of those checkpoint `ids` that the team has. */
export function findCheckpoints(scope, ids) {
  return findRowsById(scope, SELECT_CHECKPOINTS, ids);
}
