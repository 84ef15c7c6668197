import { ROLES } from '@rondalog/domain/team.js';
import { EntitySchema } from 'typeorm';

import {
  CURSOR_INDEX,
  SYNCED_COLUMNS,
  TEAM_FOREIGN_KEY,
  TIMESTAMP_COLUMN,
} from '../database/columns.js';

export const USER_EMAIL_CONSTRAINT = 'users_email_unique';

export const Team = new EntitySchema({
  name: 'Team',
  tableName: 'teams',
  columns: {
    id: { type: 'uuid', primary: true },
    name: { type: 'text' },
    language: { type: 'text' },
    timeZone: { type: 'text' },
    createdAt: TIMESTAMP_COLUMN,
    logoId: { type: 'uuid', nullable: true },
    logoSha256: { type: 'text', nullable: true },
    cursorTimestamp: TIMESTAMP_COLUMN,
    // The highest cursorTimestamp among the team's rows in all tables.
    latestCursorTimestamp: TIMESTAMP_COLUMN,
    latestCheckpointId: { type: 'uuid' },
  },
});

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    ...SYNCED_COLUMNS,
    // In lower case, and unique across teams, because sign-in names no team.
    email: { type: 'text' },
    displayName: { type: 'text' },
    role: { type: 'enum', enum: ROLES, enumName: 'user_role' },
    active: { type: 'boolean' },
  },
  uniques: [{ name: USER_EMAIL_CONSTRAINT, columns: ['email'] }],
  indices: [CURSOR_INDEX],
  foreignKeys: [TEAM_FOREIGN_KEY],
});
