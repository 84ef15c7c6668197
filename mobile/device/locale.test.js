import { getLocales } from 'expo-localization';

import { locale } from './locale.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('gives the region setting, not the region of the language', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode: 'ES' },
  ]);

  expect(locale.getRegionCode()).toBe('ES');
});

test('skips a per-app language that has no region', () => {
  getLocales.mockReturnValue([
    { languageTag: 'es', regionCode: null },
    { languageTag: 'en-US', regionCode: 'US' },
  ]);

  expect(locale.getRegionCode()).toBe('US');
});

test('gives the language codes in order of preference', () => {
  getLocales.mockReturnValue([
    { languageTag: 'qu-PE', languageCode: 'qu' },
    { languageTag: 'es-PE', languageCode: 'es' },
  ]);

  expect(locale.getLanguageCodes()).toEqual(['qu', 'es']);
});

test('gives null if the phone has no region', () => {
  getLocales.mockReturnValue([{ languageTag: 'en' }]);

  expect(locale.getRegionCode()).toBeNull();
});
