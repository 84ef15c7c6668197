import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { EntityManager } from 'typeorm';

import { AlertsService } from '../notifications/alerts.service.js';
import { LastSyncService } from '../users/lastSync.service.js';
import { readPage } from './pull.js';
import { encodePullReply } from './pullReply.js';
import { applyPush } from './push.js';

@Injectable()
@Dependencies(EntityManager, LastSyncService, AlertsService, ConfigService)
export class SyncService {
  constructor(manager, lastSyncService, alertsService, configService) {
    this.manager = manager;
    this.lastSyncService = lastSyncService;
    this.alertsService = alertsService;
    this.publicUrl = configService.get('PUBLIC_URL');
  }

  pushChanges(user, body) {
    return applyPush(this.manager, user, body, (teamWrite, changes) =>
      this.alertsService.enqueueAlerts(teamWrite, user, changes),
    );
  }

  /** Returns the reply's JSON, as a Buffer. */
  async pullChanges(user, { since, checkpointId }) {
    const page = await readPage(this.manager, user, { since: new Date(since ?? 0), checkpointId });
    await this.lastSyncService.recordSync(user);
    const { publicUrl } = this;
    return encodePullReply({ ...page, role: user.role, publicUrl, serverTime: new Date() });
  }
}
