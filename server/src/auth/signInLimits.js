// Sliding-window limits per email address. Each row of a limit's entity counts until it expires.
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@rondalog/domain/limits.js';
import { MINUTE_MS, SECOND_MS } from '@rondalog/domain/units.js';
import { LessThanOrEqual } from 'typeorm';

import { TooManyRequestsException } from '../http/exceptions.js';
import { SignInCode, SignInFailure } from './signInCode.entities.js';

export const CODE_LIMIT = {
  entity: SignInCode,
  maxCount: 5,
  windowMinutes: SIGN_IN_CODE_LIFETIME_MINUTES,
  unit: 'codes',
  errorCode: 'too_many_codes',
};

export const FAILURE_LIMIT = {
  entity: SignInFailure,
  maxCount: 20,
  windowMinutes: 24 * 60,
  unit: 'failed attempts',
  errorCode: 'too_many_attempts',
};

/** Returns the `expiresAt` of a row that counts against `limit` from now. */
export function getExpiresAt(limit) {
  return new Date(Date.now() + limit.windowMinutes * MINUTE_MS);
}

/**
 * Returns the result of `callback(transaction)`, or throws a 429 if `email` has reached `limit`.
 * Calls for one address run one at a time across all server processes.
 */
export function runWithinLimit(manager, limit, email, callback) {
  const { entity, maxCount, windowMinutes, unit, errorCode } = limit;
  return manager.transaction(async (transaction) => {
    // An advisory lock, because an unknown address has no row to lock.
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    const now = new Date();
    await transaction.delete(entity, { email, expiresAt: LessThanOrEqual(now) });
    const rows = await transaction.find(entity, { where: { email }, order: { expiresAt: 'ASC' } });
    if (rows.length >= maxCount) {
      const retryAfterSeconds = Math.ceil((rows[0].expiresAt - now) / SECOND_MS);
      throw new TooManyRequestsException(
        `email: has reached the limit of ${maxCount} ${unit} in ${windowMinutes} minutes`,
        { errorCode, retryAfterSeconds },
      );
    }
    return callback(transaction);
  });
}
