import { Bind, Body, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { preferenceChangesSchema, preferencesSchema } from '@rondalog/domain/preferences.js';
import { EntityManager } from 'typeorm';

import { CurrentUser } from '../auth/auth.decorators.js';
import { ApiRoute } from '../openapi/openapi.decorators.js';
import { getPreferences, updatePreferences } from './preferences.js';

@Controller('me/preferences')
@Dependencies(EntityManager)
export class PreferencesController {
  constructor(manager) {
    this.manager = manager;
  }

  @Get()
  @ApiRoute("Get the caller's preferences", { schema: preferencesSchema })
  @Bind(CurrentUser())
  getPreferences(user) {
    return getPreferences(this.manager, user);
  }

  @Patch()
  @ApiRoute("Change the caller's preferences", { schema: preferencesSchema })
  @Bind(CurrentUser(), Body({ schema: preferenceChangesSchema }))
  async updatePreferences(user, changes) {
    await updatePreferences(this.manager, user, changes);
    return getPreferences(this.manager, user);
  }
}
