import { SCHEDULE_INTERVALS } from '@rondalog/domain/schedules/calendar.js';
import { EntitySchema } from 'typeorm';

import {
  createForeignKey,
  DELETABLE_COLUMNS,
  LOCAL_TIMESTAMP_COLUMN,
} from '../database/columns.js';

export const Schedule = new EntitySchema({
  name: 'Schedule',
  tableName: 'schedules',
  columns: {
    ...DELETABLE_COLUMNS,
    siteId: { type: 'uuid' },
    zoneId: { type: 'uuid' },
    // No foreign key: a schedule whose template is missing is paused.
    templateId: { type: 'uuid' },
    inspectorId: { type: 'uuid' },
    interval: { type: 'enum', enum: SCHEDULE_INTERVALS, enumName: 'schedule_interval' },
    firstDueDate: { type: 'date' },
    pauses: { type: 'json' },
    lastCompletedAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
  },
  indices: [{ columns: ['zoneId'] }],
  foreignKeys: [
    createForeignKey('siteId', 'Site'),
    createForeignKey('zoneId', 'Zone'),
    createForeignKey('inspectorId', 'User'),
  ],
});
