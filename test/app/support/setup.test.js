import { createI18n } from '@rondalog/domain/i18n.js';

import { assertNoConsoleMessages } from './console.js';

test.each(['error', 'warn'])('console.%s fails a test', (methodName) => {
  console[methodName]('Each child needs a %s', 'key');

  expect(assertNoConsoleMessages).toThrow('Each child needs a key');
});

test('a missing translation key fails a test', () => {
  createI18n('en').t('home.unknownKey');

  expect(assertNoConsoleMessages).toThrow('Translation key home.unknownKey is missing');
});

test('a missing translation variable fails a test', () => {
  createI18n('en').t('checklist.item');

  expect(assertNoConsoleMessages).toThrow('has no value for {{number}}');
});
