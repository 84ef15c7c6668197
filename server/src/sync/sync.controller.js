import { Bind, Body, Controller, Dependencies, Get, Post, Query, Res } from '@nestjs/common';
import { ApiBody, ApiForbiddenResponse } from '@nestjs/swagger';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@rondalog/domain/sync/messages.js';
import {
  mapEntityTypes,
  PUSHED_ENTITY_TYPES,
  RECORD_SCHEMAS,
} from '@rondalog/domain/sync/records.js';
import { z } from 'zod';

import { CurrentUser } from '../auth/auth.decorators.js';
import { ApiRoute } from '../openapi/openapi.decorators.js';
import { SyncService } from './sync.service.js';

// For the OpenAPI document: the envelope with the schemas that parsePush applies to each record.
const validPushSchema = pushRequestSchema.safeExtend({
  ...mapEntityTypes(PUSHED_ENTITY_TYPES, (entityType) =>
    RECORD_SCHEMAS[entityType].array().nullish(),
  ),
  inspections: RECORD_SCHEMAS.inspections
    .extend({ signedContent: z.string().nullish() })
    .array()
    .nullish(),
});

@Controller('sync')
@Dependencies(SyncService)
export class SyncController {
  constructor(syncService) {
    this.syncService = syncService;
  }

  @Post()
  @ApiRoute('Push changed records', { schema: pushResponseSchema })
  @ApiBody({ standardSchema: validPushSchema })
  @ApiForbiddenResponse({ description: 'All were forbidden', standardSchema: pushResponseSchema })
  @Bind(CurrentUser(), Body({ schema: pushRequestSchema }), Res())
  async pushChanges(user, body, response) {
    const { statusCode, reply } = await this.syncService.pushChanges(user, body);
    response.status(statusCode).json(reply);
  }

  @Get()
  @ApiRoute('Pull a page of changed records', { schema: pullResponseSchema })
  @Bind(CurrentUser(), Query({ schema: pullQuerySchema }), Res())
  async pullChanges(user, query, response) {
    const replyJson = await this.syncService.pullChanges(user, query);
    response.type('json').send(replyJson);
  }
}
