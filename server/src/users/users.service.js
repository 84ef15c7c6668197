import {
  ConflictException,
  ConsoleLogger,
  Dependencies,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { isSameRecord } from '@rondalog/domain/sync/records.js';
import { EntityManager } from 'typeorm';

import { recordUserEvent } from '../audit/auditEvents.js';
import { findRecord, saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { User } from '../team/team.entities.js';
import { insertUser } from '../team/teams.js';

async function assertSupervisorRemains({ manager, teamId }) {
  if (!(await manager.existsBy(User, { teamId, role: 'supervisor', active: true }))) {
    throw new ConflictException('The team must keep an active supervisor', {
      errorCode: 'last_supervisor',
    });
  }
}

/** `actor` is the supervisor who makes the change. Each method returns the user as stored. */
@Injectable()
@Dependencies(EntityManager)
export class UsersService {
  // Its own logger, because the application's omits the `log` level.
  logger = new ConsoleLogger('UserChanges');

  constructor(manager) {
    this.manager = manager;
  }

  createUser(actor, fields) {
    return this.#writeUser(actor, async (teamWrite) => {
      const user = await insertUser(teamWrite, fields);
      await recordUserEvent(teamWrite.manager, { actor, action: 'create', user, previous: null });
      return user;
    });
  }

  updateUser(actor, id, changes) {
    return this.#writeUser(actor, async (teamWrite) => {
      const previous = await findRecord(teamWrite, 'users', id);
      if (!previous) {
        throw new NotFoundException('id: is not a user of this team');
      }
      const user = { ...previous, ...changes };
      if (!isSameRecord('users', previous, user)) {
        await saveRecords(teamWrite, 'users', [user]);
        await assertSupervisorRemains(teamWrite);
        await recordUserEvent(teamWrite.manager, { actor, action: 'update', user, previous });
      }
      return user;
    });
  }

  /** A restore loses the AuditEvents too, so the operator repeats the changes from this log. */
  async #writeUser(actor, write) {
    const user = await runTeamWrite(this.manager, { teamId: actor.teamId }, write);
    this.logger.log(JSON.stringify({ actorId: actor.id, user }));
    return user;
  }
}
