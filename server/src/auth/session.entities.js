import { EntitySchema } from 'typeorm';

import { TIMESTAMP_COLUMN } from '../database/columns.js';

/** One sign-in on one phone. Deleting it revokes its access and refresh tokens. */
export const Session = new EntitySchema({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    id: { type: 'uuid', primary: true },
    teamId: { type: 'uuid' },
    userId: { type: 'uuid' },
    createdAt: TIMESTAMP_COLUMN,
    expiresAt: TIMESTAMP_COLUMN,
  },
  relations: {
    user: {
      type: 'many-to-one',
      target: 'User',
      nullable: false,
      joinColumn: [
        { name: 'teamId', referencedColumnName: 'teamId' },
        { name: 'userId', referencedColumnName: 'id' },
      ],
    },
  },
});

export const RefreshToken = new EntitySchema({
  name: 'RefreshToken',
  tableName: 'refresh_tokens',
  columns: {
    tokenHash: { type: 'text', primary: true },
    sessionId: { type: 'uuid', foreignKey: { target: 'Session', onDelete: 'CASCADE' } },
    // 0 at sign-in; a successor has the generation of the token that requested it, plus 1.
    generation: { type: 'integer' },
  },
  indices: [{ columns: ['sessionId'] }],
});
