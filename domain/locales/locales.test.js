import { describe, expect, test } from 'vitest';

import { listTranslations, removePluralSuffix } from '../../test/translations.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../i18n.js';

const OTHER_LANGUAGES = LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE);

function listKeys(language) {
  return Array.from(listTranslations(language).keys());
}

/** Returns the default language's keys, with each plural in the categories that `language` has. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return listKeys(DEFAULT_LANGUAGE).flatMap((key) => {
    const baseKey = removePluralSuffix(key);
    // i18next accepts `_zero` in every language.
    return key === baseKey || key.endsWith('_zero')
      ? key
      : pluralCategories.map((category) => `${baseKey}_${category}`);
  });
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

describe.each(LANGUAGES)('the locale %s', (language) => {
  const keys = listKeys(language);
  const expectedKeys = listExpectedKeys(language);

  test('has no missing key', () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has no blank text', () => {
    const entries = Array.from(listTranslations(language));

    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each(OTHER_LANGUAGES)('the locale %s has the placeholders of the default one', (language) => {
  const defaultTexts = listTranslations(DEFAULT_LANGUAGE);

  const mismatches = Array.from(listTranslations(language)).filter(([key, text]) => {
    const defaultText =
      defaultTexts.get(key) ?? defaultTexts.get(`${removePluralSuffix(key)}_other`);
    return defaultText && listPlaceholders(text).join() !== listPlaceholders(defaultText).join();
  });

  expect(mismatches).toEqual([]);
});
