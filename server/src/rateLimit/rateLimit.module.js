import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { minutes, ThrottlerModule } from '@nestjs/throttler';

import { RateLimitGuard } from './rateLimit.guard.js';

function buildThrottlerOptions(configService) {
  const limit = configService.get('RATE_LIMIT_PER_MINUTE');
  return {
    // With no block, a client may continue as soon as its oldest request leaves the window.
    throttlers: [{ limit, ttl: minutes(1), blockDuration: 0 }],
    skipIf: () => limit === 0,
    setHeaders: false,
  };
}

/**
 * Protects one instance from a runaway client, so it counts in that instance's memory. The limits
 * that protect accounts are in PostgreSQL: see auth/signInLimits.js.
 */
@Module({
  imports: [
    ThrottlerModule.forRootAsync({ inject: [ConfigService], useFactory: buildThrottlerOptions }),
  ],
  providers: [{ provide: APP_GUARD, useClass: RateLimitGuard }],
})
export class RateLimitModule {}
