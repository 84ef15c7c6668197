import { AsyncLocalStorage } from 'node:async_hooks';

import { ConsoleLogger } from '@nestjs/common';

const NEST_LEVELS_BY_LOG_LEVEL = {
  info: ['fatal', 'error', 'warn', 'log'],
  warn: ['fatal', 'error', 'warn'],
  silent: [],
};

export const LOG_LEVELS = Object.keys(NEST_LEVELS_BY_LOG_LEVEL);

export const requestIdStorage = new AsyncLocalStorage();

class RequestAwareLogger extends ConsoleLogger {
  getJsonLogObject(message, options) {
    return {
      ...super.getJsonLogObject(message, options),
      timestamp: new Date().toISOString(),
      requestId: requestIdStorage.getStore(),
    };
  }
}

/** Returns the logger behind every `new Logger(context)`. */
export function createLogger({ LOG_LEVEL, LOG_FORMAT }) {
  return new RequestAwareLogger({
    logLevels: NEST_LEVELS_BY_LOG_LEVEL[LOG_LEVEL],
    json: LOG_FORMAT === 'json',
    flattenParams: true,
  });
}

/** Returns all of `error` that may be logged. A query error's other properties hold its parameters. */
export function formatError(error) {
  // The message of a PostgreSQL data exception (SQLSTATE class 22) can quote the value.
  if (/^22\w{3}$/.test(error.code)) {
    return error.stack.replace(error.message, `SQLSTATE ${error.code}`);
  }
  return error.stack;
}
