import { AppError } from '../errors.js';
import { exchangeRefreshToken, revokeRefreshToken } from './auth.js';
import { sendRequest } from './sendRequest.js';

/**
 * Returns the client of one signed-in user. `send(request)` is sendRequest with the bearer token.
 * A rejected token is refreshed once; if that is rejected too, it throws 'invalid_token' and the
 * user must sign in again. Any other failure leaves the tokens as they are.
 */
export function createApiClient(services, initialTokens) {
  let tokens = initialTokens;
  let pendingRefresh = null;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) {
      throw new AppError('signed_out', `User ${tokens.userId} has signed out`);
    }
  }

  async function refreshTokens() {
    const { accessToken, refreshToken } = await exchangeRefreshToken(services, tokens.refreshToken);
    // After a sign-out the storage may already hold the next user's tokens.
    assertOpen();
    const nextTokens = { userId: tokens.userId, accessToken, refreshToken };
    await services.tokenStorage.writeTokens(nextTokens);
    tokens = nextTokens;
  }

  /** Concurrent requests that were rejected with the same token share one refresh. */
  async function replaceAccessToken(rejectedAccessToken) {
    assertOpen();
    if (tokens.accessToken === rejectedAccessToken) {
      pendingRefresh ??= refreshTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
  }

  function sendWithToken(request) {
    assertOpen();
    const headers = { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return sendRequest(services, { ...request, headers });
  }

  return {
    async send(request) {
      const { accessToken } = tokens;
      try {
        return await sendWithToken(request);
      } catch (error) {
        if (error.code !== 'invalid_token') {
          throw error;
        }
      }
      await replaceAccessToken(accessToken);
      return sendWithToken(request);
    },

    /** Stops all further requests, and asks the server to end the session. */
    close() {
      isClosed = true;
      return revokeRefreshToken(services, tokens.refreshToken);
    },
  };
}
