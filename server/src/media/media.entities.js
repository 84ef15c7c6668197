import { CAPTURE_SOURCES, PHOTO_OWNER_TYPES } from '@rondalog/domain/photos.js';
import { FILE_TYPES } from '@rondalog/domain/sync/uploads.js';
import { EntitySchema } from 'typeorm';

import {
  createForeignKey,
  DELETABLE_COLUMNS,
  LOCAL_TIMESTAMP_COLUMN,
  TEAM_FOREIGN_KEY,
  TEAM_KEY_COLUMNS,
  TIMESTAMP_COLUMN,
} from '../database/columns.js';

export const Photo = new EntitySchema({
  name: 'Photo',
  tableName: 'photos',
  columns: {
    ...DELETABLE_COLUMNS,
    ownerType: { type: 'enum', enum: PHOTO_OWNER_TYPES, enumName: 'photo_owner_type' },
    ownerId: { type: 'uuid' },
    inspectionId: { type: 'uuid', nullable: true },
    // Set in a marked copy. It has no foreign key, because a copy can arrive before its original.
    originalPhotoId: { type: 'uuid', nullable: true },
    takenAt: { ...LOCAL_TIMESTAMP_COLUMN, nullable: true },
    captureSource: {
      type: 'enum',
      enum: CAPTURE_SOURCES,
      enumName: 'capture_source',
      nullable: true,
    },
    sha256: { type: 'text', nullable: true },
    width: { type: 'integer', nullable: true },
    height: { type: 'integer', nullable: true },
    // Null in the tombstone of a photo whose file has not been uploaded.
    remotePath: { type: 'text', nullable: true },
    isSigned: { type: 'boolean', default: false },
  },
  indices: [
    { columns: ['originalPhotoId'], where: '"originalPhotoId" IS NOT NULL' },
    // For the audit pack: an inspection's answer photos, and a finding's photos.
    { columns: ['inspectionId'], where: '"inspectionId" IS NOT NULL' },
    { columns: ['ownerId'], where: '"inspectionId" IS NULL' },
  ],
  foreignKeys: [TEAM_FOREIGN_KEY, createForeignKey('inspectionId', 'Inspection')],
  checks: [
    {
      name: 'photos_owner_check',
      expression: `("ownerType" = 'answer') = ("inspectionId" IS NOT NULL)`,
    },
    {
      name: 'photos_file_check',
      expression: '"remotePath" IS NULL OR num_nulls(sha256, width, height) = 0',
    },
  ],
});

/** An inspection's signature image or PDF report. Phones do not pull these rows. */
export const InspectionFile = new EntitySchema({
  name: 'InspectionFile',
  tableName: 'inspection_files',
  columns: {
    ...TEAM_KEY_COLUMNS,
    inspectionId: { type: 'uuid' },
    fileType: { type: 'enum', enum: FILE_TYPES, enumName: 'inspection_file_type' },
    sha256: { type: 'text' },
    receivedAt: TIMESTAMP_COLUMN,
  },
  indices: [{ columns: ['inspectionId'] }],
  foreignKeys: [createForeignKey('inspectionId', 'Inspection')],
});
