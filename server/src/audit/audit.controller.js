import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { auditQuerySchema, auditResponseSchema } from '@rondalog/domain/sync/messages.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { ApiRoute } from '../openapi/openapi.decorators.js';
import { AuditService } from './audit.service.js';

@Controller('audit-events')
@Dependencies(AuditService)
export class AuditController {
  constructor(auditService) {
    this.auditService = auditService;
  }

  @Get()
  @ApiRoute("List a record's history", { schema: auditResponseSchema })
  @Bind(CurrentUser(), Query({ schema: auditQuerySchema }))
  async listAuditEvents(user, { entityId }) {
    return { auditEvents: await this.auditService.listAuditEvents(user, entityId) };
  }
}
