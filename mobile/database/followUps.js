import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { listShownPhotos } from '@rondalog/domain/markedPhotos.js';

import { addRepeatOf } from './earlierFindings.js';
import { IN_JSON_ARRAY } from './rows.js';

function listFindingRows(database, findingIds) {
  // CROSS JOIN makes SQLite look up each id, instead of scanning the findings.
  return database.queryAll(
    `SELECT findings.id, inspectionId, description, severity, immediateAction, findings.status,
            reopenCount, createdAt, lastSeenOpenAt, rootCause, correctiveAction, plans.dueDate,
            coalesce(assignees.displayName, plans.responsible) AS responsible,
            closureNotes, closedAt, sites.name AS siteName, zones.name AS zoneName,
            reporters.displayName AS reporterName, closers.displayName AS closerName,
            inspections.status AS inspectionStatus, inspections.startedAt AS inspectionStartedAt,
            findings.syncState != 'synced' OR plans.syncState != 'synced' AS isUnsent
     FROM json_each(?) AS selection
     CROSS JOIN findings ON findings.id = selection.value
     LEFT JOIN actionPlans AS plans ON plans.id = findings.id
     LEFT JOIN sites ON sites.id = findings.siteId
     LEFT JOIN zones ON zones.id = findings.zoneId
     LEFT JOIN users AS reporters ON reporters.id = reporterId
     LEFT JOIN users AS assignees ON assignees.id = plans.responsibleUserId
     LEFT JOIN users AS closers ON closers.id = closedBy
     LEFT JOIN inspections ON inspections.id = inspectionId
     WHERE findings.deletedAt IS NULL
     ORDER BY selection.key`,
    [JSON.stringify(findingIds)],
  );
}

function listPhotoRows(database, findingIds) {
  return database.queryAll(
    `SELECT id, ownerType, ownerId, originalPhotoId, width, height, takenAt, captureSource, updatedAt
     FROM photos
     WHERE ownerId ${IN_JSON_ARRAY} AND deletedAt IS NULL
     ORDER BY updatedAt, rowid`,
    [JSON.stringify(findingIds)],
  );
}

/**
 * Returns the findings of `findingIds` that are not deleted, in that order, each with its plan's
 * fields, the names of what it references, `repeatOf`, `beforePhotos` and `afterPhotos`.
 */
export async function listFollowUpFindings(database, findingIds) {
  const rows = await addRepeatOf(database, await listFindingRows(database, findingIds));
  const shownPhotos = listShownPhotos(await listPhotoRows(database, findingIds));
  const photosByOwnerId = groupRecordsBy(shownPhotos, 'ownerId');
  return rows.map((row) => {
    const photos = photosByOwnerId.get(row.id) ?? [];
    return {
      ...row,
      isUnsent: row.isUnsent === 1,
      beforePhotos: photos.filter((photo) => photo.ownerType === 'finding'),
      afterPhotos: photos.filter((photo) => photo.ownerType === 'closure'),
    };
  });
}
