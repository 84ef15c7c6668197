import { createInstance } from 'i18next';

import en from './locales/en/index.js';
import es from './locales/es/index.js';

export const DEFAULT_LANGUAGE = 'en';

const resources = { en: { translation: en }, es: { translation: es } };

export const LANGUAGES = Object.keys(resources);

/** Returns the first supported one of the ISO 639 `languageCodes`, or DEFAULT_LANGUAGE. */
export function resolveLanguage(languageCodes) {
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}

/** Returns an initialized i18next instance. Its output is plain text, with no HTML escaping. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/**
 * Returns `getTerm(key, defaultValue)` for texts without parameters, which in a loop is far faster than
 * `t`. A `key` that names no text, as one from an AuditEvent can, gives `defaultValue`.
 */
export function createTermCache(i18n) {
  const termsByKey = new Map();
  return function getTerm(key, defaultValue) {
    if (!termsByKey.has(key)) {
      const term = i18n.getResource(i18n.language, 'translation', key);
      termsByKey.set(key, typeof term === 'string' ? term : defaultValue);
    }
    return termsByKey.get(key);
  };
}
