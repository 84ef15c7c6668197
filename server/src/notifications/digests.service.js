import { Dependencies, Injectable } from '@nestjs/common';
import { getLocalDate, getLocalTime } from '@rondalog/domain/time.js';
import { getTimestampInZone } from '@rondalog/domain/timeZones.js';
import { DAY_MS } from '@rondalog/domain/units.js';
import { EntityManager } from 'typeorm';

import { JobsService } from '../jobs/jobs.service.js';
import { MAIL_QUEUE_OPTIONS, MailService } from '../mail/mail.service.js';
import { Team } from '../team/team.entities.js';
import { loadDigestContent } from './digestContent.js';
import { buildDigestMessage } from './digestMessage.js';
import { Digest } from './notification.entities.js';
import { findRecipient } from './recipients.js';

// In the team's time zone.
const DIGEST_TIME = '07:00';
const DIGEST_RETENTION_MS = 30 * DAY_MS;

const DIGEST_QUEUE = { name: 'digest', options: MAIL_QUEUE_OPTIONS };
// It needs no retry, because the next run does the same work.
export const DISPATCH_QUEUE = {
  name: 'digest-dispatch',
  options: { retryLimit: 0, deleteAfterSeconds: 3600 },
};
// Every UTC offset is a multiple of 15 minutes.
const DISPATCH_CRON_EXPRESSION = '*/15 * * * *';

const INSERT_DIGESTS = `
  INSERT INTO digests ("teamId", "userId", date, "expiresAt")
  SELECT "teamId", users.id, due.date, $3
  FROM unnest($1::uuid[], $2::date[]) AS due ("teamId", date) JOIN users USING ("teamId")
  WHERE users.active ORDER BY users.id
  ON CONFLICT DO NOTHING
  RETURNING "teamId", "userId", to_char(date::timestamp, 'YYYY-MM-DD') AS date`;

/** Returns the current `{ date, time }` in the time zone of `team`, as YYYY-MM-DD and HH:mm. */
function readTeamClock({ timeZone }) {
  const timestamp = getTimestampInZone(new Date().toISOString(), timeZone);
  return { date: getLocalDate(timestamp), time: getLocalTime(timestamp) };
}

/** Marks `digest` as processed. Returns false if it already was. */
async function claimDigest(transaction, digest) {
  const unprocessed = { ...digest, isProcessed: false };
  const { affected } = await transaction.update(Digest, unprocessed, { isProcessed: true });
  return affected > 0;
}

/** The daily mail. A `digest` is `{ teamId, userId, date }`, the key of a Digest. */
@Injectable()
@Dependencies(EntityManager, JobsService, MailService)
export class DigestsService {
  constructor(manager, jobsService, mailService) {
    this.manager = manager;
    this.jobsService = jobsService;
    this.mailService = mailService;
  }

  async onModuleInit() {
    await this.jobsService.startWorker(DIGEST_QUEUE, (digest) => this.sendDigest(digest));
    await this.jobsService.startWorker(DISPATCH_QUEUE, () => this.dispatchDigests());
    await this.jobsService.scheduleJob(DISPATCH_QUEUE, DISPATCH_CRON_EXPRESSION);
  }

  /** Queues today's digest for each user who has none, in the teams that are past DIGEST_TIME. */
  async dispatchDigests() {
    const dueTeams = (await this.manager.find(Team))
      .map((team) => ({ id: team.id, ...readTeamClock(team) }))
      .filter(({ time }) => time >= DIGEST_TIME);
    await this.manager.transaction(async (transaction) => {
      const digests = await transaction.query(INSERT_DIGESTS, [
        dueTeams.map(({ id }) => id),
        dueTeams.map(({ date }) => date),
        new Date(Date.now() + DIGEST_RETENTION_MS),
      ]);
      await this.jobsService.enqueueJobs(transaction, DIGEST_QUEUE, digests);
    });
  }

  /** A failure to send rolls the claim back. A retry after the digest's date sends nothing. */
  async sendDigest(digest) {
    await this.manager.transaction(async (manager) => {
      const recipient = await findRecipient(manager, digest, 'digestEmail');
      const isCurrent = recipient && readTeamClock(recipient.team).date === digest.date;
      if (!isCurrent || !(await claimDigest(manager, digest))) {
        return;
      }
      const content = await loadDigestContent(manager, recipient, digest);
      if (Object.values(content).some((list) => list.totalCount > 0)) {
        const message = buildDigestMessage(recipient, { ...content, today: digest.date });
        await this.mailService.sendConfidentialMail(message);
      }
    });
  }
}
