import { createSecretKey } from 'node:crypto';

import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { json } from 'express';

import { JobsModule } from '../jobs/jobs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { SessionService } from './session.service.js';
import { SignInCodeService } from './signInCode.service.js';

// Small, because anyone can call these routes and Unicode normalization of a field takes quadratic
// time in the worst case.
const MAX_BODY_BYTES = 4096;

@Module({
  imports: [
    JobsModule,
    MailModule,
    JwtModule.registerAsync({
      inject: [ConfigService],
      useFactory: (configService) => ({
        // Given a string, jsonwebtoken builds a key object on every call.
        secret: createSecretKey(configService.get('JWT_SECRET'), 'utf8'),
        signOptions: { algorithm: 'HS256' },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [SignInCodeService, SessionService, { provide: APP_GUARD, useClass: AuthGuard }],
  exports: [SessionService],
})
export class AuthModule {
  configure(consumer) {
    consumer.apply(json({ limit: MAX_BODY_BYTES })).forRoutes(AuthController);
  }
}
