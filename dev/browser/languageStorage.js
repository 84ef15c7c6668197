const LANGUAGE_KEY = 'rondalog.language';

export const languageStorage = {
  readSetting: () => localStorage.getItem(LANGUAGE_KEY),
  writeSetting: (setting) => localStorage.setItem(LANGUAGE_KEY, setting),
};
