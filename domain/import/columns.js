import { groupRecordsBy } from '../collections.js';
import { isProse } from './cells.js';
import { TEXT_ROLES } from './header.js';
import { parseYesNo } from './vocabulary.js';

// A few long notes must not outweigh many short items.
const MAX_WEIGHED_LENGTH = 60;

function describeColumn(index, cells, headings) {
  const columnHeadings = headings.filter((cell) => cell.index === index);
  const heading = columnHeadings.find((cell) => cell.headingRole !== null) ?? columnHeadings[0];
  const proseCells = cells.filter(isProse);
  const texts = [...new Set(proseCells.map((cell) => cell.text.toLowerCase()))];
  return {
    index,
    heading: heading?.line ?? '',
    role: heading?.headingRole ?? null,
    sample: (proseCells[0] ?? cells[0])?.line ?? '',
    distinctCount: texts.length,
    weight: texts.reduce((sum, text) => sum + Math.min(text.length, MAX_WEIGHED_LENGTH), 0),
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

function findHeaviest(columns) {
  return [...columns].sort((first, second) => second.weight - first.weight)[0];
}

function findTextColumn(columns) {
  const proseColumns = columns.filter((column) => column.distinctCount > 0);
  const candidates = proseColumns.filter(
    ({ role }) => !['section', 'guidance', 'other', 'required', 'photoRequired'].includes(role),
  );
  // "Item" also heads numbers, and names that span several rows.
  const maxDistinctCount = Math.max(...candidates.map((column) => column.distinctCount));
  const variedColumns = candidates.filter(
    (column) => column.distinctCount > maxDistinctCount * 0.6,
  );
  return (
    findByRole(variedColumns, TEXT_ROLES) ??
    findHeaviest(variedColumns) ??
    findByRole(columns, TEXT_ROLES) ??
    findHeaviest(proseColumns)
  );
}

function findSectionColumn(columns, textColumn, bodyRows) {
  const textRows = bodyRows.filter((row) =>
    row.cells.some(({ index }) => index === textColumn.index),
  );
  const groupsItems = (column) =>
    column.distinctCount <= textColumn.distinctCount * 0.7 &&
    textRows[0]?.cells.some((cell) => cell.index === column.index && isProse(cell));
  const groupingColumns = columns.filter(groupsItems);
  return (
    findByRole(
      columns.filter((column) => column.distinctCount > 0),
      ['section'],
    ) ??
    findByRole(groupingColumns, ['area']) ??
    groupingColumns.find(
      ({ index, role }) => index < textColumn.index && role !== 'other' && role !== 'number',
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
  const otherColumns = freeColumns.filter((column) => column !== text);
  const section = text && findSectionColumn(otherColumns, text, bodyRows);
  const proseColumns = otherColumns.filter(
    (column) => column !== section && column.distinctCount > 0,
  );
  const yesNoColumns = otherColumns.filter((column) => column.hasYesNo);
  return {
    section: section?.index ?? null,
    text: text?.index ?? null,
    guidance:
      (
        findByRole(proseColumns, ['guidance', 'description']) ??
        findByRole(
          proseColumns.filter(({ index }) => index > text?.index),
          ['item'],
        )
      )?.index ?? null,
    required: findByRole(yesNoColumns, ['required', 'optional'])?.index ?? null,
    photoRequired: findByRole(yesNoColumns, ['photoRequired'])?.index ?? null,
    ...choices,
  };
}
