import { Semaphore, withTimeout } from 'async-mutex';

import { POOL_WAIT_TIMEOUT_MS } from '../database/dataSource.js';

// One holds the team's lock and the next waits for it. More would take connections from other teams.
const MAX_CONCURRENT_PUSHES = 2;

const semaphoresByTeamId = new Map();

/** Returns the result of `write()`. At most MAX_CONCURRENT_PUSHES run at a time for one `teamId`. */
export function enqueuePush(teamId, write) {
  if (!semaphoresByTeamId.has(teamId)) {
    const semaphore = withTimeout(new Semaphore(MAX_CONCURRENT_PUSHES), POOL_WAIT_TIMEOUT_MS);
    semaphoresByTeamId.set(teamId, semaphore);
  }
  return semaphoresByTeamId.get(teamId).runExclusive(write);
}
