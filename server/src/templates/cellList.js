// read-excel-file returns a sheet as a full rectangle, so one value in cell XFD1048576 would cost 17
// billion array elements. It is therefore given each sheet as a cell list: a sheet with one row for
// each cell that has a value, holding its row number, column index, column span and style index, and the
// cell itself.
import { assertWithinLimit } from '@rondalog/domain/import/errors.js';
import { MAX_IMPORT_CELLS } from '@rondalog/domain/import/limits.js';

// Some programs write the elements with the namespace prefix "x".
const CELL_END_PATTERN = /<\/(?:x:)?c>/;
const VALUE_PATTERN = /<(x:)?(v|is)[ >]/;
const ADDRESS_PATTERN = /\sr=["']([A-Z]{1,3})(\d{1,7})["']/;
const STYLE_PATTERN = /^[^>]*\ss=["'](\d+)/;
const MERGED_RANGE_PATTERN = /mergeCell ref=["']([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})/g;

function findLastStartTag(xml, tagStart) {
  const index = xml.lastIndexOf(`<${tagStart}`);
  return index === -1 ? xml.lastIndexOf(`<x:${tagStart}`) : index;
}

function toColumnIndex(letters) {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

/** Returns each cell of `rowsXml` that has a value, as the XML after "<c" and before "</c>". */
function listCellsWithValue(rowsXml) {
  if (!VALUE_PATTERN.test(rowsXml)) {
    return [];
  }
  return rowsXml
    .split(CELL_END_PATTERN)
    .slice(0, -1)
    .filter((xml) => VALUE_PATTERN.test(xml))
    .map((xml) => xml.slice(xml.indexOf(' ', findLastStartTag(xml, 'c '))))
    .filter((xml) => VALUE_PATTERN.test(xml));
}

function parseCell(cellXml) {
  const match = ADDRESS_PATTERN.exec(cellXml);
  if (!match) {
    throw new Error('A cell has no address');
  }
  const [attribute, columnLetters, rowNumber] = match;
  return {
    address: columnLetters + rowNumber,
    rowNumber,
    columnIndex: toColumnIndex(columnLetters),
    columnSpan: 1,
    styleIndex: STYLE_PATTERN.exec(cellXml)?.[1] ?? 0,
    // A substring would keep its whole chunk in memory.
    xmlBytes: Buffer.from(cellXml.replace(attribute, '')),
  };
}

function toListRow({ rowNumber, columnIndex, columnSpan, styleIndex, xmlBytes }, index) {
  const listRowNumber = index + 1;
  return [
    `<row r="${listRowNumber}">`,
    `<c r="A${listRowNumber}"><v>${rowNumber}</v></c>`,
    `<c r="B${listRowNumber}"><v>${columnIndex}</v></c>`,
    `<c r="C${listRowNumber}"><v>${columnSpan}</v></c>`,
    `<c r="D${listRowNumber}"><v>${styleIndex}</v></c>`,
    `<c r="E${listRowNumber}"${xmlBytes}</c>`,
    '</row>',
  ].join('');
}

/**
 * Resolves to the XML of the cell list of a sheet, whose own XML arrives in `chunks` of text.
 * `assertCapacity(byteCount)` throws if that much XML may not be held in memory.
 */
export async function toCellListXml(chunks, assertCapacity) {
  const cellsByAddress = new Map();
  let cellCount = 0;
  let cellByteCount = 0;
  let pendingXml = '';

  function appendCells(xml) {
    for (const cellXml of listCellsWithValue(xml)) {
      cellCount += 1;
      assertWithinLimit(cellCount, MAX_IMPORT_CELLS, 'cells');
      const cell = parseCell(cellXml);
      cellByteCount += cell.xmlBytes.length;
      cellsByAddress.set(cell.address, cell);
    }
    // A sheet lists its merged ranges after its rows.
    for (const [, firstLetters, rowNumber, lastLetters] of xml.matchAll(MERGED_RANGE_PATTERN)) {
      const cell = cellsByAddress.get(firstLetters + rowNumber);
      if (cell) {
        cell.columnSpan = toColumnIndex(lastLetters) - cell.columnIndex + 1;
      }
    }
  }

  for await (const chunk of chunks) {
    // The last row of a chunk may continue in the next one.
    const lastRowIndex = findLastStartTag(chunk, 'row');
    if (lastRowIndex === -1) {
      pendingXml += chunk;
    } else {
      appendCells(pendingXml + chunk.slice(0, lastRowIndex));
      pendingXml = chunk.slice(lastRowIndex);
    }
    assertCapacity(cellByteCount + pendingXml.length);
  }
  appendCells(pendingXml);
  const listXml = Array.from(cellsByAddress.values(), toListRow).join('');
  return `<worksheet><sheetData>${listXml}</sheetData></worksheet>`;
}
