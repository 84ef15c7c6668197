import { Injectable } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';

import { TooManyRequestsException } from '../http/exceptions.js';

/** Counts each route's requests by user, and by client address only on a public route. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  getTracker(request) {
    return request.user?.id ?? super.getTracker(request);
  }

  throwThrottlingException(context, { limit, timeToBlockExpire }) {
    throw new TooManyRequestsException(
      `This route allows each client ${limit} requests in a minute`,
      { errorCode: 'too_many_requests', retryAfterSeconds: timeToBlockExpire },
    );
  }
}
