import { classifyRows } from './classifyRows.js';
import { chooseColumns, describeColumns } from './columns.js';
import { findHeader } from './header.js';
import { findTableStartIndexes, sliceColumns } from './sideBySide.js';

/** A form that names each section above a repeated header names the first one above the table. */
function hasSectionAboveHeader(tableEntries) {
  const firstKeptEntry = tableEntries.find((entry) => entry.type !== 'skipped');
  return (
    firstKeptEntry?.type === 'item' &&
    tableEntries.some(
      (entry, index) => entry.type === 'section' && tableEntries[index + 1]?.reason === 'header',
    )
  );
}

function classifyRowsAbove(rows, tableEntries) {
  const sectionCell =
    hasSectionAboveHeader(tableEntries) && rows.at(-1)?.cells.find((cell) => cell.hasWords);
  return rows.map((row) =>
    row === rows.at(-1) && sectionCell && !sectionCell.isFormField
      ? { row, type: 'section', text: sectionCell.text }
      : { row, type: 'skipped', reason: 'aboveTable' },
  );
}

function parseTable(rows, columnChoices) {
  const header = findHeader(rows);
  const tableRows = rows.slice(header.startIndex);
  const bodyRows = tableRows.filter((row) => !header.headerRows.has(row));
  const availableColumns = describeColumns(bodyRows, header.headings);
  const columns = chooseColumns(availableColumns, bodyRows, columnChoices);
  const tableEntries = classifyRows(tableRows, header, columns);
  const entries = [
    ...classifyRowsAbove(rows.slice(0, header.startIndex), tableEntries),
    ...tableEntries,
  ];
  return {
    availableColumns,
    columns,
    headerRows: header.headerRows,
    entries: entries.map((entry) => ({ ...entry, columns })),
  };
}

/**
 * Returns the `availableColumns` and chosen `columns` of a sheet's `rows`, and its `entries`: for each
 * row of each table, the result of classifyRows with that table's `columns`.
 */
export function parseTables(rows, columnChoices) {
  const wholeTable = parseTable(rows, columnChoices);
  const startIndexes = findTableStartIndexes(rows, wholeTable);
  if (
    startIndexes.length === 1 ||
    Object.values(columnChoices).some((index) => index >= startIndexes[1])
  ) {
    return wholeTable;
  }
  const tables = startIndexes.map((startIndex, tableIndex) =>
    parseTable(
      sliceColumns(rows, startIndex, startIndexes[tableIndex + 1]),
      tableIndex === 0 ? columnChoices : {},
    ),
  );
  return {
    ...wholeTable,
    columns: tables[0].columns,
    entries: tables.flatMap((table) => table.entries),
  };
}
