import { mkdir, rm, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';

import { Dependencies, Injectable, ServiceUnavailableException } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import {
  HealthCheckService,
  HealthIndicatorService,
  TypeOrmHealthIndicator,
} from '@nestjs/terminus';

const CHECK_TIMEOUT_MS = 5000;

/** Writes data, because a full disk can still create an empty file or directory. */
async function assertWritable(directory) {
  const filePath = path.join(directory, `.health-${hostname()}`);
  await writeFile(filePath, 'ok');
  // A concurrent check may have removed it.
  await rm(filePath, { force: true });
}

@Injectable()
@Dependencies(HealthCheckService, HealthIndicatorService, TypeOrmHealthIndicator, ConfigService)
export class HealthService {
  constructor(healthCheckService, indicatorService, databaseIndicator, configService) {
    this.healthCheckService = healthCheckService;
    this.indicatorService = indicatorService;
    this.databaseIndicator = databaseIndicator;
    this.mediaDirectory = configService.get('MEDIA_DIRECTORY');
  }

  async onModuleInit() {
    await mkdir(this.mediaDirectory, { recursive: true }).catch((error) => {
      throw new Error(`Cannot create MEDIA_DIRECTORY: ${error.message}`, { cause: error });
    });
  }

  /**
   * Throws a 503 that names each failed check. The causes hold paths and addresses, so only the log
   * gets them.
   */
  async assertHealthy() {
    try {
      await this.healthCheckService.check([
        () => this.databaseIndicator.pingCheck('database', { timeout: CHECK_TIMEOUT_MS }),
        () =>
          this.indicatorService
            .check('mediaDirectory')
            .attempt(() => assertWritable(this.mediaDirectory))
            .withTimeout(CHECK_TIMEOUT_MS),
      ]);
    } catch (error) {
      if (!(error instanceof ServiceUnavailableException)) {
        throw error;
      }
      const checkNames = Object.keys(error.getResponse().error);
      throw new ServiceUnavailableException(`Failed health checks: ${checkNames.join(', ')}`);
    }
  }
}
