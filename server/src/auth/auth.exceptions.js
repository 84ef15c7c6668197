import { UnauthorizedException } from '@nestjs/common';

/** One message for every cause, so that the reply does not show whether the address is known. */
export class InvalidCodeException extends UnauthorizedException {
  constructor() {
    super('code: is not a valid sign-in code for email', { errorCode: 'invalid_code' });
  }
}

export class InvalidTokenException extends UnauthorizedException {
  constructor(message) {
    super(message, { errorCode: 'invalid_token' });
  }
}
