import { buffer } from 'node:stream/consumers';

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
import { fromBufferPromise } from 'yauzl';

import { findBoldStyleIndexes } from './boldStyles.js';
import { toCellListXml } from './cellList.js';
import { findHiddenSheetNames } from './hiddenSheets.js';

// Bounds the time: a million empty rows with a height of their own unpack to about 130 MB.
export const MAX_UNPACKED_BYTES = 150_000_000;
// Bounds the memory: the XML that remains without empty rows and cells.
export const MAX_RETAINED_BYTES = 15_000_000;

const WORKBOOK_PATH = 'xl/workbook.xml';
const STYLES_PATH = 'xl/styles.xml';
const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const OTHER_PATH_PATTERN =
  /^xl\/(_rels\/workbook\.xml\.rels|(workbook|styles|sharedStrings)\.xml)$/i;

async function listEntries(archive) {
  const entries = [];
  for await (const entry of archive.eachEntry()) {
    if (SHEET_PATH_PATTERN.test(entry.fileName) || OTHER_PATH_PATTERN.test(entry.fileName)) {
      entries.push(entry);
    }
  }
  return entries;
}

/** Returns the workbook's parts that hold values, by path, with each sheet as a cell list. */
async function unpackParts(bytes) {
  const archive = await fromBufferPromise(bytes);
  const entries = await listEntries(archive);
  if (!entries.some((entry) => entry.fileName === WORKBOOK_PATH)) {
    throw new ImportError('import_unsupported_format', 'file: is not an .xlsx workbook');
  }
  const sheetCount = entries.filter((entry) => SHEET_PATH_PATTERN.test(entry.fileName)).length;
  assertWithinLimit(sheetCount, MAX_IMPORT_SHEETS, 'sheets');
  // yauzl ends a stream with an error as soon as it exceeds the size that its entry declares.
  const unpackedByteCount = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  assertWithinLimit(unpackedByteCount, MAX_UNPACKED_BYTES, 'bytes when unpacked');

  const parts = {};
  let retainedByteCount = 0;
  const assertCapacity = (byteCount) =>
    assertWithinLimit(
      retainedByteCount + byteCount,
      MAX_RETAINED_BYTES,
      'bytes of values when unpacked',
    );
  for (const entry of entries) {
    const stream = await archive.openReadStreamPromise(entry);
    if (SHEET_PATH_PATTERN.test(entry.fileName)) {
      parts[entry.fileName] = Buffer.from(
        await toCellListXml(stream.setEncoding('utf8'), assertCapacity),
      );
    } else {
      assertCapacity(entry.uncompressedSize);
      parts[entry.fileName] = await buffer(stream);
    }
    assertCapacity(parts[entry.fileName].length);
    retainedByteCount += parts[entry.fileName].length;
  }
  return parts;
}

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
