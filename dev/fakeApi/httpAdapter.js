// The network between the app and the fake API: delay, loss of connection, abort and progress.
import { utf8ToBytes } from '@noble/hashes/utils.js';
import axios, { AxiosError, CanceledError } from 'axios';

const SLOW_STEP_COUNT = 10;

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitForTimeout(durationMs, signal) {
  return new Promise((resolve) => {
    function finishWait() {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
    const timeoutId = setTimeout(finishWait, durationMs);
    signal?.addEventListener('abort', finishWait);
  });
}

function assertConnected(config, switches) {
  if (config.signal?.aborted) {
    throw new CanceledError(null, config);
  }
  if (switches.offline) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

/** Reports the progress of sending `byteCount` bytes. It sets no timer unless `switches.slow`. */
async function transferBody(byteCount, config, switches) {
  const { slow: isSlow, delayMs } = switches;
  const stepCount = isSlow ? SLOW_STEP_COUNT : 1;
  assertConnected(config, switches);
  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
    if (isSlow) {
      await waitForTimeout(delayMs / stepCount, config.signal);
      assertConnected(config, switches);
    }
    if (byteCount > 0) {
      const progress = stepNumber / stepCount;
      const loaded = Math.round(byteCount * progress);
      config.onUploadProgress?.({ loaded, total: byteCount, progress, lengthComputable: true });
    }
  }
}

async function readRequest(config, readFilePart) {
  const { method, url, params, headers, data } = config;
  const { pathname, searchParams } = new URL(axios.getUri({ url, params }), 'http://localhost');
  const request = {
    method: method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    authorization: headers.Authorization,
  };
  if (!(data instanceof FormData)) {
    return { ...request, json: data, byteCount: data ? utf8ToBytes(data).length : 0 };
  }
  const { file, ...fields } = Object.fromEntries(data.entries());
  const fileBytes = typeof file === 'object' ? await readFilePart(file) : null;
  return { ...request, fields, fileBytes, byteCount: fileBytes?.length ?? 0 };
}

/** As over HTTP, JSON travels as text, and an error's body follows `responseType` too. */
function toAxiosResponse({ status = 200, body, bytes, mimeType }, config) {
  const headers = { 'cache-control': 'no-store', 'content-type': mimeType ?? 'application/json' };
  const json = body === undefined ? '' : JSON.stringify(body);
  if (config.responseType !== 'arraybuffer') {
    return { status, headers, config, data: bytes ? new TextDecoder().decode(bytes) : json };
  }
  const { buffer, length } = new Uint8Array(bytes ?? utf8ToBytes(json));
  config.onDownloadProgress?.({
    loaded: length,
    total: length,
    progress: 1,
    lengthComputable: true,
  });
  return { status, headers, config, data: buffer };
}

export function createHttpAdapter({ sendRequest, switches, readFilePart }) {
  return async (config) => {
    const request = await readRequest(config, readFilePart);
    await transferBody(request.byteCount, config, switches);
    return toAxiosResponse(await sendRequest(request), config);
  };
}
