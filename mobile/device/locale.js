import { getLocales } from 'expo-localization';

export const locale = {
  getRegionCode() {
    // regionCode is the phone's Region setting; languageRegionCode is the language's variant.
    return getLocales()[0].regionCode ?? null;
  },
};
