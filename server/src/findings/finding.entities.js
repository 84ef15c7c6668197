// User ids here have no foreign key: after a restore, a phone can resend a record that names a user
// who was created after the backup.
import { FINDING_STATUSES, SEVERITIES } from '@rondalog/domain/findings.js';
import { EntitySchema } from 'typeorm';

import {
  createForeignKey,
  DELETABLE_COLUMNS,
  EDITABLE_COLUMNS,
  LOCAL_TIMESTAMP_COLUMN,
} from '../database/columns.js';

export const Finding = new EntitySchema({
  name: 'Finding',
  tableName: 'findings',
  columns: {
    ...DELETABLE_COLUMNS,
    // No foreign key: a finding is complete without its inspection.
    inspectionId: { type: 'uuid' },
    answerId: { type: 'uuid', nullable: true },
    itemId: { type: 'uuid', nullable: true },
    siteId: { type: 'uuid' },
    zoneId: { type: 'uuid' },
    reporterId: { type: 'uuid' },
    description: { type: 'text' },
    severity: { type: 'enum', enum: SEVERITIES, enumName: 'finding_severity' },
    immediateAction: { type: 'text' },
    status: { type: 'enum', enum: FINDING_STATUSES, enumName: 'finding_status' },
    reopenCount: { type: 'integer' },
    createdAt: LOCAL_TIMESTAMP_COLUMN,
    correctedCreatedAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
    lastSeenOpenAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
  },
  indices: [{ columns: ['siteId'] }, { columns: ['zoneId', 'itemId'] }],
  foreignKeys: [createForeignKey('siteId', 'Site'), createForeignKey('zoneId', 'Zone')],
});

export const ActionPlan = new EntitySchema({
  name: 'ActionPlan',
  tableName: 'action_plans',
  columns: {
    ...EDITABLE_COLUMNS,
    findingId: { type: 'uuid' },
    rootCause: { type: 'text', nullable: true },
    correctiveAction: { type: 'text', nullable: true },
    responsible: { type: 'text', nullable: true },
    responsibleUserId: { type: 'uuid', nullable: true },
    dueDate: { type: 'date', nullable: true },
    closureNotes: { type: 'text', nullable: true },
    closedBy: { type: 'uuid', nullable: true },
    closedAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
    correctedClosedAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
  },
  foreignKeys: [createForeignKey('findingId', 'Finding')],
  checks: [{ name: 'action_plans_id_check', expression: 'id = "findingId"' }],
});
