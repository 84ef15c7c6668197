// write-excel-file holds a whole workbook in memory, so the exports write their XML as a stream.
import { getTimestampInZone } from '@rondalog/domain/timeZones.js';

import { buildXml, CELL_STYLES, getSheetPath, listPackageParts } from './xlsxParts.js';
import { generateZip } from './zip.js';

const MAX_SHEET_ROWS = 1_048_576;
const CHUNK_CHARACTERS = 65_536;
const HEADER_HEIGHT_POINTS = 32;
const LINE_HEIGHT_POINTS = 16;
// Excel's tallest row has 409 points.
const MAX_ROW_LINES = 25;
const DAY_MS = 86_400_000;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// Markup, what XML cannot hold or would normalize, and an underscore that would start an escape.
const ESCAPED_PATTERN = /[&<>]|[^\t\n -\uFFFD]|_(?=x[0-9A-Fa-f]{1,4}_)/g;

function escapeCharacter(character) {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return XML_ENTITIES[character] ?? `_x${code}_`;
}

function getColumnLetters(index) {
  const prefix = index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

function toCellNumber(type, value, timeZone) {
  switch (type) {
    case 'timestamp':
      // A cell has no UTC offset.
      return toCellNumber('date', `${getTimestampInZone(value, timeZone).slice(0, -10)}Z`);
    case 'date':
      return (Date.parse(value) - SERIAL_EPOCH_MS) / DAY_MS;
    case 'percentage':
      return value / 100;
    default:
      return value;
  }
}

function buildCell(reference, type, value, timeZone) {
  const attributes = `r="${reference}" s="${CELL_STYLES.indexOf(type)}"`;
  if (type === 'text' || type === 'heading') {
    const text = value.replace(ESCAPED_PATTERN, escapeCharacter);
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
  }
  return `<c ${attributes}><v>${toCellNumber(type, value, timeZone)}</v></c>`;
}

function estimateLineCount(text, columnWidth) {
  return text
    .split('\n')
    .reduce((count, line) => count + 1 + Math.floor(line.length / columnWidth), 0);
}

/** Sets the row's height, which LibreOffice would otherwise leave at one line. */
function buildRow(columns, row, rowNumber, timeZone) {
  let xml = '';
  let lineCount = 1;
  for (const { key, letters, type, width } of columns) {
    const value = row[key] ?? '';
    if (value !== '') {
      xml += buildCell(letters + rowNumber, type, value, timeZone);
    }
    if (type === 'text') {
      lineCount = Math.max(lineCount, estimateLineCount(value, width));
    }
  }
  const height = Math.min(lineCount, MAX_ROW_LINES) * LINE_HEIGHT_POINTS;
  return `<row r="${rowNumber}" ht="${height}">${xml}</row>`;
}

function buildSheetStart(columns) {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headings = columns.map(({ letters, heading }) =>
    buildCell(`${letters}1`, 'heading', heading),
  );
  return buildXml(`<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths.join('')}</cols>
    <sheetData><row r="1" ht="${HEADER_HEIGHT_POINTS}" customHeight="1">${headings.join('')}</row>`);
}

async function* generateSheetXml(sheet, timeZone) {
  const columns = sheet.columns.map((column, index) => ({
    ...column,
    letters: getColumnLetters(index),
  }));
  let xml = buildSheetStart(columns);
  let rowNumber = 1;
  for await (const rows of sheet.rowBatches) {
    if (rowNumber + rows.length > MAX_SHEET_ROWS) {
      throw new Error(`Sheet "${sheet.name}" exceeds ${MAX_SHEET_ROWS} rows`);
    }
    for (const row of rows) {
      rowNumber += 1;
      xml += buildRow(columns, row, rowNumber, timeZone);
      // Each chunk is compressed in the thread pool, and other requests run meanwhile.
      if (xml.length >= CHUNK_CHARACTERS) {
        yield xml;
        xml = '';
      }
    }
  }
  yield `${xml}</sheetData><autoFilter ref="A1:${columns.at(-1).letters}${rowNumber}"/></worksheet>`;
}

/**
 * Yields the bytes of a workbook whose timestamps are in the IANA `timeZone`. Each of `sheets` is a
 * result of describeSheet with `rowBatches`, an iterable of arrays of rows.
 */
export function generateXlsx(sheets, timeZone) {
  const sheetParts = sheets.map((sheet, index) => ({
    path: getSheetPath(index),
    chunks: generateSheetXml(sheet, timeZone),
  }));
  return generateZip([...listPackageParts(sheets.map(({ name }) => name)), ...sheetParts]);
}
