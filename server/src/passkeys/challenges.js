import { MINUTE_MS } from '@rondalog/domain/units.js';
import { IsNull, MoreThan } from 'typeorm';

import { PasskeyChallenge } from './passkey.entities.js';
import { InvalidChallengeException } from './passkey.exceptions.js';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `sessionId` is the session that is registering a passkey, or null for a sign-in. */
export async function storeChallenge(manager, { challenge, sessionId }) {
  const expiresAt = new Date(Date.now() + CHALLENGE_LIFETIME_MS);
  await manager.insert(PasskeyChallenge, { challenge, sessionId, expiresAt });
}

/**
 * Deletes the unexpired `challenge` of `sessionId`, or throws. Call it outside a transaction, whose
 * rollback would make the challenge usable again.
 */
export async function consumeChallenge(manager, { challenge, sessionId }) {
  const { affected } = await manager.delete(PasskeyChallenge, {
    challenge,
    sessionId: sessionId ?? IsNull(),
    expiresAt: MoreThan(new Date()),
  });
  if (affected === 0) {
    throw new InvalidChallengeException();
  }
}
