import { randomUUID } from 'node:crypto';

import { ConflictException, Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { MAX_PASSKEYS_PER_USER, toPasskeyRecord } from '@rondalog/domain/passkeys.js';
import { EntityManager, Not } from 'typeorm';

import { recordUserEvent } from '../audit/auditEvents.js';
import { InvalidTokenException } from '../auth/auth.exceptions.js';
import { lockUser } from '../auth/revocation.js';
import { Session } from '../auth/session.entities.js';
import { MailService } from '../mail/mail.service.js';
import { getUserLanguage } from '../preferences/preferences.js';
import { Team, User } from '../team/team.entities.js';
import { consumeChallenge, storeChallenge } from './challenges.js';
import { CREDENTIAL_ID_CONSTRAINT, Passkey } from './passkey.entities.js';
import { InvalidCredentialException } from './passkey.exceptions.js';
import { buildPasskeyAddedMessage } from './passkeyAddedMessage.js';
import { getRelyingParty } from './relyingParty.js';
import { createRegistrationOptions, verifyAttestation } from './webAuthn.js';

function findPasskeys(manager, { teamId, id }) {
  return manager.find(Passkey, { where: { teamId, userId: id }, order: { createdAt: 'ASC' } });
}

function assertBelowLimit(passkeys) {
  if (passkeys.length >= MAX_PASSKEYS_PER_USER) {
    throw new ConflictException(`A user may have ${MAX_PASSKEYS_PER_USER} passkeys`, {
      errorCode: 'passkey_limit',
    });
  }
}

/** As lockUser, but throws a 401 if the session of `caller` was revoked after AuthGuard ran. */
async function lockCaller(transaction, caller) {
  const user = await lockUser(transaction, caller);
  if (!(await transaction.existsBy(Session, { id: caller.sessionId }))) {
    throw new InvalidTokenException('Authorization: the access token is revoked');
  }
  return user;
}

async function insertPasskey(transaction, user, fields) {
  const passkey = {
    ...fields,
    id: randomUUID(),
    teamId: user.teamId,
    userId: user.id,
    createdAt: new Date(),
    lastUsedAt: null,
  };
  try {
    await transaction.insert(Passkey, passkey);
  } catch (error) {
    if (error.constraint === CREDENTIAL_ID_CONSTRAINT) {
      throw new ConflictException('credential.id: is already registered', {
        errorCode: 'duplicate_passkey',
      });
    }
    throw error;
  }
  return passkey;
}

/** A user's own passkeys. `caller` is the `{ id, teamId, sessionId }` that AuthGuard verified. */
@Injectable()
@Dependencies(EntityManager, MailService, ConfigService)
export class PasskeysService {
  constructor(manager, mailService, configService) {
    this.manager = manager;
    this.mailService = mailService;
    this.relyingParty = getRelyingParty(configService);
  }

  async listPasskeys(caller) {
    return (await findPasskeys(this.manager, caller)).map(toPasskeyRecord);
  }

  async createOptions(caller) {
    const { teamId, id, sessionId } = caller;
    const user = await this.manager.findOneBy(User, { teamId, id });
    const passkeys = await findPasskeys(this.manager, user);
    // Also checked here, before the phone stores a passkey that the server would refuse.
    assertBelowLimit(passkeys);
    const options = await createRegistrationOptions(this.relyingParty, user, passkeys);
    await storeChallenge(this.manager, { challenge: options.challenge, sessionId });
    return options;
  }

  async addPasskey(caller, registration) {
    const { name, challenge } = registration;
    await consumeChallenge(this.manager, { challenge, sessionId: caller.sessionId });
    const keyFields = await verifyAttestation(this.relyingParty, registration).catch((error) => {
      throw new InvalidCredentialException(error);
    });
    return this.manager.transaction(async (transaction) => {
      const user = await lockCaller(transaction, caller);
      assertBelowLimit(await findPasskeys(transaction, user));
      const passkey = await insertPasskey(transaction, user, { ...keyFields, name });
      await recordUserEvent(transaction, { actor: user, action: 'add_passkey', user });
      const team = await transaction.findOneBy(Team, { id: user.teamId });
      const language = await getUserLanguage(transaction, user);
      const message = buildPasskeyAddedMessage({ user, team, passkey, language });
      await this.mailService.enqueueMail(transaction, message);
      return toPasskeyRecord(passkey);
    });
  }

  /** Also ends the user's other sessions: any of them may be on the phone that holds the passkey. */
  removePasskey(caller, id) {
    return this.manager.transaction(async (transaction) => {
      const user = await lockCaller(transaction, caller);
      const ownerCondition = { teamId: user.teamId, userId: user.id };
      const { affected } = await transaction.delete(Passkey, { ...ownerCondition, id });
      if (affected === 0) {
        throw new NotFoundException('id: is not a passkey of this user');
      }
      await transaction.delete(Session, { ...ownerCondition, id: Not(caller.sessionId) });
      await recordUserEvent(transaction, { actor: user, action: 'remove_passkey', user });
    });
  }
}
