// A line describes a row of the table by its `primaryCell`: the cell that has the row's text.
import { groupRecordsBy } from '../collections.js';
import { getCell, isFreeText } from './cells.js';

// Each of these indicates a heading, provided that most rows lack it.
const EMPHASES = ['isBold', 'spansOtherColumn', 'isUpperCase', 'endsWithColon', 'lacksAnswerCells'];
const MAX_EMPHASIZED_RATIO = 0.5;

function findPrimaryCell(row, textColumn, headings) {
  const textCell = getCell(row, textColumn);
  if (textCell?.hasWords) {
    return textCell;
  }
  // A merged cell has its value in its leftmost column, and an indented item starts further right.
  const allowsIndent = !headings.some((heading) => heading.index === textColumn + 1);
  const lastIndex = allowsIndent ? textColumn + 1 : textColumn;
  return row.cells.find((cell) => cell.index <= lastIndex && isFreeText(cell));
}

/** Returns the line of `row`, or null if it has no text. */
export function describeLine(row, columns, headings) {
  const textColumn = columns.text;
  const primaryCell = textColumn === null ? undefined : findPrimaryCell(row, textColumn, headings);
  if (!primaryCell) {
    return null;
  }
  const previousCell = row.cells[row.cells.indexOf(primaryCell) - 1];
  const markerCell =
    primaryCell.markerStyle === null && previousCell?.text === '' ? previousCell : primaryCell;
  return {
    row,
    primaryCell,
    markerStyle: markerCell.markerStyle,
    hasMarkerCell: markerCell !== primaryCell,
    startsNumbering: markerCell.markerStyle === 'level1' && parseInt(markerCell.line, 10) === 1,
    isInTextColumn: primaryCell.index === textColumn,
    isOutdented: primaryCell.index < textColumn,
    isQuestion: /^¿|\?$/.test(primaryCell.text),
    isSentence: /(\S+ ){4}\S+\.$/.test(primaryCell.text.slice(-80)),
    isBold: primaryCell.isBold,
    spansOtherColumn: headings.some(
      ({ index }) =>
        index > primaryCell.index && index < primaryCell.index + primaryCell.columnSpan,
    ),
    isUpperCase:
      primaryCell.text === primaryCell.text.toUpperCase() &&
      primaryCell.text !== primaryCell.text.toLowerCase(),
    endsWithColon: primaryCell.text.endsWith(':'),
    lacksAnswerCells: row.cells.every(
      (cell) =>
        cell.index <= primaryCell.index ||
        isFreeText(cell) ||
        Object.values(columns).includes(cell.index),
    ),
  };
}

/**
 * Returns the style of the items among `lines`: the commonest `markerStyle`, the
 * `listMarkerStyles` that more than one line has, and the `rareEmphases` that most lines lack.
 * `startsTwice` is true if the numbers start 1, 1: a section and its first item.
 */
export function findItemStyle(lines) {
  const innerLines = lines.filter((line) => !line.isOutdented);
  // Reversed, so that in a tie the last line's style wins: that line is not a heading.
  const groups = [...groupRecordsBy(innerLines.toReversed(), 'markerStyle')].sort(
    ([, first], [, second]) => second.length - first.length,
  );
  const firstIndex = lines.findIndex((line) => line.startsNumbering);
  const [firstLine, secondLine] = firstIndex === -1 ? [] : lines.slice(firstIndex, firstIndex + 2);
  return {
    startsTwice:
      Boolean(secondLine?.startsNumbering) &&
      secondLine.row.rowNumber === firstLine.row.rowNumber + 1,
    markerStyle: groups[0]?.[0] ?? null,
    listMarkerStyles: groups.filter(([, group]) => group.length > 1).map(([style]) => style),
    rareEmphases: EMPHASES.filter(
      (emphasis) =>
        innerLines.filter((line) => line[emphasis]).length <=
        innerLines.length * MAX_EMPHASIZED_RATIO,
    ),
  };
}
