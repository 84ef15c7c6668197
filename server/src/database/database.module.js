import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';

import { getDataSourceOptions, openDataSource } from './dataSource.js';

const POOL_OPTIONS = {
  // Also limits the wait for a free connection, so it is just below the phone's 20 s timeout.
  connectTimeoutMS: 15_000,
  extra: {
    // Detects a database host that has gone without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Releases a team's lock if the instance that holds it freezes or loses its network.
    idle_in_transaction_session_timeout: 60_000,
  },
};

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (configService) => ({
        ...getDataSourceOptions(configService.get('DATABASE_URL')),
        ...POOL_OPTIONS,
        toRetry: () => false,
      }),
      dataSourceFactory: openDataSource,
    }),
  ],
})
export class DatabaseModule {}
