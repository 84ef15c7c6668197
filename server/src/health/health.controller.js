import { Controller, Dependencies, Get } from '@nestjs/common';
import { z } from 'zod';

import { Public } from '../auth/auth.decorators.js';
import { ApiRoute } from '../openapi/openapi.decorators.js';
import { HealthService } from './health.service.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
@Dependencies(HealthService)
export class HealthController {
  constructor(healthService) {
    this.healthService = healthService;
  }

  @Public()
  @Get()
  @ApiRoute('Check the database and the media directory', { schema: healthSchema })
  async getHealth() {
    await this.healthService.assertHealthy();
    return { status: 'ok' };
  }
}
