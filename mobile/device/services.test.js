import { createDeviceServices } from './services.js';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '2.3.4', extra: { apiUrl: 'https://rondalog.example.com' } },
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));

test('takes the API URL and the version from the build', () => {
  expect(createDeviceServices()).toMatchObject({
    apiUrl: 'https://rondalog.example.com',
    appVersion: '2.3.4',
  });
});

test.each([
  'uploader.uploadFile',
  'downloader.downloadFile',
  'openDatabase',
  'tokenStorage.readTokens',
  'fileStorage.importFile',
  'photoPicker.takePhoto',
  'documentPicker.pickDocument',
  'imageResizer.resizeToFile',
  'captureView',
  'printer.printToFile',
  'sharing.shareFile',
  'passkeys.getCredential',
  'networkStatus.subscribe',
  'clock.getTimestamp',
  'locale.getRegionCode',
  'languageStorage.readSetting',
  'createId',
  'hashText',
  'haptics.signalSelection',
  'splashScreen.hide',
  'logger.warn',
  'ReportPreview',
  'DatePicker',
])('provides %s', (propertyPath) => {
  expect(createDeviceServices()).toHaveProperty(propertyPath, expect.any(Function));
});
