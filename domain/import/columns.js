import { groupRecordsBy } from '../collections.js';
import { getCell, isFreeText } from './cells.js';
import { TEXT_ROLES } from './header.js';
import { ITEM_TITLE_HEADINGS } from './vocabulary.js';

// Of each text, so that a few long notes total less than many short items.
const MAX_COUNTED_LENGTH = 40;
const MIN_TEXT_LENGTH_RATIO = 0.6;
// A column with at most this many different texts for each item groups the items.
const MAX_GROUP_RATIO = 0.7;

export const NON_TEXT_ROLES = [
  'number',
  'section',
  'guidance',
  'other',
  'required',
  'photoRequired',
];

function describeColumn(index, cells, headings) {
  const columnHeadings = headings.filter((cell) => cell.index === index);
  const heading = columnHeadings.find((cell) => cell.headingRole !== null) ?? columnHeadings[0];
  const freeTextCells = cells.filter(isFreeText);
  const texts = [...new Set(freeTextCells.map((cell) => cell.text.toLowerCase()))];
  return {
    index,
    heading: heading?.line ?? '',
    role: ITEM_TITLE_HEADINGS.has(heading?.phrase) ? 'item' : (heading?.headingRole ?? null),
    sample: (freeTextCells[0] ?? cells[0])?.line ?? '',
    rowNumbers: new Set(freeTextCells.map((cell) => cell.rowNumber)),
    distinctCount: texts.length,
    textLength: texts.reduce((sum, text) => sum + Math.min(text.length, MAX_COUNTED_LENGTH), 0),
    isMostlyFreeText: freeTextCells.length > cells.length / 2,
    hasYesNo: cells.some((cell) => cell.yesNo !== null),
  };
}

/** Describes each column that has one of `headings` or a cell in `bodyRows`, from left to right. */
export function describeColumns(bodyRows, headings) {
  const cellsByIndex = groupRecordsBy(
    bodyRows.flatMap((row) => row.cells),
    'index',
  );
  return [...new Set([...cellsByIndex.keys(), ...headings.map((cell) => cell.index)])]
    .sort((first, second) => first - second)
    .map((index) => describeColumn(index, cellsByIndex.get(index) ?? [], headings));
}

function findByRole(columns, roles) {
  return roles.flatMap((role) => columns.filter((column) => column.role === role))[0];
}

/** Returns the column with the most text, or one before it in the same rows: guidance is longer. */
function findByTextLength(columns) {
  const [longestColumn] = [...columns].sort(
    (first, second) => second.textLength - first.textLength,
  );
  const overlapsLongestColumn = ({ rowNumbers }) =>
    [...rowNumbers].filter((rowNumber) => longestColumn.rowNumbers.has(rowNumber)).length >
    rowNumbers.size / 2;
  return columns.find(
    (column) =>
      column.textLength >= longestColumn.textLength * MIN_TEXT_LENGTH_RATIO &&
      overlapsLongestColumn(column),
  );
}

function findTextColumn(columns) {
  const freeTextColumns = columns.filter((column) => column.distinctCount > 0);
  const candidates = freeTextColumns.filter(({ role }) => !NON_TEXT_ROLES.includes(role));
  // "Item" also heads numbers, and names that span several rows.
  const maxDistinctCount = Math.max(...candidates.map((column) => column.distinctCount));
  const variedColumns = candidates.filter(
    (column) => column.distinctCount > maxDistinctCount * MAX_GROUP_RATIO,
  );
  return (
    findByRole(variedColumns, TEXT_ROLES) ??
    findByTextLength(variedColumns) ??
    findByRole(columns, TEXT_ROLES) ??
    findByTextLength(freeTextColumns)
  );
}

/** Returns a column that groups the items although its heading, if any, does not say "section". */
function findGroupingColumn(columns, textColumn, bodyRows) {
  const firstRow = bodyRows.find((row) => getCell(row, textColumn.index));
  const candidates = columns.filter((column) => {
    const firstCell = firstRow && getCell(firstRow, column.index);
    return column.isMostlyFreeText && firstCell && isFreeText(firstCell) && !firstCell.isFormField;
  });
  const repeatsTexts = (column) =>
    column.distinctCount <= textColumn.distinctCount * MAX_GROUP_RATIO;
  const startsWithSectionRow = firstRow !== bodyRows[0];
  const leftColumns = candidates.filter(
    ({ index, role }) =>
      index < textColumn.index && !['other', 'number', 'guidance'].includes(role),
  );
  return (
    leftColumns.find(
      (column) => repeatsTexts(column) || column.role === 'area' || column.heading === '',
    ) ?? (startsWithSectionRow ? undefined : findByRole(candidates.filter(repeatsTexts), ['area']))
  );
}

function findGuidanceColumn(columns, textColumn) {
  const freeTextColumns = columns.filter((column) => column.distinctCount > 0);
  return (
    findByRole(columns, ['guidance']) ??
    findByRole(freeTextColumns, ['description']) ??
    findByRole(
      freeTextColumns.filter(({ index }) => index > textColumn?.index),
      ['item'],
    )
  );
}

/**
 * Returns the column index, or null, of `section`, `text`, `guidance`, `required` and
 * `photoRequired`. `choices` has those that the user set.
 */
export function chooseColumns(columns, bodyRows, choices) {
  const unassignedColumns = columns.filter(({ index }) => !Object.values(choices).includes(index));
  const text =
    columns.find(({ index }) => index === choices.text) ?? findTextColumn(unassignedColumns);
  const otherColumns = unassignedColumns.filter(
    (column) => column !== text && column.sample !== '',
  );
  const yesNoColumns = otherColumns.filter((column) => column.hasYesNo);
  const required = findByRole(yesNoColumns, ['required', 'optional']);
  const photoRequired = findByRole(yesNoColumns, ['photoRequired']);
  // In a printed form, "Section" can head the items' numbers. In an export, "1" is a section's name.
  const nameColumns = otherColumns.filter(
    (column) => column.distinctCount > 0 || (required && photoRequired),
  );
  const section =
    findByRole(nameColumns, ['section']) ??
    (text && findGroupingColumn(otherColumns, text, bodyRows));
  const guidance = findGuidanceColumn(
    otherColumns.filter((column) => column !== section),
    text,
  );
  return {
    section: section?.index ?? null,
    text: text?.index ?? null,
    guidance: guidance?.index ?? null,
    required: required?.index ?? null,
    photoRequired: photoRequired?.index ?? null,
    ...choices,
  };
}
