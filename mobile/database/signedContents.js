import { listSignedFindingIds, listSignedPhotoIds } from '@rondalog/domain/signedContent.js';

import { LIST_TIME } from './inspections.js';

/** Returns the JSON string, or null if the phone has none for `inspectionId`. */
export async function getSignedContentText(database, inspectionId) {
  const row = await database.queryOne(
    'SELECT signedContent FROM signedContents WHERE inspectionId = ?',
    [inspectionId],
  );
  return row && row.signedContent;
}

/** Returns the parsed signed content, or null. */
export async function getSignedContent(database, inspectionId) {
  return JSON.parse(await getSignedContentText(database, inspectionId));
}

/** Stores the `signedContent` JSON string byte for byte, because `contentHash` covers it. */
export function insertSignedContent(database, inspectionId, signedContent) {
  return database.run('INSERT INTO signedContents (inspectionId, signedContent) VALUES (?, ?)', [
    inspectionId,
    signedContent,
  ]);
}

/** Returns the ids of those of the `inspectionCount` latest completed inspections that have none. */
export async function listLatestIdsWithoutContent(database, inspectionCount) {
  const rows = await database.queryAll(
    `SELECT id FROM (
       SELECT id FROM inspections WHERE status = 'completed' AND deletedAt IS NULL
       ORDER BY ${LIST_TIME} DESC LIMIT ?
     ) WHERE id NOT IN (SELECT inspectionId FROM signedContents)`,
    [inspectionCount],
  );
  return rows.map((row) => row.id);
}

/** Returns the ids of the findings and photos that any completion of `inspectionId` names. */
export async function listSignedIds(database, inspectionId) {
  const rows = await database.queryAll(
    `SELECT signedContent FROM signedContents WHERE inspectionId = ?
     UNION ALL
     SELECT fieldChanges ->> '$.signedContent.newValue' FROM auditEvents
     WHERE entityId = ? AND action = 'second_completion'`,
    [inspectionId, inspectionId],
  );
  return rows
    .map((row) => JSON.parse(row.signedContent))
    .flatMap((content) => [...listSignedFindingIds(content), ...listSignedPhotoIds(content)]);
}
