import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpStatus,
  Patch,
  Post,
  UseGuards,
} from '@nestjs/common';
import { userSchema } from '@rondalog/domain/team.js';
import { lastSyncSchema, newUserSchema, userChangesSchema } from '@rondalog/domain/users.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { SupervisorGuard } from '../auth/supervisor.guard.js';
import { IdParam } from '../http/http.decorators.js';
import { ApiIdParam, ApiRoute } from '../openapi/openapi.decorators.js';
import { UsersService } from './users.service.js';

@Controller('users')
@UseGuards(SupervisorGuard)
@Dependencies(UsersService)
export class UsersController {
  constructor(usersService) {
    this.usersService = usersService;
  }

  @Post()
  @ApiRoute('Add a user, as a supervisor', { status: HttpStatus.CREATED, schema: userSchema })
  @Bind(CurrentUser(), Body({ schema: newUserSchema }))
  createUser(actor, fields) {
    return this.usersService.createUser(actor, fields);
  }

  @Patch(':id')
  @ApiRoute('Change a user, as a supervisor', { schema: userSchema })
  @ApiIdParam()
  @Bind(CurrentUser(), IdParam(), Body({ schema: userChangesSchema }))
  updateUser(actor, id, changes) {
    return this.usersService.updateUser(actor, id, changes);
  }

  @Get(':id/last-sync')
  @ApiRoute("Get the time of a user's last sync, as a supervisor", { schema: lastSyncSchema })
  @ApiIdParam()
  @Bind(CurrentUser(), IdParam())
  async getLastSync(actor, id) {
    return { lastSyncAt: await this.usersService.getLastSyncAt(actor, id) };
  }
}
