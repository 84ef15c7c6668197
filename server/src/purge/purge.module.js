import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { MediaModule } from '../media/media.module.js';
import { PurgeService } from './purge.service.js';

@Module({ imports: [JobsModule, MediaModule], providers: [PurgeService] })
export class PurgeModule {}
