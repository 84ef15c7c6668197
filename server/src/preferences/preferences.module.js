import { Module } from '@nestjs/common';
import { json } from 'express';

import { PreferencesController } from './preferences.controller.js';

const MAX_BODY_BYTES = 4096;

@Module({ controllers: [PreferencesController] })
export class PreferencesModule {
  configure(consumer) {
    consumer.apply(json({ limit: MAX_BODY_BYTES })).forRoutes(PreferencesController);
  }
}
