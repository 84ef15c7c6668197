import { normalizeLine } from '../text.js';
import { getHeadingRole, isFormLabel, parseYesNo, toPhrase } from './vocabulary.js';

// Longer text is neither a heading nor a label, so it is not looked up.
const MAX_PHRASE_LENGTH = 60;

const WORD_PATTERN = /\p{L}[\p{L}\p{M}]/u;
// "Shift: ____" or the key "NC = no cumple".
const BLANK_OR_KEY_PATTERN = /^([^?]{0,30}: ?[_.]{4,}$|\S{1,3} ?= ?\p{L})/u;
// The end of "Photo (if failed)" or "Yes (one per bay)".
const TRAILING_NOTE_PATTERN = / \([^()]*\)$/;
const CODE_PATTERN = /^([A-Za-z]{1,6}[-_.]|ID ){0,3}[A-Za-z]{0,3}\d[\d._-]*[a-z]?\)?$/;

// List markers by style. Each is a whole cell, or the start of one.
const MARKER_PATTERNS = {
  heading: /^#{1,6} /,
  bullet: /^(([-*+–—] |[•·●○◦▪■□☐☑☒✓✔✅⬜🔹🔸➢➤►\uE000-\uF8FF]\uFE0F? ?|\[[ xX]?\] ?)+|[-*+–—]$)/u,
  // Word's second level of bullets is the letter o and a tab.
  innerBullet: /^o$/,
  level3: /^\d{1,2}(\.\d{1,2}){2,}[.)-]*( |$)/,
  level1: /^\(?\d{1,4}(\.0$|\.0 |$|[.)]-? ?(?!\d)|\)| ?[-–] (?!\d))/,
  level2: /^\d{1,2}[.,]\d{1,2}([.)]-? ?(?!\d)|\)|$)/,
  upperCase: /^([IVX]{1,5}|[A-Z])([.)]-?( |$)|$)/,
  lowerCase: /^\(?([ivx]{1,5}|[a-z])([.)]-?( |$)|$)/,
};

// A marker only in a column that is numbered so. Elsewhere it is a measure, as in "4.5 Kg".
const DECIMAL_PREFIX_PATTERN = /^\d{1,2}[.,]\d{1,2}[.)]? ([-–] )?/;
// The first two numbers of a section, unless a unit such as "m" follows.
const DECIMAL_NUMBERING_PATTERNS = [
  /^\d{1,2}[.,]0?1\.?\s(?![a-z]{1,2} )/,
  /^\d{1,2}[.,]0?2\.?\s(?![a-z]{1,2} )/,
];

function splitMarker(line, hasDecimalNumbering) {
  for (const [markerStyle, pattern] of Object.entries(MARKER_PATTERNS)) {
    const marker = pattern.exec(line)?.[0];
    if (marker) {
      return { markerStyle, text: line.slice(marker.length).trim() };
    }
  }
  if (hasDecimalNumbering && DECIMAL_PREFIX_PATTERN.test(line)) {
    return { markerStyle: 'level2', text: line.replace(DECIMAL_PREFIX_PATTERN, '') };
  }
  return CODE_PATTERN.test(line)
    ? { markerStyle: 'code', text: '' }
    : { markerStyle: null, text: line };
}

function toShortPhrase(text) {
  return text.length > MAX_PHRASE_LENGTH ? '' : toPhrase(text);
}

/** Returns true for a field of a printed form, such as "Signature" or "Date: 3 May". */
function isFormField(text) {
  const [label, ...rest] = text.split(/:|_{3}/, 2);
  return isFormLabel(toShortPhrase(label), rest.length > 0) || BLANK_OR_KEY_PATTERN.test(text);
}

function describeCell(sourceRow, index, hasDecimalNumbering) {
  const { rowNumber, cells, boldColumns = [], columnSpans = {} } = sourceRow;
  const value = cells[index];
  const line = normalizeLine(value);
  const { markerStyle, text } = splitMarker(line, hasDecimalNumbering);
  const phrase = toShortPhrase(line);
  const phraseWithoutNote = line.endsWith(')')
    ? toShortPhrase(line.replace(TRAILING_NOTE_PATTERN, ''))
    : phrase;
  return {
    rowNumber,
    index,
    value,
    line,
    text,
    markerStyle,
    phrase,
    headingRole: getHeadingRole(phrase) ?? getHeadingRole(phraseWithoutNote),
    yesNo: parseYesNo(phraseWithoutNote),
    hasWords: WORD_PATTERN.test(text),
    isFormField: isFormField(text),
    isBold: boldColumns.includes(index),
    columnSpan: columnSpans[index] ?? 1,
  };
}

/**
 * Returns the non-blank cells of `sourceRow`. Each has its column `index`, its `value`, that
 * value as one `line`, the line's `text` after any list marker, the `markerStyle`, the `phrase`,
 * `headingRole` and `yesNo` from the vocabulary, and `hasWords`: false for numbers, codes and ticks.
 */
export function describeCells(sourceRow, numberedIndexes = new Set()) {
  return sourceRow.cells
    .flatMap((value, index) =>
      value === '' ? [] : describeCell(sourceRow, index, numberedIndexes.has(index)),
    )
    .filter((cell) => cell.line !== '');
}

/** Returns the set of indexes of the columns whose texts are numbered 1.1, 1.2 and so on. */
function findNumberedIndexes(sourceRows) {
  const [firstIndexes, secondIndexes] = DECIMAL_NUMBERING_PATTERNS.map(
    (pattern) =>
      new Set(sourceRows.map(({ cells }) => cells.findIndex((value) => pattern.test(value)))),
  );
  return new Set([...firstIndexes].filter((index) => secondIndexes.has(index)));
}

/** Returns `{ rowNumber, rowKey, cells }` for each of `sourceRows`, with the cells of describeCells. */
export function describeRows(sourceRows) {
  const numberedIndexes = findNumberedIndexes(sourceRows);
  return sourceRows.map((sourceRow) => ({
    rowNumber: sourceRow.rowNumber,
    rowKey: String(sourceRow.rowNumber),
    cells: describeCells(sourceRow, numberedIndexes),
  }));
}

export function getCell(row, columnIndex) {
  return row.cells.find((cell) => cell.index === columnIndex);
}

/** Returns true if `cell` has words other than an answer such as "Yes" or "N/A". */
export function isFreeText(cell) {
  return cell.hasWords && cell.headingRole !== 'answer';
}

export function isShortLabel({ markerStyle, line }) {
  return markerStyle === null && line.split(' ').length <= 4 && !line.endsWith(':');
}

/** Returns the yes or no in a cell of `row` as a boolean, or null if it has neither. */
export function getYesNo(row, columnIndex) {
  return getCell(row, columnIndex)?.yesNo ?? null;
}

/** Returns true if `row` says yes or no in both flag `columns`, as each item of an export does. */
export function hasItemFlags(row, columns) {
  return getYesNo(row, columns.required) !== null && getYesNo(row, columns.photoRequired) !== null;
}
