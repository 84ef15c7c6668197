// Some forms save paper by printing two or more tables side by side.
import { NON_TEXT_ROLES } from './columns.js';

// The fewest texts that another table has for each text of the first one.
const MIN_TEXT_RATIO = 0.2;

/** Returns the answer headings of `row`. Outside the header, they stand in a run such as "Yes", "No". */
function listAnswerHeadings(row, headerRows) {
  const answerCells = row.cells.filter((cell) => cell.headingRole === 'answer');
  const hasNeighbor = (cell, index) =>
    answerCells[index - 1]?.index === cell.index - 1 ||
    answerCells[index + 1]?.index === cell.index + 1;
  return headerRows.has(row) || answerCells.some(hasNeighbor) ? answerCells : [];
}

/**
 * Returns the first column index of each table in `rows`, given the table that they make as a whole.
 * Each table has a column of texts that is followed by the same answer heading.
 */
export function findTableStartIndexes(rows, { availableColumns, headerRows }) {
  const maxTextCount = Math.max(...availableColumns.map((column) => column.distinctCount));
  const textIndexes = availableColumns
    .filter(({ role }) => !NON_TEXT_ROLES.includes(role))
    .filter(({ distinctCount }) => distinctCount >= Math.max(2, maxTextCount * MIN_TEXT_RATIO))
    .map((column) => column.index);
  const answerCells = rows.flatMap((row) => listAnswerHeadings(row, headerRows));
  const tables = textIndexes
    .map((textIndex, tableIndex) => ({
      textIndex,
      answers: answerCells.filter(
        ({ index }) => index > textIndex && index < (textIndexes[tableIndex + 1] ?? Infinity),
      ),
    }))
    .filter(({ answers }) => answers.length > 0);
  const firstPhrases = new Set(tables[0]?.answers.map((cell) => cell.phrase));
  const closingIndexes = new Set(
    [...answerCells, ...availableColumns.filter(({ role }) => role === 'other')].map(
      ({ index }) => index,
    ),
  );
  const startIndexes = tables
    .slice(1)
    .filter(({ answers }) => answers.some((cell) => firstPhrases.has(cell.phrase)))
    .map(
      ({ textIndex }) => Math.max(...[...closingIndexes].filter((index) => index < textIndex)) + 1,
    );
  return [0, ...startIndexes];
}

/** Returns the non-empty parts of `rows` from column `startIndex` to before `endIndex`. */
export function sliceColumns(rows, startIndex, endIndex = Infinity) {
  return rows.flatMap((row) => {
    const cells = row.cells.filter(({ index }) => index >= startIndex && index < endIndex);
    const rowKey = startIndex === 0 ? row.rowKey : `${row.rowKey}:${startIndex}`;
    return cells.length > 0 ? { ...row, rowKey, cells } : [];
  });
}
