import { EntitySchema } from 'typeorm';

import { TIMESTAMP_COLUMN } from '../database/columns.js';

/** The current version of each record that a team's phones pull. */
export const SyncedRecord = new EntitySchema({
  name: 'SyncedRecord',
  tableName: 'synced_records',
  columns: {
    // `id` comes first, so that the planner cannot read a team's rows through the key and sort them.
    id: { type: 'uuid', primary: true },
    teamId: { type: 'uuid', primary: true },
    entityType: { type: 'text', primary: true },
    cursorTimestamp: TIMESTAMP_COLUMN,
    // Both are null if the team may see the record. Otherwise only supervisors and this inspector may.
    inspectionId: { type: 'uuid', nullable: true },
    inspectorId: { type: 'uuid', nullable: true },
    // Text, so that a pull sends it without parsing it.
    recordJson: { type: 'text' },
  },
  indices: [
    // The predicate is always true. It limits the index to queries on the cursor: with statistics that
    // predate a team, the planner would also choose it to find a row by id, and read all the team's rows.
    {
      columns: ['teamId', 'cursorTimestamp'],
      unique: true,
      where: '"cursorTimestamp" IS NOT NULL',
    },
    { columns: ['inspectionId'], where: `"entityType" = 'answers'` },
  ],
  // `inspectorId` is copied from the inspection, so this fails if that is missing. A foreign key would
  // look the inspection up again for every answer.
  checks: [
    {
      name: 'synced_records_inspector_check',
      expression: '("inspectionId" IS NULL) = ("inspectorId" IS NULL)',
    },
  ],
});
