// Unlike the server, this checks neither signatures nor origins, and its challenges never expire.
import {
  authenticationSchema,
  MAX_PASSKEYS_PER_USER,
  registrationSchema,
  toPasskeyRecord,
} from '@rondalog/domain/passkeys.js';

import { recordUserEvent } from './audit.js';
import { createSession } from './auth.js';
import { assertFound, HttpError, parseRequest } from './errors.js';
import { createRandomId } from './random.js';

const RELYING_PARTY = { id: 'localhost', name: 'Rondalog' };
const ES256_ALGORITHM = -7;

/** The base64 of a UUID's 36 characters has no padding, "+" or "/", so it is also base64url. */
function encodeId(id) {
  return btoa(id);
}

function findPasskeys(database, user) {
  return database.passkeys.filter(({ userId }) => userId === user.id);
}

function assertBelowLimit(database, user) {
  if (findPasskeys(database, user).length >= MAX_PASSKEYS_PER_USER) {
    throw new HttpError(409, 'passkey_limit', `A user may have ${MAX_PASSKEYS_PER_USER} passkeys`);
  }
}

/** `sessionId` is the session that is registering a passkey, or null for a sign-in. */
function createChallenge(database, sessionId) {
  const challenge = encodeId(createRandomId());
  database.sessionIdsByChallenge[challenge] = sessionId;
  return challenge;
}

function consumeChallenge(database, challenge, sessionId) {
  if (database.sessionIdsByChallenge[challenge] !== sessionId) {
    throw new HttpError(400, 'invalid_challenge', 'challenge: is unknown or used');
  }
  delete database.sessionIdsByChallenge[challenge];
}

export function createRegistrationOptions({ database, user, session }) {
  assertBelowLimit(database, user);
  const toDescriptor = ({ credentialId }) => ({ type: 'public-key', id: credentialId });
  return {
    body: {
      challenge: createChallenge(database, session.id),
      rp: RELYING_PARTY,
      user: { id: encodeId(user.id), name: user.email, displayName: user.displayName },
      pubKeyCredParams: [{ type: 'public-key', alg: ES256_ALGORITHM }],
      excludeCredentials: findPasskeys(database, user).map(toDescriptor),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    },
  };
}

export function addPasskey({ database, store, user, session, body }) {
  const { name, challenge, credential } = parseRequest(registrationSchema, body);
  consumeChallenge(database, challenge, session.id);
  assertBelowLimit(database, user);
  if (database.passkeys.some(({ credentialId }) => credentialId === credential.id)) {
    throw new HttpError(409, 'duplicate_passkey', 'credential.id: is already registered');
  }
  const passkey = {
    id: createRandomId(),
    teamId: user.teamId,
    userId: user.id,
    name,
    credentialId: credential.id,
    createdAt: new Date().toISOString(),
    lastUsedAt: null,
  };
  database.passkeys.push(passkey);
  recordUserEvent(store, { actor: user, action: 'add_passkey', user });
  return { status: 201, body: toPasskeyRecord(passkey) };
}

export function createAuthenticationOptions({ database }) {
  const challenge = createChallenge(database, null);
  return { body: { challenge, rpId: RELYING_PARTY.id, userVerification: 'required' } };
}

export function signInWithPasskey({ database, body }) {
  const { challenge, credential } = parseRequest(authenticationSchema, body);
  consumeChallenge(database, challenge, null);
  const passkey = database.passkeys.find(({ credentialId }) => credentialId === credential.id);
  const user = passkey && database.teamStores[passkey.teamId].users[passkey.userId];
  if (!user?.active) {
    throw new HttpError(
      401,
      'unknown_passkey',
      'credential.id: is not a passkey of an active user',
    );
  }
  passkey.lastUsedAt = new Date().toISOString();
  return createSession(database, user);
}

export function listPasskeys({ database, user }) {
  return { body: { passkeys: findPasskeys(database, user).map(toPasskeyRecord) } };
}

export function removePasskey({ database, store, user, session, id }) {
  assertFound(findPasskeys(database, user).some((passkey) => passkey.id === id));
  database.passkeys = database.passkeys.filter((passkey) => passkey.id !== id);
  database.sessions = database.sessions.filter(
    (candidate) => candidate === session || candidate.userId !== user.id,
  );
  recordUserEvent(store, { actor: user, action: 'remove_passkey', user });
  return { status: 204 };
}
