import { Bind, Controller, Dependencies, Get, Query, Res } from '@nestjs/common';
import {
  EXPORT_TYPES,
  exportQuerySchema,
  exportSummarySchema,
} from '@rondalog/domain/exports/messages.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { ApiRoute } from '../openapi/openapi.decorators.js';
import { ExportsService } from './exports.service.js';

@Controller('exports')
@Dependencies(ExportsService)
export class ExportsController {
  constructor(exportsService) {
    this.exportsService = exportsService;
  }

  @Get('workbook/summary')
  @ApiRoute('Count what a workbook would hold', { schema: exportSummarySchema })
  @Bind(CurrentUser(), Query({ schema: exportQuerySchema }))
  getWorkbookSummary(user, query) {
    return this.exportsService.getSummary({ exportType: 'workbook', user, query });
  }

  @Get('workbook')
  @ApiRoute("Download a period's findings, answers, inspections and rounds", {
    mimeTypes: [EXPORT_TYPES.workbook.mimeType],
  })
  @Bind(CurrentUser(), Query({ schema: exportQuerySchema }), Res())
  downloadWorkbook(user, query, response) {
    return this.exportsService.sendExport({ exportType: 'workbook', user, query }, response);
  }

  @Get('audit-pack/summary')
  @ApiRoute('Count what an audit pack would hold', { schema: exportSummarySchema })
  @Bind(CurrentUser(), Query({ schema: exportQuerySchema }))
  getAuditPackSummary(user, query) {
    return this.exportsService.getSummary({ exportType: 'auditPack', user, query });
  }

  @Get('audit-pack')
  @ApiRoute("Download a period's evidence", { mimeTypes: [EXPORT_TYPES.auditPack.mimeType] })
  @Bind(CurrentUser(), Query({ schema: exportQuerySchema }), Res())
  downloadAuditPack(user, query, response) {
    return this.exportsService.sendExport({ exportType: 'auditPack', user, query }, response);
  }
}
