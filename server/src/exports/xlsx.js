// write-excel-file holds a whole workbook in memory, so the exports write their XML as a stream.
import { buildCell, formatCell } from './xlsxCells.js';
import { buildXml, getSheetPath, listPackageParts } from './xlsxParts.js';
import { generateZip } from './zip.js';

const MAX_SHEET_ROWS = 1_048_576;
const CHUNK_CHARACTERS = 65_536;
const HEADER_HEIGHT_POINTS = 32;
const LINE_HEIGHT_POINTS = 16;
// Excel's tallest row has 409 points.
const MAX_ROW_LINES = 25;

function getColumnLetters(index) {
  const prefix = index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

/** Returns a function from a row and its number to its XML. */
function createRowFormatter(columns, timeZone) {
  // Many cells equal the one above, as the site in each answer of an inspection does.
  const latestCells = [];

  return function formatRow(row, rowNumber) {
    let xml = '';
    let lineCount = 1;
    columns.forEach((column, index) => {
      const value = row[column.key] ?? '';
      if (value === '') {
        return;
      }
      if (value !== latestCells[index]?.value) {
        latestCells[index] = buildCell(column, value, timeZone);
      }
      xml += formatCell(column.letters + rowNumber, latestCells[index]);
      lineCount = Math.max(lineCount, latestCells[index].lineCount);
    });
    // LibreOffice would otherwise leave the height at one line.
    const height = Math.min(lineCount, MAX_ROW_LINES) * LINE_HEIGHT_POINTS;
    return `<row r="${rowNumber}" ht="${height}">${xml}</row>`;
  };
}

function buildSheetStart(columns) {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headings = columns.map(({ letters, heading, width }) =>
    formatCell(`${letters}1`, buildCell({ type: 'heading', width }, heading)),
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
  const formatRow = createRowFormatter(columns, timeZone);
  let xml = buildSheetStart(columns);
  let rowNumber = 1;
  for await (const rows of sheet.rowBatches) {
    if (rowNumber + rows.length > MAX_SHEET_ROWS) {
      throw new Error(`Sheet "${sheet.name}" exceeds ${MAX_SHEET_ROWS} rows`);
    }
    for (const row of rows) {
      rowNumber += 1;
      xml += formatRow(row, rowNumber);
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
