import 'reflect-metadata';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import compression from 'compression';

import { AppModule } from './app.module.js';
import { ErrorFilter } from './http/error.filter.js';
import { InvalidRequestException } from './http/exceptions.js';
import { createLogger } from './logging/logger.js';
import { logRequest } from './logging/requestLog.js';
import { serveOpenApiDocument } from './openapi/openapi.js';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;
// Above the 60 s for which proxies keep a connection, so none is closed just as it is reused.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/**
 * Returns the Nest application, not yet listening, with pending migrations applied. `config` is the
 * result of `parseServerConfig`.
 */
export async function createApplication(config) {
  const application = await NestFactory.create(AppModule.forRoot(config), {
    abortOnError: false,
    // Each module that reads a body mounts its own parser, with its own size limit.
    bodyParser: false,
    logger: createLogger(config),
  });
  // Node's default limit on a whole request would end a slow upload that is still advancing.
  application.getHttpServer().requestTimeout = 0;
  application.getHttpServer().setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  application.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  application.set('trust proxy', config.TRUSTED_PROXIES);
  application.disable('etag');
  application.useSecurityHeaders();
  application.use(logRequest, disableCaching, compression());
  application.useGlobalFilters(new ErrorFilter());
  application.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => new InvalidRequestException(issues),
    }),
  );
  serveOpenApiDocument(application, config.PUBLIC_URL);
  return application;
}
