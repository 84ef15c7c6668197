import { getCell, isProse } from './cells.js';

export const TEXT_ROLES = ['text', 'item', 'description'];

const MAX_SCORED_HEADING_COUNT = 5;
const TEXT_HEADING_SCORE = 2;

function listHeadings(row) {
  return row.cells.filter((cell) => cell.headingRole !== null);
}

export function hasTextHeading(row) {
  return row.cells.some((cell) => TEXT_ROLES.includes(cell.headingRole));
}

function toCellKey({ index, phrase }) {
  return `${index} ${phrase}`;
}

/** Returns the keys of the answers that most `rows` have, such as a printed "Yes" and "No". */
function findPrintedAnswerKeys(rows) {
  const counts = new Map();
  for (const cell of rows.flatMap(listHeadings)) {
    counts.set(toCellKey(cell), (counts.get(toCellKey(cell)) ?? 0) + 1);
  }
  const minCount = Math.max(3, rows.length * 0.4);
  return new Set([...counts.keys()].filter((key) => counts.get(key) >= minCount));
}

function scoreHeader(row, printedAnswerKeys) {
  const headings = listHeadings(row).filter(
    (cell) => hasTextHeading(row) || !printedAnswerKeys.has(toCellKey(cell)),
  );
  const headingCount = new Set(headings.map((cell) => cell.phrase)).size;
  const namesTable = headings.some((cell) => !['other', 'area'].includes(cell.headingRole));
  if (headingCount < 2 || !namesTable) {
    return 0;
  }
  return (
    Math.min(headingCount, MAX_SCORED_HEADING_COUNT) +
    (hasTextHeading(row) ? TEXT_HEADING_SCORE : 0)
  );
}

function repeatsHeadings(row, headerRow, printedAnswerKeys) {
  const repeatedCells = row.cells.filter(
    (cell) =>
      (cell.hasWords || cell.headingRole !== null) &&
      cell.phrase !== '' &&
      cell.phrase === getCell(headerRow, cell.index)?.phrase &&
      !printedAnswerKeys.has(toCellKey(cell)),
  );
  return repeatedCells.length >= 2 || hasTextHeading({ cells: repeatedCells });
}

function findBestHeaderRow(rows, printedAnswerKeys) {
  // The count of rows below keeps a closing table of actions or signatures from winning.
  const scores = rows.map(
    (row, index) => scoreHeader(row, printedAnswerKeys) * (rows.length - index),
  );
  const bestScore = Math.max(0, ...scores);
  if (bestScore >= rows.length) {
    return rows[scores.indexOf(bestScore)];
  }
  return rows.slice(0, 4).find((row) => row.cells.length === 1 && hasTextHeading(row));
}

/** Returns true if `row`, which is next to `headerRow`, is another line of the same header. */
function continuesHeader(row, headerRow) {
  if (hasTextHeading(headerRow)) {
    const textHeading = headerRow.cells.findLast((cell) => TEXT_ROLES.includes(cell.headingRole));
    return (
      row.rowNumber > headerRow.rowNumber &&
      row.cells[0]?.index > textHeading.index &&
      listHeadings(row).length >= 2
    );
  }
  return hasTextHeading(row) && listHeadings(row).length >= row.cells.filter(isProse).length / 2;
}

/**
 * Finds the header of the table in `rows`. Returns `{ startIndex, headings, headerRows }`: the index
 * of the table's first row, the header's cells, and the set of rows that are the header or repeat it.
 */
export function findHeader(rows) {
  const printedAnswerKeys = findPrintedAnswerKeys(rows);
  const bestRow = findBestHeaderRow(rows, printedAnswerKeys);
  if (!bestRow) {
    return { startIndex: 0, headings: [], headerRows: new Set() };
  }
  const lines = rows.filter(
    (row) =>
      row === bestRow ||
      (Math.abs(row.rowNumber - bestRow.rowNumber) === 1 && continuesHeader(row, bestRow)),
  );
  const headerRows = rows.filter((row) =>
    lines.some((line) => row === line || repeatsHeadings(row, line, printedAnswerKeys)),
  );
  return {
    startIndex: rows.indexOf(headerRows[0]),
    headings: lines.flatMap((line) => line.cells),
    headerRows: new Set(headerRows),
  };
}
