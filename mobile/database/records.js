// Reads and writes of any synced table, by its entity type.
import { toRecord } from '@rondalog/domain/sync/records.js';

import { upsertActionPlans } from './actionPlans.js';
import { upsertAnswers } from './answers.js';
import { upsertFindings } from './findings.js';
import { listInspectionItems } from './inspectionItems.js';
import { upsertInspections } from './inspections.js';
import { upsertSites, upsertZones } from './locations.js';
import { listMarkedCopyIds, upsertPhotos } from './photos.js';
import { IN_JSON_ARRAY } from './rows.js';
import { upsertSchedules } from './schedules.js';
import { getSignedContentText } from './signedContents.js';
import { upsertTemplates } from './templates.js';
import { upsertVoids } from './voids.js';

const UPSERT_FUNCTIONS = {
  sites: upsertSites,
  zones: upsertZones,
  templates: upsertTemplates,
  schedules: upsertSchedules,
  inspections: upsertInspections,
  voids: upsertVoids,
  answers: upsertAnswers,
  findings: upsertFindings,
  actionPlans: upsertActionPlans,
  photos: upsertPhotos,
};

const BOOLEAN_COLUMNS = ['archived', 'active', 'isSigned'];
const JSON_COLUMNS = ['items', 'noncompliantItemIds', 'fieldChanges', 'pauses'];

export function upsertRecords(database, entityType, records) {
  return UPSERT_FUNCTIONS[entityType](database, records);
}

async function buildRecord(database, entityType, row) {
  const record = toRecord(entityType, row);
  for (const columnName of BOOLEAN_COLUMNS.filter((name) => name in row)) {
    record[columnName] = row[columnName] === 1;
  }
  for (const columnName of JSON_COLUMNS.filter((name) => name in row)) {
    record[columnName] = JSON.parse(row[columnName]);
  }
  if (entityType === 'inspections' && row.status === 'completed') {
    record.signedContent = await getSignedContentText(database, row.id);
  } else if (entityType === 'inspections' && !row.deletedAt) {
    record.items = await listInspectionItems(database, row.id);
  } else if (entityType === 'actionPlans' && row.closedBy) {
    record.markedCopyIds = await listMarkedCopyIds(database, row.id);
  }
  return record;
}

/**
 * Returns `{ entityType, syncState, record }` for each of `ids` that is not synced. `record` is in
 * the form that a push sends. A plan of which only some fields were edited also has `editedFields`.
 */
export async function listUnsentRecords(database, entityType, ids) {
  const rows = await database.queryAll(
    `SELECT * FROM ${entityType} WHERE id ${IN_JSON_ARRAY} AND syncState != 'synced' ORDER BY rowid`,
    [JSON.stringify(ids)],
  );
  const entries = [];
  for (const row of rows) {
    const record = await buildRecord(database, entityType, row);
    entries.push({
      entityType,
      syncState: row.syncState,
      record,
      editedFields: row.editedFields?.split(','),
    });
  }
  return entries;
}
