// Finds a header whose words are not in the vocabulary. On a blank form, its labels stand right of
// the items, above columns that are empty.
import { groupRecordsBy } from '../collections.js';
import { isFreeText, isShortLabel } from './cells.js';

/** Returns the free-text cells of the column that has the most of them. */
function listItemCells(rows) {
  const freeTextCells = rows.flatMap((row) => row.cells.filter(isFreeText));
  const columns = [...groupRecordsBy(freeTextCells, 'index').values()];
  return columns.sort((first, second) => second.length - first.length)[0] ?? [];
}

function areAdjacentLabels(cells) {
  return (
    cells.some((cell, cellIndex) => cells[cellIndex + 1]?.index === cell.index + 1) &&
    cells.every(isShortLabel)
  );
}

/** Returns the last row of labels that has most of the items below it, if it heads empty columns. */
export function findHeaderByLayout(rows) {
  const itemCells = listItemCells(rows);
  const middleCell = itemCells[Math.floor(itemCells.length / 2)];
  if (!middleCell) {
    return undefined;
  }
  const listRightCells = (row) =>
    row.cells.filter((cell) => cell.index > middleCell.index && cell.hasWords);
  const headerRow = rows.findLast(
    (row) => row.rowNumber <= middleCell.rowNumber && listRightCells(row).length > 0,
  );
  const filledRowCount = rows.filter((row) => listRightCells(row).length > 0).length;
  const isBlankForm = filledRowCount < rows.length / 2;
  return isBlankForm && headerRow && areAdjacentLabels(listRightCells(headerRow))
    ? headerRow
    : undefined;
}
