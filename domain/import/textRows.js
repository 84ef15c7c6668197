import Papa from 'papaparse';

import { describeCells } from './cells.js';
import { assertWithinLimit, ImportError } from './errors.js';
import { MAX_IMPORT_ROWS } from './limits.js';
import { toRow, toRows } from './rows.js';

// In order of precedence: a comma is the most likely to be part of the text.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 10_000;
const MIN_SPLIT_SHARE = 0.5;

function unifyLineBreaks(text) {
  return text.replace(/\r\n?/g, '\n');
}

/** Returns true if a row that was split into `values` reads as one text: "firm, and high", "1,5 m". */
function isSplitSentence(values) {
  return values
    .slice(1)
    .every(
      (value, index) => /^ [^"]/.test(value) || (/^\d/.test(value) && /\d$/.test(values[index])),
    );
}

/** Returns the number of headings in `values` if they can be a header, and otherwise 0. */
function countHeadings(values) {
  const cells = describeCells({ cells: values });
  const headingCount = cells.filter((cell) => cell.headingRole !== null).length;
  return headingCount < 2 || (isSplitSentence(values) && cells[0].headingRole === null)
    ? 0
    : headingCount;
}

/** Returns 2 or more if `delimiter` separates headings, else the share of rows that it splits. */
function scoreDelimiter(sample, delimiter) {
  const table = Papa.parse(sample, { delimiter, skipEmptyLines: true }).data;
  const splitRowCount = table.filter((values) => !isSplitSentence(values)).length;
  return Math.max(splitRowCount / table.length, ...table.map(countHeadings));
}

/** Papa takes a quotation mark after a space for text, and would split that cell at its commas. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}\\n]) *((?:"[^"]*")+)`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

// Papa's own guess reads ten rows, which in a printed form are the title block.
function findDelimiter(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  return bestScore > MIN_SPLIT_SHARE ? DELIMITERS[scores.indexOf(bestScore)] : '\t';
}

/** Returns the non-empty rows of the CSV `content`. Throws an ImportError for a stray quotation mark. */
export function readCsvRows(content) {
  const text = unifyLineBreaks(content);
  const delimiter = findDelimiter(text);
  const rows = [];
  let rowNumber = 0;
  // Row by row, so that millions of empty or short lines are never held in memory.
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        const reason = `file: row ${rowNumber} has a quotation mark that does not enclose its cell`;
        throw new ImportError('import_unclosed_quote', reason);
      }
      const row = toRow(data, rowNumber);
      if (row) {
        rows.push(row);
        assertWithinLimit(rows.length, MAX_IMPORT_ROWS, 'rows');
      }
    },
  });
  return rows;
}

/** Returns the non-empty rows of pasted `content`: lines, or cells separated by tabs. */
export function readPastedRows(content) {
  const text = unifyLineBreaks(content);
  // A spreadsheet quotes a cell that has a line break. In typed lines, quotation marks are text.
  const { data, errors } = Papa.parse(text, { delimiter: '\t' });
  return toRows(errors.length === 0 ? data : text.split('\n').map((line) => line.split('\t')));
}
