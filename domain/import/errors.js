import { MAX_ITEMS_PER_TEMPLATE } from '../limits.js';
import { MAX_IMPORT_CELL_LENGTH, MAX_IMPORT_CELLS, MAX_IMPORT_TEXT_LENGTH } from './limits.js';

const SAVE_AS_XLSX = 'Open it in a spreadsheet program and save it as .xlsx or CSV UTF-8.';

const REMEDIES_BY_ERROR_CODE = {
  import_old_format: SAVE_AS_XLSX,
  import_damaged: SAVE_AS_XLSX,
  import_unsupported_format: 'Save the checklist as .xlsx or CSV UTF-8, or paste its lines.',
  import_pdf: 'Import the spreadsheet that it was made from, or paste its lines.',
  import_password_protected: 'Save a copy without the password.',
  import_not_utf8: 'Save it as CSV UTF-8 or .xlsx.',
  import_unclosed_quote: 'Close or remove the quotation mark, or save the file as .xlsx.',
  import_empty: 'Choose the file that has the checklist.',
  import_sheet_not_found: 'Name a sheet of the workbook, or omit sheetName.',
  import_content_too_large: "Copy the checklist's cells to a new workbook.",
  import_too_many_items: `Split it into checklists of at most ${MAX_ITEMS_PER_TEMPLATE} items.`,
};

/** The refusal of a file. Its message is the `reason` followed by the remedy for `errorCode`. */
export class ImportError extends Error {
  constructor(errorCode, reason) {
    super(`${reason}. ${REMEDIES_BY_ERROR_CODE[errorCode]}`);
    this.errorCode = errorCode;
  }
}

/** Throws an ImportError if `count` is over `limit`. `unit` names what is counted. */
export function assertWithinLimit(count, limit, unit) {
  if (count > limit) {
    throw new ImportError('import_content_too_large', `file: has more than ${limit} ${unit}`);
  }
}

/** Throws an ImportError if the `values` of a file's non-empty cells are too many or too long. */
export function assertValuesWithinLimits(values) {
  assertWithinLimit(values.length, MAX_IMPORT_CELLS, 'cells');
  const lengths = values.map((value) => String(value).length);
  lengths.forEach((length) =>
    assertWithinLimit(length, MAX_IMPORT_CELL_LENGTH, 'characters in one cell'),
  );
  const textLength = lengths.reduce((sum, length) => sum + length, 0);
  assertWithinLimit(textLength, MAX_IMPORT_TEXT_LENGTH, 'characters');
}
