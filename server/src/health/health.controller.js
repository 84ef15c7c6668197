import { Controller, Dependencies, Get } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.js';
import { HealthService } from './health.service.js';

@Controller('health')
@Dependencies(HealthService)
export class HealthController {
  constructor(healthService) {
    this.healthService = healthService;
  }

  @Public()
  @Get()
  async getHealth() {
    await this.healthService.assertHealthy();
    return { status: 'ok' };
  }
}
