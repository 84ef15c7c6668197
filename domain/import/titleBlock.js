import { isFreeText } from './cells.js';
import { INSPECTION_TYPES_BY_WORD, NAME_LABELS, TITLE_PATTERN, TYPE_LABELS } from './vocabulary.js';

function listTitleRows(entries) {
  const endIndex = entries.findIndex(
    ({ type, reason }) =>
      type !== 'skipped' || ['header', 'userChoice', 'textTooLong'].includes(reason),
  );
  return entries.slice(0, Math.max(endIndex, 0)).map((entry) => entry.row);
}

function findLabeledRow(rows, labels) {
  return rows.find(({ cells }) => cells.length === 2 && labels.has(cells[0].phrase));
}

/** Returns the `{ row, name }` of the checklist's title among the skipped `entries` at the top. */
export function findTitle(entries) {
  const rows = listTitleRows(entries);
  const labeledRow = findLabeledRow(rows, NAME_LABELS);
  if (labeledRow) {
    return { row: labeledRow, name: labeledRow.cells[1].line };
  }
  const titles = rows.flatMap((row) =>
    row.cells
      .filter((cell) => isFreeText(cell) && !cell.isFormField && !/[:.]$/.test(cell.text))
      .map((cell) => ({ row, name: cell.text })),
  );
  return titles.find(({ name }) => TITLE_PATTERN.test(name)) ?? titles[0];
}

/** Returns the inspection type that a "Type" row of the title block names, or null. */
export function findInspectionType(entries) {
  const row = findLabeledRow(listTitleRows(entries), TYPE_LABELS);
  return INSPECTION_TYPES_BY_WORD.get(row?.cells[1].phrase) ?? null;
}
