// A handler takes an axios request config and returns `{ status, data, headers? }`.

export function replyWith(status, data, headers) {
  return async () => ({ status, data, headers });
}

/** Returns a handler that refuses as Rondalog's server does. */
export function replyWithError(statusCode, errorCode, headers) {
  return replyWith(statusCode, { statusCode, errorCode, message: errorCode }, headers);
}

/** Returns a handler that answers as a proxy or a captive portal does. */
export function replyWithHtml(status) {
  return replyWith(status, '<html><body>Guest network</body></html>');
}

/** XMLHttpRequest reports a missing network and an invalid certificate in the same way. */
export async function failWithNetworkError() {
  throw new Error('Network Error');
}

export function waitForAbort({ signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

/**
 * Returns an axios `httpAdapter` that passes each request to the next of `handlers`, and the
 * `requests` that it has received.
 */
export function createScriptedAdapter(handlers) {
  const requests = [];
  function httpAdapter(config) {
    const handleRequest = handlers[requests.length];
    requests.push(config);
    return handleRequest(config);
  }
  return { httpAdapter, requests };
}
