import { afterEach, describe, expect, test, vi } from 'vitest';

import getAppConfig from '../../mobile/app.config.js';

function setBuildEnvironment({ mode, apiUrl, passkeyOrigin }) {
  vi.stubEnv('NODE_ENV', mode);
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  vi.stubEnv('PASSKEY_ORIGIN', passkeyOrigin);
}

afterEach(() => vi.unstubAllEnvs());

describe('a release build', () => {
  test('embeds an HTTPS API URL', () => {
    setBuildEnvironment({ mode: 'production', apiUrl: 'https://rondalog.example.com:8443/api' });

    expect(getAppConfig().extra.apiUrl).toBe('https://rondalog.example.com:8443/api');
  });

  test.each([
    undefined,
    '',
    'http://rondalog.example.com',
    'rondalog.example.com',
    'https://',
    'https://rondalog.example.com ',
    'https://rondalog.example.com:port',
  ])('fails and names the variable if the API URL is %j', (apiUrl) => {
    setBuildEnvironment({ mode: 'production', apiUrl });

    expect(getAppConfig).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('a development build', () => {
  test.each([undefined, 'http://192.168.1.20:3000'])('accepts the API URL %j', (apiUrl) => {
    setBuildEnvironment({ mode: 'development', apiUrl });

    expect(getAppConfig().extra.apiUrl).toBe(apiUrl);
  });
});

describe('the passkey domain', () => {
  const apiUrl = 'https://rondalog.example.com:8443/api';

  test.each([
    [undefined, 'rondalog.example.com'],
    ['https://example.com', 'example.com'],
  ])('with PASSKEY_ORIGIN %j is %s', (passkeyOrigin, expectedDomain) => {
    setBuildEnvironment({ mode: 'production', apiUrl, passkeyOrigin });

    expect(getAppConfig()).toMatchObject({
      ios: { associatedDomains: [`webcredentials:${expectedDomain}`] },
      extra: { passkeyDomain: expectedDomain },
    });
  });

  test('is absent for a server without HTTPS', () => {
    setBuildEnvironment({ mode: 'development', apiUrl: 'http://192.168.1.20:3000' });

    const { ios, extra } = getAppConfig();

    expect([ios.associatedDomains, extra.passkeyDomain]).toEqual([undefined, undefined]);
  });

  test('fails the build if PASSKEY_ORIGIN is not an HTTPS URL', () => {
    setBuildEnvironment({ mode: 'production', apiUrl, passkeyOrigin: 'example.com' });

    expect(getAppConfig).toThrow('PASSKEY_ORIGIN');
  });
});

test('offers English and Spanish in the system settings', () => {
  expect(getAppConfig().plugins).toContainEqual([
    'expo-localization',
    expect.objectContaining({ supportedLocales: ['en', 'es'] }),
  ]);
});

test('gives the reason for the camera permission in Spanish', () => {
  expect(getAppConfig().locales.es.ios.NSCameraUsageDescription).toContain('usa la cámara');
});
