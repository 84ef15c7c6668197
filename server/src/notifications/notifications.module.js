import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AlertsService } from './alerts.service.js';
import { DigestsService } from './digests.service.js';

@Module({
  imports: [JobsModule, MailModule],
  providers: [AlertsService, DigestsService],
  exports: [AlertsService],
})
export class NotificationsModule {}
