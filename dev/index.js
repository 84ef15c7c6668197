import 'intl-pluralrules';
import { App } from '@rondalog/mobile/App.js';
import { createDeviceServices } from '@rondalog/mobile/device/services.js';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/services.js';

const DEFAULT_API_PORT = 3000;

/** Returns the URL of the API on the machine that serves the bundle to the phone. */
function getDevApiUrl() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT}`;
}

function registerApp(services) {
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') {
  createBrowserServices().then(registerApp);
} else {
  registerApp({ ...createDeviceServices(), apiUrl: getDevApiUrl() });
}
