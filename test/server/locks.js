import { vi } from 'vitest';

const BLOCK_TIMEOUT_MS = 10_000;

/** Resolves when a query in the database of `manager` is waiting for a lock. */
export async function waitForBlockedQuery(manager) {
  await vi.waitUntil(
    async () => {
      const rows = await manager.query(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rows.length > 0;
    },
    { timeout: BLOCK_TIMEOUT_MS },
  );
}
