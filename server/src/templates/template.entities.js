import { INSPECTION_TYPES } from '@rondalog/domain/templates.js';
import { EntitySchema } from 'typeorm';

import { CURSOR_INDEX, SYNCED_COLUMNS, TIMESTAMP_COLUMN } from '../database/columns.js';

export const Template = new EntitySchema({
  name: 'Template',
  tableName: 'templates',
  columns: {
    ...SYNCED_COLUMNS,
    name: { type: 'text' },
    type: { type: 'enum', enum: INSPECTION_TYPES, enumName: 'inspection_type' },
    version: { type: 'integer' },
    active: { type: 'boolean' },
    items: { type: 'jsonb' },
    updatedAt: TIMESTAMP_COLUMN,
  },
  indices: [CURSOR_INDEX],
});
