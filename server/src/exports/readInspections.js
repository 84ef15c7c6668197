import { splitIntoChunks } from '@rondalog/domain/collections.js';
import { canSeeInspection } from '@rondalog/domain/permissions.js';

import { COUNTED_COMPLETED_AT } from '../database/countedTimes.js';

const SUMMARY_BATCH_SIZE = 500;
const MAX_BATCH_BYTES = 200_000;

/** As buildSelectByIds, with the void's fields and `extraColumns`. */
function buildSelectInspections(extraColumns) {
  return `
    SELECT found.* FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position), LATERAL (
      SELECT id, "siteId", "zoneId", "templateName", "inspectorId", "startedAt",
        ${COUNTED_COMPLETED_AT} AS "completedAt", "completedAt" AS "signedAt",
        "contentHash", "voidedAt", "voidedBy", reason AS "voidReason", ${extraColumns}
      FROM inspections LEFT JOIN voids USING ("teamId", id)
      WHERE "teamId" = $1 AND id = requested.id LIMIT 1
    ) AS found ORDER BY position`;
}

const SELECT_SUMMARIES = buildSelectInspections(`
  type, "templateVersion", "equipmentId", remarks, "signerName",
  "compliantCount", "noncompliantCount", "notApplicableCount"`);
const DRAFT_JSON = `(
  SELECT "recordJson" FROM synced_records
  WHERE status = 'draft' AND "teamId" = $1 AND id = requested.id AND "entityType" = 'inspections')`;
const SELECT_CONTENTS = buildSelectInspections(
  `"signedContent", ${DRAFT_JSON}::json -> 'items' AS items`,
);
const SELECT_KEYS = buildSelectInspections(
  `octet_length(coalesce("signedContent", ${DRAFT_JSON})) AS "byteCount"`,
);

/** Yields arrays of ids whose contents total MAX_BATCH_BYTES at most. A larger one stands alone. */
function* splitByByteCount(keys) {
  let ids = [];
  let batchByteCount = 0;
  for (const { id, byteCount } of keys) {
    if (ids.length > 0 && batchByteCount + byteCount > MAX_BATCH_BYTES) {
      yield ids;
      ids = [];
      batchByteCount = 0;
    }
    ids.push(id);
    batchByteCount += byteCount;
  }
  yield ids;
}

/** Yields the export's inspections in arrays, with their counts and without their content. */
export async function* readSummaryBatches({ manager, teamId, inspectionKeys }) {
  for (const keys of splitIntoChunks(inspectionKeys, SUMMARY_BATCH_SIZE)) {
    yield manager.query(SELECT_SUMMARIES, [teamId, keys.map(({ id }) => id)]);
  }
}

/** Yields inspections in arrays, each with `signedContent` and its parsed `content`, or draft `items`. */
export async function* readContentBatches({ manager, teamId }, keys) {
  for (const ids of splitByByteCount(keys)) {
    const rows = await manager.query(SELECT_CONTENTS, [teamId, ids]);
    yield rows.map((row) => ({ ...row, content: JSON.parse(row.signedContent) }));
  }
}

/** Returns the `keys` for readContentBatches of those `ids` that the user may see. */
export async function findVisibleKeys({ manager, teamId, user }, ids) {
  const keys = await manager.query(SELECT_KEYS, [teamId, ids]);
  return keys.filter((key) => canSeeInspection(user, key));
}
