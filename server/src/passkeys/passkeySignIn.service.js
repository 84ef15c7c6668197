import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { EntityManager } from 'typeorm';

import { lockUser } from '../auth/revocation.js';
import { SessionService } from '../auth/session.service.js';
import { consumeChallenge, storeChallenge } from './challenges.js';
import { Passkey } from './passkey.entities.js';
import { InvalidCredentialException, UnknownPasskeyException } from './passkey.exceptions.js';
import { getRelyingParty } from './relyingParty.js';
import { createAuthenticationOptions, verifyAssertion } from './webAuthn.js';

/** Locks the owner of `credentialId` and returns `{ passkey, user }`, or throws a 401. */
async function lockPasskeyOwner(transaction, credentialId) {
  const unlockedPasskey = await transaction.findOneBy(Passkey, { credentialId });
  if (!unlockedPasskey) {
    throw new UnknownPasskeyException();
  }
  const { id, teamId, userId } = unlockedPasskey;
  const user = await lockUser(transaction, { teamId, id: userId });
  // The passkey may have been revoked while this transaction waited for the lock.
  const passkey = await transaction.findOneBy(Passkey, { id });
  if (!passkey || !user.active) {
    throw new UnknownPasskeyException();
  }
  return { passkey, user };
}

@Injectable()
@Dependencies(EntityManager, SessionService, ConfigService)
export class PasskeySignInService {
  constructor(manager, sessionService, configService) {
    this.manager = manager;
    this.sessionService = sessionService;
    this.relyingParty = getRelyingParty(configService);
  }

  async createOptions() {
    const options = await createAuthenticationOptions(this.relyingParty);
    await storeChallenge(this.manager, { challenge: options.challenge, sessionId: null });
    return options;
  }

  /** Returns a new session for the owner of the passkey that signed `authentication.challenge`. */
  async signIn(authentication) {
    const { challenge, credential } = authentication;
    await consumeChallenge(this.manager, { challenge, sessionId: null });
    return this.manager.transaction(async (transaction) => {
      const { passkey, user } = await lockPasskeyOwner(transaction, credential.id);
      const signatureCount = await verifyAssertion(
        this.relyingParty,
        authentication,
        passkey,
      ).catch((error) => {
        throw new InvalidCredentialException(error);
      });
      await transaction.update(Passkey, passkey.id, { signatureCount, lastUsedAt: new Date() });
      return this.sessionService.createSession(user, transaction);
    });
  }
}
