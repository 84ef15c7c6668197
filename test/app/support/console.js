import { format } from 'node:util';

const messages = [];

/** Records each console.error and console.warn. Throwing there could be caught by the caller. */
export function recordConsoleMessages() {
  for (const methodName of ['error', 'warn']) {
    console[methodName] = (...parameters) =>
      messages.push(`console.${methodName}: ${format(...parameters)}`);
  }
}

/** Throws the messages that were recorded since the previous call. */
export function assertNoConsoleMessages() {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n\n'));
  }
}
