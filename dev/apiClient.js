// A plain client of the API, for the seeds and the contract tests. A `backend` is
// `{ axiosConfig, waitForCode(email) }`, for the real server or the fake API.
import { mapEntityTypes, PULLED_ENTITY_TYPES } from '@rondalog/domain/sync/records.js';
import { create as createAxios } from 'axios';

import { createUploadForm } from './uploadForm.js';

export function toFakeBackend(fakeApi) {
  return { axiosConfig: { adapter: fakeApi.httpAdapter }, waitForCode: fakeApi.getSignInCode };
}

export function toServerBackend({ url, waitForCode }) {
  // The server is on loopback, so HTTP_PROXY must not apply.
  return { axiosConfig: { baseURL: url, proxy: false }, waitForCode };
}

/** Each request resolves to the axios response, whatever its status. `session` is optional. */
export function createClient({ axiosConfig }, session) {
  const headers = session ? { Authorization: `Bearer ${session.accessToken}` } : {};
  const {
    get,
    post,
    patch,
    delete: sendDelete,
  } = createAxios({ ...axiosConfig, headers, validateStatus: null });
  return {
    ...session,
    get,
    post,
    patch,
    delete: sendDelete,
    push: (body) => post('/sync', body),
    pull: (params) => get('/sync', { params }),
    upload: (path, fields, content) => post(path, createUploadForm(fields, { content })),
    download: (remotePath) => get(remotePath, { responseType: 'arraybuffer' }),
  };
}

/** Resolves to the body of `pendingResponse`, or rejects if its status is an error. */
export async function readBody(pendingResponse) {
  const { status, data, config } = await pendingResponse;
  if (status >= 400) {
    throw new Error(`${config.url} returned status ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

/** Returns a client that also has the session's `user`, `accessToken` and `refreshToken`. */
export async function signIn(backend, email) {
  const client = createClient(backend);
  await readBody(client.post('/auth/code', { email }));
  const code = await backend.waitForCode(email);
  return createClient(backend, await readBody(client.post('/auth/verify', { email, code })));
}

/** Returns `{ pages, records, nextCursor }`: all that follows the optional cursor `since`. */
export async function pullAll(client, since) {
  const pages = [];
  do {
    pages.push(await readBody(client.pull({ since: pages.at(-1)?.nextCursor ?? since })));
  } while (pages.at(-1).hasMore);
  const records = mapEntityTypes(PULLED_ENTITY_TYPES, (entityType) =>
    pages.flatMap((page) => page.serverChanges[entityType]),
  );
  return { pages, records, nextCursor: pages.at(-1).nextCursor };
}
