import { Dependencies, Injectable } from '@nestjs/common';

import { readAccessToken } from './accessToken.js';
import { SessionService } from './session.service.js';

/**
 * Checks the access token's signature and expiry. Mount it before the parser of a large body, because
 * guards run only after all middleware. AuthGuard still checks the session once the body has arrived.
 */
@Injectable()
@Dependencies(SessionService)
export class AccessTokenMiddleware {
  constructor(sessionService) {
    this.sessionService = sessionService;
  }

  async use(request, response, next) {
    await this.sessionService.verifyClaims(readAccessToken(request));
    next();
  }
}
