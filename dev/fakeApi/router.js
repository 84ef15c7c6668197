import { MAX_JSON_REQUEST_BYTES } from '@rondalog/domain/limits.js';

import { listAuditEvents } from './audit.js';
import { authenticateUser, refreshSession, requestCode, signOut, verifyCode } from './auth.js';
import { assertFound, HttpError } from './errors.js';
import { downloadFile, downloadPhoto, uploadFile, uploadPhoto } from './media.js';
import {
  addPasskey,
  createAuthenticationOptions,
  createRegistrationOptions,
  listPasskeys,
  removePasskey,
  signInWithPasskey,
} from './passkeys.js';
import { getPreferences, updatePreferences } from './preferences.js';
import { getSignedContent, pullChanges, pushChanges } from './sync.js';
import { downloadLogo, updateTeam, uploadLogo } from './team.js';
import { exportTemplate, importChecklist } from './templates.js';
import { createUser, getLastSync, updateUser } from './users.js';

const PUBLIC_ROUTES = {
  'POST /auth/code': requestCode,
  'POST /auth/verify': verifyCode,
  'POST /auth/refresh': refreshSession,
  'POST /auth/sign-out': signOut,
  'POST /auth/passkey/authentication/options': createAuthenticationOptions,
  'POST /auth/passkey/authentication/verify': signInWithPasskey,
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
  'PATCH /team': updateTeam,
  'POST /logos': uploadLogo,
  'GET /logos/:id': downloadLogo,
  'POST /templates/import': importChecklist,
  'POST /templates/export': exportTemplate,
  'POST /users': createUser,
  'PATCH /users/:id': updateUser,
  'GET /users/:id/last-sync': getLastSync,
  'GET /me/preferences': getPreferences,
  'PATCH /me/preferences': updatePreferences,
  'POST /auth/passkey/registration/options': createRegistrationOptions,
  'POST /auth/passkey/registration/verify': addPasskey,
  'GET /passkeys': listPasskeys,
  'DELETE /passkeys/:id': removePasskey,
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
  // Only a path's second segment can be an id.
  const id = path.split('/')[2];
  const teamRoute =
    TEAM_ROUTES[`${method} ${path}`] ??
    TEAM_ROUTES[`${method} ${path.replace(/^(\/[^/]+)\/[^/]+/, '$1/:id')}`];
  assertFound(teamRoute);
  const { user, session } = authenticateUser(resources.database, authorization);
  const store = resources.database.teamStores[user.teamId];
  return teamRoute({ ...context, id, user, session, store });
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
