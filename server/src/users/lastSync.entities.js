import { EntitySchema } from 'typeorm';

import { createForeignKey, TIMESTAMP_COLUMN } from '../database/columns.js';

/** Not a column of User, whose every change locks the team and is pulled by all its phones. */
export const LastSync = new EntitySchema({
  name: 'LastSync',
  tableName: 'last_syncs',
  columns: {
    teamId: { type: 'uuid', primary: true },
    userId: { type: 'uuid', primary: true },
    lastSyncAt: TIMESTAMP_COLUMN,
  },
  foreignKeys: [createForeignKey('userId', 'User')],
});
