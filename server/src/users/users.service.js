import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { EntityManager } from 'typeorm';

import { recordUserEvent } from '../audit/auditEvents.js';
import { findRecord } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { insertUser } from '../team/teams.js';
import { assertSupervisorRemains, logUserChange, saveUserChange } from './userChanges.js';

/** `actor` is the supervisor who makes the change. Each method returns the user as stored. */
@Injectable()
@Dependencies(EntityManager)
export class UsersService {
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
      await saveUserChange(teamWrite, { actor, action: 'update', previous, user });
      await assertSupervisorRemains(teamWrite);
      return user;
    });
  }

  async #writeUser(actor, write) {
    const user = await runTeamWrite(this.manager, { teamId: actor.teamId }, write);
    logUserChange({ actorId: actor.id, user });
    return user;
  }
}
