import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { readAccessToken } from './accessToken.js';
import { IS_PUBLIC_KEY } from './auth.decorators.js';
import { SessionService } from './session.service.js';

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
    request.user = await this.sessionService.verifyAccessToken(readAccessToken(request));
    return true;
  }
}
