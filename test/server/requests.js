import { once } from 'node:events';

/** Starts `count` calls of `sendRequest` at once and returns their responses. */
export function sendConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, () => sendRequest()));
}

/** Returns `{ [status]: count }` for `responses`. */
export function countStatuses(responses) {
  const countsByStatus = {};
  for (const { status } of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

/** Returns the next request whose headers reach the test server. */
export async function waitForRequest({ application }) {
  const [request] = await once(application.getHttpServer(), 'request');
  return request;
}
