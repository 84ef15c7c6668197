import { Module, RequestMethod } from '@nestjs/common';
import { MAX_JSON_REQUEST_BYTES } from '@rondalog/domain/limits.js';
import { json } from 'express';

import { AccessTokenMiddleware } from '../auth/accessToken.middleware.js';
import { AuthModule } from '../auth/auth.module.js';
import { TemplatesController } from './templates.controller.js';
import { TemplatesService } from './templates.service.js';

@Module({
  imports: [AuthModule],
  controllers: [TemplatesController],
  providers: [TemplatesService],
})
export class TemplatesModule {
  configure(consumer) {
    consumer
      .apply(AccessTokenMiddleware, json({ limit: MAX_JSON_REQUEST_BYTES }))
      .forRoutes({ path: 'templates/export', method: RequestMethod.POST });
  }
}
