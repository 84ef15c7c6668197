import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const MAX_VALUE_LENGTH = 2048;
const TOKENS = { userId: 'user-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

beforeEach(() => {
  const keychain = new Map();
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  SecureStore.setItemAsync.mockImplementation(async (key, value) => {
    if (!/^[\w.-]+$/.test(key) || typeof value !== 'string' || value.length > MAX_VALUE_LENGTH) {
      throw new Error('Invalid key or value provided to SecureStore');
    }
    keychain.set(key, value);
  });
});

test('reads null before the first write', async () => {
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('reads the tokens last written', async () => {
  await tokenStorage.writeTokens({ ...TOKENS, accessToken: 'expired' });

  await tokenStorage.writeTokens(TOKENS);

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('reads null after deletion', async () => {
  await tokenStorage.writeTokens(TOKENS);

  await tokenStorage.deleteTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('omits other fields, which could exceed the size limit', async () => {
  await tokenStorage.writeTokens({ ...TOKENS, profile: 'a'.repeat(MAX_VALUE_LENGTH) });

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('stores the tokens for this device only, readable while it is locked', async () => {
  await tokenStorage.writeTokens(TOKENS);

  const [, , options] = SecureStore.setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
});

test('rejects on a read error, so that it is not taken for a sign-out', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStorage.readTokens()).rejects.toThrow('User interaction');
});
