import { BadRequestException, HttpException, HttpStatus } from '@nestjs/common';

import { formatIssue } from '../validation.js';

// Only a body can be invalid as a whole: Express always gives an object for a query.
const INVALID_BODY_MESSAGE =
  'body: must be a JSON object, sent with Content-Type: application/json';

function formatRequestIssue(issue) {
  return issue.path.length === 0 ? INVALID_BODY_MESSAGE : formatIssue(issue);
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
