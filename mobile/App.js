import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from './context/LanguageContext.js';
import { ServicesContext } from './context/ServicesContext.js';
import { SessionProvider } from './context/SessionContext.js';
import { RootNavigator } from './navigation/RootNavigator.js';

/** `services` is everything that the app needs from the phone (see docs/architecture.md). */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <LanguageProvider>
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
      </LanguageProvider>
    </ServicesContext>
  );
}
