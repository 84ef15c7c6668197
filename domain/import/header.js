import { getCell, hasItemFlags, isFreeText, isShortLabel } from './cells.js';
import { findHeaderByLayout } from './headerLayout.js';
import { KEY_LABELS } from './vocabulary.js';

export const TEXT_ROLES = ['text', 'item', 'description'];

const MAX_SCORED_HEADING_COUNT = 4;
const TEXT_HEADING_SCORE = 3;
const MAX_WEAK_HEADER_INDEX = 4;
// An answer that this share of the rows has is printed beside the items, not a repeated header.
const PRINTED_ANSWER_RATIO = 0.4;

function listHeadings(row) {
  return row.cells.filter((cell) => cell.headingRole !== null);
}

export function hasTextHeading(row) {
  return row.cells.some((cell) => TEXT_ROLES.includes(cell.headingRole));
}

function isAnswerKey(row) {
  return KEY_LABELS.has(row.cells[0]?.phrase) && !hasTextHeading(row);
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
  const minCount = Math.max(3, rows.length * PRINTED_ANSWER_RATIO);
  return new Set([...counts.keys()].filter((key) => counts.get(key) >= minCount));
}

/** Returns true if `row` heads columns with the days of a month or the steps of a scale. */
function hasNumberedColumns(row) {
  return (
    hasTextHeading(row) &&
    ['1', '2', '3'].every((number) => row.cells.some((cell) => cell.line === number))
  );
}

function scoreHeader(row, printedAnswerKeys) {
  const headings = listHeadings(row).filter(
    (cell) => hasTextHeading(row) || !printedAnswerKeys.has(toCellKey(cell)),
  );
  const headingCount =
    new Set(headings.map((cell) => cell.phrase)).size + (hasNumberedColumns(row) ? 1 : 0);
  const hasTableHeading = headings.some((cell) => !['other', 'area'].includes(cell.headingRole));
  if (headingCount < 2 || !hasTableHeading || isAnswerKey(row)) {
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
  return (
    repeatedCells.length >= 2 ||
    (row.rowNumber > headerRow.rowNumber && hasTextHeading({ cells: repeatedCells }))
  );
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
  // One known heading is enough for a header at the top.
  const topRow = rows
    .slice(0, MAX_WEAK_HEADER_INDEX + 1)
    .find((row) => hasTextHeading(row) && row.cells.every(isShortLabel));
  return topRow ?? findHeaderByLayout(rows);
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
  return hasTextHeading(row) && listHeadings(row).length >= row.cells.filter(isFreeText).length / 2;
}

/** Returns the set of rows that repeat the title block above a repeated header, as on a second page. */
function findPageTitleRows(rows, startIndex, headerRows) {
  const titleLines = new Set(rows.slice(0, startIndex).map((row) => row.cells[0]?.line));
  const pageTitleRows = new Set();
  for (let index = rows.length - 2; index > startIndex; index -= 1) {
    const isAboveHeader = headerRows.has(rows[index + 1]) || pageTitleRows.has(rows[index + 1]);
    if (isAboveHeader && titleLines.has(rows[index].cells[0]?.line)) {
      pageTitleRows.add(rows[index]);
    }
  }
  return pageTitleRows;
}

/**
 * Finds the header of the table in `rows`. Returns the `startIndex` of the table, the header's cells
 * as `headings`, and the set of `headerRows`: the header, its repeats and the `pageTitleRows`.
 */
export function findHeader(rows) {
  const printedAnswerKeys = findPrintedAnswerKeys(rows);
  const bestRow = findBestHeaderRow(rows, printedAnswerKeys);
  if (!bestRow) {
    return { startIndex: 0, headings: [], headerRows: new Set(), pageTitleRows: new Set() };
  }
  const lines = rows.filter(
    (row) =>
      row === bestRow ||
      (Math.abs(row.rowNumber - bestRow.rowNumber) === 1 && continuesHeader(row, bestRow)),
  );
  const findColumn = (role) => bestRow.cells.find((cell) => cell.headingRole === role)?.index;
  const flagColumns = {
    required: findColumn('required'),
    photoRequired: findColumn('photoRequired'),
  };
  const repeatedRows = rows.filter(
    (row) =>
      lines.includes(row) ||
      (!hasItemFlags(row, flagColumns) &&
        !isAnswerKey(row) &&
        lines.some((line) => repeatsHeadings(row, line, printedAnswerKeys))),
  );
  const startIndex = rows.indexOf(repeatedRows[0]);
  const pageTitleRows = findPageTitleRows(rows, startIndex, new Set(repeatedRows));
  return {
    startIndex,
    pageTitleRows,
    headings: lines.flatMap((line) => line.cells),
    headerRows: new Set([...repeatedRows, ...pageTitleRows]),
  };
}
