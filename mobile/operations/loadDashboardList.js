import {
  selectClosedFindings,
  selectOverdueFindings,
  selectUnclosedFindings,
} from '../database/dashboard/findings.js';
import { selectInspections } from '../database/dashboard/inspections.js';
import { listSourceRowIds } from '../database/dashboard/sources.js';
import { listInspectionsByRowId } from '../database/inspections.js';
import { listFindingsByRowId } from '../database/trackedFindings.js';
import { loadScope } from './loadDashboard.js';
import { loadRoundPage } from './loadRounds.js';

const RECORD_LISTS = {
  inspections: { selectSource: selectInspections, listRows: listInspectionsByRowId },
  unclosed: { selectSource: selectUnclosedFindings, listRows: listFindingsByRowId },
  overdue: { selectSource: selectOverdueFindings, listRows: listFindingsByRowId },
  closed: { selectSource: selectClosedFindings, listRows: listFindingsByRowId },
};

/**
 * Returns one page of the rows behind a figure of loadDashboard for `selection`. `filter.listType`
 * is 'rounds', with a `state`, or a key of RECORD_LISTS, with the options of its source. An optional
 * `filter.range` (`{ fromDate, toDate }`) replaces the period.
 */
export async function loadDashboardList(database, { selection, filter }, page) {
  const scope = { ...(await loadScope(database, selection)), ...filter.range };
  if (filter.listType === 'rounds') {
    return loadRoundPage(database, { ...scope, state: filter.state }, page);
  }
  const { selectSource, listRows } = RECORD_LISTS[filter.listType];
  return listRows(database, await listSourceRowIds(database, selectSource(scope, filter), page));
}
