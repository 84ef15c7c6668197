import { Module } from '@nestjs/common';
import { MAX_JSON_REQUEST_BYTES } from '@rondalog/domain/limits.js';
import { json } from 'express';

import { AccessTokenMiddleware } from '../auth/accessToken.middleware.js';
import { AuthModule } from '../auth/auth.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [AuthModule, UsersModule, NotificationsModule],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {
  configure(consumer) {
    consumer
      .apply(AccessTokenMiddleware, json({ limit: MAX_JSON_REQUEST_BYTES }))
      .forRoutes(SyncController);
  }
}
