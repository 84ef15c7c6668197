import { getCell, hasItemFlags } from './cells.js';
import { hasTextHeading } from './header.js';
import { findHeadingLines } from './headingLines.js';
import { describeLine, findItemStyle } from './lines.js';
import { skipRowsOutsideTable } from './tableBounds.js';

const MAX_SECTION_LENGTH = 120;

/** Returns true for the header of another table, such as "Finding, Action, Due date". */
function isOtherTableHeader(row) {
  const otherHeadingCount = row.cells.filter((cell) => cell.headingRole === 'other').length;
  return (
    otherHeadingCount >= 2 &&
    row.cells.every((cell) => cell.headingRole !== null || cell.isFormField)
  );
}

function isFieldLine({ row, primaryCell, isQuestion, markerStyle, hasMarkerCell }) {
  const isListed = hasMarkerCell || (markerStyle !== null && !primaryCell.text.endsWith(':'));
  const isField =
    primaryCell.isFormField ||
    (primaryCell.text.endsWith(':') &&
      row.cells.some((cell) => cell.isFormField && cell.text.endsWith(':')));
  return (isField && !isQuestion && !isListed) || isOtherTableHeader(row);
}

function isTitleLine({ markerStyle, isQuestion, isSentence }) {
  return markerStyle === null && !isQuestion && !isSentence;
}

/**
 * Returns the section names that `headerRows` hold, by row: an unknown heading that differs between
 * headers. A single header needs it at or left of `textColumn`, in place of a heading such as "Item".
 */
function findHeaderSectionNames(headerRows, textColumn) {
  const isName = (cell) => cell.hasWords && cell.headingRole === null && !cell.isFormField;
  const namedRows = headerRows
    .map((row) => ({ row, cell: row.cells.find(isName) }))
    .filter(({ cell }) => cell);
  const leftRows = namedRows.filter(({ cell }) => cell.index <= textColumn);
  const sectionRows =
    leftRows.length > 0 ? leftRows : namedRows.filter(({ row }) => !hasTextHeading(row));
  const hasSectionNames =
    leftRows.length === 1
      ? !hasTextHeading(leftRows[0].row)
      : new Set(sectionRows.map(({ cell }) => cell.text)).size > 1;
  return new Map(hasSectionNames ? sectionRows.map(({ row, cell }) => [row, cell.text]) : []);
}

/** A marker that no other line shares is part of the text, as in "E. coli test". */
function getItemText({ primaryCell }, itemStyle) {
  const isListMarker =
    primaryCell.markerStyle === 'bullet' ||
    [itemStyle.markerStyle, ...itemStyle.listMarkerStyles].includes(primaryCell.markerStyle);
  return isListMarker ? primaryCell.text : primaryCell.line;
}

/**
 * Returns `{ row, type, text?, reason? }` for each of a table's `rows`. `type` is 'item', 'section'
 * or 'skipped'.
 */
export function classifyRows(rows, { headings, headerRows, pageTitleRows }, columns) {
  const linesByRow = new Map(rows.map((row) => [row, describeLine(row, columns, headings)]));
  const bodyLines = [...linesByRow.values()].filter(
    (line) => line && !headerRows.has(line.row) && !isFieldLine(line),
  );
  const itemStyle = findItemStyle(bodyLines);
  const headerSectionNames = findHeaderSectionNames(
    [...headerRows].filter((row) => !pageTitleRows.has(row)),
    columns.text,
  );
  const sectionCellCount = bodyLines.filter(({ row }) => getCell(row, columns.section)).length;
  const headingLines = findHeadingLines(bodyLines, itemStyle, {
    knownSectionCount: headerSectionNames.size + sectionCellCount,
    hasHeader: headerRows.size > 0,
  });

  function classifyRow(row) {
    const line = linesByRow.get(row);
    const textCell = getCell(row, columns.text);
    if (headerRows.has(row)) {
      return headerSectionNames.has(row)
        ? { type: 'section', text: headerSectionNames.get(row) }
        : { type: 'skipped', reason: 'header' };
    }
    if (textCell && hasItemFlags(row, columns)) {
      return { type: 'item', text: textCell.line, isCertain: true };
    }
    if (!line) {
      return { type: 'skipped', reason: 'noText' };
    }
    const { text } = line.primaryCell;
    if (textCell?.hasWords && getCell(row, columns.section)?.isFormField === false) {
      return { type: 'item', text: getItemText(line, itemStyle), isCertain: true };
    }
    if (isFieldLine(line)) {
      return { line, text, type: 'skipped', reason: 'formField' };
    }
    if (
      headerRows.size === 0 &&
      line === bodyLines[0] &&
      isTitleLine(line) &&
      headingLines.has(bodyLines[1])
    ) {
      return { line, text, type: 'skipped', reason: 'aboveTable' };
    }
    if (!headingLines.has(line)) {
      return { line, text: getItemText(line, itemStyle), type: 'item' };
    }
    return text.length > MAX_SECTION_LENGTH || (line.isSentence && !line.isUpperCase)
      ? { line, text, type: 'skipped', reason: 'note' }
      : { line, text, type: 'section' };
  }

  const entries = rows.map((row) => ({ row, ...classifyRow(row) }));
  return skipRowsOutsideTable(entries, itemStyle.markerStyle);
}
