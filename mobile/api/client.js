import { getNowMs } from '../clock.js';
import { AppError } from '../errors.js';
import { exchangeRefreshToken, revokeRefreshToken } from './auth.js';
import { downloadToFile } from './downloadToFile.js';
import { sendRequest } from './sendRequest.js';

/**
 * Returns the client of one signed-in user. `send(request)` is sendRequest with the bearer token, or
 * downloadToFile if the request has a `filePath`.
 * A rejected token is refreshed once; if that is rejected too, it throws 'invalid_token' and the
 * user must sign in again. Any other failure leaves the tokens as they are.
 * After an error with `details.retryAtMs`, `send` throws that error and sends nothing until then.
 */
export function createApiClient(services, initialTokens) {
  let tokens = initialTokens;
  let pendingRefresh = null;
  let isClosed = false;
  let pause = null;

  function assertOpen() {
    if (isClosed) {
      throw new AppError('signed_out', `User ${tokens.userId} has signed out`);
    }
  }

  /** A clock that is set back ends the pause, which would otherwise last as much longer. */
  function assertNotPaused() {
    const nowMs = getNowMs(services);
    if (pause && nowMs >= pause.startMs && nowMs < pause.error.details.retryAtMs) {
      throw pause.error;
    }
  }

  async function refreshTokens() {
    assertNotPaused();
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
    assertNotPaused();
    const headers = { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` };
    const send = request.filePath ? downloadToFile : sendRequest;
    return send(services, { ...request, headers });
  }

  async function sendWithRefresh(request) {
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
  }

  return {
    async send(request) {
      try {
        return await sendWithRefresh(request);
      } catch (error) {
        if (error.details?.retryAtMs) {
          pause = { error, startMs: getNowMs(services) };
        }
        throw error;
      }
    },

    /** Stops all further requests, and asks the server to end the session. */
    close() {
      isClosed = true;
      return revokeRefreshToken(services, tokens.refreshToken);
    },
  };
}
