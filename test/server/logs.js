import { ConsoleLogger, Logger } from '@nestjs/common';
import { onTestFinished, vi } from 'vitest';

import { createLogger } from '../../server/src/logging/logger.js';

/** Returns an array that receives each error message that the server logs until the test ends. */
export function captureErrorLogs() {
  const messages = [];
  const spy = vi.spyOn(ConsoleLogger.prototype, 'error').mockImplementation((message) => {
    messages.push(message);
  });
  onTestFinished(() => spy.mockRestore());
  return messages;
}

/** Logs as production does until the test ends. Returns an array that receives each line, parsed. */
export function captureJsonLogs() {
  const entries = [];
  const spies = [process.stdout, process.stderr].map((stream) =>
    vi.spyOn(stream, 'write').mockImplementation((line) => entries.push(JSON.parse(line))),
  );
  Logger.overrideLogger(createLogger({ LOG_LEVEL: 'info', LOG_FORMAT: 'json' }));
  onTestFinished(() => {
    Logger.overrideLogger(createLogger({ LOG_LEVEL: 'silent' }));
    spies.forEach((spy) => spy.mockRestore());
  });
  return entries;
}
