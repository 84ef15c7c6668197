import { PgBoss } from 'pg-boss';
import { vi } from 'vitest';

const JOB_TIMEOUT_MS = 20_000;

/** Resolves when every job in the database of `manager` has had an attempt, and none is running. */
export async function waitForJobs(manager) {
  await vi.waitUntil(
    async () => {
      const jobs = await manager.query(
        "SELECT id FROM pgboss.job WHERE state IN ('created', 'active')",
      );
      return jobs.length === 0;
    },
    { timeout: JOB_TIMEOUT_MS, interval: 10 },
  );
}

/** Runs the test server's jobs that wait for a retry, without their delay. */
export async function runRetries({ application, manager }) {
  await manager.query("UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'");
  await application.get(PgBoss).drain();
}
