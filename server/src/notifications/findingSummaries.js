// A summary is an unclosed finding with its plan and the names that a mail shows. Lists of them
// start with the most severe, and within a severity with the earliest due date.
import { COUNTED_CREATED_AT } from '../database/countedTimes.js';
import { MAX_ENTRIES_PER_SECTION } from './layout.js';

/** LIMIT keeps the join one lookup in the primary key, whatever the statistics say. */
function buildJoin(tableName, alias, idColumn) {
  return `LEFT JOIN LATERAL (
    SELECT * FROM ${tableName} WHERE "teamId" = $1 AND id = ${idColumn} LIMIT 1
  ) AS ${alias} ON true`;
}

const SUMMARY_ORDER = 'severity DESC, "dueDate", "createdAt", finding.id';

/** Each row's `totalCount` is the number of findings that match `condition`, whatever `limit` is. */
function buildSelect(condition, limit) {
  return `
    SELECT finding.*, site.name AS "siteName", zone.name AS "zoneName",
      reporter."displayName" AS "reporterName",
      coalesce(assignee."displayName", responsible) AS "responsibleName"
    FROM (
      SELECT finding.id, "siteId", "zoneId", "reporterId", description, severity, "immediateAction",
        status, "correctiveAction", responsible, "responsibleUserId",
        ${COUNTED_CREATED_AT} AS "createdAt",
        to_char("dueDate"::timestamp, 'YYYY-MM-DD') AS "dueDate",
        count(*) OVER ()::integer AS "totalCount"
      FROM findings AS finding ${buildJoin('action_plans', 'plan', 'finding.id')}
      WHERE finding."teamId" = $1 AND finding."deletedAt" IS NULL AND status <> 'closed'
        AND ${condition}
      ORDER BY ${SUMMARY_ORDER} LIMIT ${limit}
    ) AS finding
    ${buildJoin('sites', 'site', 'finding."siteId"')}
    ${buildJoin('zones', 'zone', 'finding."zoneId"')}
    ${buildJoin('users', 'reporter', '"reporterId"')}
    ${buildJoin('users', 'assignee', '"responsibleUserId"')}
    ORDER BY ${SUMMARY_ORDER}`;
}

const SELECT_BY_IDS = buildSelect('finding.id = ANY ($2)', 'ALL');
const SELECT_READY_TO_CLOSE = buildSelect(`status = 'done'`, MAX_ENTRIES_PER_SECTION);
const SELECT_OVERDUE = buildSelect(
  `status <> 'done' AND plan."dueDate" < $2
    AND ($3::uuid IS NULL OR $3 IN ("reporterId", "responsibleUserId"))`,
  MAX_ENTRIES_PER_SECTION,
);

export function listSummariesByIds({ manager, teamId }, findingIds) {
  return manager.query(SELECT_BY_IDS, [teamId, findingIds]);
}

/** Returns as `records` the first summaries, as many as a mail shows, and the `totalCount` of all. */
async function queryFirstSummaries(manager, statement, parameters) {
  const records = await manager.query(statement, parameters);
  return { records, totalCount: records[0]?.totalCount ?? 0 };
}

export function findReadyToCloseSummaries({ manager, teamId }) {
  return queryFirstSummaries(manager, SELECT_READY_TO_CLOSE, [teamId]);
}

/** Unless `userId` is null, keeps those that this user reported or is responsible for. */
export function findOverdueSummaries({ manager, teamId }, { today, userId }) {
  return queryFirstSummaries(manager, SELECT_OVERDUE, [teamId, today, userId]);
}
