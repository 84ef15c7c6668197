import { createHmac, hkdfSync, randomInt, timingSafeEqual } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { SIGN_IN_CODE_LENGTH } from '@rondalog/domain/limits.js';
import { EntityManager } from 'typeorm';

import { MailService } from '../mail/mail.service.js';
import { User } from '../team/team.entities.js';
import { InvalidCodeException } from './auth.exceptions.js';
import { SignInCode, SignInFailure } from './signInCode.entities.js';
import { buildSignInCodeMessage } from './signInCodeMessage.js';
import { CODE_LIMIT, FAILURE_LIMIT, getExpiresAt, runWithinLimit } from './signInLimits.js';

const MAX_ATTEMPTS_PER_CODE = 5;
const HASH_KEY_BYTES = 32;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Returns the active user with `email`, with its `team`, or null. */
function findActiveUser(manager, email) {
  return manager
    .createQueryBuilder(User, 'user')
    .innerJoinAndMapOne('user.team', 'Team', 'team', 'team.id = user.teamId')
    .where({ email, active: true })
    .getOne();
}

/** Until it replies, each method runs the same statements for known and unknown addresses. */
@Injectable()
@Dependencies(EntityManager, MailService, ConfigService)
export class SignInCodeService {
  constructor(manager, mailService, configService) {
    this.manager = manager;
    this.mailService = mailService;
    const secret = configService.get('JWT_SECRET');
    this.hashKey = Buffer.from(hkdfSync('sha256', secret, '', 'sign-in code', HASH_KEY_BYTES));
  }

  /** Stores a new code for `email`, and mails it if an active user has that address. */
  async issueCode(email) {
    const code = generateCode();
    await runWithinLimit(this.manager, CODE_LIMIT, email, (transaction) =>
      transaction.insert(SignInCode, {
        email,
        codeHash: this.#hashCode(email, code),
        remainingAttemptCount: MAX_ATTEMPTS_PER_CODE,
        expiresAt: getExpiresAt(CODE_LIMIT),
      }),
    );
    const user = await findActiveUser(this.manager, email);
    if (user) {
      this.mailService.sendInBackground(() => buildSignInCodeMessage(user, code));
    }
  }

  /** Consumes `code` and returns the active user with `email`, or records a failure and throws. */
  async verifyCode(email, code) {
    const user = await runWithinLimit(this.manager, FAILURE_LIMIT, email, async (transaction) => {
      const isMatch = await this.#consumeAttempt(transaction, email, code);
      const activeUser = isMatch ? await findActiveUser(transaction, email) : null;
      if (!activeUser) {
        await transaction.insert(SignInFailure, { email, expiresAt: getExpiresAt(FAILURE_LIMIT) });
      }
      return activeUser;
    });
    // Thrown after the commit, because a rollback would erase the failed attempt.
    if (!user) {
      throw new InvalidCodeException();
    }
    return user;
  }

  /** Consumes an attempt of the newest code of `email`. Returns true if it is valid and is `code`. */
  async #consumeAttempt(transaction, email, code) {
    const newest = await transaction.findOne(SignInCode, {
      where: { email },
      order: { id: 'DESC' },
    });
    if (!newest || newest.remainingAttemptCount === 0 || newest.expiresAt <= new Date()) {
      return false;
    }
    const isMatch = timingSafeEqual(newest.codeHash, this.#hashCode(email, code));
    const remainingAttemptCount = isMatch ? 0 : newest.remainingAttemptCount - 1;
    await transaction.update(SignInCode, { id: newest.id }, { remainingAttemptCount });
    return isMatch;
  }

  // Keyed, because a plain hash of 6 digits is reversed by trying all of them.
  #hashCode(email, code) {
    return createHmac('sha256', this.hashKey).update(`${email}:${code}`).digest();
  }
}
