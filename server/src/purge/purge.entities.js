import { EntitySchema } from 'typeorm';

import { TEAM_FOREIGN_KEY, TIMESTAMP_COLUMN } from '../database/columns.js';

/** A media file in its retention period. Deleting the row only restarts that period. */
export const PurgeCandidate = new EntitySchema({
  name: 'PurgeCandidate',
  tableName: 'purge_candidates',
  columns: {
    teamId: { type: 'uuid', primary: true },
    fileName: { type: 'text', primary: true },
    // The file's state when the period began: see fileStates.js.
    state: { type: 'text' },
    expiresAt: TIMESTAMP_COLUMN,
  },
  foreignKeys: [TEAM_FOREIGN_KEY],
});
