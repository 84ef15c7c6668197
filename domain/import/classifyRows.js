// Decides whether each row of a table is an item, a section or skipped. docs/import.md has the rules.
import { groupRecordsBy } from '../collections.js';
import { getCell, isFormField, isProse } from './cells.js';
import { parseYesNo } from './vocabulary.js';

const MAX_SECTION_LENGTH = 120;

// From the outermost level of an outline to the innermost. null is a row with no marker.
const MARKER_LEVELS = [
  'heading',
  'upperCase',
  'level1',
  'level2',
  'level3',
  'code',
  'lowerCase',
  'bullet',
  null,
];

function isUpperCase(text) {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Returns `row` with its `lead`, the cell that has its text, and the traits of that cell. */
function describeRow(row, columns) {
  const textCell = getCell(row, columns.text);
  const lead = textCell?.hasWords
    ? textCell
    : row.cells.find((cell) => cell.index < columns.text && isProse(cell));
  if (!lead) {
    return { row };
  }
  const markerCell = row.cells.findLast((cell) => cell.index < lead.index && cell.text === '');
  return {
    row,
    lead,
    markerStyle: lead.markerStyle ?? markerCell?.markerStyle ?? null,
    isOutdented: lead !== textCell,
    isQuestion: /^¿|\?$/.test(lead.text),
    isUpperCase: isUpperCase(lead.text),
    endsWithColon: lead.text.endsWith(':'),
    isAlone: row.cells.length === 1,
  };
}

/** Returns the traits that most of `lines` have, which are taken to be those of an item. */
function findItemTraits(lines) {
  const getShare = (trait) => lines.filter((line) => line[trait]).length / lines.length;
  const [commonStyleLines] = [...groupRecordsBy(lines.toReversed(), 'markerStyle').values()].sort(
    (first, second) => second.length - first.length,
  );
  return {
    markerStyle: commonStyleLines?.[0].markerStyle ?? null,
    isUpperCase: getShare('isUpperCase') > 0.5,
    endsWithColon: getShare('endsWithColon') > 0.5,
    isAlone: getShare('isAlone') > 0.35,
  };
}

function isSectionLine(line, nextLine, itemTraits) {
  const hasItemMarker = line.markerStyle === itemTraits.markerStyle;
  if (line.isQuestion || (hasItemMarker && line.markerStyle !== null && !line.isOutdented)) {
    return false;
  }
  const opensList =
    !hasItemMarker &&
    nextLine !== undefined &&
    (line.markerStyle === null
      ? nextLine.markerStyle !== null
      : MARKER_LEVELS.indexOf(line.markerStyle) < MARKER_LEVELS.indexOf(nextLine.markerStyle));
  return (
    line.isOutdented ||
    opensList ||
    ['isUpperCase', 'endsWithColon', 'isAlone'].some((trait) => line[trait] && !itemTraits[trait])
  );
}

export function classifyRows(rows, { headerRows, columns }) {
  const lines = rows.map((row) => describeRow(row, columns));
  const bodyLines = lines.filter(
    ({ row, lead }) => lead && !headerRows.has(row) && !isFormField(lead),
  );
  const itemTraits = findItemTraits(bodyLines.filter((line) => !line.isOutdented));
  const nextLines = new Map(bodyLines.map((line, index) => [line, bodyLines[index + 1]]));
  const lastItemLine = bodyLines.findLast(
    (line) =>
      !line.isOutdented &&
      (line.isQuestion || line.markerStyle !== null || itemTraits.markerStyle === null),
  );

  function classifyLine(line) {
    const { row, lead } = line;
    const textCell = getCell(row, columns.text);
    if (headerRows.has(row)) {
      return lead?.headingRole === null ? { type: 'section' } : { reason: 'header' };
    }
    if (textCell && parseYesNo(getCell(row, columns.required)?.phrase) !== null) {
      return { type: 'item', text: textCell.line };
    }
    if (!lead) {
      return { reason: 'noText' };
    }
    if (
      isFormField(lead) &&
      (line.markerStyle === null || line.markerStyle !== itemTraits.markerStyle)
    ) {
      return { reason: 'formField' };
    }
    if (row.rowNumber > lastItemLine?.row.rowNumber) {
      return { reason: 'belowTable' };
    }
    if (isSectionLine(line, nextLines.get(line), itemTraits)) {
      return lead.text.length > MAX_SECTION_LENGTH ? { reason: 'note' } : { type: 'section' };
    }
    return { type: 'item' };
  }

  return lines.map((line) => ({
    row: line.row,
    text: line.lead?.text,
    type: 'skipped',
    ...classifyLine(line),
  }));
}
