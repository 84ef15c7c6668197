import { groupRecordsBy } from '../collections.js';
import { getCell, isProse } from './cells.js';
import { TEXT_ROLES } from './header.js';
import { ITEM_TITLE_HEADINGS, parseYesNo } from './vocabulary.js';

// A few long notes must not outweigh many short items.
const MAX_WEIGHED_LENGTH = 40;
const MIN_TEXT_WEIGHT_SHARE = 0.6;
// A column with at most this many different texts for each item groups the items.
const MAX_GROUP_SHARE = 0.7;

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
  const proseCells = cells.filter(isProse);
  const texts = [...new Set(proseCells.map((cell) => cell.text.toLowerCase()))];
  return {
    index,
    heading: heading?.line ?? '',
    role: ITEM_TITLE_HEADINGS.has(heading?.phrase) ? 'item' : (heading?.headingRole ?? null),
    sample: (proseCells[0] ?? cells[0])?.line ?? '',
    rowNumbers: new Set(proseCells.map((cell) => cell.rowNumber)),
    distinctCount: texts.length,
    weight: texts.reduce((sum, text) => sum + Math.min(text.length, MAX_WEIGHED_LENGTH), 0),
    isMostlyProse: proseCells.length > cells.length / 2,
    hasYesNo: cells.some((cell) => parseYesNo(cell.phrase) !== null),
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
function findByWeight(columns) {
  const [heaviest] = [...columns].sort((first, second) => second.weight - first.weight);
  const sharesRows = ({ rowNumbers }) =>
    [...rowNumbers].filter((rowNumber) => heaviest.rowNumbers.has(rowNumber)).length >
    rowNumbers.size / 2;
  return columns.find(
    (column) => column.weight >= heaviest.weight * MIN_TEXT_WEIGHT_SHARE && sharesRows(column),
  );
}

function findTextColumn(columns) {
  const proseColumns = columns.filter((column) => column.distinctCount > 0);
  const candidates = proseColumns.filter(({ role }) => !NON_TEXT_ROLES.includes(role));
  // "Item" also heads numbers, and names that span several rows.
  const maxDistinctCount = Math.max(...candidates.map((column) => column.distinctCount));
  const variedColumns = candidates.filter(
    (column) => column.distinctCount > maxDistinctCount * MAX_GROUP_SHARE,
  );
  return (
    findByRole(variedColumns, TEXT_ROLES) ??
    findByWeight(variedColumns) ??
    findByRole(columns, TEXT_ROLES) ??
    findByWeight(proseColumns)
  );
}

/** Returns a column that groups the items although its heading, if any, does not say "section". */
function findGroupingColumn(columns, textColumn, bodyRows) {
  const firstRow = bodyRows.find((row) => getCell(row, textColumn.index));
  const candidates = columns.filter((column) => {
    const firstCell = firstRow && getCell(firstRow, column.index);
    return column.isMostlyProse && firstCell && isProse(firstCell) && !firstCell.isFormField;
  });
  const repeatsTexts = (column) =>
    column.distinctCount <= textColumn.distinctCount * MAX_GROUP_SHARE;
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
  const proseColumns = columns.filter((column) => column.distinctCount > 0);
  return (
    findByRole(columns, ['guidance']) ??
    findByRole(proseColumns, ['description']) ??
    findByRole(
      proseColumns.filter(({ index }) => index > textColumn?.index),
      ['item'],
    )
  );
}

/**
 * Returns the column index, or null, of `section`, `text`, `guidance`, `required` and
 * `photoRequired`. `choices` has those that the user set.
 */
export function chooseColumns(columns, bodyRows, choices) {
  const freeColumns = columns.filter(({ index }) => !Object.values(choices).includes(index));
  const text = columns.find(({ index }) => index === choices.text) ?? findTextColumn(freeColumns);
  const otherColumns = freeColumns.filter((column) => column !== text && column.sample !== '');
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
