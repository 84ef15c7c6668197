import { MAX_ITEM_TEXT_LENGTH } from '../limits.js';
import { groupItemsBySection } from '../templates.js';
import { isLongerThan, normalizeText } from '../text.js';
import { describeRows, getCell, getYesNo, isFreeText } from './cells.js';
import { assignSections, skipEmptySections } from './sections.js';
import { parseTables } from './tables.js';
import { findInspectionType, findTitle } from './titleBlock.js';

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

// The preview parses the same rows again after each correction, and this step takes the longest.
const describedRows = new WeakMap();

function getDescribedRows(sourceRows) {
  if (!describedRows.has(sourceRows)) {
    describedRows.set(sourceRows, describeRows(sourceRows));
  }
  return describedRows.get(sourceRows);
}

function joinCells(row) {
  return row.cells.map((cell) => cell.line).join(' · ');
}

function applyRowType(entry, rowType) {
  const text = entry.text ?? entry.row.cells.find(isFreeText)?.text ?? joinCells(entry.row);
  if (rowType) {
    return { ...entry, text, type: rowType, reason: entry.reason ?? 'userChoice' };
  }
  const canBeItem = entry.type === 'item' || (entry.reason === 'note' && entry.line.isInTextColumn);
  if (canBeItem && isLongerThan(text, MAX_ITEM_TEXT_LENGTH)) {
    return { ...entry, text, type: 'skipped', reason: 'textTooLong' };
  }
  return { ...entry, text };
}

function isRequired(row, requiredColumn) {
  const isYes = getYesNo(row, requiredColumn?.index);
  return requiredColumn?.role === 'optional' ? isYes !== true : isYes !== false;
}

function toItem({ row, columns, section, text }, availableColumns) {
  return {
    rowNumber: row.rowNumber,
    rowKey: row.rowKey,
    section,
    text,
    guidance: normalizeText(getCell(row, columns.guidance)?.value ?? '') || null,
    required: isRequired(
      row,
      availableColumns.find(({ index }) => index === columns.required),
    ),
    photoRequired: getYesNo(row, columns.photoRequired) ?? false,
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
 * Turns a sheet's non-empty `sourceRows` (`[{ rowNumber, cells, boldColumns?, columnSpans? }]`) into a
 * checklist, by the rules in docs/import.md. Each row is in one of `items`, `sectionRows` and
 * `skippedRows`. The options are the user's corrections:
 * - `columns`: the index, or null, of `section`, `text`, `guidance`, `required` or `photoRequired`;
 * - `rowTypes`: 'item', 'section' or 'skipped' by `rowKey`.
 */
export function parseChecklist(
  sourceRows,
  { columns: columnChoices = {}, rowTypes = {}, defaultSectionName = 'General' } = {},
) {
  const table = parseTables(getDescribedRows(sourceRows), columnChoices);
  const typedEntries = table.entries.map((entry) =>
    applyRowType(entry, rowTypes[entry.row.rowKey]),
  );
  const entries = assignSections(skipEmptySections(typedEntries), defaultSectionName);
  const listEntries = (type) => entries.filter((entry) => entry.type === type);
  const items = listEntries('item').map((entry) => toItem(entry, table.availableColumns));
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
    items: groupItemsBySection(items).flatMap((section) => section.items),
    sectionRows: listEntries('section').map(toSectionRow),
    skippedRows: listEntries('skipped').map((entry) => toSkippedRow(entry, title?.row)),
  };
}
