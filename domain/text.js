import removeAccents from 'remove-accents';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits.js';

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// A control character other than tab and line feed, or half a surrogate pair.
const FORBIDDEN_CHARACTER_PATTERN =
  /[\u0000-\u0008\u000B-\u001F\u007F-\u009F]|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;
// Zero-width spaces and direction marks, which arrive unseen in pasted text.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// Joiners and soft hyphens belong inside words and emoji, but show nothing on their own.
const BLANK_TEXT_PATTERN = /^[\s\u00AD\u200C\u200D]*$/;
// NFC takes quadratic time in the length of a run of combining marks. No language has one this long.
const LONG_MARK_RUN_LENGTH = 100;
const MARK_RUN_PATTERN = /\p{M}{2,}/gu;
const CURLY_APOSTROPHE_PATTERN = /[‘’]/g;
const CURLY_QUOTE_PATTERN = /[“”]/g;

/** Converts line breaks to `\n` and removes lone surrogates and control characters except tab. */
export function sanitizeText(text) {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(FORBIDDEN_CHARACTER_PATTERN, '');
}

/** Returns true if `text` has a control character other than tab and line feed, or a lone surrogate. */
export function hasForbiddenCharacter(text) {
  return text.search(FORBIDDEN_CHARACTER_PATTERN) !== -1;
}

function isBlank(text) {
  return BLANK_TEXT_PATTERN.test(text.replace(INVISIBLE_CHARACTER_PATTERN, ''));
}

function hasLongMarkRun(text) {
  const runs = text.length < LONG_MARK_RUN_LENGTH ? [] : (text.match(MARK_RUN_PATTERN) ?? []);
  return runs.some((run) => run.length >= LONG_MARK_RUN_LENGTH);
}

function toNfc(text) {
  return hasLongMarkRun(text) ? text : text.normalize('NFC');
}

/** Returns the stored form of multi-line `text`: sanitized, NFC, trimmed, and empty if blank. */
export function normalizeText(text) {
  const normalizedText = toNfc(sanitizeText(text)).trim();
  return isBlank(normalizedText) ? '' : normalizedText;
}

/** Returns the stored form of single-line `text`, with each whitespace run as one space. */
export function normalizeLine(text) {
  return normalizeText(text.replace(INVISIBLE_CHARACTER_PATTERN, '')).replace(/\s+/g, ' ');
}

/** Returns the number of Unicode code points in `text`. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns true if `text` has more than `length` code points, each of one or two UTF-16 units. */
export function isLongerThan(text, length) {
  return text.length > length && (text.length > length * 2 || countCharacters(text) > length);
}

/** For the same keys, iOS types curly quotation marks and Android types straight ones. */
export function straightenQuotes(text) {
  return text.replace(CURLY_APOSTROPHE_PATTERN, "'").replace(CURLY_QUOTE_PATTERN, '"');
}

/** Returns `text` in lower case, without accents or curly quotes, for searching and sorting. */
export function toSearchText(text) {
  return removeAccents(straightenQuotes(normalizeLine(text))).toLowerCase();
}

/** Returns the search-text words of `query`; a match must contain all of them. */
export function splitSearchTerms(query) {
  return toSearchText(query).split(' ').filter(Boolean);
}

export function matchesSearchQuery(text, query) {
  return splitSearchTerms(query).every((term) => toSearchText(text).includes(term));
}

/**
 * Returns a zod schema that normalizes a string and then checks its length in code points.
 * Issue messages are translation keys.
 */
export function createTextSchema({ minLength = 0, maxLength, isMultiline = false }) {
  return z
    .string()
    .overwrite(isMultiline ? normalizeText : normalizeLine)
    .refine(
      (text) => isLongerThan(text, minLength - 1),
      minLength > 1 ? 'validation.tooShort' : 'validation.required',
    )
    .refine((text) => !isLongerThan(text, maxLength), {
      error: 'validation.tooLong',
      params: { maxLength },
    });
}

export const nameSchema = createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH });

/** Returns true if the two names differ at most in letter case, whitespace and quote style. */
export function isSameName(firstName, secondName) {
  const toComparableName = (name) => straightenQuotes(normalizeLine(name)).toLowerCase();
  return toComparableName(firstName) === toComparableName(secondName);
}
