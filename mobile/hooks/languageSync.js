import { useQuery } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { patchPreferences } from '../api/preferences.js';
import { useSession } from '../context/SessionContext.js';
import { useIsConnected } from './network.js';
import { useSyncOptions } from './sync.js';

/** Returns `sendLanguage(language)`, whose calls run in order and skip a language already sent. */
function createLanguageSender(session) {
  const mutex = new Mutex();
  let sentLanguage = null;
  return (language) =>
    mutex.runExclusive(async () => {
      if (language !== sentLanguage) {
        // If the reply is lost, the server's value is unknown.
        sentLanguage = null;
        await patchPreferences(session, { language });
        sentLanguage = language;
      }
    });
}

/** Tells the server the app's language, for the user's mail. Each sync retries a failed request. */
export function useLanguageSync() {
  const session = useSession();
  const { language } = useTranslation().i18n;
  const isConnected = useIsConnected();
  const { dataUpdatedAt: lastSyncMs } = useQuery({ ...useSyncOptions(), enabled: false });
  const [sendLanguage] = useState(() => createLanguageSender(session));

  useEffect(() => {
    if (isConnected) {
      sendLanguage(language).catch((error) =>
        session.logger.warn('Failed to send the language', error),
      );
    }
  }, [language, isConnected, lastSyncMs, sendLanguage, session]);
}
