import 'reflect-metadata';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';

import { AppModule } from './app.module.js';
import { ErrorFilter } from './http/error.filter.js';
import { InvalidRequestException } from './http/exceptions.js';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;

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
    logger: ['fatal', 'error', 'warn'],
  });
  // Node's default limit on a whole request would end a slow upload that is still advancing.
  application.getHttpServer().requestTimeout = 0;
  application.getHttpServer().setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  application.disable('etag');
  application.disable('x-powered-by');
  application.use(disableCaching);
  application.useGlobalFilters(new ErrorFilter());
  application.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => new InvalidRequestException(issues),
    }),
  );
  return application;
}
