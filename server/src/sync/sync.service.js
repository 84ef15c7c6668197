import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';

import { LastSyncService } from '../users/lastSync.service.js';
import { readPage } from './pull.js';
import { applyPush } from './push.js';

@Injectable()
@Dependencies(EntityManager, LastSyncService)
export class SyncService {
  constructor(manager, lastSyncService) {
    this.manager = manager;
    this.lastSyncService = lastSyncService;
  }

  pushChanges(user, body) {
    return applyPush(this.manager, user, body);
  }

  async pullChanges(user, { since, checkpointId }) {
    const page = await readPage(this.manager, user, { since: new Date(since ?? 0), checkpointId });
    await this.lastSyncService.recordSync(user);
    return { ...page, role: user.role, serverTime: new Date() };
  }
}
