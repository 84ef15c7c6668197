import { Dependencies, Injectable } from '@nestjs/common';
import { groupRecordsBy } from '@rondalog/domain/collections.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { DAY_MS } from '@rondalog/domain/units.js';
import { EntityManager } from 'typeorm';

import { JobsService } from '../jobs/jobs.service.js';
import { MAIL_QUEUE_OPTIONS, MailService } from '../mail/mail.service.js';
import { User } from '../team/team.entities.js';
import { listNewlyAssignedPlans, listNewlyCriticalFindings } from './alertCauses.js';
import { buildAlertMessage } from './alertMessage.js';
import { listSummariesByIds } from './findingSummaries.js';
import { findRecipient } from './recipients.js';

const ALERT_QUEUE = { name: 'alert', options: MAIL_QUEUE_OPTIONS };
// Each running job holds a database connection while it sends.
const ALERT_CONCURRENCY = 2;
const MIN_REPEAT_INTERVAL_MS = DAY_MS;

// `isCurrent` is checked when the mail is sent, because a later push may have undone its cause.
const ALERT_TYPES = {
  criticalFinding: {
    preferenceName: 'criticalFindingEmail',
    isCurrent: (finding, user) => finding.severity === 'critical' && isSupervisor(user),
  },
  assignment: {
    preferenceName: 'assignmentEmail',
    isCurrent: (finding, user) => finding.responsibleUserId === user.id,
  },
};

// Waits for a concurrent transaction that inserts the same row. The order prevents a deadlock.
const INSERT_SENT_ALERTS = `
  INSERT INTO sent_alerts ("teamId", "userId", type, "findingId", "expiresAt")
  SELECT $1, $2, $3, id, $6 FROM unnest($4::uuid[]) AS id ORDER BY id
  ON CONFLICT ("teamId", "userId", type, "findingId")
    DO UPDATE SET "expiresAt" = excluded."expiresAt" WHERE sent_alerts."expiresAt" <= $5
  RETURNING "findingId"`;

/** Records the `alert` as sent for `findings`, and returns those for which it was not already. */
async function claimFindings(transaction, { teamId, userId, type }, findings) {
  const nowMs = Date.now();
  const rows = await transaction.query(INSERT_SENT_ALERTS, [
    teamId,
    userId,
    type,
    findings.map(({ id }) => id),
    new Date(nowMs),
    new Date(nowMs + MIN_REPEAT_INTERVAL_MS),
  ]);
  const claimedIds = new Set(rows.map(({ findingId }) => findingId));
  return findings.filter(({ id }) => claimedIds.has(id));
}

async function listCriticalFindingAlerts({ manager, teamId }, changes) {
  const findingIds = listNewlyCriticalFindings(changes).map(({ id }) => id);
  if (findingIds.length === 0) {
    return [];
  }
  const supervisors = await manager.findBy(User, { teamId, role: 'supervisor', active: true });
  return supervisors.map(({ id }) => ({ type: 'criticalFinding', userId: id, findingIds }));
}

function listAssignmentAlerts(changes) {
  const plansByUserId = groupRecordsBy(listNewlyAssignedPlans(changes), 'responsibleUserId');
  return Array.from(plansByUserId, ([userId, plans]) => ({
    type: 'assignment',
    userId,
    findingIds: plans.map(({ findingId }) => findingId),
  }));
}

/**
 * Mail that a push causes. An `alert` is `{ type, teamId, userId, actorId, findingIds }`: one mail to
 * the user `userId` about a push by `actorId`. It holds only ids, so no text enters the job queue.
 */
@Injectable()
@Dependencies(EntityManager, JobsService, MailService)
export class AlertsService {
  constructor(manager, jobsService, mailService) {
    this.manager = manager;
    this.jobsService = jobsService;
    this.mailService = mailService;
  }

  async onModuleInit() {
    await this.jobsService.startWorker(ALERT_QUEUE, (alert) => this.sendAlert(alert), {
      concurrency: ALERT_CONCURRENCY,
    });
  }

  /** Queues the alerts for the `changes` (see alertCauses.js) that `actor` pushed. */
  async enqueueAlerts(teamWrite, actor, changes) {
    const criticalFindingAlerts = await listCriticalFindingAlerts(teamWrite, changes);
    const alerts = [...criticalFindingAlerts, ...listAssignmentAlerts(changes)]
      .filter(({ userId }) => userId !== actor.id)
      .map((alert) => ({ ...alert, teamId: teamWrite.teamId, actorId: actor.id }));
    await this.jobsService.enqueueJobs(teamWrite.manager, ALERT_QUEUE, alerts);
  }

  /** A failure to send rolls the claim back, so the job's retry can claim the findings again. */
  async sendAlert(alert) {
    const { type, teamId, actorId, findingIds } = alert;
    const { preferenceName, isCurrent } = ALERT_TYPES[type];
    await this.manager.transaction(async (manager) => {
      const recipient = await findRecipient(manager, alert, preferenceName);
      if (!recipient) {
        return;
      }
      const summaries = await listSummariesByIds({ manager, teamId }, findingIds);
      const currentFindings = summaries.filter((finding) => isCurrent(finding, recipient.user));
      const findings = await claimFindings(manager, alert, currentFindings);
      if (findings.length > 0) {
        const actor = await manager.findOneByOrFail(User, { teamId, id: actorId });
        const message = buildAlertMessage(recipient, { type, actor, findings });
        await this.mailService.sendConfidentialMail(message);
      }
    });
  }
}
