// A phone that has not received a close can still link an answer to that finding. A closed finding
// cannot be reopened, so its hazard is untracked until its zone and item get a new finding.
import { listFindingsByRowId } from './trackedFindings.js';

// The first comparison must match the index findingsSeenAfterClose.
const HAS_UNTRACKED_HAZARD = `julianday(lastSeenOpenAt) > julianday(planClosedAt)
  AND status = 'closed' AND NOT EXISTS (
    SELECT 1 FROM findings AS later INDEXED BY findingsByZone
    WHERE later.zoneId = findings.zoneId AND later.itemId = findings.itemId
      -- The index has the status before the item, so it is constrained even though all match.
      AND later.status IN ('open', 'in_progress', 'done', 'closed') AND later.deletedAt IS NULL
      AND julianday(coalesce(later.correctedCreatedAt, later.createdAt))
        > julianday(findings.planClosedAt)
      AND (later.status != 'closed'
           OR julianday(later.planClosedAt) >= julianday(findings.lastSeenOpenAt))
  )`;

/** Returns the list rows of the closed findings with an untracked hazard, the most severe first. */
export async function listUntrackedHazards(database) {
  const rows = await database.queryAll(
    `SELECT rowid AS findingRowId FROM findings INDEXED BY findingsSeenAfterClose
     WHERE ${HAS_UNTRACKED_HAZARD} ORDER BY severityRank DESC, id`,
  );
  const rowIds = rows.map((row) => row.findingRowId);
  return listFindingsByRowId(database, rowIds);
}

export async function hasUntrackedHazard(database, findingId) {
  const sql = `SELECT 1 FROM findings WHERE id = ? AND ${HAS_UNTRACKED_HAZARD}`;
  return Boolean(await database.queryOne(sql, [findingId]));
}
