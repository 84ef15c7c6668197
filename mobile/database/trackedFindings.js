// The queries of the Findings Tracker and of Home's counts. A `selection` is
// `{ user, today, filter }`, where `filter` has any of the keys of DEFAULT_FINDING_FILTER. A
// supervisor tracks all findings; an inspector, those that they reported or are responsible for.
// A condition is `[sql, ...parameters]`.
import {
  FINDING_STATUSES,
  NOT_CLOSED,
  RESOLVED_STATUSES,
  SEVERITIES,
} from '@rondalog/domain/findings.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { splitSearchTerms, toSearchText } from '@rondalog/domain/text.js';

import { addRepeatOf } from './earlierFindings.js';
import { IN_JSON_ARRAY, joinConditions } from './rows.js';
import { listUsers } from './users.js';

// With no more matches than this, looking each one up is faster than scanning again for a page.
const MAX_LOOKUP_COUNT = 1000;
const UNINDEXED_TABLE = 'findings NOT INDEXED';
const UNRESOLVED_STATUSES = FINDING_STATUSES.filter(
  (status) => !RESOLVED_STATUSES.includes(status),
);

function matchesStatus(filter, status) {
  if (filter.isOverdue && RESOLVED_STATUSES.includes(status)) {
    return false;
  }
  if (filter.status === NOT_CLOSED) {
    return status !== 'closed';
  }
  return !filter.status || filter.status === status;
}

function buildStatusSql(statuses) {
  return `status IN (${statuses.map((status) => `'${status}'`).join(', ')})`;
}

function buildSearchCondition(term, members) {
  // GLOB scans text faster than instr. Brackets make its wildcards literal.
  const pattern = `*${term.replace(/[*?[]/g, '[$&]')}*`;
  const zoneIds = `SELECT zones.id FROM zones JOIN sites ON sites.id = zones.siteId
                   WHERE zones.searchText || ' ' || sites.searchText GLOB ?`;
  const memberIds = members
    .filter((member) => toSearchText(member.displayName).includes(term))
    .map((member) => member.id);
  // EXISTS is evaluated once, and skips the lookup for each row if no zone matches.
  const sql = `(EXISTS (${zoneIds}) AND zoneId IN (${zoneIds})
                OR responsibleUserId IN (${memberIds.map(() => '?').join(', ')})
                OR searchText GLOB ? OR planSearchText GLOB ?)`;
  return [sql, pattern, pattern, ...memberIds, pattern, pattern];
}

/** Returns the conditions that no index can seek, so that each finding is tested in turn. */
function listScannedConditions({ user, members, filter: { isMine, searchQuery = '' } }) {
  return [
    isMine && ['responsibleUserId = ?', user.id],
    !isMine &&
      !isSupervisor(user) && ['(reporterId = ? OR responsibleUserId = ?)', user.id, user.id],
    ...splitSearchTerms(searchQuery).map((term) => buildSearchCondition(term, members)),
  ].filter(Boolean);
}

/**
 * Returns the FROM and WHERE clauses for the findings of `selection` with one of `statuses`. They
 * are looked up by `selection.rowIds`, if scanSelection has found those.
 */
function buildSource(selection, statuses, { condition, table = 'findings' }) {
  const { today, filter, rowIds } = selection;
  const { severity, siteId, isOverdue } = filter;
  const { sql, parameters } = joinConditions([
    ['deletedAt IS NULL'],
    // The indexes start with the status, so it is constrained even if every status matches.
    [buildStatusSql(statuses.filter((status) => matchesStatus(filter, status)))],
    severity && ['severityRank = ?', SEVERITIES.indexOf(severity)],
    siteId && ['siteId = ?', siteId],
    isOverdue && ['dueDate < ?', today],
    condition,
    ...(rowIds ? [[`rowid ${IN_JSON_ARRAY}`, rowIds]] : listScannedConditions(selection)),
  ]);
  return { sql: `FROM ${rowIds ? UNINDEXED_TABLE : table} WHERE ${sql}`, parameters };
}

/**
 * Returns the `summary` of `selection`: `{ findingCount, overdueCount, unplannedCount }`. If
 * `needsRowIds` is set and few findings match, `rowIds` is their JSON array; otherwise it is null.
 */
async function scanSelection(database, selection, { needsRowIds }) {
  // A search reads the rows themselves, which is faster in table order than through an index.
  const table = selection.filter.searchQuery ? UNINDEXED_TABLE : 'findings';
  const { sql, parameters } = buildSource(selection, FINDING_STATUSES, { table });
  const isUnresolved = buildStatusSql(UNRESOLVED_STATUSES);
  const rowIdsSql = `iif(count(*) <= ${MAX_LOOKUP_COUNT}, json_group_array(rowid), NULL)`;
  const { rowIds, ...summary } = await database.queryOne(
    `SELECT count(*) AS findingCount,
            count(*) FILTER (WHERE dueDate < ? AND ${isUnresolved}) AS overdueCount,
            count(*) FILTER (WHERE NOT isPlanComplete AND ${isUnresolved}) AS unplannedCount,
            ${needsRowIds ? rowIdsSql : 'NULL'} AS rowIds
     ${sql}`,
    [selection.today, ...parameters],
  );
  return { summary, rowIds };
}

async function listRowIds(database, { sql, parameters }, { order, limit }) {
  const rows = await database.queryAll(
    `SELECT rowid AS findingRowId ${sql} ORDER BY ${order} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => row.findingRowId);
}

/** Returns the list's first `limit` rowids. Each half has an index in its order, so it ends early. */
async function listLeadingRowIds(database, selection, limit) {
  const { today, filter } = selection;
  const overdueIds = await listRowIds(
    database,
    buildSource(selection, UNRESOLVED_STATUSES, { condition: ['dueDate < ?', today] }),
    { order: 'severityRank DESC, dueDate, createdAt DESC', limit },
  );
  if (filter.isOverdue) {
    return overdueIds;
  }
  const isNotOverdue = `(${buildStatusSql(RESOLVED_STATUSES)} OR dueDate IS NULL OR dueDate >= ?)`;
  const otherIds = await listRowIds(
    database,
    buildSource(selection, FINDING_STATUSES, { condition: [isNotOverdue, today] }),
    { order: 'severityRank DESC, createdAt DESC', limit: limit - overdueIds.length },
  );
  return [...overdueIds, ...otherIds];
}

/** Returns the list rows of the findings with `rowIds`, in that order. */
export async function listFindingsByRowId(database, rowIds) {
  const rows = await database.queryAll(
    `SELECT findings.*, planClosedAt AS closedAt,
            coalesce(assignees.displayName, plans.responsible) AS responsible,
            sites.name AS siteName, zones.name AS zoneName,
            findings.id IN (SELECT id FROM findingDrafts UNION SELECT findingId FROM planTextDrafts)
              AS hasDraft
     FROM json_each(?) AS page
     CROSS JOIN findings ON findings.rowid = page.value
     LEFT JOIN actionPlans AS plans ON plans.id = findings.id
     LEFT JOIN users AS assignees ON assignees.id = plans.responsibleUserId
     LEFT JOIN sites ON sites.id = findings.siteId
     LEFT JOIN zones ON zones.id = zoneId
     ORDER BY page.key`,
    [JSON.stringify(rowIds)],
  );
  return (await addRepeatOf(database, rows)).map((row) => ({
    ...row,
    needsPlan: row.isPlanComplete === 0 && UNRESOLVED_STATUSES.includes(row.status),
    hasDraft: row.hasDraft === 1,
  }));
}

/**
 * Returns one page of `selection`: overdue first, then by severity. Within a severity, the longest
 * overdue or else the newest comes first. Each row has the `summary` of the whole selection.
 */
export async function listTrackedFindings(database, { user, today, filter }, { limit, offset }) {
  const members = filter.searchQuery ? await listUsers(database) : [];
  const selection = { user, today, filter, members };
  const needsRowIds = listScannedConditions(selection).length > 0;
  const { summary, rowIds } = await scanSelection(database, selection, { needsRowIds });
  const leadingIds = await listLeadingRowIds(database, { ...selection, rowIds }, offset + limit);
  const rows = await listFindingsByRowId(database, leadingIds.slice(offset));
  return rows.map((row) => ({ ...row, summary }));
}

/** Returns Home's `{ openCount, overdueCount }` for `user` on the date `today`. */
export async function countTrackedFindings(database, user, today) {
  const selection = { user, today, filter: { status: NOT_CLOSED } };
  const { summary } = await scanSelection(database, selection, { needsRowIds: false });
  return { openCount: summary.findingCount, overdueCount: summary.overdueCount };
}

/** Returns the number of the team's findings that wait for a supervisor to close them. */
export async function countDoneFindings(database) {
  const { findingCount } = await database.queryOne(
    "SELECT count(*) AS findingCount FROM findings WHERE deletedAt IS NULL AND status = 'done'",
  );
  return findingCount;
}
