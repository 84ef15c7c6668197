import { ROLES } from '@rondalog/domain/team.js';
import { EntitySchema } from 'typeorm';

import { TEAM_KEY_COLUMNS, TEAM_FOREIGN_KEY, TIMESTAMP_COLUMN } from '../database/columns.js';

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
    // No record of the team has a later cursorTimestamp, and every future write gets a later one.
    latestCursorTimestamp: TIMESTAMP_COLUMN,
    latestCheckpointId: { type: 'uuid' },
  },
});

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    ...TEAM_KEY_COLUMNS,
    // In lower case, and unique across teams, because sign-in names no team.
    email: { type: 'text' },
    displayName: { type: 'text' },
    role: { type: 'enum', enum: ROLES, enumName: 'user_role' },
    active: { type: 'boolean' },
  },
  uniques: [{ name: USER_EMAIL_CONSTRAINT, columns: ['email'] }],
  foreignKeys: [TEAM_FOREIGN_KEY],
});
