import { expect, test } from 'vitest';

import { createI18n } from './i18n.js';

test('translates as soon as it is created', () => {
  expect(createI18n('en').t('terms.answer.noncompliant')).toBe('Non-compliant');
});

test('falls back to English for a language with no translations', () => {
  expect(createI18n('th').t('terms.answer.noncompliant')).toBe('Non-compliant');
});

test.each(['R&D <Łódź> / "A"', '$t(terms.site)', "$& $'"])('inserts %s as it is', (name) => {
  expect(createI18n('en').t('terms.templateVersion', { name, version: 2 })).toBe(`${name}, v2`);
});
