// Excel shows 15 digits, so the result of 1.1 + 0.1 reads 1.2.
const DISPLAYED_DIGIT_COUNT = 15;

/** Returns the text of a spreadsheet's `value`: a string, a number, a boolean, a Date or null. */
export function formatCellValue(value) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '#';
  }
  if (typeof value === 'number') {
    return String(Number(value.toPrecision(DISPLAYED_DIGIT_COUNT)));
  }
  return String(value ?? '').trim();
}

/** Returns the row `{ rowNumber, cells }` of `values`, or null if they are all empty. */
export function toRow(values, rowNumber) {
  const cells = values.map(formatCellValue);
  const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
  return cellCount > 0 ? { rowNumber, cells: cells.slice(0, cellCount) } : null;
}

/** Returns the non-empty rows of `table`, an array of arrays of values. */
export function toRows(table) {
  return table.flatMap((values, index) => toRow(values, index + 1) ?? []);
}
