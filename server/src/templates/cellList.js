// read-excel-file returns a sheet as a full rectangle, so one value in cell XFD1048576 would cost 17
// billion array elements. It is therefore given each sheet as a cell list: a sheet with one row for
// each cell that has a value, holding its row number, column index and style index, and the cell itself.
import { assertWithinLimit } from '@rondalog/domain/import/errors.js';
import { MAX_IMPORT_CELLS } from '@rondalog/domain/import/limits.js';

// Some programs write the elements with the namespace prefix "x".
const CELL_END_PATTERN = /<\/(?:x:)?c>/;
const VALUE_PATTERN = /<(x:)?(v|is)[ >]/;
const ADDRESS_PATTERN = /\sr=["']([A-Z]{1,3})(\d{1,7})["']/;
const STYLE_PATTERN = /^[^>]*\ss=["'](\d+)/;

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
    .map((xml) => xml.slice(xml.indexOf(' ', findLastStartTag(xml, 'c '))))
    .filter((xml) => VALUE_PATTERN.test(xml));
}

function toListRow(cellXml, listRowNumber) {
  const address = ADDRESS_PATTERN.exec(cellXml);
  if (!address) {
    throw new Error('A cell has no address');
  }
  const [attribute, columnLetters, rowNumber] = address;
  return [
    `<row r="${listRowNumber}">`,
    `<c r="A${listRowNumber}"><v>${rowNumber}</v></c>`,
    `<c r="B${listRowNumber}"><v>${toColumnIndex(columnLetters)}</v></c>`,
    `<c r="C${listRowNumber}"><v>${STYLE_PATTERN.exec(cellXml)?.[1] ?? 0}</v></c>`,
    `<c r="D${listRowNumber}"${cellXml.replace(attribute, '')}</c>`,
    '</row>',
  ].join('');
}

/**
 * Resolves to the XML of the cell list of a sheet, whose own XML arrives in `chunks` of text.
 * `assertCapacity(byteCount)` throws if that much XML may not be held in memory.
 */
export async function toCellListXml(chunks, assertCapacity) {
  let listXml = '';
  let cellCount = 0;
  let pendingXml = '';

  function appendCells(rowsXml) {
    for (const cellXml of listCellsWithValue(rowsXml)) {
      cellCount += 1;
      assertWithinLimit(cellCount, MAX_IMPORT_CELLS, 'cells');
      listXml += toListRow(cellXml, cellCount);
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
    assertCapacity(listXml.length + pendingXml.length);
  }
  appendCells(pendingXml);
  return `<worksheet><sheetData>${listXml}</sheetData></worksheet>`;
}
