import { Module } from '@nestjs/common';
import { json } from 'express';

import { MediaModule } from '../media/media.module.js';
import { LogosController } from './logos.controller.js';
import { LogosService } from './logos.service.js';
import { TeamController } from './team.controller.js';
import { TeamService } from './team.service.js';

const MAX_BODY_BYTES = 4096;

@Module({
  imports: [MediaModule],
  controllers: [TeamController, LogosController],
  providers: [TeamService, LogosService],
})
export class TeamModule {
  configure(consumer) {
    consumer.apply(json({ limit: MAX_BODY_BYTES })).forRoutes(TeamController);
  }
}
