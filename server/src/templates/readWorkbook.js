import { groupRecordsBy } from '@rondalog/domain/collections.js';
import {
  assertValuesWithinLimits,
  assertWithinLimit,
  ImportError,
} from '@rondalog/domain/import/errors.js';
import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_IMPORT_SHEETS,
} from '@rondalog/domain/import/limits.js';
import { formatCellValue } from '@rondalog/domain/import/rows.js';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { findBoldStyleIndexes } from './boldStyles.js';
import { findHiddenSheetNames } from './hiddenSheets.js';
import { STYLES_PATH, unpackParts, WORKBOOK_PATH } from './workbookParts.js';

/** Returns the non-empty rows of `cellList`, which cellList.js describes. */
function groupCellsByRow(cellList, boldStyleIndexes) {
  const cells = cellList
    .map(([rowNumber, columnIndex, columnSpan, styleIndex, value]) => ({
      rowNumber,
      columnIndex,
      columnSpan,
      isBold: boldStyleIndexes.has(styleIndex),
      text: formatCellValue(value),
    }))
    .filter((cell) => cell.text !== '');
  const cellsByRowNumber = groupRecordsBy(cells, 'rowNumber');
  const usedIndexes = [...new Set(cells.map((cell) => cell.columnIndex))].sort(
    (first, second) => first - second,
  );
  assertWithinLimit(cellsByRowNumber.size, MAX_IMPORT_ROWS, 'rows');
  assertWithinLimit(usedIndexes.length, MAX_IMPORT_COLUMNS, 'columns');
  const omitsEmptyColumns = usedIndexes.at(-1) >= MAX_IMPORT_COLUMNS;
  const getIndex = ({ columnIndex }) =>
    omitsEmptyColumns ? usedIndexes.indexOf(columnIndex) : columnIndex;

  return Array.from(cellsByRowNumber, ([rowNumber, rowCells]) => {
    const texts = [];
    for (const cell of rowCells) {
      texts[getIndex(cell)] = cell.text;
    }
    const mergedCells = rowCells.filter((cell) => cell.columnSpan > 1);
    return {
      rowNumber,
      cells: Array.from(texts, (text) => text ?? ''),
      boldColumns: rowCells.filter((cell) => cell.isBold).map(getIndex),
      columnSpans: Object.fromEntries(mergedCells.map((cell) => [getIndex(cell), cell.columnSpan])),
    };
  });
}

async function readCellLists(bytes) {
  try {
    const parts = await unpackParts(bytes);
    return {
      // Trimming waits for the limits: thousands of cells can share one huge string.
      sheets: await readExcelFile(zipSync(parts, { level: 0 }).buffer, { trim: false }),
      boldStyleIndexes: findBoldStyleIndexes(String(parts[STYLES_PATH] ?? '')),
      hiddenSheetNames: findHiddenSheetNames(String(parts[WORKBOOK_PATH])),
    };
  } catch (error) {
    if (error instanceof ImportError) {
      throw error;
    }
    throw new ImportError('import_damaged', `file: is a damaged workbook (${error.message})`);
  }
}

/** Resolves to `[{ name, isHidden, rows }]` for the XLSX `bytes`, or rejects with an ImportError. */
export async function readWorkbook(bytes) {
  const { sheets, boldStyleIndexes, hiddenSheetNames } = await readCellLists(bytes);
  assertWithinLimit(sheets.length, MAX_IMPORT_SHEETS, 'sheets');
  assertValuesWithinLimits(sheets.flatMap(({ data = [] }) => data.map((cell) => cell.at(-1))));
  // A chart sheet has no `data`.
  return sheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    isHidden: hiddenSheetNames.has(sheet),
    rows: groupCellsByRow(data, boldStyleIndexes),
  }));
}
