// Read-only views of drafts that a pull has completed, deleted, dropped or delivered only in part.
import { listSignedPhotoIds } from '@rondalog/domain/signedContent.js';

import { listInspectionPhotos } from './photos.js';
import { getSignedContent } from './signedContents.js';

/** Returns the error code for why `inspectionId` cannot be shown as a draft, or null if it can. */
export async function getDraftErrorCode(database, inspectionId) {
  const row = await database.queryOne(
    `SELECT CASE
       WHEN status = 'completed' THEN 'draft_completed'
       WHEN deletedAt IS NOT NULL THEN 'draft_deleted'
       WHEN siteId NOT IN (SELECT id FROM sites) OR zoneId NOT IN (SELECT id FROM zones)
         OR inspectorId NOT IN (SELECT id FROM users) OR NOT EXISTS (SELECT 1 FROM teams)
         THEN 'draft_incomplete'
     END AS errorCode
     FROM inspections WHERE id = ?`,
    [inspectionId],
  );
  return row ? row.errorCode : 'inspection_missing';
}

/** Returns the ids of the inspections that have finding drafts but no runner to open them from. */
export async function listInspectionIdsWithOrphanedFindingDrafts(database, userId) {
  const rows = await database.queryAll(
    `SELECT DISTINCT inspectionId FROM findingDrafts WHERE NOT EXISTS (
       SELECT 1 FROM inspections WHERE id = findingDrafts.inspectionId
         AND status = 'draft' AND deletedAt IS NULL AND inspectorId = ?
     )`,
    [userId],
  );
  return rows.map((row) => row.inspectionId);
}

/** Returns the inspection's answer photos that its stored signed content, if any, does not name. */
export async function listUnsignedPhotos(database, inspectionId) {
  const content = await getSignedContent(database, inspectionId);
  const signedIds = new Set(content ? listSignedPhotoIds(content) : []);
  const photos = await listInspectionPhotos(database, inspectionId);
  return photos.filter(({ id, ownerType }) => ownerType === 'answer' && !signedIds.has(id));
}
