import 'intl-pluralrules';
import { App } from '@rondalog/mobile/App.js';
import { createDeviceServices } from '@rondalog/mobile/device/services.js';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/services.js';
import { browserFiles } from './fakeApp/browserFiles.js';
import { FakeApiApp } from './fakeApp/FakeApiApp.js';
import { openFakeApi } from './fakeApp/openFakeApi.js';
import { phoneFiles } from './fakeApp/phoneFiles.js';

const DEFAULT_API_PORT = 3000;
const IS_BROWSER = Platform.OS === 'web';

/** Returns the URL of the Expo server, which serves the bundle and the fake API's seed. */
function getExpoUrl() {
  return IS_BROWSER ? window.location.origin : `http://${Constants.expoConfig.hostUri}`;
}

function createPhoneServices() {
  const { hostname } = new URL(getExpoUrl());
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT;
  return { ...createDeviceServices(), apiUrl: `http://${hostname}:${port}` };
}

async function fetchSeedFile(fileName) {
  const { data } = await axios.get(`${getExpoUrl()}/${fileName}`, { responseType: 'arraybuffer' });
  return new Uint8Array(data);
}

async function createAppElement() {
  const services = IS_BROWSER ? await createBrowserServices() : createPhoneServices();
  if (!process.env.EXPO_PUBLIC_DEV_FAKE_API) {
    return <App services={services} />;
  }
  const fakeApi = await openFakeApi({ ...(IS_BROWSER ? browserFiles : phoneFiles), fetchSeedFile });
  return <FakeApiApp services={services} fakeApi={fakeApi} />;
}

const pendingAppElement = createAppElement();

function LoadedApp() {
  return use(pendingAppElement);
}

// A phone needs the root component before this module returns.
registerRootComponent(() => (
  <Suspense>
    <LoadedApp />
  </Suspense>
));
