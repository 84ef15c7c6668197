import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';

import { readPage } from './pull.js';
import { applyPush } from './push.js';

@Injectable()
@Dependencies(EntityManager)
export class SyncService {
  constructor(manager) {
    this.manager = manager;
  }

  pushChanges(user, body) {
    return applyPush(this.manager, user, body);
  }

  async pullChanges(user, { since, checkpointId }) {
    const page = await readPage(this.manager, user, { since: new Date(since ?? 0), checkpointId });
    return { ...page, role: user.role, serverTime: new Date() };
  }
}
