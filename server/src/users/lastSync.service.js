import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { MINUTE_MS } from '@rondalog/domain/units.js';
import { EntityManager } from 'typeorm';

import { LastSync } from './lastSync.entities.js';

const MIN_WRITE_INTERVAL_MS = MINUTE_MS;

@Injectable()
@Dependencies(EntityManager)
export class LastSyncService {
  logger = new Logger('LastSync');
  lastWriteMsByUserId = new Map();

  constructor(manager) {
    this.manager = manager;
  }

  /** Stores the current time for `user`, at most once a minute. A failure is only logged. */
  async recordSync({ teamId, id: userId }) {
    const lastSyncAt = new Date();
    if (lastSyncAt - (this.lastWriteMsByUserId.get(userId) ?? 0) < MIN_WRITE_INTERVAL_MS) {
      return;
    }
    this.lastWriteMsByUserId.set(userId, lastSyncAt.getTime());
    await this.manager
      .upsert(LastSync, { teamId, userId, lastSyncAt }, ['teamId', 'userId'])
      .catch((error) => this.logger.warn(`Cannot store lastSyncAt: ${error.message}`));
  }

  /** Returns the Date of the last sync of `user`, or null if there was none. */
  async getLastSyncAt({ teamId, id: userId }) {
    const lastSync = await this.manager.findOneBy(LastSync, { teamId, userId });
    return lastSync?.lastSyncAt ?? null;
  }
}
