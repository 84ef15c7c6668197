// A `scope` is `{ siteId, fromDate, toDate, timeZone }`.
import { COMPLETION_TIME } from '../countedTimes.js';
import { IS_NOT_VOIDED } from '../voids.js';
import { listDateConditions } from '../zonedDates.js';
import { buildSource } from './sources.js';

/**
 * Inspections that count in the period and are not voided, newest first. With `failedItemId`,
 * only those in which that item is non-compliant. The first condition must match the index
 * completedInspections.
 */
export function selectInspections(scope, { failedItemId }) {
  return buildSource({
    table: 'inspections INDEXED BY completedInspections',
    conditions: [
      ['completedAt IS NOT NULL'],
      ...listDateConditions(COMPLETION_TIME, scope),
      failedItemId && ['noncompliantItemIds GLOB ?', `*${failedItemId}*`],
      [IS_NOT_VOIDED],
    ],
    siteId: scope.siteId,
    order: `${COMPLETION_TIME} DESC`,
  });
}

/** Returns the period's `inspectionCount`, with the sums of the fields that a score needs. */
export function sumAnswerCounts(database, scope) {
  const { sql, parameters } = selectInspections(scope, {});
  return database.queryOne(
    `SELECT count(*) AS inspectionCount, total(itemCount) AS itemCount,
            total(compliantCount) AS compliantCount, total(noncompliantCount) AS noncompliantCount,
            total(compliantCount + noncompliantCount + notApplicableCount) AS answeredCount
     ${sql}`,
    parameters,
  );
}

/** Returns `{ itemId, failureCount }` for the `limit` most often failed items. */
export function listFailedItems(database, scope, limit) {
  const { sql, parameters } = selectInspections(scope, {});
  return database.queryAll(
    `SELECT value AS itemId, count(*) AS failureCount
     FROM (SELECT noncompliantItemIds ${sql}) CROSS JOIN json_each(noncompliantItemIds)
     GROUP BY itemId ORDER BY failureCount DESC, itemId LIMIT ?`,
    [...parameters, limit],
  );
}

/** Returns the period's last inspection in which `failedItemId` is non-compliant. */
export function getLatestFailure(database, scope, failedItemId) {
  const { sql, parameters, order } = selectInspections(scope, { failedItemId });
  return database.queryOne(
    `SELECT id, contentHash, templateId, templateName ${sql} ORDER BY ${order} LIMIT 1`,
    parameters,
  );
}
