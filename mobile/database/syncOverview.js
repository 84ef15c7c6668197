// Read-only views of what has and has not reached the server.
import { IN_JSON_ARRAY } from './rows.js';
import { getSyncPosition } from './syncPosition.js';
import { countQueuedRecords } from './syncStates.js';

/** 'failed', 'waiting' or 'synced', for a row of `inspections` with its children and files. */
export const INSPECTION_SYNC_STATUS = `CASE
  WHEN inspections.id IN (SELECT inspectionId FROM syncProblems WHERE problemType = 'refusal')
    OR EXISTS (SELECT 1 FROM uploads WHERE inspectionId = inspections.id AND uploadState = 'failed')
    THEN 'failed'
  WHEN inspections.syncState != 'synced'
    OR EXISTS (SELECT 1 FROM uploads WHERE inspectionId = inspections.id)
    OR EXISTS (SELECT 1 FROM answers WHERE inspectionId = inspections.id AND syncState != 'synced')
    OR EXISTS (SELECT 1 FROM findings WHERE inspectionId = inspections.id AND syncState != 'synced')
    OR inspections.id IN (SELECT inspectionId FROM photos WHERE syncState != 'synced')
    OR inspections.id IN (SELECT id FROM voids WHERE syncState != 'synced')
    THEN 'waiting'
  ELSE 'synced' END`;

function countUploadsAndProblems(database) {
  return database.queryOne(
    `SELECT count(DISTINCT (SELECT coalesce(originalPhotoId, id) FROM photos WHERE id = uploads.id))
              FILTER (WHERE uploadState = 'pending') AS photo,
            count(*) FILTER (WHERE uploadState = 'pending' AND uploadType = 'signature') AS signature,
            count(*) FILTER (WHERE uploadState = 'pending' AND uploadType = 'report') AS report,
            count(*) FILTER (WHERE uploadState = 'pending' AND failureCount > 0) AS delayedUploadCount,
            count(*) FILTER (WHERE uploadState = 'failed') AS failure,
            (SELECT count(*) FROM syncProblems WHERE problemType = 'refusal') AS refusal,
            (SELECT count(*) FROM syncProblems WHERE problemType = 'conflict') AS conflict
     FROM uploads`,
  );
}

/**
 * `recordCounts` (by entity type) and `uploadCounts` (by upload type) are what is queued;
 * `problemCounts` is by the `problemType` of listProblemGroups.
 */
export async function getSyncOverview(database) {
  const { lastSyncAt, clockOffsetMs } = await getSyncPosition(database);
  const recordCounts = await countQueuedRecords(database);
  const { failure, refusal, conflict, delayedUploadCount, ...uploadCounts } =
    await countUploadsAndProblems(database);
  return {
    lastSyncAt,
    clockOffsetMs,
    recordCounts,
    uploadCounts,
    delayedUploadCount,
    problemCounts: { failure, refusal, conflict },
    hasQueuedWork: Object.values({ ...recordCounts, ...uploadCounts }).some((count) => count > 0),
    hasProblems: failure + refusal + conflict > 0,
  };
}

/**
 * Returns 'pending', 'failed' or 'uploaded' by photo id. A photo that is neither in this phone's
 * queue nor on the server has no state. A marked copy has the worse of its own and its original's.
 */
export async function getPhotoUploadStates(database, photoIds) {
  const rows = await database.queryAll(
    `SELECT photos.id, CASE WHEN max(uploads.uploadState = 'failed') THEN 'failed'
                            WHEN count(uploads.id) > 0 THEN 'pending'
                            ELSE 'uploaded' END AS uploadState
     FROM photos LEFT JOIN uploads ON uploads.id IN (photos.id, originalPhotoId)
     WHERE photos.id ${IN_JSON_ARRAY} AND (uploads.id IS NOT NULL OR remotePath IS NOT NULL)
     GROUP BY photos.id`,
    [JSON.stringify(photoIds)],
  );
  return Object.fromEntries(rows.map((row) => [row.id, row.uploadState]));
}
