import { Bind, Body, Controller, Dependencies, Get, Post, Query, Res } from '@nestjs/common';
import { pullQuerySchema, pushRequestSchema } from '@rondalog/domain/sync/messages.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
@Dependencies(SyncService)
export class SyncController {
  constructor(syncService) {
    this.syncService = syncService;
  }

  @Post()
  @Bind(CurrentUser(), Body({ schema: pushRequestSchema }), Res())
  async pushChanges(user, body, response) {
    const { statusCode, reply } = await this.syncService.pushChanges(user, body);
    response.status(statusCode).json(reply);
  }

  @Get()
  @Bind(CurrentUser(), Query({ schema: pullQuerySchema }))
  pullChanges(user, query) {
    return this.syncService.pullChanges(user, query);
  }
}
