import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport } from 'nodemailer';

import { JobsService } from '../jobs/jobs.service.js';

const SMTP_TIMEOUT_MS = 30_000;

// Delays are in seconds. The retries span about two days.
export const MAIL_QUEUE_OPTIONS = {
  retryLimit: 200,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 900,
  expireInSeconds: 120,
  deleteAfterSeconds: 3600,
};

const MAIL_QUEUE = { name: 'mail', options: MAIL_QUEUE_OPTIONS };

/** A `message` is nodemailer's, such as `{ to, subject, text }`, and holds only JSON values. */
@Injectable()
@Dependencies(JobsService, ConfigService)
export class MailService {
  constructor(jobsService, configService) {
    this.jobsService = jobsService;
    this.transport = createTransport(
      {
        url: configService.get('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: configService.get('MAIL_FROM'), headers: { 'Auto-Submitted': 'auto-generated' } },
    );
  }

  async onModuleInit() {
    await this.jobsService.startWorker(MAIL_QUEUE, (message) => this.sendMail(message));
  }

  /** Sends `message`, with retries, if `transaction` commits. The queue stores it as plain text. */
  enqueueMail(transaction, message) {
    return this.jobsService.enqueueJob(transaction, MAIL_QUEUE, message);
  }

  /** Makes one attempt to send `message`. Call it from a job, never from a request. */
  async sendMail(message) {
    await this.transport.sendMail(message).catch((error) => {
      throw new Error(`Cannot send mail through SMTP_URL: ${error.message}`, { cause: error });
    });
  }

  /**
   * As sendMail, for a `message` with inspection text. A mail filter's refusal can quote that text,
   * so the error, which goes to the log and the job's row, has only the status code of the reply.
   */
  async sendConfidentialMail(message) {
    await this.transport.sendMail(message).catch((error) => {
      const reason = error.response
        ? `status ${error.responseCode} for ${error.command}`
        : error.message;
      throw new Error(`Cannot send mail through SMTP_URL: ${reason}`);
    });
  }
}
