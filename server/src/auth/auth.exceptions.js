import { UnauthorizedException } from '@nestjs/common';
import { MAX_ATTEMPTS_PER_CODE, SIGN_IN_CODE_LIFETIME_MINUTES } from '@rondalog/domain/limits.js';

const INVALID_CODE_MESSAGE =
  'code: is not a valid sign-in code for email; the newest code is valid once, ' +
  `for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes and ${MAX_ATTEMPTS_PER_CODE} attempts`;

/** One message for every cause, so that the reply does not show whether the address is known. */
export class InvalidCodeException extends UnauthorizedException {
  constructor() {
    super(INVALID_CODE_MESSAGE, { errorCode: 'invalid_code' });
  }
}

export class InvalidTokenException extends UnauthorizedException {
  constructor(message) {
    super(message, { errorCode: 'invalid_token' });
  }
}
