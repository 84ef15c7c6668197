import { createI18n, resolveLanguage } from '@rondalog/domain/i18n.js';
import { createContext, useContext, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext.js';

/** The setting that follows the phone's language. Every other setting is one of LANGUAGES. */
export const SYSTEM_LANGUAGE = 'system';

const LanguageContext = createContext(null);

function readSetting({ languageStorage, logger }) {
  try {
    return languageStorage.readSetting() ?? SYSTEM_LANGUAGE;
  } catch (error) {
    // Even the screen that reports a storage failure needs a language.
    logger.warn('Failed to read the language setting', error);
    return SYSTEM_LANGUAGE;
  }
}

function getLanguage({ locale }, setting) {
  return resolveLanguage(setting === SYSTEM_LANGUAGE ? locale.getLanguageCodes() : [setting]);
}

/** The setting belongs to the phone, not to a user, so that it also applies to sign-in. */
export function LanguageProvider({ children }) {
  const services = useServices();
  const [setting, setSetting] = useState(() => readSetting(services));
  const [i18n] = useState(() => createI18n(getLanguage(services, setting)));

  useEffect(() => {
    function applyLanguage() {
      const language = getLanguage(services, setting);
      if (language !== i18n.language) {
        i18n.changeLanguage(language);
      }
    }

    applyLanguage();
    // Android keeps the app running when the user changes the language in Settings.
    const subscription = AppState.addEventListener('change', applyLanguage);
    return () => subscription.remove();
  }, [services, setting, i18n]);

  function saveSetting(newSetting) {
    services.languageStorage.writeSetting(newSetting);
    setSetting(newSetting);
  }

  return (
    <LanguageContext value={{ setting, saveSetting }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

/** Returns `setting` and `saveSetting(setting)`, which throws if the storage fails. */
export function useLanguageSetting() {
  return useContext(LanguageContext);
}
