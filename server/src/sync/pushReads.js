import { listDeletedIds, listIdsToRead, PUSH_READ_ORDER } from '@rondalog/domain/sync/pushReads.js';

import { TEAM_FILTER } from '../database/sql.js';
import { findSignedIds } from '../inspections/signedRecords.js';
import { findMarkedCopies } from '../media/markedCopies.js';
import { findRelatedRecords } from './syncedTables.js';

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

/** Returns the `stored` parameter of decidePush for the parsed `push`. */
export async function readStoredData(scope, push) {
  const stored = await findRelatedRecords(scope, PUSH_READ_ORDER, (entityType, found) =>
    listIdsToRead(entityType, push, found),
  );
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
