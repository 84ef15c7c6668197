import { Module } from '@nestjs/common';
import { MAX_JSON_REQUEST_BYTES } from '@rondalog/domain/limits.js';
import { json } from 'express';

import { UsersModule } from '../users/users.module.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({ imports: [UsersModule], controllers: [SyncController], providers: [SyncService] })
export class SyncModule {
  configure(consumer) {
    consumer.apply(json({ limit: MAX_JSON_REQUEST_BYTES })).forRoutes(SyncController);
  }
}
