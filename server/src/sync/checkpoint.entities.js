import { EntitySchema } from 'typeorm';

import { TEAM_FOREIGN_KEY, TEAM_KEY_COLUMNS, TIMESTAMP_COLUMN } from '../database/columns.js';

/** One row per write. A restored database lacks the ids that phones received after its backup. */
export const Checkpoint = new EntitySchema({
  name: 'Checkpoint',
  tableName: 'checkpoints',
  columns: { ...TEAM_KEY_COLUMNS, createdAt: TIMESTAMP_COLUMN },
  foreignKeys: [TEAM_FOREIGN_KEY],
});
