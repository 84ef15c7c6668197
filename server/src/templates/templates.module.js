import { Module, RequestMethod } from '@nestjs/common';
import { MAX_JSON_REQUEST_BYTES } from '@rondalog/domain/limits.js';
import { json } from 'express';

import { TemplatesController } from './templates.controller.js';
import { TemplatesService } from './templates.service.js';

@Module({ controllers: [TemplatesController], providers: [TemplatesService] })
export class TemplatesModule {
  configure(consumer) {
    consumer
      .apply(json({ limit: MAX_JSON_REQUEST_BYTES }))
      .forRoutes({ path: 'templates/export', method: RequestMethod.POST });
  }
}
