import { Bind, Body, Controller, Dependencies, Patch, UseGuards } from '@nestjs/common';
import { teamChangesSchema, teamSchema } from '@rondalog/domain/team.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { SupervisorGuard } from '../auth/supervisor.guard.js';
import { ApiRoute } from '../openapi/openapi.decorators.js';
import { TeamService } from './team.service.js';

@Controller('team')
@UseGuards(SupervisorGuard)
@Dependencies(TeamService)
export class TeamController {
  constructor(teamService) {
    this.teamService = teamService;
  }

  @Patch()
  @ApiRoute("Change the team's name or logo, as a supervisor", { schema: teamSchema })
  @Bind(CurrentUser(), Body({ schema: teamChangesSchema }))
  updateTeam(actor, changes) {
    return this.teamService.updateTeam(actor, changes);
  }
}
