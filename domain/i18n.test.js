import { expect, test } from 'vitest';

import { createI18n, resolveLanguage } from './i18n.js';

test('translates as soon as it is created', () => {
  expect(createI18n('en').t('terms.answer.noncompliant')).toBe('Non-compliant');
});

test('falls back to English for a language with no translations', () => {
  expect(createI18n('th').t('terms.answer.noncompliant')).toBe('Non-compliant');
});

test.each(['R&D <Łódź> / "A"', '$t(terms.site)', "$& $'"])('inserts %s as it is', (name) => {
  expect(createI18n('en').t('terms.templateVersion', { name, version: 2 })).toBe(`${name}, v2`);
});

test.each([
  [1, '1 hallazgo'],
  [2, '2 hallazgos'],
  [1_000_000, '1.000.000 de hallazgos'],
])('selects the Spanish plural for %i', (count, expected) => {
  expect(createI18n('es').t('findings.count', { count })).toBe(expected);
});

test.each([
  [['es', 'en'], 'es'],
  [['en', 'es'], 'en'],
  [['ca', null, 'es'], 'es'],
  [['fr'], 'en'],
])('resolveLanguage maps %j to %s', (languageCodes, expected) => {
  expect(resolveLanguage(languageCodes)).toBe(expected);
});
