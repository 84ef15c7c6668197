import { Logger, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PgBoss } from 'pg-boss';
import { DataSource } from 'typeorm';

import { JobsService } from './jobs.service.js';

const POOL_SIZE = 2;

function startBoss(configService) {
  const logger = new Logger(PgBoss.name);
  return new PgBoss({
    connectionString: configService.get('DATABASE_URL'),
    max: POOL_SIZE,
    useListenNotify: true,
  })
    .on('error', ({ message }) => logger.error(message))
    .on('warning', ({ message }) => logger.warn(message))
    .start();
}

@Module({
  providers: [
    // Waits for DataSource, so that pg-boss writes nothing to a database that the server refuses.
    { provide: PgBoss, inject: [ConfigService, DataSource], useFactory: startBoss },
    JobsService,
  ],
  exports: [JobsService],
})
export class JobsModule {}
