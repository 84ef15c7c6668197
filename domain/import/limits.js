export const MAX_IMPORT_FILE_BYTES = 5_000_000;

export const MAX_IMPORT_SHEETS = 100;

// These count only what has a value, over all the sheets of a file.
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_CELLS = 50_000;
export const MAX_IMPORT_TEXT_LENGTH = 5_000_000;

// Of one sheet.
export const MAX_IMPORT_COLUMNS = 200;

// Excel's own limit. It bounds the reply, which repeats a section's name for each item.
export const MAX_IMPORT_CELL_LENGTH = 32_767;
