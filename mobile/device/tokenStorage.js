import * as SecureStore from 'expo-secure-store';

// One entry, so that a refresh replaces both tokens atomically.
const TOKENS_KEY = 'rondalog.tokens';
// Readable while the iPhone is locked, and never restored to another device.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  // On iOS the tokens can survive a reinstall, without the database. A rejection does not mean that
  // the user signed out.
  async readTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, STORE_OPTIONS);
    return json === null ? null : JSON.parse(json);
  },

  // iOS can refuse a value over 2 KB, so no other field is stored.
  async writeTokens({ userId, accessToken, refreshToken }) {
    const json = JSON.stringify({ userId, accessToken, refreshToken });
    await SecureStore.setItemAsync(TOKENS_KEY, json, STORE_OPTIONS);
  },

  async deleteTokens() {
    await SecureStore.deleteItemAsync(TOKENS_KEY, STORE_OPTIONS);
  },
};
