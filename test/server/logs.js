import { ConsoleLogger } from '@nestjs/common';
import { onTestFinished, vi } from 'vitest';

/** Returns an array that receives each message that the server logs at `level` until the test ends. */
export function captureLogs(level) {
  const messages = [];
  const spy = vi.spyOn(ConsoleLogger.prototype, level).mockImplementation((message) => {
    messages.push(message);
  });
  onTestFinished(() => spy.mockRestore());
  return messages;
}

export function captureErrorLogs() {
  return captureLogs('error');
}
