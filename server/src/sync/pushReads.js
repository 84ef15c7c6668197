import { listDeletedIds, listIdsToRead, PUSH_READ_ORDER } from '@rondalog/domain/sync/pushReads.js';
import { mapEntityTypes } from '@rondalog/domain/sync/records.js';

import { TEAM_FILTER } from '../database/sql.js';
import { findSignedIds } from '../inspections/signedRecords.js';
import { findMarkedCopies } from '../media/markedCopies.js';
import { findRecordsByType } from './syncedTables.js';

function buildReferenceSelect(tableName, columnName) {
  return `
    SELECT "${columnName}" AS id FROM ${tableName}
    WHERE "${columnName}" = ANY ($2) AND "deletedAt" IS NULL AND ${TEAM_FILTER}`;
}

const COUNT_LOCATION_REFERENCES = `
  SELECT id, count(*)::integer AS "referenceCount" FROM (
    ${buildReferenceSelect('inspections', 'siteId')} UNION ALL
    ${buildReferenceSelect('inspections', 'zoneId')} UNION ALL
    ${buildReferenceSelect('findings', 'siteId')} UNION ALL
    ${buildReferenceSelect('findings', 'zoneId')}
  ) AS referenced GROUP BY id`;

async function countLocationReferences({ manager, teamId }, locationIds) {
  if (locationIds.length === 0) {
    return new Map();
  }
  const rows = await manager.query(COUNT_LOCATION_REFERENCES, [teamId, locationIds]);
  return new Map(rows.map(({ id, referenceCount }) => [id, referenceCount]));
}

/** Reads the records that `push` names in one statement, and again while those name further ones. */
async function readStoredRecords(scope, push) {
  let stored = mapEntityTypes(PUSH_READ_ORDER, () => new Map());
  let readIdCount = 0;
  for (;;) {
    const idsByType = mapEntityTypes(PUSH_READ_ORDER, (type) => listIdsToRead(type, push, stored));
    const idCount = Object.values(idsByType).flat().length;
    if (idCount === readIdCount) {
      return stored;
    }
    stored = await findRecordsByType(scope, idsByType);
    readIdCount = idCount;
  }
}

/** Returns the `stored` parameter of decidePush for the parsed `push`. */
export async function readStoredData(scope, push) {
  const stored = await readStoredRecords(scope, push);
  const { findings, photos, sites, zones } = push.records;
  for (const copy of await findMarkedCopies(scope, listDeletedIds(photos))) {
    stored.photos.set(copy.id, copy);
  }
  return {
    ...stored,
    signedIds: await findSignedIds(scope, listDeletedIds([...findings, ...photos])),
    referenceCounts: await countLocationReferences(scope, listDeletedIds([...sites, ...zones])),
  };
}
