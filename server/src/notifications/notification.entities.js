import { EntitySchema } from 'typeorm';

import { createForeignKey, TIMESTAMP_COLUMN } from '../database/columns.js';

const RECIPIENT_COLUMNS = {
  teamId: { type: 'uuid', primary: true },
  userId: { type: 'uuid', primary: true },
};

/** Until `expiresAt`, the user gets no further alert of this `type` about the finding. */
export const SentAlert = new EntitySchema({
  name: 'SentAlert',
  tableName: 'sent_alerts',
  columns: {
    ...RECIPIENT_COLUMNS,
    type: { type: 'text', primary: true },
    findingId: { type: 'uuid', primary: true },
    expiresAt: TIMESTAMP_COLUMN,
  },
  foreignKeys: [createForeignKey('userId', 'User')],
});

/** A user's digest of `date`, in the team's time zone. The row is inserted with its job. */
export const Digest = new EntitySchema({
  name: 'Digest',
  tableName: 'digests',
  columns: {
    ...RECIPIENT_COLUMNS,
    date: { type: 'date', primary: true },
    // True once it has been sent, or found to be empty.
    isProcessed: { type: 'boolean', default: false },
    expiresAt: TIMESTAMP_COLUMN,
  },
  foreignKeys: [createForeignKey('userId', 'User')],
});
