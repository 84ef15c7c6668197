import 'reflect-metadata';
import { constants } from 'node:zlib';

import { NestFactory } from '@nestjs/core';
import compression from 'compression';

import { AppModule } from './app.module.js';
import { refuseIdleRequest, setConnectionLimits } from './http/connectionLimits.js';
import { ErrorFilter } from './http/error.filter.js';
import { RequestValidationPipe } from './http/validation.pipe.js';
import { createLogger } from './logging/logger.js';
import { logRequest } from './logging/requestLog.js';
import { serveOpenApiDocument } from './openapi/openapi.js';
import { refuseMalformedLink } from './verification/pageReplies.js';

// At their default levels, compressing a page of records takes longer than reading it.
const COMPRESSION_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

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
  setConnectionLimits(application.getHttpServer());
  application.set('trust proxy', config.TRUSTED_PROXIES);
  application.disable('etag');
  application.useSecurityHeaders();
  application.use(logRequest, disableCaching, refuseIdleRequest, compression(COMPRESSION_OPTIONS));
  application.use('/verify', refuseMalformedLink);
  application.useGlobalFilters(new ErrorFilter());
  application.useGlobalPipes(new RequestValidationPipe());
  serveOpenApiDocument(application, config.PUBLIC_URL);
  return application;
}
