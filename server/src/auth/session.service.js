import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { EntityManager, LessThanOrEqual, MoreThan, Not } from 'typeorm';

import { recordUserEvent } from '../audit/auditEvents.js';
import { User } from '../team/team.entities.js';
import { InvalidCodeException, InvalidTokenException } from './auth.exceptions.js';
import { lockUser } from './revocation.js';
import { RefreshToken, Session } from './session.entities.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
// Counted from the last refresh, and long because an inspector can be offline for weeks.
const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const REFRESH_TOKEN_BYTES = 32;

// Plain SQL, because every request runs it.
const SELECT_CURRENT_SESSION = `
  SELECT sessions.id FROM sessions
  JOIN users ON users."teamId" = sessions."teamId" AND users.id = sessions."userId"
  WHERE sessions.id = $1 AND users."teamId" = $2 AND users.id = $3 AND role = $4 AND active`;

function hashToken(refreshToken) {
  return createHash('sha256').update(refreshToken).digest('hex');
}

function getSessionExpiresAt() {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

function assertRefreshAllowed(condition) {
  if (!condition) {
    throw new InvalidTokenException('refreshToken: is unknown, expired or revoked');
  }
}

/** Locks the session of `tokenHash` and returns `{ token, session, user }`, or throws a 401. */
async function lockSession(transaction, tokenHash) {
  const token = await transaction.findOneBy(RefreshToken, { tokenHash });
  assertRefreshAllowed(token);
  const session = await transaction.findOne(Session, {
    where: { id: token.sessionId, expiresAt: MoreThan(new Date()) },
    lock: { mode: 'pessimistic_write' },
  });
  assertRefreshAllowed(session);
  // A concurrent refresh may have revoked the token while this one waited for the lock.
  assertRefreshAllowed(await transaction.existsBy(RefreshToken, { tokenHash }));
  const user = await transaction.findOneBy(User, { teamId: session.teamId, id: session.userId });
  assertRefreshAllowed(user.active);
  return { token, session, user };
}

@Injectable()
@Dependencies(EntityManager, JwtService)
export class SessionService {
  constructor(manager, jwtService) {
    this.manager = manager;
    this.jwtService = jwtService;
  }

  /**
   * Returns `{ accessToken, refreshToken, user }` for a new session of `user`. `manager` may be the
   * caller's transaction.
   */
  createSession(user, manager = this.manager) {
    return manager.transaction(async (transaction) => {
      // The address may have changed since the caller verified the code that was sent to it.
      if ((await lockUser(transaction, user)).email !== user.email) {
        throw new InvalidCodeException();
      }
      const sessionId = randomUUID();
      await transaction.insert(Session, {
        id: sessionId,
        teamId: user.teamId,
        userId: user.id,
        createdAt: new Date(),
        expiresAt: getSessionExpiresAt(),
      });
      await recordUserEvent(transaction, { actor: user, action: 'sign_in', user });
      return this.#issueTokens(transaction, { user, sessionId, generation: 0 });
    });
  }

  /**
   * Returns new tokens, as `createSession` does, and revokes the predecessor and the siblings of
   * `refreshToken`. That token stays valid until a successor is used, because this reply may be lost.
   */
  refreshSession(refreshToken) {
    return this.manager.transaction(async (transaction) => {
      const { token, session, user } = await lockSession(transaction, hashToken(refreshToken));
      await transaction.delete(RefreshToken, {
        sessionId: session.id,
        generation: LessThanOrEqual(token.generation),
        tokenHash: Not(token.tokenHash),
      });
      await transaction.update(Session, { id: session.id }, { expiresAt: getSessionExpiresAt() });
      return this.#issueTokens(transaction, {
        user,
        sessionId: session.id,
        generation: token.generation + 1,
      });
    });
  }

  /** Deletes the session of `refreshToken`. An unknown token is ignored, so a retry succeeds. */
  async deleteSession(refreshToken) {
    const token = await this.manager.findOneBy(RefreshToken, {
      tokenHash: hashToken(refreshToken),
    });
    if (token) {
      await this.manager.delete(Session, { id: token.sessionId });
    }
  }

  /** Returns the claims of `accessToken`, or throws a 401 if it is forged or expired. */
  verifyClaims(accessToken) {
    return this.jwtService.verifyAsync(accessToken).catch(() => {
      throw new InvalidTokenException('Authorization: the access token is malformed or expired');
    });
  }

  /**
   * Returns the `{ id, teamId, role, sessionId }` in `accessToken`. Throws a 401 unless its session
   * exists and the user row is active and has that team and role.
   */
  async verifyAccessToken(accessToken) {
    const claims = await this.verifyClaims(accessToken);
    const user = {
      id: claims.sub,
      teamId: claims.teamId,
      role: claims.role,
      sessionId: claims.sid,
    };
    const sessions = await this.manager.query(SELECT_CURRENT_SESSION, [
      user.sessionId,
      user.teamId,
      user.id,
      user.role,
    ]);
    if (sessions.length === 0) {
      throw new InvalidTokenException('Authorization: the access token is revoked');
    }
    return user;
  }

  async #issueTokens(transaction, { user, sessionId, generation }) {
    const { id, email, displayName, role, teamId } = user;
    const accessToken = await this.jwtService.signAsync(
      { sub: id, sid: sessionId, teamId, role },
      { expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS },
    );
    const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
    await transaction.insert(RefreshToken, {
      tokenHash: hashToken(refreshToken),
      sessionId,
      generation,
    });
    return { accessToken, refreshToken, user: { id, email, displayName, role, teamId } };
  }
}
