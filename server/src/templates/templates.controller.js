import {
  Bind,
  Body,
  Controller,
  Dependencies,
  HttpCode,
  HttpStatus,
  Post,
  Req,
  UseGuards,
} from '@nestjs/common';
import {
  exportRequestSchema,
  importFieldsSchema,
  importResponseSchema,
  XLSX_MIME_TYPE,
} from '@rondalog/domain/import/messages.js';

import { SupervisorGuard } from '../auth/supervisor.guard.js';
import { ApiRoute, ApiUpload } from '../openapi/openapi.decorators.js';
import { TemplatesService } from './templates.service.js';

@Controller('templates')
@UseGuards(SupervisorGuard)
@Dependencies(TemplatesService)
export class TemplatesController {
  constructor(templatesService) {
    this.templatesService = templatesService;
  }

  @Post('import')
  @ApiRoute('Read the items of an XLSX or CSV checklist, as a supervisor', {
    schema: importResponseSchema,
  })
  @ApiUpload(importFieldsSchema)
  @HttpCode(HttpStatus.OK)
  @Bind(Req())
  importChecklist(request) {
    return this.templatesService.importChecklist(request);
  }

  @Post('export')
  @ApiRoute('Write a template as an XLSX workbook, as a supervisor', {
    mimeTypes: [XLSX_MIME_TYPE],
  })
  @HttpCode(HttpStatus.OK)
  @Bind(Body({ schema: exportRequestSchema }))
  exportTemplate({ template, language }) {
    return this.templatesService.exportTemplate(template, language);
  }
}
