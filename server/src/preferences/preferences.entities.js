import { EntitySchema } from 'typeorm';

import { createForeignKey } from '../database/columns.js';

/** Private to the user, so not synced. Each column's default equals that in DEFAULT_PREFERENCES. */
export const UserPreferences = new EntitySchema({
  name: 'UserPreferences',
  tableName: 'user_preferences',
  columns: {
    teamId: { type: 'uuid', primary: true },
    userId: { type: 'uuid', primary: true },
    language: { type: 'text', nullable: true },
    criticalFindingEmail: { type: 'boolean', default: true },
    assignmentEmail: { type: 'boolean', default: true },
    digestEmail: { type: 'boolean', default: true },
  },
  foreignKeys: [createForeignKey('userId', 'User')],
});
