import { vi } from 'vitest';

// eslint-disable-next-line import/namespace -- The parser of this directory rejects decorators.
import { PurgeService } from '../../server/src/purge/purge.service.js';
import { advanceClock } from './clock.js';

/** Runs the test server's purge on each of `days` from now, and returns the clock to the present. */
export async function runPurgeOnDays({ application }, days) {
  for (const day of days) {
    vi.useRealTimers();
    advanceClock({ days: day });
    await application.get(PurgeService).runPurge();
  }
  vi.useRealTimers();
}
