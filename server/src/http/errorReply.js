import { HttpException, HttpStatus, InternalServerErrorException, Logger } from '@nestjs/common';

import { formatError } from '../logging/logger.js';
import { TooManyRequestsException } from './exceptions.js';
import { toOutageException } from './outages.js';

const logger = new Logger('Errors');

/** Returns the errorCode of an exception that declares none: 404 gives `not_found`. */
function getDefaultErrorCode(statusCode) {
  if (statusCode === HttpStatus.BAD_REQUEST) {
    return 'invalid_request';
  }
  return HttpStatus[statusCode].toLowerCase();
}

function getMessage({ message, cause }) {
  // The body parser's own message does not name its limit.
  return cause?.type === 'entity.too.large' ? `body: exceeds ${cause.limit} bytes` : message;
}

/** Returns `{ statusCode, errorCode, message }` for an HttpException. */
export function toErrorBody(exception) {
  const statusCode = exception.getStatus();
  const errorCode = exception.errorCode ?? getDefaultErrorCode(statusCode);
  return { statusCode, errorCode, message: getMessage(exception) };
}

function sendException(exception, response) {
  // Only a broken connection can tell the client that a started reply is incomplete.
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (exception instanceof TooManyRequestsException) {
    response.setHeader('Retry-After', exception.retryAfterSeconds);
  }
  const body = toErrorBody(exception);
  // For the request's log line.
  response.locals.errorCode = body.errorCode;
  response.status(body.statusCode).type('json').json(body);
}

/** Sends `error` as `{ statusCode, errorCode, message }`, and logs it unless it is an HttpException. */
export function sendError(error, response) {
  if (error instanceof HttpException) {
    sendException(error, response);
    return;
  }
  logger.error(formatError(error));
  sendException(toOutageException(error) ?? new InternalServerErrorException(), response);
}
