// The findings that have changed since all their photos to prefetch were last found on the phone.
// A prefetch follows every sync, so it visits these instead of all the unclosed findings.

const MISSING_FINDING_PHOTOS = `findings CROSS JOIN photos ON ownerId = findings.id
  WHERE findings.id = prefetchCandidates.findingId
    AND status != 'closed' AND findings.deletedAt IS NULL AND ? IN (reporterId, responsibleUserId)
    AND photos.deletedAt IS NULL AND localUri IS NULL`;

export function insertPrefetchCandidates(database, findingIds) {
  return database.run('INSERT OR IGNORE INTO prefetchCandidates SELECT value FROM json_each(?)', [
    JSON.stringify(findingIds),
  ]);
}

/** Deletes the candidates that have no photo for listPhotoIdsToPrefetch. */
export function prunePrefetchCandidates(database, userId) {
  return database.run(
    `DELETE FROM prefetchCandidates WHERE NOT EXISTS (SELECT 1 FROM ${MISSING_FINDING_PHOTOS})`,
    [userId],
  );
}

/** Returns the ids of the photos, not yet downloaded, of the user's drafts and unclosed findings. */
export async function listPhotoIdsToPrefetch(database, userId) {
  const rows = await database.queryAll(
    `SELECT photos.id FROM inspections CROSS JOIN photos ON inspectionId = inspections.id
     WHERE status = 'draft' AND inspections.deletedAt IS NULL AND inspectorId = ?
       AND photos.deletedAt IS NULL AND localUri IS NULL
     UNION ALL
     SELECT photos.id FROM prefetchCandidates CROSS JOIN ${MISSING_FINDING_PHOTOS}`,
    [userId, userId],
  );
  return rows.map((row) => row.id);
}
