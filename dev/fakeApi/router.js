import { MAX_JSON_REQUEST_BYTES } from '@rondalog/domain/limits.js';

import { listAuditEvents } from './audit.js';
import { authenticateUser, refreshSession, requestCode, signOut, verifyCode } from './auth.js';
import { assertFound, HttpError } from './errors.js';
import { downloadFile, downloadPhoto, uploadFile, uploadPhoto } from './media.js';
import { getSignedContent, pullChanges, pushChanges } from './sync.js';
import { createUser, updateUser } from './users.js';

const PUBLIC_ROUTES = {
  'POST /auth/code': requestCode,
  'POST /auth/verify': verifyCode,
  'POST /auth/refresh': refreshSession,
  'POST /auth/sign-out': signOut,
  'GET /health': () => ({ body: { status: 'ok' } }),
};

const TEAM_ROUTES = {
  'POST /sync': pushChanges,
  'GET /sync': pullChanges,
  'GET /inspections/:id/content': getSignedContent,
  'POST /photos': uploadPhoto,
  'GET /photos/:id': downloadPhoto,
  'POST /files': uploadFile,
  'GET /files/:id': downloadFile,
  'GET /audit-events': listAuditEvents,
  'POST /users': createUser,
  'PATCH /users/:id': updateUser,
};

function parseBody({ json, byteCount }) {
  if (!json) {
    return undefined;
  }
  if (byteCount > MAX_JSON_REQUEST_BYTES) {
    const message = `body: must not exceed ${MAX_JSON_REQUEST_BYTES} bytes`;
    throw new HttpError(413, 'payload_too_large', message);
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new HttpError(400, 'invalid_request', error.message);
  }
}

function routeRequest(request, resources) {
  const { method, path, authorization } = request;
  const context = { ...resources, ...request, body: parseBody(request) };
  const publicRoute = PUBLIC_ROUTES[`${method} ${path}`];
  if (publicRoute) {
    return publicRoute(context);
  }
  // A path's second segment is always an id.
  const id = path.split('/')[2];
  const teamRoute = TEAM_ROUTES[`${method} ${path.replace(/^(\/[^/]+)\/[^/]+/, '$1/:id')}`];
  assertFound(teamRoute);
  const user = authenticateUser(resources.database, authorization);
  return teamRoute({ ...context, id, user, store: resources.database.teamStores[user.teamId] });
}

/**
 * Resolves to `{ status?, body }` or `{ bytes, mimeType }`. A route gets the members of `request`
 * and `resources`, the JSON `body`, the `id` in the path, the `user`, and the team's `store`.
 */
export async function handleRequest(request, resources) {
  try {
    return await routeRequest(request, resources);
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const { statusCode, errorCode, message } = error;
    return { status: statusCode, body: { statusCode, errorCode, message } };
  }
}
