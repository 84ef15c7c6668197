import { del, get, set } from 'idb-keyval';

const TOKENS_KEY = 'rondalog.tokens';

export const tokenStorage = {
  async readTokens() {
    return (await get(TOKENS_KEY)) ?? null;
  },

  async writeTokens({ userId, accessToken, refreshToken }) {
    await set(TOKENS_KEY, { userId, accessToken, refreshToken });
  },

  async deleteTokens() {
    await del(TOKENS_KEY);
  },
};
