import {
  Catch,
  HttpException,
  HttpStatus,
  InternalServerErrorException,
  Logger,
} from '@nestjs/common';

import { TooManyRequestsException } from './exceptions.js';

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
  response.status(statusCode).json({
    statusCode,
    errorCode: exception.errorCode ?? getDefaultErrorCode(statusCode),
    message: getMessage(exception),
  });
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
    // Only the stack is logged: a query error's other properties hold the query's parameters.
    this.logger.error(error.stack);
    sendException(response, new InternalServerErrorException());
  }
}
