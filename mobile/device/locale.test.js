import { getLocales } from 'expo-localization';

import { locale } from './locale.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('gives the region setting, not the region of the language', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', languageRegionCode: 'US', regionCode: 'ES' },
  ]);

  expect(locale.getRegionCode()).toBe('ES');
});

test('gives null if the phone has no region', () => {
  getLocales.mockReturnValue([{ languageTag: 'en' }]);

  expect(locale.getRegionCode()).toBeNull();
});
