import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { z } from 'zod';

import { CurrentUser } from '../auth/auth.decorators.js';
import { SyncService } from './sync.service.js';

const INITIAL_CURSOR = '1970-01-01T00:00:00.000Z';

const pullQuerySchema = z.object({
  since: z.iso
    .datetime({ offset: true, error: 'must be an ISO 8601 timestamp, such as a nextCursor value' })
    .default(INITIAL_CURSOR),
});

@Controller('sync')
@Dependencies(SyncService)
export class SyncController {
  constructor(syncService) {
    this.syncService = syncService;
  }

  @Get()
  @Bind(CurrentUser(), Query({ schema: pullQuerySchema }))
  pullChanges(user, { since }) {
    return this.syncService.pullChanges(user, new Date(since));
  }
}
