import Papa from 'papaparse';

import { describeCells } from './cells.js';
import { assertWithinLimit, ImportError } from './errors.js';
import { MAX_IMPORT_CELL_LENGTH, MAX_IMPORT_ROWS } from './limits.js';
import { toRow } from './rows.js';

// In order of precedence: a comma is the most likely to be part of the text.
const DELIMITERS = ['\t', ';', '|', ','];
// Some programs write a first line such as "sep=;", which Excel reads as the delimiter and hides.
const DELIMITER_LINE_PATTERN = /^"?sep=([\t;|,])"?\n/i;
const SAMPLE_LENGTH = 10_000;
const MIN_SPLIT_RATIO = 0.5;

function unifyLineBreaks(text) {
  // On a million lines, replace() takes several times as long.
  return text.split('\r\n').join('\n').replaceAll('\r', '\n');
}

function splitDelimiterLine(content) {
  const [line = '', declaredDelimiter] = DELIMITER_LINE_PATTERN.exec(content) ?? [];
  return { declaredDelimiter, text: content.slice(line.length) };
}

/** Returns true if a row that was split into `values` reads as one text: "firm, and high", "1,5 m". */
function isSplitSentence(values) {
  return values
    .slice(1)
    .every(
      (value, index) => /^ [^" ]/.test(value) || (/^\d/.test(value) && /\d$/.test(values[index])),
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

/** Returns the length of the row of `table` that has the most headings, or null if none has any. */
function countHeaderColumns(table) {
  const headingCounts = table.map(countHeadings);
  const maxCount = Math.max(...headingCounts);
  return maxCount > 0 ? table[headingCounts.indexOf(maxCount)].length : null;
}

function parseSample(sample, delimiter) {
  return Papa.parse(sample, { delimiter, skipEmptyLines: true }).data;
}

/** Returns 2 or more if `delimiter` separates headings, else the fraction of rows that it splits. */
function scoreDelimiter(sample, delimiter) {
  const table = parseSample(sample, delimiter);
  const splitRowCount = table.filter((values) => !isSplitSentence(values)).length;
  return Math.max(splitRowCount / table.length, ...table.map(countHeadings));
}

/** Papa takes a quotation mark after a space for text, and would split that cell at its commas. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}\\n]) *((?:"[^"]*")+)`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

// Papa's own guess reads ten rows, which in a printed form are the title block.
function findDelimiter(sample) {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  return bestScore > MIN_SPLIT_RATIO ? DELIMITERS[scores.indexOf(bestScore)] : '\t';
}

/** Returns a pattern that captures a run of empty rows which is too long to be inside a cell. */
function createEmptyRowsPattern(delimiter) {
  const blank = `[ \\n${delimiter}]`;
  return new RegExp(`(?<!${blank})(${blank}{${MAX_IMPORT_CELL_LENGTH}}${blank}*\\n)`);
}

/** Returns `{ rowNumber, values }` for each row of `text` that is not blank. */
function parseCsvRecords(text, delimiter) {
  const records = [];
  let rowNumber = 0;

  function addRecord({ data: values, errors }) {
    rowNumber += 1;
    if (errors.length > 0) {
      const reason = `file: row ${rowNumber} has a quotation mark that does not enclose its cell`;
      throw new ImportError('import_unclosed_quote', reason);
    }
    if (values.some((value) => value.trim() !== '')) {
      records.push({ rowNumber, values });
      assertWithinLimit(records.length, MAX_IMPORT_ROWS, 'rows');
    }
  }

  const parts = text.split(createEmptyRowsPattern(delimiter));
  for (let index = 0; index < parts.length; index += 2) {
    // The run's first line completes the row before it, and its last line starts the row after it.
    const emptyLines = (parts[index + 1] ?? '').split('\n');
    // Row by row, so that millions of short lines are never held in memory. Papa skips an empty text.
    Papa.parse(parts[index] + emptyLines[0] || ' ', {
      delimiter,
      newline: '\n',
      fastMode: false,
      step: addRecord,
    });
    rowNumber += emptyLines.length - 2;
  }
  return records;
}

/** Rejoins a text that was typed without quotation marks, if that gives `values` their `columnCount`. */
function joinSplitSentences(values, delimiter, columnCount) {
  const joinedValues = [];
  for (const value of values) {
    const continuesText = joinedValues.length > 0 && value.startsWith(' ');
    joinedValues.push(continuesText ? joinedValues.pop() + delimiter + value : value);
  }
  return joinedValues.length === columnCount ? joinedValues : values;
}

/** Returns the non-empty rows of the CSV `content`. Throws an ImportError for a stray quotation mark. */
export function readCsvRows(content) {
  const { declaredDelimiter, text } = splitDelimiterLine(unifyLineBreaks(content));
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const delimiter = declaredDelimiter ?? findDelimiter(sample);
  const columnCount = countHeaderColumns(parseSample(sample, delimiter));
  return parseCsvRecords(removeSpacesBeforeQuotes(text, delimiter), delimiter).map(
    ({ rowNumber, values }) => toRow(joinSplitSentences(values, delimiter, columnCount), rowNumber),
  );
}
