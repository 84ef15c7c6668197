import { Bind, Controller, Dependencies, Get } from '@nestjs/common';

import { CurrentUser } from '../auth/auth.decorators.js';
import { IdParam } from '../http/http.decorators.js';
import { InspectionsService } from './inspections.service.js';

@Controller('inspections')
@Dependencies(InspectionsService)
export class InspectionsController {
  constructor(inspectionsService) {
    this.inspectionsService = inspectionsService;
  }

  @Get(':id/content')
  @Bind(CurrentUser(), IdParam())
  async getContent(user, id) {
    return { signedContent: await this.inspectionsService.getSignedContent(user, id) };
  }
}
