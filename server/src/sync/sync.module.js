import { Module } from '@nestjs/common';
import { MAX_JSON_REQUEST_BYTES } from '@rondalog/domain/limits.js';
import { json } from 'express';

import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({ controllers: [SyncController], providers: [SyncService] })
export class SyncModule {
  configure(consumer) {
    consumer.apply(json({ limit: MAX_JSON_REQUEST_BYTES })).forRoutes(SyncController);
  }
}
