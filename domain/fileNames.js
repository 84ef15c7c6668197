import removeAccents from 'remove-accents';

import { EXPORT_TYPES } from './exports/messages.js';
import { createI18n } from './i18n.js';
import { getLocalDate } from './time.js';
import { countUtf8Bytes } from './utf8.js';

// Two names, the date and the extension total at most 100 characters and 255 bytes.
const MAX_SLUG_LENGTH = 42;
const MAX_SLUG_BYTES = 119;

const LATIN_LETTER_PATTERN = /\p{Script=Latin}/gu;
// Scripts such as Devanagari and Thai write vowels as combining marks.
const WORD_PATTERN = /[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}]*/gu;

function isSlugTooLong(slug, maxLength) {
  // iOS decomposes a file name, which triples the size of a Korean syllable.
  return slug.length > maxLength || countUtf8Bytes(slug.normalize('NFD')) > MAX_SLUG_BYTES;
}

/** Keeps the letter's case, which remove-accents changes for some letters, such as Ł. */
function removeLetterAccent(letter) {
  const plainLetter = removeAccents(letter);
  return letter === letter.toLowerCase() ? plainLetter : plainLetter.toUpperCase();
}

/** Returns the words of `name` joined by hyphens, which is valid in a file name on any system. */
export function createSlug(name, maxLength = MAX_SLUG_LENGTH) {
  const unaccentedName = name.normalize('NFKC').replace(LATIN_LETTER_PATTERN, removeLetterAccent);
  const words = unaccentedName.match(WORD_PATTERN) ?? [];
  const characters = Array.from(words.join('-'));
  while (isSlugTooLong(characters.join(''), maxLength)) {
    characters.pop();
  }
  return characters.join('').replace(/-$/, '');
}

function buildFileName(names, localTimestamp) {
  const segments = [...names.map((name) => createSlug(name)), getLocalDate(localTimestamp)];
  return `${segments.filter(Boolean).join('-')}.pdf`;
}

/**
 * Returns a name such as Plant-North-Boiler-Room-2027-01-07.pdf, with the date of signing. That of
 * a voided report starts with VOID.
 */
export function getReportFileName(
  { site, zone, completedAt, language },
  { isVoided = false } = {},
) {
  const prefix = isVoided ? createI18n(language).t('voids.stamp') : '';
  return buildFileName([`${prefix} ${site.name}`, zone.name], completedAt);
}

/** Returns a name such as Follow-up-Overdue-Plant-North-2027-01-07.pdf. */
export function getFollowUpFileName({ language, scope, createdAt }) {
  return buildFileName([createI18n(language).t('followUp.title'), scope], createdAt);
}

/** Returns a name such as Ladder-safety-v3.xlsx. */
export function getTemplateFileName({ name, version }) {
  return `${[createSlug(name), `v${version}`].filter(Boolean).join('-')}.xlsx`;
}

/** Returns a name such as Audit-pack-Plant-North-2026-12-01_2026-12-31.zip. */
export function getExportFileName({ exportType, language, siteName = '', fromDate, toDate }) {
  const title = createI18n(language).t(`exportFiles.fileName.${exportType}`);
  const segments = [createSlug(title), createSlug(siteName), `${fromDate}_${toDate}`];
  return `${segments.filter(Boolean).join('-')}.${EXPORT_TYPES[exportType].extension}`;
}
