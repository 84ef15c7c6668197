import axios from 'axios';
import { z } from 'zod';

import { getNowMs } from '../clock.js';
import { AppError } from '../errors.js';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Turns the body of a request with `responseType: 'arraybuffer'` into a non-empty Uint8Array. */
export const bytesSchema = z
  .custom((body) => body?.byteLength > 0)
  .transform((body) => new Uint8Array(body));

const CAPTIVE_PORTAL_STATUSES = [401, 403, 407, 511];
// A proxy's Retry-After must not stop sync for days.
const MAX_RETRY_DELAY_MS = 600_000;
const RETRY_AFTER_STATUSES = [429, 503];

/** An error's body is JSON even if the request asked for bytes. */
function readErrorBody({ data, headers }) {
  const isJsonBytes = data?.byteLength > 0 && headers?.['content-type']?.includes('json');
  return isJsonBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function getErrorCode({ statusCode, serverErrorCode }) {
  // Only Rondalog's server sends an errorCode. Any other reply is from a proxy or a Wi-Fi portal.
  if (typeof serverErrorCode === 'string' && statusCode < 500) {
    return serverErrorCode;
  }
  return CAPTIVE_PORTAL_STATUSES.includes(statusCode)
    ? 'unexpected_response'
    : 'server_unavailable';
}

/** Returns the delay that Retry-After asks for, in seconds or as a date; NaN if there is none. */
function getRetryDelayMs(headers, nowMs) {
  const retryAfter = headers['retry-after'];
  if (/^\d+$/.test(retryAfter)) {
    return Number(retryAfter) * 1000;
  }
  // A date is on the sender's clock, which can differ from the phone's.
  return Date.parse(retryAfter) - (headers.date ? Date.parse(headers.date) : nowMs);
}

function getErrorDetails(services, response) {
  const { status: statusCode, headers } = response;
  const details = { statusCode, serverErrorCode: readErrorBody(response)?.errorCode };
  if (!RETRY_AFTER_STATUSES.includes(statusCode)) {
    return details;
  }
  const nowMs = getNowMs(services);
  const delayMs = Math.min(getRetryDelayMs(headers, nowMs), MAX_RETRY_DELAY_MS);
  return delayMs > 0 ? { ...details, retryAtMs: nowMs + delayMs } : details;
}

/** Aborts the request after REQUEST_TIMEOUT_MS without progress, however long it takes in all. */
async function sendWithTimeout({ apiUrl, httpAdapter, uploader }, { upload, ...config }) {
  const abortController = new AbortController();
  let isSettled = false;
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    // axios throttles progress events, so one can arrive after the response.
    if (!isSettled) {
      timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    }
  }

  const axiosConfig = {
    ...config,
    baseURL: apiUrl,
    adapter: httpAdapter,
    signal: abortController.signal,
    validateStatus: null,
    onDownloadProgress: restartTimeout,
    onUploadProgress(event) {
      restartTimeout();
      config.onUploadProgress?.(event);
    },
  };
  restartTimeout();
  try {
    return await (upload ? uploader.uploadFile(axiosConfig, upload) : axios.request(axiosConfig));
  } catch (error) {
    const code = abortController.signal.aborted ? 'request_timeout' : 'network_unreachable';
    throw new AppError(code, `${config.method} ${config.url} got no response`, { cause: error });
  } finally {
    isSettled = true;
    clearTimeout(timeoutId);
  }
}

/**
 * Sends an axios request and returns its body, parsed with `responseSchema`. Without a schema the
 * response must be 204. Throws an AppError whose `code` is the server's `errorCode`, or
 * 'network_unreachable', 'request_timeout', 'server_unavailable' or 'unexpected_response'.
 * After an error reply, its `details` have `statusCode` and `serverErrorCode`; after a 429 or 503
 * with Retry-After, also `retryAtMs`, which is that time by `services.clock`.
 * With `upload` (`{ fields, file }`) the body is multipart.
 */
export async function sendRequest(services, { responseSchema, ...config }) {
  const response = await sendWithTimeout(services, config);
  const result = responseSchema?.safeParse(response.data) ?? { success: response.status === 204 };
  // A push whose records are all forbidden gets status 403 with the normal body.
  if (response.status >= 400 && !(response.status === 403 && result.success)) {
    const details = getErrorDetails(services, response);
    throw new AppError(
      getErrorCode(details),
      `${config.method} ${config.url} returned status ${response.status}`,
      { details },
    );
  }
  if (!result.success) {
    throw new AppError(
      'unexpected_response',
      `${config.method} ${config.url} returned an unexpected body with status ${response.status}`,
      { cause: result.error },
    );
  }
  return result.data;
}
