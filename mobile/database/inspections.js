import { getReportNumber } from '@rondalog/domain/inspections.js';
import { splitSearchTerms, toSearchText } from '@rondalog/domain/text.js';
import { addDays } from '@rondalog/domain/time.js';

import { IN_JSON_ARRAY, joinConditions, upsertRows } from './rows.js';
import { INSPECTION_SYNC_STATUS } from './syncOverview.js';

// Must equal the expression in the table's indexes.
export const LIST_TIME = 'coalesce(correctedCompletedAt, completedAt, startedAt)';

const LIST_COLUMNS = `inspections.id, type, status, templateName, inspectorId, startedAt, completedAt,
  equipmentId, itemCount, compliantCount, noncompliantCount, contentHash,
  sites.name AS siteName, zones.name AS zoneName,
  users.displayName AS inspectorName, users.active AS isInspectorActive,
  ${INSPECTION_SYNC_STATUS} AS syncStatus, inspections.id IN (SELECT id FROM voids) AS isVoided,
  coalesce(
    compliantCount + noncompliantCount + notApplicableCount,
    (SELECT count(*) FROM answers
     WHERE inspectionId = inspections.id AND value IS NOT NULL)
  ) AS answeredCount,
  (SELECT count(*) FROM findings
   WHERE inspectionId = inspections.id AND deletedAt IS NULL) AS findingCount`;

const LIST_JOINS = `LEFT JOIN sites ON sites.id = inspections.siteId
  LEFT JOIN zones ON zones.id = zoneId
  LEFT JOIN users ON users.id = inspectorId`;

function toRow({ items, ...inspection }) {
  const { templateName, equipmentId, signerName, noncompliantItemIds } = inspection;
  const searchableValues = [getReportNumber(inspection), templateName, equipmentId, signerName];
  return {
    ...inspection,
    searchText: toSearchText(searchableValues.join(' ')),
    noncompliantItemIds: noncompliantItemIds ? JSON.stringify(noncompliantItemIds) : null,
  };
}

export async function getInspection(database, inspectionId) {
  const row = await database.queryOne('SELECT * FROM inspections WHERE id = ?', [inspectionId]);
  return row && { ...row, noncompliantItemIds: JSON.parse(row.noncompliantItemIds) };
}

function buildSearchCondition(term) {
  const sql = `(instr(inspections.searchText, ?)
                OR inspections.siteId IN (SELECT id FROM sites WHERE instr(searchText, ?))
                OR zoneId IN (SELECT id FROM zones WHERE instr(searchText, ?)))`;
  return [sql, term, term, term];
}

function buildListConditions(filter) {
  const { id, status, siteId, inspectorId, fromDate, toDate, searchQuery = '' } = filter;
  return joinConditions([
    ['inspections.deletedAt IS NULL'],
    id && ['inspections.id = ?', id],
    status && ['status = ?', status],
    siteId && ['inspections.siteId = ?', siteId],
    inspectorId && ['inspectorId = ?', inspectorId],
    fromDate && [`${LIST_TIME} >= ?`, fromDate],
    toDate && [`${LIST_TIME} < ?`, addDays(toDate, 1)],
    ...splitSearchTerms(searchQuery).map(buildSearchCondition),
  ]);
}

/** Without statistics, SQLite does not know that few inspections are drafts and most are completed. */
function selectListTable({ id, status, siteId, inspectorId }) {
  if (id) {
    return 'inspections';
  }
  if (status === 'draft') {
    return 'inspections INDEXED BY inspectionsByStatus';
  }
  if (siteId) {
    return 'inspections INDEXED BY inspectionsBySite';
  }
  return inspectorId ? 'inspections INDEXED BY inspectionsByInspector' : 'inspections';
}

/**
 * Returns one page of list rows, newest first. Every key of `filter` is optional: `id`, `status`,
 * `siteId`, `inspectorId`, `searchQuery`, and the inclusive YYYY-MM-DD dates `fromDate` and `toDate`.
 */
export function listInspections(database, filter, { limit, offset }) {
  const { sql, parameters } = buildListConditions(filter);
  return database.queryAll(
    `SELECT ${LIST_COLUMNS} FROM ${selectListTable(filter)} ${LIST_JOINS}
     WHERE ${sql}
     ORDER BY ${LIST_TIME} DESC, inspections.rowid DESC
     LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

/** Returns the list rows of the inspections with `rowIds`, in that order. */
export function listInspectionsByRowId(database, rowIds) {
  return database.queryAll(
    `SELECT ${LIST_COLUMNS} FROM (SELECT key, value FROM json_each(?)) AS page
     CROSS JOIN inspections ON inspections.rowid = page.value ${LIST_JOINS}
     ORDER BY page.key`,
    [JSON.stringify(rowIds)],
  );
}

/** Returns the local timestamp of the oldest list row, or null if there is none. */
export async function getOldestInspectionTime(database) {
  const row = await database.queryOne(
    `SELECT ${LIST_TIME} AS listTime FROM inspections WHERE deletedAt IS NULL
     ORDER BY ${LIST_TIME} LIMIT 1`,
  );
  return row && row.listTime;
}

/** Returns the rows of those `inspectionIds` whose signed content the phone holds. */
export function listInspectionsWithContent(database, inspectionIds) {
  return database.queryAll(
    `SELECT id, contentHash, completedAt, signaturePath, reportPath FROM inspections
     WHERE id ${IN_JSON_ARRAY} AND id IN (SELECT inspectionId FROM signedContents)`,
    [JSON.stringify(inspectionIds)],
  );
}

/** Returns every inspection's owner, state and files. `hasContent` is 0 or 1. */
export function listInspectionHeaders(database) {
  return database.queryAll(
    `SELECT id, inspectorId, status, contentHash, signaturePath, reportPath,
            id IN (SELECT inspectionId FROM signedContents) AS hasContent
     FROM inspections`,
  );
}

export function upsertInspections(database, inspections) {
  return upsertRows(database, 'inspections', inspections.map(toRow));
}

// The columns below belong to this phone, so changing them is not an edit to sync or audit.

export function setCurrentSectionIndex(database, inspectionId, sectionIndex) {
  return database.run('UPDATE inspections SET currentSectionIndex = ? WHERE id = ?', [
    sectionIndex,
    inspectionId,
  ]);
}

export function setStoredReport(database, inspectionId, { reportPath, isLogoMissing, voidedAt }) {
  return database.run(
    'UPDATE inspections SET reportPath = ?, isReportLogoMissing = ?, reportVoidedAt = ? WHERE id = ?',
    [reportPath, isLogoMissing, voidedAt, inspectionId],
  );
}

export function clearFilePaths(database, inspectionId) {
  return database.run(
    'UPDATE inspections SET signaturePath = NULL, reportPath = NULL WHERE id = ?',
    [inspectionId],
  );
}
