import { INSPECTION_STATUSES } from '@rondalog/domain/inspections.js';
import { INSPECTION_TYPES } from '@rondalog/domain/templates.js';
import { EntitySchema } from 'typeorm';

import {
  createForeignKey,
  DELETABLE_COLUMNS,
  EDITABLE_COLUMNS,
  LOCAL_TIMESTAMP_COLUMN,
  TEAM_FOREIGN_KEY,
  TEAM_KEY_COLUMNS,
  TIMESTAMP_COLUMN,
} from '../database/columns.js';

export const Inspection = new EntitySchema({
  name: 'Inspection',
  tableName: 'inspections',
  columns: {
    ...DELETABLE_COLUMNS,
    type: { type: 'enum', enum: INSPECTION_TYPES, enumName: 'inspection_type' },
    siteId: { type: 'uuid' },
    zoneId: { type: 'uuid' },
    // No foreign key: an inspection has its own items, and is valid without its template.
    templateId: { type: 'uuid' },
    templateName: { type: 'text' },
    templateVersion: { type: 'integer' },
    inspectorId: { type: 'uuid' },
    status: { type: 'enum', enum: INSPECTION_STATUSES, enumName: 'inspection_status' },
    startedAt: LOCAL_TIMESTAMP_COLUMN,
    equipmentId: { type: 'text' },
    remarks: { type: 'text' },
    itemCount: { type: 'integer' },
    // When the server stored this version. A completed inspection has no later one.
    receivedAt: TIMESTAMP_COLUMN,
    completedAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
    correctedCompletedAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
    signerName: { type: 'text', nullable: true },
    contentHash: { type: 'text', nullable: true },
    // Text, because contentHash is the hash of exactly these bytes.
    signedContent: { type: 'text', nullable: true },
    compliantCount: { type: 'integer', nullable: true },
    noncompliantCount: { type: 'integer', nullable: true },
    notApplicableCount: { type: 'integer', nullable: true },
    noncompliantItemIds: { type: 'uuid', array: true, nullable: true },
  },
  indices: [{ columns: ['siteId'] }, { columns: ['zoneId'] }, { columns: ['contentHash'] }],
  foreignKeys: [
    createForeignKey('siteId', 'Site'),
    createForeignKey('zoneId', 'Zone'),
    createForeignKey('inspectorId', 'User'),
  ],
  checks: [
    {
      name: 'inspections_completion_check',
      expression: `num_nonnulls("completedAt", "signerName", "contentHash", "signedContent") = CASE status WHEN 'completed' THEN 4 ELSE 0 END`,
    },
    { name: 'inspections_deletion_check', expression: `status = 'draft' OR "deletedAt" IS NULL` },
  ],
});

/** Has its inspection's id, and never changes. */
export const Void = new EntitySchema({
  name: 'Void',
  tableName: 'voids',
  columns: {
    ...EDITABLE_COLUMNS,
    voidedBy: { type: 'uuid' },
    voidedAt: LOCAL_TIMESTAMP_COLUMN,
    reason: { type: 'text' },
  },
  foreignKeys: [createForeignKey('id', 'Inspection'), createForeignKey('voidedBy', 'User')],
});

/**
 * The id of a finding or photo that a completion names, or of a marked copy that a close awaits.
 * That record may not have arrived yet.
 */
export const SignedRecord = new EntitySchema({
  name: 'SignedRecord',
  tableName: 'signed_records',
  columns: TEAM_KEY_COLUMNS,
  foreignKeys: [TEAM_FOREIGN_KEY],
});
