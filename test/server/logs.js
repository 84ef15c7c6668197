import { ConsoleLogger } from '@nestjs/common';
import { onTestFinished, vi } from 'vitest';

/** Returns an array that receives each error that the server logs until the test ends. */
export function captureErrorLogs() {
  const messages = [];
  const spy = vi.spyOn(ConsoleLogger.prototype, 'error').mockImplementation((message) => {
    messages.push(message);
  });
  onTestFinished(() => spy.mockRestore());
  return messages;
}
