import { randomUUID } from 'node:crypto';

import { Logger } from '@nestjs/common';

import { requestIdStorage } from './logger.js';

const logger = new Logger('Requests');

function buildLogFields(request, response) {
  return {
    method: request.method,
    // The route's pattern, because a URL holds whatever the client put in it.
    route: request.route?.path,
    statusCode: response.headersSent ? response.statusCode : undefined,
    errorCode: response.locals.errorCode,
    userId: request.user?.id,
  };
}

/** Express middleware that gives each request an id, and logs one line when it ends. */
export function logRequest(request, response, next) {
  const requestId = randomUUID();
  const startMs = performance.now();
  // Read now, because a closed socket has no address.
  const clientAddress = request.ip;

  function logEnd() {
    logger.log(response.writableFinished ? 'Request completed' : 'Request aborted', {
      ...buildLogFields(request, response),
      clientAddress,
      durationMs: Math.round(performance.now() - startMs),
    });
  }

  response.setHeader('X-Request-Id', requestId);
  response.once('close', () => requestIdStorage.run(requestId, logEnd));
  requestIdStorage.run(requestId, next);
}
