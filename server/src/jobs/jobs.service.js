import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { PgBoss } from 'pg-boss';

import { formatError } from '../logging/logger.js';

// No notification announces a due retry, and by default pg-boss looks for one only every 30 s.
const POLLING_INTERVAL_SECONDS = 2;

/**
 * Background jobs in PostgreSQL, shared by all instances. A `queue` is `{ name, options }`, with
 * pg-boss's queue options. A job runs at least once.
 */
@Injectable()
@Dependencies(PgBoss)
export class JobsService {
  logger = new Logger('Jobs');

  constructor(boss) {
    this.boss = boss;
  }

  /** Calls `runJob(data)` for each job of `queue`. If it rejects, the job is retried. */
  async startWorker({ name, options }, runJob, { concurrency = 1 } = {}) {
    await this.boss.createQueue(name);
    // createQueue leaves an existing queue with the options of an earlier release.
    await this.boss.updateQueue(name, { ...options, notify: true });
    const workOptions = {
      localConcurrency: concurrency,
      burstWhenBatchFull: true,
      notifyPollingIntervalSeconds: POLLING_INTERVAL_SECONDS,
    };
    await this.boss.work(name, workOptions, async ([job]) => {
      try {
        await runJob(job.data);
      } catch (error) {
        this.logger.error(formatError(error), { queue: name, jobId: job.id });
        throw error;
      }
    });
  }

  /** Adds a job with the JSON `data` to `queue`. It runs only if `transaction` commits. */
  enqueueJob(transaction, queue, data) {
    return this.enqueueJobs(transaction, queue, [data]);
  }

  /** As enqueueJob, for each element of `dataList`. It runs one statement, or none if that is empty. */
  async enqueueJobs(transaction, { name }, dataList) {
    if (dataList.length === 0) {
      return;
    }
    const executeSql = async (sql, values) => ({ rows: await transaction.query(sql, values) });
    const jobs = dataList.map((data) => ({ data }));
    await this.boss.insert(name, jobs, { db: { executeSql } });
  }

  /**
   * Adds one job to `queue` at each UTC time that `cronExpression` matches, however many instances
   * run. Times that passed while none ran give one job.
   */
  async scheduleJob({ name }, cronExpression) {
    await this.boss.schedule(name, cronExpression, null, { missed: 'once' });
  }

  /** Runs after the last request has ended and before TypeORM disconnects. */
  async onApplicationShutdown() {
    await this.boss.stop();
  }
}
