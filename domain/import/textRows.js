import Papa from 'papaparse';

/** Returns the non-empty rows of pasted lines or tab-separated cells. */
export function readPastedRows(text) {
  return Papa.parse(text, { delimiter: '\t' })
    .data.map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter((row) => row.cells.some((cell) => cell.trim() !== ''));
}
