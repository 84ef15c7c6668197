import {
  Catch,
  HttpException,
  HttpStatus,
  InternalServerErrorException,
  Logger,
} from '@nestjs/common';

import { formatError } from '../logging/logger.js';
import { TooManyRequestsException } from './exceptions.js';
import { toOutageException } from './outages.js';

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

function sendException(response, exception) {
  const statusCode = exception.getStatus();
  if (exception instanceof TooManyRequestsException) {
    response.setHeader('Retry-After', exception.retryAfterSeconds);
  }
  const errorCode = exception.errorCode ?? getDefaultErrorCode(statusCode);
  // For the request's log line.
  response.locals.errorCode = errorCode;
  response.status(statusCode).json({ statusCode, errorCode, message: getMessage(exception) });
}

/** Sends every error as `{ statusCode, errorCode, message }`. */
@Catch()
export class ErrorFilter {
  logger = new Logger(ErrorFilter.name);

  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    if (error instanceof HttpException) {
      sendException(response, error);
      return;
    }
    this.logger.error(formatError(error));
    sendException(response, toOutageException(error) ?? new InternalServerErrorException());
  }
}
