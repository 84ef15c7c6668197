import {
  MAX_IMPORT_CELLS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROWS,
} from '@rondalog/domain/import/limits.js';
import { getColumnLetters } from '@rondalog/domain/import/preview.js';
import { MAX_ITEM_TEXT_LENGTH, MAX_ITEMS_PER_TEMPLATE } from '@rondalog/domain/limits.js';
import { BYTES_PER_MEGABYTE } from '@rondalog/domain/units.js';

import { joinParts } from './text.js';

/** The values that the `import` translations can name. */
export const IMPORT_LIMITS = {
  maxMegabytes: MAX_IMPORT_FILE_BYTES / BYTES_PER_MEGABYTE,
  maxRowCount: MAX_IMPORT_ROWS,
  maxCellCount: MAX_IMPORT_CELLS,
  maxColumnCount: MAX_IMPORT_COLUMNS,
  maxItemCount: MAX_ITEMS_PER_TEMPLATE,
  maxTextLength: MAX_ITEM_TEXT_LENGTH,
};

/** Returns the cause and the remedy if `error` refuses the file or text itself, and otherwise null. */
export function formatImportRefusal(t, { code }) {
  const isRefusal = code === 'payload_too_large' || code?.startsWith('import_');
  return isRefusal ? t(`import.refusals.${code}`, IMPORT_LIMITS) : null;
}

/** Returns "B · Question" for one of parseChecklist's `availableColumns`. */
export function formatColumn(t, { index, heading }) {
  const letters = getColumnLetters(index);
  return heading ? joinParts(letters, heading) : t('import.columns.unnamed', { letters });
}
