import { Bind, Body, Controller, Dependencies, Patch, Post, UseGuards } from '@nestjs/common';
import { newUserSchema, userChangesSchema } from '@rondalog/domain/users.js';

import { CurrentUser } from '../auth/auth.decorators.js';
import { SupervisorGuard } from '../auth/supervisor.guard.js';
import { IdParam } from '../http/http.decorators.js';
import { UsersService } from './users.service.js';

@Controller('users')
@UseGuards(SupervisorGuard)
@Dependencies(UsersService)
export class UsersController {
  constructor(usersService) {
    this.usersService = usersService;
  }

  @Post()
  @Bind(CurrentUser(), Body({ schema: newUserSchema }))
  createUser(actor, fields) {
    return this.usersService.createUser(actor, fields);
  }

  @Patch(':id')
  @Bind(CurrentUser(), IdParam(), Body({ schema: userChangesSchema }))
  updateUser(actor, id, changes) {
    return this.usersService.updateUser(actor, id, changes);
  }
}
