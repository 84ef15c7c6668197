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
  /** Nest passes whole Errors, as on a failed migration, and would print their properties and causes. */
  error(message, ...optionalParams) {
    super.error(message instanceof Error ? formatError(message) : message, ...optionalParams);
  }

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

/** Returns the message of `error`, unless it can quote a value, as in SQLSTATE class 22. */
export function getLoggableMessage({ code, message }) {
  return /^22\w{3}$/.test(code) ? `SQLSTATE ${code}` : message;
}

/** Returns all of `error` that may be logged. A query error's other properties hold row values. */
export function formatError(error) {
  return error.stack.replace(error.message, () => getLoggableMessage(error));
}
