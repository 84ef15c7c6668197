import { EntitySchema } from 'typeorm';

import { LOCAL_TIMESTAMP_COLUMN, TEAM_KEY_COLUMNS, TIMESTAMP_COLUMN } from '../database/columns.js';

/** Append-only. An event can arrive before the record that it describes, or without it. */
export const AuditEvent = new EntitySchema({
  name: 'AuditEvent',
  tableName: 'audit_events',
  columns: {
    ...TEAM_KEY_COLUMNS,
    entityType: { type: 'text' },
    entityId: { type: 'uuid' },
    parentId: { type: 'uuid', nullable: true },
    action: { type: 'text' },
    fieldChanges: { type: 'json' },
    at: LOCAL_TIMESTAMP_COLUMN,
    // No foreign key, which would look the user up for each event: the insert does so once.
    userId: { type: 'uuid' },
    receivedAt: TIMESTAMP_COLUMN,
  },
  indices: [{ columns: ['entityId'] }, { columns: ['parentId'] }],
});
