// A line is a row of the table, seen through its lead: the cell that has the row's text.
import { groupRecordsBy } from '../collections.js';
import { getCell, isProse } from './cells.js';

// How a row can stand out as a heading, provided that most rows do not.
const EMPHASES = ['isBold', 'spansOtherColumn', 'isUpperCase', 'endsWithColon', 'lacksAnswerCells'];
const MAX_EMPHASIZED_SHARE = 0.5;

function findLead(row, textColumn, headings) {
  const textCell = getCell(row, textColumn);
  if (textCell?.hasWords) {
    return textCell;
  }
  // A merged cell has its value in its leftmost column, and an indented item starts further right.
  const allowsIndent = !headings.some((heading) => heading.index === textColumn + 1);
  const lastIndex = allowsIndent ? textColumn + 1 : textColumn;
  return row.cells.find((cell) => cell.index <= lastIndex && isProse(cell));
}

/** Returns the line of `row`, or null if it has no text. */
export function describeLine(row, columns, headings) {
  const textColumn = columns.text;
  const lead = textColumn === null ? undefined : findLead(row, textColumn, headings);
  if (!lead) {
    return null;
  }
  const previousCell = row.cells[row.cells.indexOf(lead) - 1];
  const markerCell = lead.markerStyle === null && previousCell?.text === '' ? previousCell : lead;
  return {
    row,
    lead,
    markerStyle: markerCell.markerStyle,
    hasMarkerCell: markerCell !== lead,
    startsNumbering: markerCell.markerStyle === 'level1' && parseInt(markerCell.line, 10) === 1,
    isInTextColumn: lead.index === textColumn,
    isOutdented: lead.index < textColumn,
    isQuestion: /^¿|\?$/.test(lead.text),
    isSentence: /(\S+ ){4}\S+\.$/.test(lead.text.slice(-80)),
    isBold: lead.isBold,
    spansOtherColumn: headings.some(
      ({ index }) => index > lead.index && index < lead.index + lead.columnSpan,
    ),
    isUpperCase: lead.text === lead.text.toUpperCase() && lead.text !== lead.text.toLowerCase(),
    endsWithColon: lead.text.endsWith(':'),
    lacksAnswerCells: row.cells.every(
      (cell) =>
        cell.index <= lead.index || isProse(cell) || Object.values(columns).includes(cell.index),
    ),
  };
}

/**
 * Returns what the items among `lines` look like: the commonest `markerStyle`, the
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
        innerLines.length * MAX_EMPHASIZED_SHARE,
    ),
  };
}
