import { StandardSchemaValidationPipe } from '@nestjs/common';

import { InvalidRequestException } from './exceptions.js';

/** Parses a body or a query with the zod schema in its `@Bind(...)`. */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ exceptionFactory: (issues) => new InvalidRequestException(issues) });
  }

  /**
   * Skips Nest's walk over every value of the body, which runs before any limit on a list's length.
   * A zod schema builds a new object and never copies `__proto__` into it.
   */
  stripProtoKeys() {}
}
