import { EntitySchema } from 'typeorm';

import { createForeignKey, DELETABLE_COLUMNS, TEAM_FOREIGN_KEY } from '../database/columns.js';

const LOCATION_COLUMNS = {
  ...DELETABLE_COLUMNS,
  name: { type: 'text' },
  archived: { type: 'boolean' },
};

export const Site = new EntitySchema({
  name: 'Site',
  tableName: 'sites',
  columns: LOCATION_COLUMNS,
  foreignKeys: [TEAM_FOREIGN_KEY],
});

export const Zone = new EntitySchema({
  name: 'Zone',
  tableName: 'zones',
  columns: { ...LOCATION_COLUMNS, siteId: { type: 'uuid' } },
  foreignKeys: [createForeignKey('siteId', 'Site')],
});
