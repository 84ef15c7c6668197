import { MAX_ITEM_TEXT_LENGTH } from '../limits.js';
import { groupItemsBySection } from '../templates.js';
import { isLongerThan, normalizeText, toSearchText } from '../text.js';
import { describeCells, getCell, isFormField, isProse } from './cells.js';
import { classifyRows } from './classifyRows.js';
import { chooseColumns, describeColumns } from './columns.js';
import { findHeader } from './header.js';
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

export function parseChecklist(
  sourceRows,
  { columns: choices = {}, rowTypes = {}, defaultSectionName = 'General' } = {},
) {
  const rows = sourceRows
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      rowKey: String(rowNumber),
      cells: describeCells(cells),
    }))
    .filter((row) => row.cells.length > 0);
  const { startIndex, headings, headerRows } = findHeader(rows);
  const bodyRows = rows.slice(startIndex).filter((row) => !headerRows.has(row));
  const availableColumns = describeColumns(bodyRows, headings);
  const columns = chooseColumns(availableColumns, bodyRows, choices);
  const entries = [
    ...rows
      .slice(0, startIndex)
      .map((row) => ({
        row,
        text: row.cells.find(isProse)?.text,
        type: 'skipped',
        reason: 'aboveTable',
      })),
    ...classifyRows(rows.slice(startIndex), { headerRows, columns }),
  ];
  const items = [];
  const sectionRows = [];
  const skippedRows = [];
  const usedNames = new Set();
  let section = defaultSectionName;
  for (const entry of entries) {
    const { rowNumber, rowKey, cells } = entry.row;
    const text = entry.text || cells[0].line;
    const isTooLong = isLongerThan(text, MAX_ITEM_TEXT_LENGTH);
    const type = rowTypes[rowKey] ?? (isTooLong ? 'skipped' : entry.type);
    if (type === 'skipped') {
      const reason = entry.reason ?? (isTooLong ? 'textTooLong' : 'userChoice');
      skippedRows.push({ rowNumber, rowKey, text, reason });
    } else if (type === 'section') {
      section = text.replace(/:$/, '');
      section += usedNames.has(toSearchText(section)) ? ' 2' : '';
      usedNames.add(toSearchText(section));
      sectionRows.push({ rowNumber, rowKey, name: section });
    } else {
      section = getCell(entry.row, columns.section)?.line ?? section;
      items.push({
        rowNumber,
        rowKey,
        section,
        text,
        guidance: normalizeText(getCell(entry.row, columns.guidance)?.value ?? '') || null,
        required: parseYesNo(getCell(entry.row, columns.required)?.phrase) ?? true,
        photoRequired: parseYesNo(getCell(entry.row, columns.photoRequired)?.phrase) ?? false,
      });
    }
  }
  return {
    name:
      rows
        .slice(0, startIndex)
        .flatMap((row) => row.cells)
        .find((cell) => isProse(cell) && !isFormField(cell))?.line ?? null,
    type: null,
    columns,
    availableColumns: availableColumns.map(({ index, heading, sample }) => ({
      index,
      heading,
      sample,
    })),
    items: groupItemsBySection(items).flatMap((group) => group.items),
    sectionRows,
    skippedRows,
  };
}
