import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { EntityManager, LessThanOrEqual } from 'typeorm';

import { Session } from '../auth/session.entities.js';
import { SignInCode, SignInFailure } from '../auth/signInCode.entities.js';
import { JobsService } from '../jobs/jobs.service.js';
import { MediaStorageService } from '../media/mediaStorage.service.js';
import { Digest, SentAlert } from '../notifications/notification.entities.js';
import { PasskeyChallenge } from '../passkeys/passkey.entities.js';
import { Team } from '../team/team.entities.js';
import { PurgeCandidate } from './purge.entities.js';
import { purgeFiles } from './purgeFiles.js';
import { CHECKPOINT_RETENTION_MS, TEMPORARY_FILE_RETENTION_MS } from './retention.js';

const PURGE_QUEUE = {
  name: 'purge',
  options: { retryLimit: 3, retryDelay: 600, expireInSeconds: 3600 },
};
const PURGE_CRON_EXPRESSION = '17 3 * * *';

// A row of these is deleted once its expiresAt has passed. Refresh tokens go with their session.
const EXPIRING_ENTITIES = [SignInCode, SignInFailure, Session, PasskeyChallenge, SentAlert, Digest];

// Keeps the checkpoint that was the latest at the time $2, because phones received it after that.
const DELETE_OLD_CHECKPOINTS = `
  DELETE FROM checkpoints
  WHERE "teamId" = $1 AND id <> (SELECT "latestCheckpointId" FROM teams WHERE id = $1)
    AND "createdAt" < (
      SELECT max("createdAt") FROM checkpoints WHERE "teamId" = $1 AND "createdAt" <= $2)`;

@Injectable()
@Dependencies(EntityManager, JobsService, MediaStorageService)
export class PurgeService {
  logger = new Logger('Purge');

  constructor(manager, jobsService, storage) {
    this.manager = manager;
    this.jobsService = jobsService;
    this.storage = storage;
  }

  async onModuleInit() {
    await this.jobsService.startWorker(PURGE_QUEUE, () => this.runPurge());
    await this.jobsService.scheduleJob(PURGE_QUEUE, PURGE_CRON_EXPRESSION);
  }

  async runPurge() {
    const { manager, storage } = this;
    const startedAt = new Date();
    const expiredCondition = { expiresAt: LessThanOrEqual(startedAt) };
    for (const entity of EXPIRING_ENTITIES) {
      await manager.delete(entity, expiredCondition);
    }
    // Only known teams, so a server that is pointed at the wrong database removes no file.
    for (const { id: teamId } of await manager.find(Team, { select: { id: true } })) {
      const checkpointCutoff = new Date(startedAt - CHECKPOINT_RETENTION_MS);
      await manager.query(DELETE_OLD_CHECKPOINTS, [teamId, checkpointCutoff]);
      await storage.removeTemporaryFiles(teamId, new Date(startedAt - TEMPORARY_FILE_RETENTION_MS));
      await purgeFiles({ manager, teamId }, storage);
    }
    // A candidate that is still expired no longer has a file.
    await manager.delete(PurgeCandidate, expiredCondition);
    this.logger.log('Purge completed');
  }
}
