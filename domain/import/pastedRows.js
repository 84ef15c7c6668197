import Papa from 'papaparse';

import { sanitizeText } from '../text.js';
import { describeCells, isFreeText } from './cells.js';
import { toRows } from './rows.js';

/** Removes the ">" that a reply puts before every line of a mail. */
function removeMailQuoting(text) {
  const isQuoted = text.split('\n').every((line) => line.startsWith('>') || line.trim() === '');
  return isQuoted ? text.replace(/^[> ]+/gm, '') : text;
}

/** Moves the tick boxes that end a typed line, as in "Gate shuts ☐ Yes ☐ No", to a cell of their own. */
function splitTickBoxes(line) {
  const boxIndex = line.search(/ [☐□]/);
  const cells = [line.slice(0, boxIndex).trim(), line.slice(boxIndex).trim()];
  return boxIndex === -1 || isFreeText(describeCells({ cells }).at(-1)) ? [line] : cells;
}

/** Reads a row of one cell as a typed line, which mail and chat make bold with asterisks. */
function parseTypedLine({ rowNumber, cells: [line] }) {
  const boldText = /^\*{1,2}([^* ][^*]*)\*{1,2}$/.exec(line)?.[1];
  return boldText
    ? { rowNumber, cells: [boldText], boldColumns: [0] }
    : { rowNumber, cells: splitTickBoxes(line) };
}

/** Returns the non-empty rows of pasted `content`: lines, or cells separated by tabs. */
export function readPastedRows(content) {
  const text = removeMailQuoting(sanitizeText(content));
  // A spreadsheet quotes a cell that has a line break. In typed lines, quotation marks are text.
  const { data, errors } = Papa.parse(text, { delimiter: '\t' });
  const table = errors.length === 0 ? data : text.split('\n').map((line) => line.split('\t'));
  return toRows(table).map((row) => (row.cells.length === 1 ? parseTypedLine(row) : row));
}
