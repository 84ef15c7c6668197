import { Module } from '@nestjs/common';
import { json } from 'express';

import { MailModule } from '../mail/mail.module.js';
import { LastSyncService } from './lastSync.service.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

// Small, because Unicode normalization of a field takes quadratic time in the worst case.
const MAX_BODY_BYTES = 4096;

@Module({
  imports: [MailModule],
  controllers: [UsersController],
  providers: [UsersService, LastSyncService],
  exports: [LastSyncService],
})
export class UsersModule {
  configure(consumer) {
    consumer.apply(json({ limit: MAX_BODY_BYTES })).forRoutes(UsersController);
  }
}
