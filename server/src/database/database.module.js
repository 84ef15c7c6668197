import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Client } from 'pg';

import { getDataSourceOptions, openDataSource, POOL_WAIT_TIMEOUT_MS } from './dataSource.js';

// Just below the phone's 20 s timeout, so that a database that does not answer gives a 503.
const SERVER_CONNECTION_TIMEOUT_MS = 15_000;

/** pg's pool would otherwise apply POOL_WAIT_TIMEOUT_MS to connecting too. */
class ClientWithConnectTimeout extends Client {
  constructor(options) {
    super({ ...options, connectionTimeoutMillis: SERVER_CONNECTION_TIMEOUT_MS });
  }
}

const POOL_OPTIONS = {
  Client: ClientWithConnectTimeout,
  // Detects a database host that has gone without closing its connections.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Releases a team's lock if the instance that holds it freezes or loses its network.
  idle_in_transaction_session_timeout: 60_000,
};

function buildTypeOrmOptions(configService) {
  const options = getDataSourceOptions(configService.get('DATABASE_URL'));
  return {
    ...options,
    connectTimeoutMS: POOL_WAIT_TIMEOUT_MS,
    extra: { ...options.extra, ...POOL_OPTIONS },
    toRetry: () => false,
  };
}

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [ConfigService],
      useFactory: buildTypeOrmOptions,
      dataSourceFactory: openDataSource,
    }),
  ],
})
export class DatabaseModule {}
