import Papa from 'papaparse';

import { groupRecordsBy } from '../collections.js';
import { describeCells } from './cells.js';
import { ImportError } from './errors.js';
import { toRows } from './rows.js';

// In order of precedence: a comma is the most likely to be part of the text.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

function unifyLineBreaks(text) {
  return text.replace(/\r\n?/g, '\n');
}

function countHeadings(values) {
  return describeCells(values).filter((cell) => cell.headingRole !== null).length;
}

/** Returns 2 or more if `delimiter` separates headings, else the share of rows that it splits alike. */
function scoreDelimiter(sample, delimiter) {
  const table = Papa.parse(sample, { delimiter, skipEmptyLines: true }).data;
  const headingCount = Math.max(0, ...table.map(countHeadings));
  if (headingCount >= 2) {
    return headingCount;
  }
  // In a sentence, a space follows the comma.
  const splitRows = table.filter((values) => values.slice(1).some((value) => value[0] !== ' '));
  const groups = [...groupRecordsBy(splitRows, 'length').values()];
  return Math.max(0, ...groups.map((group) => group.length / table.length));
}

// Papa's own guess reads ten rows, which in a printed form are the title block.
function findDelimiter(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  return bestScore >= 0.5 ? DELIMITERS[scores.indexOf(bestScore)] : '\t';
}

/** Returns the non-empty rows of the CSV `content`. Throws an ImportError for a stray quotation mark. */
export function readCsvRows(content) {
  const text = unifyLineBreaks(content);
  const { data, errors } = Papa.parse(text, { delimiter: findDelimiter(text) });
  if (errors.length > 0) {
    const reason = `file: row ${errors[0].row + 1} has a quotation mark that does not enclose its cell`;
    throw new ImportError('import_unclosed_quote', reason);
  }
  return toRows(data);
}

/** Returns the non-empty rows of pasted `content`: lines, or cells separated by tabs. */
export function readPastedRows(content) {
  const text = unifyLineBreaks(content);
  // A spreadsheet quotes a cell that has a line break. In typed lines, quotation marks are text.
  const { data, errors } = Papa.parse(text, { delimiter: '\t' });
  return toRows(errors.length === 0 ? data : text.split('\n').map((line) => line.split('\t')));
}
