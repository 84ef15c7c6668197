import { MAX_ITEM_TEXT_LENGTH, MAX_ITEMS_PER_TEMPLATE } from '../limits.js';
import { readCsvRows } from './csvRows.js';
import { assertValuesWithinLimits, assertWithinLimit, ImportError } from './errors.js';
import { assertSupportedFormat, decodeUtf8, isZipFile } from './fileFormats.js';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from './limits.js';
import { parseChecklist } from './parseChecklist.js';

// Instructions and lookup lists rarely have a header.
const HEADERLESS_SHEET_WEIGHT = 0.2;

function assertContentWithinLimits(sheets) {
  const rows = sheets.flatMap((sheet) => sheet.rows);
  assertWithinLimit(rows.length, MAX_IMPORT_ROWS, 'rows');
  rows.forEach((row) => assertWithinLimit(row.cells.length, MAX_IMPORT_COLUMNS, 'columns'));
  assertValuesWithinLimits(rows.flatMap((row) => row.cells.filter((cell) => cell !== '')));
}

function selectSheets(sheets, sheetName) {
  if (sheetName) {
    const namedSheet = sheets.find((sheet) => sheet.name === sheetName);
    if (!namedSheet) {
      throw new ImportError('import_sheet_not_found', `sheetName: "${sheetName}" is not a sheet`);
    }
    return [namedSheet];
  }
  const nonEmptySheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (nonEmptySheets.length === 0) {
    throw new ImportError('import_empty', 'file: is empty');
  }
  const visibleSheets = nonEmptySheets.filter((sheet) => !sheet.isHidden);
  return visibleSheets.length > 0 ? visibleSheets : nonEmptySheets;
}

function scoreChecklist({ items, availableColumns }) {
  // Any other sheet with items is preferred, because a refusal would hide it.
  if (items.length > MAX_ITEMS_PER_TEMPLATE) {
    return Number.MIN_VALUE;
  }
  const hasHeader = availableColumns.some((column) => column.heading !== '');
  return items.length * (hasHeader ? 1 : HEADERLESS_SHEET_WEIGHT);
}

function toColumnChoices(fields) {
  const entries = ['section', 'text', 'guidance', 'required', 'photoRequired'].map((role) => [
    role,
    fields[`${role}Column`],
  ]);
  return Object.fromEntries(entries.filter(([, index]) => index !== undefined));
}

function addLengthMessage(skippedRow) {
  if (skippedRow.reason !== 'textTooLong') {
    return skippedRow;
  }
  const message = `Row ${skippedRow.rowNumber} has more than ${MAX_ITEM_TEXT_LENGTH} characters. Shorten the item, or move part of it to a guidance column.`;
  return { ...skippedRow, message };
}

/**
 * Resolves to the reply of POST /templates/import for a file's `bytes` and the request's parsed
 * `fields`, or rejects with an ImportError. `readWorkbook(bytes)` resolves to
 * `[{ name, rows, isHidden? }]`.
 */
export async function importFile(bytes, fields, readWorkbook) {
  assertSupportedFormat(bytes);
  const sheets = isZipFile(bytes)
    ? await readWorkbook(bytes)
    : [{ name: null, rows: readCsvRows(decodeUtf8(bytes)) }];
  assertContentWithinLimits(sheets);

  const columns = toColumnChoices(fields);
  const [checklist] = selectSheets(sheets, fields.sheetName)
    .map(({ name, rows }) => ({ sheetName: name, rows, ...parseChecklist(rows, { columns }) }))
    .sort((first, second) => scoreChecklist(second) - scoreChecklist(first));
  if (checklist.items.length > MAX_ITEMS_PER_TEMPLATE) {
    throw new ImportError('import_too_many_items', `file: has ${checklist.items.length} items`);
  }
  return {
    sheetNames: sheets.flatMap((sheet) => sheet.name ?? []),
    ...checklist,
    skippedRows: checklist.skippedRows.map(addLengthMessage),
  };
}
