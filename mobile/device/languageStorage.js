import { Storage } from 'expo-sqlite/kv-store';

const LANGUAGE_KEY = 'rondalog.language';

export const languageStorage = {
  readSetting: () => Storage.getItemSync(LANGUAGE_KEY),
  writeSetting: (setting) => Storage.setItemSync(LANGUAGE_KEY, setting),
};
