import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { EntityManager } from 'typeorm';

import { recordUserEvent } from '../audit/auditEvents.js';
import { MailService } from '../mail/mail.service.js';
import { findRecord } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { Team } from '../team/team.entities.js';
import { LastSyncService } from './lastSync.service.js';
import { assertSupervisorRemains, logUserChange, saveUserChange } from './userChanges.js';
import { insertUser } from './userRecords.js';
import { buildWelcomeMessage } from './welcomeMessage.js';

/** Returns the user `id` of the team `scope.teamId`, or throws a 404. */
async function getUser(scope, id) {
  const user = await findRecord(scope, 'users', id);
  if (!user) {
    throw new NotFoundException('id: is not a user of this team');
  }
  return user;
}

/** `actor` is the supervisor who sends the request. Each change returns the user as stored. */
@Injectable()
@Dependencies(EntityManager, MailService, LastSyncService)
export class UsersService {
  constructor(manager, mailService, lastSyncService) {
    this.manager = manager;
    this.mailService = mailService;
    this.lastSyncService = lastSyncService;
  }

  createUser(actor, fields) {
    return this.#writeUser(actor, async (teamWrite) => {
      const user = await insertUser(teamWrite, fields);
      await recordUserEvent(teamWrite.manager, { actor, action: 'create', user, previous: null });
      await this.#enqueueWelcomeMail(teamWrite, actor, user);
      return user;
    });
  }

  updateUser(actor, id, changes) {
    return this.#writeUser(actor, async (teamWrite) => {
      const previous = await getUser(teamWrite, id);
      const user = { ...previous, ...changes };
      await saveUserChange(teamWrite, { actor, action: 'update', previous, user });
      await assertSupervisorRemains(teamWrite);
      return user;
    });
  }

  async getLastSyncAt(actor, id) {
    const user = await getUser({ manager: this.manager, teamId: actor.teamId }, id);
    return this.lastSyncService.getLastSyncAt(user);
  }

  async #enqueueWelcomeMail(teamWrite, actor, user) {
    const { manager, teamId } = teamWrite;
    const supervisor = await getUser(teamWrite, actor.id);
    const team = await manager.findOneBy(Team, { id: teamId });
    await this.mailService.enqueueMail(manager, buildWelcomeMessage({ user, supervisor, team }));
  }

  async #writeUser(actor, write) {
    const user = await runTeamWrite(this.manager, { teamId: actor.teamId }, write);
    logUserChange({ actorId: actor.id, user });
    return user;
  }
}
