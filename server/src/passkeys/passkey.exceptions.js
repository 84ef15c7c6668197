import { BadRequestException, UnauthorizedException } from '@nestjs/common';

export class InvalidChallengeException extends BadRequestException {
  constructor() {
    super('challenge: is unknown, used or expired', { errorCode: 'invalid_challenge' });
  }
}

/** `cause` is the error with which the WebAuthn verification failed. */
export class InvalidCredentialException extends BadRequestException {
  constructor(cause) {
    super(`credential: ${cause.message}`, { errorCode: 'invalid_credential', cause });
  }
}

export class UnknownPasskeyException extends UnauthorizedException {
  constructor() {
    super('credential.id: is not a passkey of an active user', { errorCode: 'unknown_passkey' });
  }
}
