import { SEVERITIES } from '@rondalog/domain/findings.js';
import { toSearchText } from '@rondalog/domain/text.js';

import { upsertRows } from './rows.js';

export function getFinding(database, findingId) {
  return database.queryOne('SELECT * FROM findings WHERE id = ?', [findingId]);
}

export function listInspectionFindings(database, inspectionId) {
  return database.queryAll(
    'SELECT * FROM findings WHERE inspectionId = ? AND deletedAt IS NULL ORDER BY createdAt, rowid',
    [inspectionId],
  );
}

/** Leaves out the columns that triggers copy from the finding's plan. */
function toRow({
  dueDate,
  responsibleUserId,
  isPlanComplete,
  planSearchText,
  planResponsible,
  planClosedAt,
  ...finding
}) {
  return {
    ...finding,
    severityRank: SEVERITIES.indexOf(finding.severity),
    searchText: toSearchText(`${finding.description} ${finding.immediateAction}`),
  };
}

export function upsertFindings(database, findings) {
  return upsertRows(database, 'findings', findings.map(toRow));
}
