import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Req,
} from '@nestjs/common';
import { logoSchema } from '@rondalog/domain/logos.js';
import { MIME_TYPES } from '@rondalog/domain/sync/uploads.js';
import { z } from 'zod';

import { CurrentUser } from '../auth/auth.decorators.js';
import { IdParam } from '../http/http.decorators.js';
import { ApiIdParam, ApiRoute, ApiUpload } from '../openapi/openapi.decorators.js';
import { LogosService } from './logos.service.js';

@Controller('logos')
@Dependencies(LogosService)
export class LogosController {
  constructor(logosService) {
    this.logosService = logosService;
  }

  @Post()
  @ApiRoute('Upload a logo', { schema: logoSchema })
  @ApiUpload(z.object({}))
  @HttpCode(HttpStatus.OK)
  @Bind(CurrentUser(), Req())
  uploadLogo(user, request) {
    return this.logosService.receiveLogo(user, request);
  }

  @Get(':id')
  @ApiRoute("Download one of the team's logos", { mimeTypes: [MIME_TYPES.logo] })
  @ApiIdParam()
  @Bind(CurrentUser(), IdParam())
  downloadLogo(user, id) {
    return this.logosService.openLogo(user.teamId, id);
  }
}
