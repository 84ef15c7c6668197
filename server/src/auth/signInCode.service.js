import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { MAX_ATTEMPTS_PER_CODE, SIGN_IN_CODE_LENGTH } from '@rondalog/domain/limits.js';
import { EntityManager } from 'typeorm';

import { JobsService } from '../jobs/jobs.service.js';
import { MailService } from '../mail/mail.service.js';
import { getUserLanguage } from '../preferences/preferences.js';
import { User } from '../team/team.entities.js';
import { InvalidCodeException } from './auth.exceptions.js';
import { SignInCode, SignInFailure } from './signInCode.entities.js';
import { buildSignInCodeMessage } from './signInCodeMessage.js';
import { CODE_LIMIT, FAILURE_LIMIT, getExpiresAt, runWithinLimit } from './signInLimits.js';

const KEY_BYTES = 32;
const NONCE_BYTES = 16;
// Several at once, because a whole shift can sign in together.
const MAIL_CONCURRENCY = 3;

// Delays are in seconds. The retries outlast the code.
const CODE_MAIL_QUEUE = {
  name: 'sign-in-code',
  options: {
    retryLimit: 30,
    retryDelay: 1,
    retryBackoff: true,
    retryDelayMax: 30,
    expireInSeconds: 60,
    deleteAfterSeconds: 3600,
  },
};

/** Returns the newest SignInCode of `email`, or null if it is used, exhausted or expired. */
async function findValidCode(manager, email) {
  const newest = await manager.findOne(SignInCode, { where: { email }, order: { id: 'DESC' } });
  return newest?.remainingAttemptCount > 0 && newest.expiresAt > new Date() ? newest : null;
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
@Dependencies(EntityManager, JobsService, MailService, ConfigService)
export class SignInCodeService {
  constructor(manager, jobsService, mailService, configService) {
    this.manager = manager;
    this.jobsService = jobsService;
    this.mailService = mailService;
    const secret = configService.get('JWT_SECRET');
    this.codeKey = Buffer.from(hkdfSync('sha256', secret, '', 'sign-in code', KEY_BYTES));
  }

  async onModuleInit() {
    await this.jobsService.startWorker(CODE_MAIL_QUEUE, (data) => this.#mailCode(data), {
      concurrency: MAIL_CONCURRENCY,
    });
  }

  /** Stores a new code for `email` and queues its mail. Only that job looks for the user. */
  async issueCode(email) {
    await runWithinLimit(this.manager, CODE_LIMIT, email, async (transaction) => {
      const { identifiers } = await transaction.insert(SignInCode, {
        email,
        nonce: randomBytes(NONCE_BYTES),
        remainingAttemptCount: MAX_ATTEMPTS_PER_CODE,
        expiresAt: getExpiresAt(CODE_LIMIT),
      });
      const codeId = identifiers[0].id;
      await this.jobsService.enqueueJob(transaction, CODE_MAIL_QUEUE, { email, codeId });
    });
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

  /** Mails the code `codeId` if it is still valid and an active user has the address `email`. */
  async #mailCode({ email, codeId }) {
    const validCode = await findValidCode(this.manager, email);
    const user = await findActiveUser(this.manager, email);
    if (!user || validCode?.id !== codeId) {
      return;
    }
    const code = this.#deriveCode(validCode);
    const language = await getUserLanguage(this.manager, user);
    const message = buildSignInCodeMessage({ user, code, language });
    await this.mailService.sendMail(message).catch((error) => {
      // A mail filter's refusal can quote the subject. The error goes to the log and, with any
      // `cause`, to the job's row.
      throw new Error(error.message.replaceAll(code, '[code]'));
    });
  }

  /** Consumes an attempt of the newest code of `email`. Returns true if it is valid and is `code`. */
  async #consumeAttempt(transaction, email, code) {
    const validCode = await findValidCode(transaction, email);
    if (!validCode) {
      return false;
    }
    const isMatch = timingSafeEqual(Buffer.from(this.#deriveCode(validCode)), Buffer.from(code));
    const remainingAttemptCount = isMatch ? 0 : validCode.remainingAttemptCount - 1;
    await transaction.update(SignInCode, { id: validCode.id }, { remainingAttemptCount });
    return isMatch;
  }

  /** Returns the digits of a SignInCode. With 48 bits, the bias of the modulo is negligible. */
  #deriveCode({ email, nonce }) {
    const digest = createHmac('sha256', this.codeKey).update(nonce).update(email).digest();
    const number = digest.readUIntBE(0, 6) % 10 ** SIGN_IN_CODE_LENGTH;
    return String(number).padStart(SIGN_IN_CODE_LENGTH, '0');
  }
}
