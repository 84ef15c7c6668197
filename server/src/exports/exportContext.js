// An export first selects the ids of its records, and then reads them in batches. It so needs no
// transaction, and holds no connection while it waits for the client.
import { UnprocessableEntityException } from '@nestjs/common';
import { EXPORT_LIMITS } from '@rondalog/domain/exports/limits.js';
import { createI18n, createTermCache } from '@rondalog/domain/i18n.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { addDays } from '@rondalog/domain/time.js';
import { getDateInZone } from '@rondalog/domain/timeZones.js';
import { getDayStartMs } from '@rondalog/domain/utcOffsets.js';

import {
  COUNTED_CLOSED_AT,
  COUNTED_COMPLETED_AT,
  COUNTED_CREATED_AT,
} from '../database/countedTimes.js';
import { buildInstantSql } from '../database/sql.js';

const SELECT_TEAM = 'SELECT name, "timeZone" FROM teams WHERE id = $1';

const REFERENCE_COLUMNS = {
  sites: 'name, archived, "deletedAt"',
  zones: 'name, archived, "deletedAt"',
  templates: 'name, active',
  users: '"displayName", active',
};

// $2 is a site and $3 an inspector, or null for all. The period runs from $4 to just before $5.
const SELECT_INSPECTION_KEYS = `
  SELECT id, "itemCount", octet_length("signedContent") AS "byteCount"
  FROM inspections, LATERAL (SELECT ${buildInstantSql(COUNTED_COMPLETED_AT)} AS completed) AS times
  WHERE "teamId" = $1 AND status = 'completed' AND completed >= $4 AND completed < $5
    AND "siteId" = coalesce($2, "siteId") AND "inspectorId" = coalesce($3, "inspectorId")
  ORDER BY completed, id LIMIT $6`;

// Those that were unclosed at some time in the period and, if $7 is true, those that are now.
const SELECT_FINDING_IDS = `
  SELECT id, (created >= $4 AND created < $5) OR (status = 'closed' AND closed < $5) AS "hasActivity"
  FROM findings LEFT JOIN LATERAL (
    SELECT "closedAt", "correctedClosedAt", "responsibleUserId" FROM action_plans
    WHERE "teamId" = $1 AND id = findings.id LIMIT 1
  ) AS plan ON true, LATERAL (
    SELECT ${buildInstantSql(COUNTED_CREATED_AT)} AS created,
      ${buildInstantSql(COUNTED_CLOSED_AT)} AS closed
  ) AS times
  WHERE "teamId" = $1 AND "deletedAt" IS NULL AND "siteId" = coalesce($2, "siteId")
    AND coalesce($3, "reporterId") IN ("reporterId", "responsibleUserId")
    AND CASE WHEN status = 'closed' THEN least(created, closed) < $5 AND greatest(created, closed) >= $4
             ELSE created < $5 OR $7 END
  ORDER BY created, id LIMIT $6`;

/** `counts` has any of the keys of EXPORT_LIMITS[exportType]. */
export function assertWithinLimits(exportType, counts) {
  for (const [name, limit] of Object.entries(EXPORT_LIMITS[exportType])) {
    if (counts[name] > limit) {
      throw new UnprocessableEntityException(
        `The export has more than ${limit} ${name}; give a siteId or a shorter period`,
        { errorCode: 'export_too_large' },
      );
    }
  }
}

async function selectRecords({ manager, teamId }, { exportType, user, query, timeZone }) {
  const limits = EXPORT_LIMITS[exportType];
  const startMs = getDayStartMs(query.fromDate, timeZone);
  const endMs = getDayStartMs(addDays(query.toDate, 1), timeZone);
  const inspectorId = isSupervisor(user) ? null : user.id;
  const filter = [teamId, query.siteId ?? null, inspectorId, new Date(startMs), new Date(endMs)];
  const inspectionKeys = await manager.query(SELECT_INSPECTION_KEYS, [
    ...filter,
    limits.inspections + 1,
  ]);
  const findings = await manager.query(SELECT_FINDING_IDS, [
    ...filter,
    limits.findings + 1,
    exportType === 'workbook',
  ]);
  const counts = {
    inspections: inspectionKeys.length,
    answers: inspectionKeys.reduce((sum, { itemCount }) => sum + itemCount, 0),
    findings: findings.length,
  };
  assertWithinLimits(exportType, counts);
  return {
    inspectionKeys,
    findingIds: findings.map(({ id }) => id),
    counts,
    hasFindingActivity: findings.some((finding) => finding.hasActivity),
  };
}

async function loadReferences({ manager, teamId }) {
  const references = {};
  for (const [table, columns] of Object.entries(REFERENCE_COLUMNS)) {
    const statement = `SELECT id, ${columns} FROM ${table} WHERE "teamId" = $1`;
    const rows = await manager.query(statement, [teamId]);
    references[table] = new Map(rows.map((row) => [row.id, row]));
  }
  return references;
}

/**
 * Returns the `context` that domain/exports/rows.js describes. It also has the members of `scope`,
 * and the `inspectionKeys`, `findingIds` and `counts` of the records that `user` exports.
 * `hasFindingActivity` is true if a finding was reported or closed in the period.
 */
export async function loadExportContext(scope, { exportType, user, query }) {
  const exportedAt = new Date().toISOString();
  const [team] = await scope.manager.query(SELECT_TEAM, [scope.teamId]);
  const { timeZone } = team;
  const selection = await selectRecords(scope, { exportType, user, query, timeZone });
  // After the selection, so that every selected record finds its site and zone.
  const references = await loadReferences(scope);
  if (query.siteId && !references.sites.has(query.siteId)) {
    throw new UnprocessableEntityException('siteId: is not a site of the team', {
      errorCode: 'export_unknown_site',
    });
  }
  const i18n = createI18n(query.language);
  return {
    ...scope,
    ...query,
    ...selection,
    ...references,
    exportType,
    user,
    team,
    exportedAt,
    today: getDateInZone(exportedAt, timeZone),
    t: i18n.t,
    getTerm: createTermCache(i18n),
  };
}
