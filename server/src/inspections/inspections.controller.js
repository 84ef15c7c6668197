import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { contentResponseSchema } from '@rondalog/domain/sync/messages.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { IdParam } from '../http/http.decorators.js';
import { ApiIdParam, ApiRoute } from '../openapi/openapi.decorators.js';
import { InspectionsService } from './inspections.service.js';

@Controller('inspections')
@Dependencies(InspectionsService)
export class InspectionsController {
  constructor(inspectionsService) {
    this.inspectionsService = inspectionsService;
  }

  @Get(':id/content')
  @ApiRoute("Get an inspection's signed content", { schema: contentResponseSchema })
  @ApiIdParam()
  @Bind(CurrentUser(), IdParam())
  async getContent(user, id) {
    return { signedContent: await this.inspectionsService.getSignedContent(user, id) };
  }
}
