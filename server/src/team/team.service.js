import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { buildTeamEvent } from '@rondalog/domain/sync/auditEvents.js';
import { isSameRecord } from '@rondalog/domain/sync/records.js';
import { applyTeamChanges } from '@rondalog/domain/team.js';
import { EntityManager } from 'typeorm';

import { insertAuditEvent } from '../audit/auditEvents.js';
import { findRecord, saveRecords } from '../sync/syncedTables.js';
import { runTeamWrite } from '../sync/teamWrite.js';
import { LogosService } from './logos.service.js';
import { Team } from './team.entities.js';

async function saveTeamChange(teamWrite, { actor, previous, team }) {
  const { id, name, logoId, logoSha256 } = team;
  const { manager, receivedAt } = teamWrite;
  await manager.update(Team, { id }, { name, logoId, logoSha256 });
  await saveRecords(teamWrite, 'teams', [team]);
  const auditEvent = buildTeamEvent({ id: randomUUID(), actor, previous, team, receivedAt });
  await insertAuditEvent(teamWrite, auditEvent);
}

@Injectable()
@Dependencies(EntityManager, LogosService)
export class TeamService {
  constructor(manager, logosService) {
    this.manager = manager;
    this.logosService = logosService;
  }

  /** `actor` is the supervisor who sends the request. Returns the team as stored. */
  updateTeam(actor, changes) {
    return runTeamWrite(this.manager, { teamId: actor.teamId }, async (teamWrite) => {
      const previous = await findRecord(teamWrite, 'teams', actor.teamId);
      const team = applyTeamChanges(previous, changes);
      if (changes.logoSha256 && !this.logosService.hasLogo(team.id, team.logoId)) {
        throw new NotFoundException('logoSha256: is not that of a logo which this team uploaded');
      }
      if (!isSameRecord('teams', previous, team)) {
        await saveTeamChange(teamWrite, { actor, previous, team });
      }
      return team;
    });
  }
}
