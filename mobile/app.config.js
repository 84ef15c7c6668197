import { createRequire } from 'node:module';

import { createI18n, DEFAULT_LANGUAGE, LANGUAGES } from '@rondalog/domain/i18n.js';

const { version } = createRequire(import.meta.url)('./package.json');

const BRAND_COLOR = '#1976D2';
const BUNDLE_ID = 'com.rondalog.app';

// Libraries declare these for features that the app does not use. WRITE_EXTERNAL_STORAGE stays,
// because the camera needs it on Android 7 to 9.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

function getPermissionTexts(language) {
  return { ...createI18n(language).getResource(language, 'translation', 'permissions') };
}

/** Returns the Expo config. `assetsDirectory` is mobile/assets, relative to the Expo project. */
export function buildAppConfig(assetsDirectory) {
  return {
    name: 'Rondalog',
    slug: 'rondalog',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    primaryColor: BRAND_COLOR,
    icon: `${assetsDirectory}/icon.png`,
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, { ios: getPermissionTexts(language) }]),
    ),
    ios: {
      bundleIdentifier: BUNDLE_ID,
      infoPlist: getPermissionTexts(DEFAULT_LANGUAGE),
    },
    android: {
      package: BUNDLE_ID,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-image-picker', { microphonePermission: false }],
      // The app has no right-to-left translation, so its layout is never mirrored.
      ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGES }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: `${assetsDirectory}/splash.png`, imageWidth: 180, backgroundColor: BRAND_COLOR },
      ],
    ],
  };
}

function isHttpsUrl(url) {
  return /^https:\/\/\S+$/.test(url) && URL.canParse(url);
}

/** Returns EXPO_PUBLIC_API_URL. Expo sets NODE_ENV to production for every release build. */
function readApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// URL in a release build, got "${apiUrl ?? ''}".`,
    );
  }
  return apiUrl;
}

/** Returns the host to which the server's passkeys belong, or undefined unless it uses HTTPS. */
function readPasskeyDomain(apiUrl) {
  const origin = process.env.PASSKEY_ORIGIN;
  if (origin && !isHttpsUrl(origin)) {
    throw new Error(`PASSKEY_ORIGIN must be an https:// URL, got "${origin}".`);
  }
  const url = origin || apiUrl;
  return isHttpsUrl(url) ? new URL(url).hostname : undefined;
}

export default function getAppConfig() {
  const appConfig = buildAppConfig('./assets');
  const apiUrl = readApiUrl();
  const passkeyDomain = readPasskeyDomain(apiUrl);
  if (passkeyDomain) {
    appConfig.ios.associatedDomains = [`webcredentials:${passkeyDomain}`];
  }
  // Metro caches the environment variables that it inlines, so these are passed through `extra`.
  return { ...appConfig, extra: { apiUrl, passkeyDomain } };
}
