import { createI18n, DEFAULT_LANGUAGE } from '@rondalog/domain/i18n.js';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from './context/ServicesContext.js';
import { SessionProvider } from './context/SessionContext.js';
import { RootNavigator } from './navigation/RootNavigator.js';

const i18n = createI18n(DEFAULT_LANGUAGE);

/** `services` is everything that the app needs from the phone (see docs/services.md). */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <SessionProvider>
                <StatusBar style="dark" />
                <RootNavigator />
              </SessionProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
