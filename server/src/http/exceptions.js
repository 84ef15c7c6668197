import { BadRequestException, HttpException, HttpStatus } from '@nestjs/common';

import { formatIssue } from '../validation.js';

// Only a body can be invalid as a whole: Express always gives an object for a query.
const INVALID_BODY_MESSAGE =
  'body: must be a JSON object, sent with Content-Type: application/json';

function formatRequestIssue(issue) {
  if (issue.path.length > 0) {
    return formatIssue(issue);
  }
  return issue.code === 'invalid_type' ? INVALID_BODY_MESSAGE : `body: ${issue.message}`;
}

export class InvalidRequestException extends BadRequestException {
  constructor(issues) {
    super(issues.map(formatRequestIssue).join('; '));
  }
}

/** A 429 reply. ErrorFilter sends `retryAfterSeconds` as the Retry-After header. */
export class TooManyRequestsException extends HttpException {
  constructor(message, { errorCode, retryAfterSeconds }) {
    super(message, HttpStatus.TOO_MANY_REQUESTS, { errorCode });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** For a refusal, as the rules in `domain/` return one. */
export class RefusalException extends HttpException {
  constructor({ statusCode, errorCode, message }) {
    super(message, statusCode, { errorCode });
  }
}
