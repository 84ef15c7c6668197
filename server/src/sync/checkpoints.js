import { ConflictException } from '@nestjs/common';

/** A select list entry: true if the checkpoint $2 is null or is one of the team $1. */
export const IS_CHECKPOINT_KNOWN = `
  $2::uuid IS NULL OR EXISTS (SELECT FROM checkpoints WHERE "teamId" = $1 AND id = $2)
    AS "isCheckpointKnown"`;

/** Throws a 409 unless the `row` of a statement with IS_CHECKPOINT_KNOWN has true there. */
export function assertCheckpointKnown(row) {
  if (!row.isCheckpointKnown) {
    throw new ConflictException(
      'checkpointId: is unknown; the database may have been restored from a backup',
      { errorCode: 'unknown_checkpoint' },
    );
  }
}
