// Queries that relate findings of the same zone and checklist item.
import { REPEAT_PERIOD_DAYS } from '@rondalog/domain/findings.js';

import { COUNTED_CREATED_AT } from './countedTimes.js';

/**
 * An expression on a row of `findings`: the id of the finding that it repeats, or NULL. It is not
 * stored, because a colleague's close can reach the phone after the new finding was recorded. The
 * period counts the dates of the two local timestamps, as the reports print them.
 */
const REPEATED_FINDING_ID = `(
  SELECT earlier.id FROM findings AS earlier
  WHERE earlier.zoneId = findings.zoneId AND earlier.itemId = findings.itemId
    AND earlier.status = 'closed' AND earlier.deletedAt IS NULL AND earlier.id != findings.id
    AND earlier.planClosedAt >= date(substr(${COUNTED_CREATED_AT}, 1, 10), '-${REPEAT_PERIOD_DAYS} days')
    -- Ends the index range at a date that no UTC offset can exceed.
    AND earlier.planClosedAt < date(${COUNTED_CREATED_AT}, '+2 days')
    AND julianday(earlier.planClosedAt) <= julianday(${COUNTED_CREATED_AT})
  ORDER BY julianday(earlier.planClosedAt) DESC, earlier.id LIMIT 1
)`;

/** Returns `findings`, each with `repeatOf`: `{ id, closedAt }` of the one it repeats, or null. */
export async function addRepeatOf(database, findings) {
  const rows = await database.queryAll(
    `SELECT findings.id AS repeatId, repeated.id, repeated.planClosedAt AS closedAt
     FROM json_each(?) AS requested
     CROSS JOIN findings ON findings.id = requested.value
     CROSS JOIN findings AS repeated ON repeated.id = ${REPEATED_FINDING_ID}`,
    [JSON.stringify(findings.map((finding) => finding.id))],
  );
  const repeatedById = new Map(rows.map(({ repeatId, ...repeated }) => [repeatId, repeated]));
  return findings.map((finding) => ({
    ...finding,
    repeatOf: repeatedById.get(finding.id) ?? null,
  }));
}

/** Returns the unclosed findings of other inspections on the zone and items of `draft`, oldest first. */
export function listEarlierFindings(database, draft) {
  return database.queryAll(
    `SELECT id, itemId, description, severity, status, createdAt
     FROM findings INDEXED BY findingsByZone
     WHERE zoneId = ? AND status IN ('open', 'in_progress', 'done') AND deletedAt IS NULL
       AND EXISTS (SELECT 1 FROM inspectionItems WHERE inspectionId = ? AND id = findings.itemId)
       AND inspectionId != ?
     ORDER BY createdAt, id`,
    [draft.zoneId, draft.id, draft.id],
  );
}

/** This is not an edit to push: the server derives the same value from the completion. */
export function setLastSeenOpenAt(database, { id, lastSeenOpenAt }) {
  return database.run('UPDATE findings SET lastSeenOpenAt = ? WHERE id = ?', [lastSeenOpenAt, id]);
}
