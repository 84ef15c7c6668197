import { MAX_ITEM_TEXT_LENGTH } from '../limits.js';
import { groupItemsBySection } from '../templates.js';
import { isLongerThan, normalizeText } from '../text.js';
import { describeCells, getCell, isProse } from './cells.js';
import { classifyRows } from './classifyRows.js';
import { chooseColumns, describeColumns } from './columns.js';
import { findHeader } from './header.js';
import { assignSections, skipEmptySections } from './sections.js';
import { findInspectionType, findTitle } from './titleBlock.js';
import { parseYesNo } from './vocabulary.js';

export const SKIP_REASONS = [
  'title',
  'aboveTable',
  'header',
  'formField',
  'noText',
  'note',
  'emptySection',
  'belowTable',
  'textTooLong',
  'userChoice',
];

function parseTable(rows, columnChoices) {
  const { startIndex, headings, headerRows } = findHeader(rows);
  const tableRows = rows.slice(startIndex);
  const bodyRows = tableRows.filter((row) => !headerRows.has(row));
  const availableColumns = describeColumns(bodyRows, headings);
  const columns = chooseColumns(availableColumns, bodyRows, columnChoices);
  const entries = [
    ...rows.slice(0, startIndex).map((row) => ({ row, type: 'skipped', reason: 'aboveTable' })),
    ...classifyRows(tableRows, { headerRows, columns }),
  ];
  return { availableColumns, columns, entries: entries.map((entry) => ({ ...entry, columns })) };
}

function joinCells(row) {
  return row.cells.map((cell) => cell.line).join(' · ');
}

function applyRowType(entry, rowType) {
  const text = entry.text ?? entry.row.cells.find(isProse)?.text ?? joinCells(entry.row);
  if (rowType) {
    return { ...entry, text, type: rowType, reason: entry.reason ?? 'userChoice' };
  }
  if (entry.type === 'item' && isLongerThan(text, MAX_ITEM_TEXT_LENGTH)) {
    return { ...entry, text, type: 'skipped', reason: 'textTooLong' };
  }
  return { ...entry, text };
}

function toItem({ row, columns, section, text }) {
  return {
    rowNumber: row.rowNumber,
    rowKey: row.rowKey,
    section,
    text,
    guidance: normalizeText(getCell(row, columns.guidance)?.value ?? '') || null,
    required: parseYesNo(getCell(row, columns.required)?.phrase) ?? true,
    photoRequired: parseYesNo(getCell(row, columns.photoRequired)?.phrase) ?? false,
  };
}

function toSectionRow({ row: { rowNumber, rowKey }, section }) {
  return { rowNumber, rowKey, name: section };
}

function toSkippedRow({ row, text, reason }, titleRow) {
  return {
    rowNumber: row.rowNumber,
    rowKey: row.rowKey,
    text: reason === 'textTooLong' ? text : joinCells(row),
    reason: row === titleRow ? 'title' : reason,
  };
}

/**
 * Turns a sheet's non-empty `sourceRows` (`[{ rowNumber, cells }]`) into a checklist, by the rules in
 * docs/import.md. Each row is in one of `items`, `sectionRows` and `skippedRows`. The options are the
 * user's corrections:
 * - `columns`: the index, or null, of `section`, `text`, `guidance`, `required` or `photoRequired`;
 * - `rowTypes`: 'item', 'section' or 'skipped' by `rowKey`.
 */
export function parseChecklist(
  sourceRows,
  { columns: columnChoices = {}, rowTypes = {}, defaultSectionName = 'General' } = {},
) {
  const rows = sourceRows.map(({ rowNumber, cells }) => ({
    rowNumber,
    rowKey: String(rowNumber),
    cells: describeCells(cells),
  }));
  const table = parseTable(rows, columnChoices);
  const typedEntries = table.entries.map((entry) =>
    applyRowType(entry, rowTypes[entry.row.rowKey]),
  );
  const entries = assignSections(skipEmptySections(typedEntries), defaultSectionName);
  const listEntries = (type) => entries.filter((entry) => entry.type === type);
  const title = findTitle(entries);
  return {
    name: title?.name ?? null,
    type: findInspectionType(entries),
    columns: table.columns,
    availableColumns: table.availableColumns.map(({ index, heading, sample }) => ({
      index,
      heading,
      sample,
    })),
    items: groupItemsBySection(listEntries('item').map(toItem)).flatMap((section) => section.items),
    sectionRows: listEntries('section').map(toSectionRow),
    skippedRows: listEntries('skipped').map((entry) => toSkippedRow(entry, title?.row)),
  };
}
