import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { waitForStatements } from './pipeline.js';

test('rejects only after the other statements have ended', async () => {
  const recordEnd = vi.fn();
  const statementPromises = [Promise.reject(new Error('First')), setImmediate().then(recordEnd)];

  await expect(waitForStatements(statementPromises)).rejects.toThrow('First');

  expect(recordEnd).toHaveBeenCalled();
});
