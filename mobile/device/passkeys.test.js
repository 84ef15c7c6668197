// The library's own JavaScript runs here, over a mock of its native module.
import Constants from 'expo-constants';
import { NativeModules, Platform } from 'react-native';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const OPTIONS = { challenge: 'AAAA', rpId: 'rondalog.example.com' };
const CREDENTIAL = { id: 'BBBB', type: 'public-key' };
const nativeModule = { create: jest.fn(), get: jest.fn() };

function setSystemVersion(versionsByPlatform) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versionsByPlatform));
}

/** The library reads NativeModules.Passkey when it is first imported. */
function createPasskeys() {
  return jest.requireActual('./passkeys.js').createPasskeys();
}

beforeEach(() => {
  NativeModules.Passkey = nativeModule;
  Constants.expoConfig.extra = { passkeyDomain: OPTIONS.rpId };
  setSystemVersion({ android: 28, ios: '16.4' });
});

test.each([
  ['createCredential', 'create'],
  ['getCredential', 'get'],
])('%s passes the options on, and returns the credential', async (functionName, methodName) => {
  const nativeResult = Platform.select({ android: JSON.stringify(CREDENTIAL), ios: CREDENTIAL });
  nativeModule[methodName].mockResolvedValue(nativeResult);

  const result = await createPasskeys()[functionName](OPTIONS);

  expect(JSON.parse(nativeModule[methodName].mock.lastCall[0])).toEqual(OPTIONS);
  expect(result).toEqual({ status: 'completed', credential: CREDENTIAL });
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'missing'],
  ['CredentialAlreadyExists', 'duplicate'],
  ['NoCreateOption', 'unavailable'],
  ['NotSupported', 'unavailable'],
])('reports the native error %s as %s', async (code, status) => {
  nativeModule.get.mockRejectedValue({ code, message: code });

  expect(await createPasskeys().getCredential(OPTIONS)).toEqual({ status });
});

test('rejects any other failure with the native message', async () => {
  nativeModule.get.mockRejectedValue({ code: 'RequestFailed', message: 'Not associated' });

  await expect(createPasskeys().getCredential(OPTIONS)).rejects.toThrow(
    'RequestFailed: Not associated',
  );
});

describe('isSupported', () => {
  test('is true in a native build with a passkey domain', () => {
    expect(createPasskeys().isSupported).toBe(true);
  });

  test('is false without the native module, as in Expo Go', () => {
    NativeModules.Passkey = undefined;

    expect(createPasskeys().isSupported).toBe(false);
  });

  test('is false in a build without a passkey domain', () => {
    Constants.expoConfig.extra = undefined;

    expect(createPasskeys().isSupported).toBe(false);
  });

  test('is false on an older system', () => {
    setSystemVersion({ android: 27, ios: '14.8' });

    expect(createPasskeys().isSupported).toBe(false);
  });
});
