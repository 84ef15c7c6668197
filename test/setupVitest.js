import { afterAll, vi } from 'vitest';

import { disposeTestServices } from './fakes/cleanup.js';

// A worker runs many test files, so none may leave its clock, spies or variables to the next.
afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  disposeTestServices();
});
