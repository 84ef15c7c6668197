import { setImmediate } from 'node:timers/promises';

import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 30_000;

@Injectable()
@Dependencies(ConfigService)
export class MailService {
  logger = new Logger(MailService.name);
  pendingDeliveries = new Set();

  constructor(configService) {
    this.transport = createTransport(
      {
        url: configService.get('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: configService.get('MAIL_FROM'), headers: { 'Auto-Submitted': 'auto-generated' } },
    );
  }

  /**
   * Sends the `{ to, subject, text }` that `buildMessage()` returns, after the current reply.
   * A failure is logged, so neither the reply nor its duration depends on the mail.
   */
  sendInBackground(buildMessage) {
    const delivery = setImmediate()
      .then(buildMessage)
      .then((message) => this.transport.sendMail(message))
      .catch((error) => this.logger.error(`Cannot send mail through SMTP_URL: ${error.message}`))
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  async waitForDeliveries() {
    await Promise.all(this.pendingDeliveries);
  }

  async onApplicationShutdown() {
    await this.waitForDeliveries();
    this.transport.close();
  }
}
