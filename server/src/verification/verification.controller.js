import { Bind, Controller, Dependencies, Get, Param, Res } from '@nestjs/common';
import { ApiNotFoundResponse, ApiParam } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';

import { Public } from '../auth/auth.decorators.js';
import { ApiIdParam, ApiRoute } from '../openapi/openapi.decorators.js';
import { sendPage } from './pageReplies.js';
import { VerificationService } from './verification.service.js';

// A page of 1,000 items takes so much CPU time that the default limit would allow all of it.
const MAX_REQUESTS_PER_MINUTE = 120;

@Controller('verify')
@Dependencies(VerificationService)
export class VerificationController {
  constructor(verificationService) {
    this.verificationService = verificationService;
  }

  /** refuseMalformedLink has validated both parameters. */
  @Public()
  @Throttle({ default: { limit: MAX_REQUESTS_PER_MINUTE } })
  @Get(':id/:contentHash')
  @ApiRoute("Show a report's recipient what was signed", { mimeTypes: ['text/html'] })
  @ApiNotFoundResponse({ description: 'No such report', content: { 'text/html': {} } })
  @ApiIdParam()
  @ApiParam({ name: 'contentHash', schema: { type: 'string' } })
  @Bind(Param(), Res())
  async getPage({ id, contentHash }, response) {
    const link = { id, contentHash: contentHash.toLowerCase() };
    sendPage(response, await this.verificationService.findPage(link));
  }
}
