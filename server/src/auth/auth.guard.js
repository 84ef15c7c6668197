import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { IS_PUBLIC_KEY } from './auth.decorators.js';
import { InvalidTokenException } from './auth.exceptions.js';
import { SessionService } from './session.service.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

@Injectable()
@Dependencies(Reflector, SessionService)
export class AuthGuard {
  constructor(reflector, sessionService) {
    this.reflector = reflector;
    this.sessionService = sessionService;
  }

  async canActivate(context) {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(IS_PUBLIC_KEY, targets)) {
      return true;
    }
    const request = context.switchToHttp().getRequest();
    const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!accessToken) {
      throw new InvalidTokenException('Authorization: must be "Bearer <accessToken>"');
    }
    request.user = await this.sessionService.verifyAccessToken(accessToken);
    return true;
  }
}
