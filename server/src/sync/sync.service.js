import { Dependencies, Injectable } from '@nestjs/common';
import { EntityManager, MoreThan } from 'typeorm';

import { SYNCED_TABLES } from './syncedTables.js';

const MAX_RECORDS_PER_PAGE = 500;

/**
 * Returns `[{ table, row }]` in cursor order. Each table gives at most one row more than a page,
 * which is enough to fill the page and to tell whether another follows.
 */
async function findChanges(transaction, teamId, since) {
  const changes = [];
  for (const table of SYNCED_TABLES) {
    const rows = await transaction.find(table.entity, {
      where: { [table.teamColumn]: teamId, cursorTimestamp: MoreThan(since) },
      order: { cursorTimestamp: 'ASC' },
      take: MAX_RECORDS_PER_PAGE + 1,
    });
    changes.push(...rows.map((row) => ({ table, row })));
  }
  return changes.sort((first, second) => first.row.cursorTimestamp - second.row.cursorTimestamp);
}

function toServerChanges(changes) {
  const serverChanges = Object.fromEntries(SYNCED_TABLES.map(({ entityType }) => [entityType, []]));
  for (const { table, row } of changes) {
    serverChanges[table.entityType].push(table.toRecord(row));
  }
  return serverChanges;
}

@Injectable()
@Dependencies(EntityManager)
export class SyncService {
  constructor(manager) {
    this.manager = manager;
  }

  /** Returns the first page of the records of `user.teamId` written after the Date `since`. */
  async pullChanges(user, since) {
    // One snapshot for all tables: a write that commits between two reads must appear in neither.
    const changes = await this.manager.transaction('REPEATABLE READ', (transaction) =>
      findChanges(transaction, user.teamId, since),
    );
    const page = changes.slice(0, MAX_RECORDS_PER_PAGE);
    return {
      serverChanges: toServerChanges(page),
      nextCursor: page.at(-1)?.row.cursorTimestamp ?? since,
      hasMore: changes.length > page.length,
      serverTime: new Date(),
    };
  }
}
