// A summary is an unclosed finding with its plan and the names that a mail shows. Lists of them
// start with the most severe, and within a severity with the earliest due date.

/** LIMIT keeps the join one lookup in the primary key, whatever the statistics say. */
function buildJoin(tableName, alias, idColumn) {
  return `LEFT JOIN LATERAL (
    SELECT * FROM ${tableName} WHERE "teamId" = $1 AND id = ${idColumn} LIMIT 1
  ) AS ${alias} ON true`;
}

function buildSelect(condition) {
  return `
    SELECT finding.id, description, severity, "immediateAction", status, "createdAt",
      site.name AS "siteName", zone.name AS "zoneName", reporter."displayName" AS "reporterName",
      "correctiveAction", to_char("dueDate"::timestamp, 'YYYY-MM-DD') AS "dueDate",
      "responsibleUserId", coalesce(assignee."displayName", responsible) AS "responsibleName"
    FROM findings AS finding
    ${buildJoin('action_plans', 'plan', 'finding.id')}
    ${buildJoin('sites', 'site', 'finding."siteId"')}
    ${buildJoin('zones', 'zone', 'finding."zoneId"')}
    ${buildJoin('users', 'reporter', '"reporterId"')}
    ${buildJoin('users', 'assignee', '"responsibleUserId"')}
    WHERE finding."teamId" = $1 AND finding."deletedAt" IS NULL AND status <> 'closed'
      AND ${condition}
    ORDER BY severity DESC, plan."dueDate", "createdAt", finding.id`;
}

const SELECT_BY_IDS = buildSelect('finding.id = ANY ($2)');
const SELECT_READY_TO_CLOSE = buildSelect(`status = 'done'`);
const SELECT_OVERDUE = buildSelect(`status <> 'done' AND plan."dueDate" < $2
  AND ($3::uuid IS NULL OR $3 IN ("reporterId", "responsibleUserId"))`);

export function listSummariesByIds({ manager, teamId }, findingIds) {
  return manager.query(SELECT_BY_IDS, [teamId, findingIds]);
}

export function listReadyToCloseSummaries({ manager, teamId }) {
  return manager.query(SELECT_READY_TO_CLOSE, [teamId]);
}

/** Unless `userId` is null, keeps those that this user reported or is responsible for. */
export function listOverdueSummaries({ manager, teamId }, { today, userId }) {
  return manager.query(SELECT_OVERDUE, [teamId, today, userId]);
}
