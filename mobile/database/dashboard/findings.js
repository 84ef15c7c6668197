// A `scope` is `{ siteId, fromDate, toDate, today, timeZone }`. The first condition of each source
// and the two time expressions must match its index.
import { getAgeBandDates } from '@rondalog/domain/dashboard/dateRanges.js';
import { SEVERITIES } from '@rondalog/domain/findings.js';
import { addDays } from '@rondalog/domain/time.js';

import { COUNTED_CREATED_AT } from '../countedTimes.js';
import { IN_JSON_ARRAY } from '../rows.js';
import { buildDayNumberSql, listDateConditions } from '../zonedDates.js';
import { buildSource } from './sources.js';

const REPORT_TIME = `unixepoch(${COUNTED_CREATED_AT})`;
const CLOSE_TIME = 'unixepoch(planClosedAt)';
// How long before a period clock changes are followed, to date the findings that were closed in it.
const OFFSET_LOOKBACK_DAYS = 5 * 366;

/** The indexes start with the severity, so it is constrained even if `severity` is undefined. */
function buildSeverityCondition(severity) {
  const ranks = severity ? [SEVERITIES.indexOf(severity)] : Array.from(SEVERITIES.keys());
  return [`severityRank IN (${ranks.join(', ')})`];
}

/** A close can precede its report if a phone's clock was wrong. That counts as 0 days. */
function buildDaysToCloseSql(scope) {
  const reportScope = { ...scope, fromDate: addDays(scope.fromDate, -OFFSET_LOOKBACK_DAYS) };
  const reportDay = buildDayNumberSql(REPORT_TIME, reportScope);
  return `max(0, ${buildDayNumberSql(CLOSE_TIME, scope)} - ${reportDay})`;
}

/** Findings that are not closed today, optionally of one `severity` and one of AGE_BANDS. */
export function selectUnclosedFindings({ siteId, today, timeZone }, { severity, ageBand }) {
  const reportDates = ageBand && getAgeBandDates(ageBand, today);
  return buildSource({
    table: 'findings INDEXED BY unclosedFindings',
    conditions: [
      ["status != 'closed'"],
      buildSeverityCondition(severity),
      ...listDateConditions(REPORT_TIME, { ...reportDates, timeZone }),
    ],
    siteId,
    order: `severityRank DESC, ${REPORT_TIME}`,
  });
}

/** Findings that are overdue today, optionally of one `person` of mergeResponsiblePeople. */
export function selectOverdueFindings({ siteId, today }, { person }) {
  return buildSource({
    table: 'findings INDEXED BY unresolvedFindings',
    conditions: [
      ["status NOT IN ('done', 'closed') AND dueDate < ?", today],
      person && [
        `(responsibleUserId = ? OR responsibleUserId IS NULL AND planResponsible ${IN_JSON_ARRAY})`,
        person.userId,
        JSON.stringify(person.typedNames),
      ],
    ],
    siteId,
    order: 'dueDate',
  });
}

/** Findings that were closed in the period, optionally of one `severity`. The slowest is first. */
export function selectClosedFindings(scope, { severity }) {
  return buildSource({
    table: 'findings INDEXED BY closedFindings',
    conditions: [
      ["status = 'closed' AND planClosedAt IS NOT NULL"],
      buildSeverityCondition(severity),
      ...listDateConditions(CLOSE_TIME, scope),
    ],
    siteId: scope.siteId,
    order: `${buildDaysToCloseSql(scope)} DESC`,
  });
}

/** Returns the `groups` of mergeResponsiblePeople. */
export function listOverdueGroups(database, scope) {
  const { sql, parameters } = selectOverdueFindings(scope, {});
  return database.queryAll(
    `SELECT responsibleUserId AS userId, planResponsible AS typedName, count(*) AS planCount,
            min(dueDate) AS oldestDueDate
     ${sql} GROUP BY responsibleUserId, planResponsible`,
    parameters,
  );
}

/** Returns the `findingCount` of selectClosedFindings, and their days to close as `totalDays`. */
export function sumDaysToClose(database, scope, filter) {
  const { sql, parameters } = selectClosedFindings(scope, filter);
  return database.queryOne(
    `SELECT count(*) AS findingCount, total(${buildDaysToCloseSql(scope)}) AS totalDays ${sql}`,
    parameters,
  );
}
