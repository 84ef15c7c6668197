import axios from 'axios';

import { AppError } from '../errors.js';

export const REQUEST_TIMEOUT_MS = 20_000;

const CAPTIVE_PORTAL_STATUSES = [401, 403, 407, 511];

function getErrorCode({ status, data }) {
  // Only Rondalog's server sends an errorCode. Any other reply is from a proxy or a Wi-Fi portal.
  if (typeof data?.errorCode === 'string' && status < 500) {
    return data.errorCode;
  }
  return CAPTIVE_PORTAL_STATUSES.includes(status) ? 'unexpected_response' : 'server_unavailable';
}

async function sendWithTimeout({ apiUrl, httpAdapter }, config) {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await axios.request({
      ...config,
      baseURL: apiUrl,
      adapter: httpAdapter,
      signal: abortController.signal,
      validateStatus: null,
    });
  } catch (error) {
    const code = abortController.signal.aborted ? 'request_timeout' : 'network_unreachable';
    throw new AppError(code, `${config.method} ${config.url} got no response`, { cause: error });
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Sends an axios request and returns its body, parsed with `responseSchema`. Without a schema the
 * response must be 204. Throws an AppError whose `code` is the server's `errorCode`, or
 * 'network_unreachable', 'request_timeout', 'server_unavailable' or 'unexpected_response'.
 */
export async function sendRequest(services, { responseSchema, ...config }) {
  const response = await sendWithTimeout(services, config);
  if (response.status >= 400) {
    throw new AppError(
      getErrorCode(response),
      `${config.method} ${config.url} returned status ${response.status}`,
      { details: { statusCode: response.status } },
    );
  }
  const result = responseSchema?.safeParse(response.data) ?? { success: response.status === 204 };
  if (!result.success) {
    throw new AppError(
      'unexpected_response',
      `${config.method} ${config.url} returned an unexpected body with status ${response.status}`,
      { cause: result.error },
    );
  }
  return result.data;
}
