import { createI18n } from '@rondalog/domain/i18n.js';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Returns a Map from each key of `language`, such as `findings.count_one`, to its text. */
export function listTranslations(language) {
  return new Map(flattenTexts(createI18n(language).getResourceBundle(language, 'translation')));
}

export function removePluralSuffix(key) {
  return key.replace(/_(zero|one|two|few|many|other)$/, '');
}
