import { getLocales } from 'expo-localization';

export const locale = {
  getLanguageCodes() {
    return getLocales().map(({ languageCode }) => languageCode);
  },

  getRegionCode() {
    // regionCode is the phone's Region setting; languageRegionCode is the language's variant.
    // Android lists a per-app language first, and that one may have no region.
    return getLocales().find(({ regionCode }) => regionCode)?.regionCode ?? null;
  },
};
