import { groupItemsBySection } from '@rondalog/domain/templates.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';

export const FIRST_SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Resolves to the bytes of a workbook. Each sheet is an array of rows of write-excel-file cells. */
export async function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return new Uint8Array(await writeExcelFile(sheets).toArrayBuffer());
}

/** Returns the workbook `bytes` with the XML of the part at `path` replaced by `editXml(xml)`. */
export function editWorkbookPart(bytes, path, editXml) {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, [path]: strToU8(editXml(strFromU8(parts[path]))) });
}

/** Returns the workbook `bytes` with `rowsXml` after the last row of its first sheet. */
export function appendRowsXml(bytes, rowsXml) {
  return editWorkbookPart(bytes, FIRST_SHEET_PATH, (xml) =>
    xml.replace('</sheetData>', `${rowsXml}</sheetData>`),
  );
}

export function createRowXml(columnLetters, rowNumber, text) {
  const cellXml = `<c r="${columnLetters}${rowNumber}" t="inlineStr"><is><t>${text}</t></is></c>`;
  return `<row r="${rowNumber}">${cellXml}</row>`;
}

/** Returns the workbook `bytes` with ZIP headers that give `byteCount` as the first sheet's size. */
export function declareSheetSize(bytes, byteCount) {
  const archive = Buffer.from(bytes);
  // The size field starts this many bytes before the path, in the local and the central header.
  archive.writeUInt32LE(byteCount, archive.indexOf(FIRST_SHEET_PATH) - 8);
  archive.writeUInt32LE(byteCount, archive.lastIndexOf(FIRST_SHEET_PATH) - 22);
  return archive;
}

/** Returns the texts of an imported checklist's `items` by section name. */
export function toOutline({ items }) {
  return Object.fromEntries(
    groupItemsBySection(items).map((section) => [
      section.name,
      section.items.map((item) => item.text),
    ]),
  );
}
