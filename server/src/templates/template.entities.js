import { INSPECTION_TYPES } from '@rondalog/domain/templates.js';
import { EntitySchema } from 'typeorm';

import { EDITABLE_COLUMNS, TEAM_FOREIGN_KEY } from '../database/columns.js';

export const Template = new EntitySchema({
  name: 'Template',
  tableName: 'templates',
  columns: {
    ...EDITABLE_COLUMNS,
    name: { type: 'text' },
    type: { type: 'enum', enum: INSPECTION_TYPES, enumName: 'inspection_type' },
    version: { type: 'integer' },
    active: { type: 'boolean' },
  },
  foreignKeys: [TEAM_FOREIGN_KEY],
});
