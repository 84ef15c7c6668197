import { groupRecordsBy, splitIntoChunks } from '@rondalog/domain/collections.js';
import { findRepeatedId } from '@rondalog/domain/exports/repeats.js';
import { REPEAT_PERIOD_DAYS } from '@rondalog/domain/findings.js';
import { getLocalDate } from '@rondalog/domain/time.js';

import { COUNTED_CLOSED_AT, COUNTED_CREATED_AT } from '../database/countedTimes.js';
import { TEAM_FILTER } from '../database/sql.js';
import { findVisibleKeys, readContentBatches } from './readInspections.js';

const BATCH_SIZE = 100;

const SELECT_FINDINGS = `
  SELECT found.* FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position), LATERAL (
    SELECT id, "inspectionId", "itemId", "siteId", "zoneId", "reporterId", description, severity,
      "immediateAction", status, "lastSeenOpenAt", "rootCause", "correctiveAction",
      responsible, "responsibleUserId", to_char("dueDate"::timestamp, 'YYYY-MM-DD') AS "dueDate",
      "closureNotes", "closedBy",
      ${COUNTED_CREATED_AT} AS "createdAt", ${COUNTED_CLOSED_AT} AS "closedAt"
    FROM findings LEFT JOIN action_plans USING ("teamId", id)
    WHERE "teamId" = $1 AND id = requested.id LIMIT 1
  ) AS found ORDER BY position`;

// The closed findings that each finding in $2 could repeat: findRepeatedId decides. 4 days cover the
// UTC offsets. OFFSET keeps the subquery a lookup by zone and item, whatever the statistics say.
const SELECT_REPEAT_CANDIDATES = `
  SELECT requested.id AS "repeatId", candidate.*
  FROM unnest($2::uuid[], $3::uuid[], $4::uuid[], $5::date[]) AS requested (id, "zoneId", "itemId", date),
  LATERAL (
    SELECT id, "zoneId", "itemId", "closedAt" FROM findings, LATERAL (
      SELECT ${COUNTED_CLOSED_AT} AS "closedAt" FROM action_plans
      WHERE "teamId" = $1 AND id = findings.id LIMIT 1
    ) AS plan
    WHERE "zoneId" = requested."zoneId" AND "itemId" = requested."itemId"
      AND status = 'closed' AND "deletedAt" IS NULL AND ${TEAM_FILTER}
      AND left("closedAt", 10)::date BETWEEN date - ${REPEAT_PERIOD_DAYS} AND date + 4
    OFFSET 0
  ) AS candidate`;

/** Yields the export's findings in arrays, oldest first, each with the fields of its plan. */
export async function* readFindingBatches({ manager, teamId, findingIds }) {
  for (const ids of splitIntoChunks(findingIds, BATCH_SIZE)) {
    yield manager.query(SELECT_FINDINGS, [teamId, ids]);
  }
}

/** Returns a Map from finding id to `{ inspection, item }`, for the inspections that the user may see. */
async function readOrigins(context, findings) {
  const findingsByInspectionId = groupRecordsBy(findings, 'inspectionId');
  const keys = await findVisibleKeys(context, Array.from(findingsByInspectionId.keys()));
  const originsById = new Map();
  for await (const inspections of readContentBatches(context, keys)) {
    for (const { id, startedAt, voidedAt, content, items } of inspections) {
      for (const finding of findingsByInspectionId.get(id)) {
        const item = (content?.items ?? items)?.find(
          (candidate) => candidate.id === finding.itemId,
        );
        originsById.set(finding.id, { inspection: { id, startedAt, voidedAt }, item: item?.text });
      }
    }
  }
  return originsById;
}

/** Returns a batch of `findings` with the further fields that buildFindingRow needs. */
export async function addFindingLinks(context, findings) {
  const originsById = await readOrigins(context, findings);
  const candidates = await context.manager.query(SELECT_REPEAT_CANDIDATES, [
    context.teamId,
    findings.map(({ id }) => id),
    findings.map(({ zoneId }) => zoneId),
    findings.map(({ itemId }) => itemId),
    findings.map(({ createdAt }) => getLocalDate(createdAt)),
  ]);
  const candidatesByRepeatId = groupRecordsBy(candidates, 'repeatId');
  return findings.map((finding) => ({
    ...finding,
    ...originsById.get(finding.id),
    repeatOf: findRepeatedId(finding, candidatesByRepeatId.get(finding.id) ?? []),
  }));
}
