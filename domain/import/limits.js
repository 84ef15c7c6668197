export const MAX_IMPORT_FILE_BYTES = 10_000_000;

// Of one sheet, counting only those that have a value.
export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_COLUMNS = 200;
