// Unlike the server's, these codes and tokens never expire by time, and there is no rate limit.
import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '@rondalog/domain/auth.js';
import { MAX_ATTEMPTS_PER_CODE, SIGN_IN_CODE_LENGTH } from '@rondalog/domain/limits.js';

import { recordUserEvent } from './audit.js';
import { HttpError, parseRequest } from './errors.js';
import { createRandomDigits, createRandomId } from './random.js';
import { findUserByEmail } from './teamStore.js';

function getSessionUser(database, { teamId, userId }) {
  return database.teamStores[teamId].users[userId];
}

/** Returns `{ session, token }`, or `{}`. `listName` is 'accessTokens' or 'refreshTokens'. */
function findToken(database, listName, value) {
  for (const session of database.sessions) {
    const token = session[listName].find((candidate) => candidate.value === value);
    if (token) {
      return { session, token };
    }
  }
  return {};
}

function issueTokens(session, { id, email, displayName, role, teamId }, generation) {
  const accessToken = createRandomId();
  const refreshToken = createRandomId();
  session.accessTokens.push({ value: accessToken, role });
  session.refreshTokens.push({ value: refreshToken, generation });
  return { body: { accessToken, refreshToken, user: { id, email, displayName, role, teamId } } };
}

export function createSession(database, user) {
  const { teamId, id: userId } = user;
  const session = { id: createRandomId(), teamId, userId, accessTokens: [], refreshTokens: [] };
  database.sessions.push(session);
  recordUserEvent(database.teamStores[teamId], { actor: user, action: 'sign_in', user });
  return issueTokens(session, user, 0);
}

/** Deletes the sign-in codes, sessions and passkeys of `user`. */
export function revokeCredentials(database, user) {
  database.signInCodes = database.signInCodes.filter(({ email }) => email !== user.email);
  database.sessions = database.sessions.filter(({ userId }) => userId !== user.id);
  database.passkeys = database.passkeys.filter(({ userId }) => userId !== user.id);
}

export function requestCode({ database, body }) {
  const { email } = parseRequest(codeRequestSchema, body);
  const code = createRandomDigits(SIGN_IN_CODE_LENGTH);
  database.signInCodes.push({ email, code, remainingAttemptCount: MAX_ATTEMPTS_PER_CODE });
  return { status: 204 };
}

/** Returns true if `code` is the newest code of `email`, and counts the attempt. */
function consumeCode(database, { email, code }) {
  const newest = database.signInCodes.findLast((entry) => entry.email === email);
  if (!newest || newest.remainingAttemptCount === 0) {
    return false;
  }
  newest.remainingAttemptCount = newest.code === code ? 0 : newest.remainingAttemptCount - 1;
  return newest.code === code;
}

export function verifyCode({ database, body }) {
  const attempt = parseRequest(verifyRequestSchema, body);
  const user = findUserByEmail(database, attempt.email);
  if (!consumeCode(database, attempt) || !user?.active) {
    throw new HttpError(401, 'invalid_code', 'code: is not a valid sign-in code for email');
  }
  return createSession(database, user);
}

/** Revokes the token's predecessor and siblings. It stays valid until a successor is used. */
export function refreshSession({ database, body }) {
  const { refreshToken } = parseRequest(refreshRequestSchema, body);
  const { session, token } = findToken(database, 'refreshTokens', refreshToken);
  const user = session && getSessionUser(database, session);
  if (!user?.active) {
    throw new HttpError(401, 'invalid_token', 'refreshToken: is unknown, expired or revoked');
  }
  session.refreshTokens = session.refreshTokens.filter(
    (candidate) => candidate === token || candidate.generation > token.generation,
  );
  return issueTokens(session, user, token.generation + 1);
}

export function signOut({ database, body }) {
  const { refreshToken } = parseRequest(refreshRequestSchema, body);
  const { session } = findToken(database, 'refreshTokens', refreshToken);
  database.sessions = database.sessions.filter((candidate) => candidate !== session);
  return { status: 204 };
}

/** Returns `{ user, session }` for `authorization`, if the user is active and in the token's role. */
export function authenticateUser(database, authorization) {
  const accessToken = authorization?.match(/^Bearer (\S+)$/)?.[1];
  const { session, token } = findToken(database, 'accessTokens', accessToken);
  const user = session && getSessionUser(database, session);
  if (!user?.active || user.role !== token.role) {
    const message = 'Authorization: the access token is missing, expired or revoked';
    throw new HttpError(401, 'invalid_token', message);
  }
  return { user, session };
}
